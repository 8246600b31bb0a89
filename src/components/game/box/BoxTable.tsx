import isEqual from 'lodash/isEqual';
import { memo, type ReactNode } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { BadgePill } from '@/components/ui/BadgePill';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/hooks/useTheme';
import { describeRow, type BoxRow } from './boxRows';
import { COLUMNS } from './columns';

const LARGEST_TEXT = 1.4;
const COLUMN_WIDTH = 50;

const LOOKS = {
  heading: {
    height: 40,
    title: { size: 13, weight: 500, tone: 'secondary' },
    cell: { size: 12, weight: 500, tone: 'secondary', role: 'columnheader' },
  },
  player: { height: 36, title: { weight: 700 }, cell: { tone: 'figure' } },
  totals: { height: 36, title: { weight: 700 }, cell: { weight: 600 } },
  shooting: { height: 36, title: { size: 13, tone: 'secondary' }, cell: { tone: 'secondary' } },
} as const;

/** Room for badges to drop under a long name. */
const BADGED_HEIGHT = 44;

interface RowProps {
  row: BoxRow;
  textScale: number;
}

/** The two halves of a row scroll apart, so both are given the same height. */
function useRowStyle({ row: { kind, badges }, textScale }: RowProps): StyleProp<ViewStyle> {
  const styles = useStyles();
  const height = Math.round((badges.length > 0 ? BADGED_HEIGHT : LOOKS[kind].height) * textScale);
  return [styles.row, (kind === 'heading' || kind === 'totals') && styles.banded, { height }];
}

const Title = memo(function Title({ row, textScale }: RowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[useRowStyle({ row, textScale }), styles.title]}>
      <Text {...LOOKS[row.kind].title} numberOfLines={1} maxFontSizeMultiplier={LARGEST_TEXT}>
        {row.title}
      </Text>
      {row.badges.map((badge) => (
        <BadgePill key={badge.stat ?? badge.kind} badge={badge} short />
      ))}
    </View>
  );
}, isEqual);

const Figures = memo(function Figures({ row, textScale }: RowProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="row"
      aria-label={row.kind === 'heading' ? row.title : describeRow(row)}
      style={useRowStyle({ row, textScale })}
    >
      {row.cells.map((cell, column) => (
        <Text
          key={column}
          role="cell"
          size={13}
          {...LOOKS[row.kind].cell}
          align="center"
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={styles.cell}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}, isEqual);

/** Names stay put while the figures scroll sideways. */
export function BoxTable({ label, rows }: { label: string; rows: BoxRow[] }): ReactNode {
  const styles = useStyles();
  const textScale = Math.min(useWindowDimensions().fontScale, LARGEST_TEXT);
  return (
    <View style={styles.table}>
      <View style={styles.titles}>
        {rows.map((row) => (
          <Title key={row.key} row={row} textScale={textScale} />
        ))}
      </View>
      <ScrollView horizontal bounces={false} tabIndex={0}>
        <View
          role="table"
          aria-label={label}
          style={{ width: COLUMNS.length * COLUMN_WIDTH * textScale }}
        >
          {rows.map((row) => (
            <Figures key={row.key} row={row} textScale={textScale} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  table: { flexDirection: 'row' },
  titles: { width: '40%', maxWidth: 160, borderRightWidth: 1, borderColor: colours.rule },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colours.rowRule,
  },
  banded: { backgroundColor: colours.card },
  title: {
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 4,
    paddingLeft: 10,
    paddingRight: 2,
    overflow: 'hidden',
  },
  cell: { flex: 1 },
}));
