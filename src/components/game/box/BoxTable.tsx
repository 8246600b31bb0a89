import isEqual from 'lodash/isEqual';
import sumBy from 'lodash/sumBy';
import { memo, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { BadgePill } from '@/components/ui/BadgePill';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/hooks/useTheme';
import { describeRow, type BoxRow } from './boxRows';
import { COLUMNS } from './columns';

const LARGEST_TEXT = 1.4;
const ROW_HEIGHT = 40;
const MARK_LINE_HEIGHT = 20;
const FIGURES_WIDTH = sumBy(COLUMNS, 'width');

const LOOKS = {
  heading: {
    title: { size: 13, weight: 500, tone: 'secondary' },
    cell: { size: 12, weight: 500, tone: 'secondary', role: 'columnheader' },
  },
  player: { title: { weight: 700 }, cell: { tone: 'figure' } },
  totals: { title: { weight: 700 }, cell: { weight: 600 } },
} as const;

interface RowProps {
  row: BoxRow;
  /** The two halves of a row scroll apart, so both are told how high to be. */
  height: number;
}

/** `ROW_HEIGHT` fits the name and one line of marks on the narrowest phone. */
function getRowHeight({ foulStatus, badges }: BoxRow, textScale: number): number {
  const markCount = badges.length + (foulStatus ? 1 : 0);
  const marksPerLine = foulStatus ? 2 : 3;
  const extraLineCount = Math.max(0, Math.ceil(markCount / marksPerLine) - 1);
  return Math.round((ROW_HEIGHT + extraLineCount * MARK_LINE_HEIGHT) * textScale);
}

/** Wraps below the name as one unit. */
function Marks({ row }: { row: BoxRow }): ReactNode {
  return (
    <View style={useStyles().marks}>
      {row.foulStatus && (
        <Text size={10} weight={500} tone="red" maxFontSizeMultiplier={1.3}>
          {row.foulStatus}
        </Text>
      )}
      {row.badges.map((badge) => (
        <BadgePill key={badge.stat ?? badge.kind} badge={badge} short />
      ))}
    </View>
  );
}

const Title = memo(function Title({ row, height }: RowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.title, row.kind !== 'player' && styles.banded, { height }]}>
      <Text {...LOOKS[row.kind].title} numberOfLines={1} maxFontSizeMultiplier={LARGEST_TEXT}>
        {row.title}
      </Text>
      {(row.foulStatus !== undefined || row.badges.length > 0) && <Marks row={row} />}
    </View>
  );
}, isEqual);

const Figures = memo(function Figures({ row, height }: RowProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="row"
      aria-label={row.kind === 'heading' ? row.title : describeRow(row)}
      style={[styles.row, row.kind !== 'player' && styles.banded, { height }]}
    >
      {COLUMNS.map(({ label, width }, column) => (
        <Text
          key={label}
          role="cell"
          size={13}
          {...LOOKS[row.kind].cell}
          align="center"
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={{ flex: width }}
        >
          {row.cells[column]}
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
          <Title key={row.key} row={row} height={getRowHeight(row, textScale)} />
        ))}
      </View>
      <ScrollView horizontal bounces={false} tabIndex={0}>
        <View role="table" aria-label={label} style={{ width: FIGURES_WIDTH * textScale }}>
          {rows.map((row) => (
            <Figures key={row.key} row={row} height={getRowHeight(row, textScale)} />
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
  marks: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', alignItems: 'center', gap: 3 },
  banded: { backgroundColor: colours.card },
  title: {
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 4,
    paddingLeft: 10,
    paddingRight: 2,
    overflow: 'hidden',
  },
}));
