import isEqual from 'lodash/isEqual';
import { memo, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { BadgePill } from '@/components/ui/BadgePill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import type { Column } from '@/format/columns';
import { themedStyles } from '@/hooks/useTheme';
import { describeRow, type BoxRow } from './boxRows';
import { OnCourtMark } from './OnCourtMark';
import { getPinnedStyle } from './pinnedColumn';
import { MAX_TEXT_SCALE, type BoxLayout } from './useBoxLayout';

const LOOKS = {
  heading: { fill: 'banded', title: { size: 13, weight: 500, tone: 'secondary' }, cell: {} },
  player: { fill: 'plain', title: { weight: 700 }, cell: { tone: 'figure' } },
  team: { fill: 'plain', title: { weight: 500, tone: 'secondary' }, cell: { tone: 'figure' } },
  totals: { fill: 'banded', title: { weight: 700 }, cell: { weight: 600 } },
} as const;

interface Props {
  row: BoxRow;
  columns: readonly Column[];
  layout: BoxLayout;
  scrollX: Animated.Value;
  onPressPlayer(playerId: number): void;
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

export const BoxTableRow = memo(function BoxTableRow(props: Props): ReactNode {
  const { row, columns, layout, scrollX, onPressPlayer } = props;
  const { playerId } = row;
  const styles = useStyles();
  const look = LOOKS[row.kind];
  const rowProps = {
    'aria-label': describeRow(row, columns),
    style: [styles.row, styles[look.fill]],
  };

  const content = (
    <>
      <Animated.View
        style={[
          styles.title,
          styles[look.fill],
          { width: layout.nameWidth },
          getPinnedStyle(scrollX),
        ]}
      >
        {row.onCourt && (
          <View style={styles.onCourt}>
            <OnCourtMark />
          </View>
        )}
        <Text {...look.title} maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.name}>
          {row.title}
        </Text>
        {(row.foulStatus !== undefined || row.badges.length > 0) && <Marks row={row} />}
      </Animated.View>
      {columns.map(({ label, width }, index) => (
        <Text
          key={label}
          testID="box-cell"
          size={13}
          {...look.cell}
          align="center"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={{ width: width * layout.textScale }}
        >
          {row.cells[index]}
        </Text>
      ))}
    </>
  );

  if (playerId === undefined) {
    return (
      <View accessible role="group" {...rowProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPressPlayer(playerId)} {...rowProps}>
      {content}
    </Touchable>
  );
}, isEqual);

const useStyles = themedStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colours.rowRule,
  },
  plain: { backgroundColor: colours.page },
  banded: { backgroundColor: colours.card },
  title: {
    zIndex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 4,
    minHeight: 34,
    paddingVertical: 2,
    paddingLeft: SPACE.gutter,
    paddingRight: 2,
    borderRightWidth: 1,
    borderColor: colours.rule,
  },
  name: { flexShrink: 1 },
  onCourt: { position: 'absolute', top: 0, bottom: 0, left: 3, justifyContent: 'center' },
  marks: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', alignItems: 'center', gap: 3 },
}));
