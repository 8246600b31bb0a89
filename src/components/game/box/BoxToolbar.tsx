import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { teamAccent, teamInk } from '@/constants/teamColours';
import { RADIUS, SPACE } from '@/constants/theme';
import { getColumns, type Column } from '@/format/columns';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { clubOf, type Club } from '@league/teams';
import type { SegmentProps } from '../segmentTypes';
import { TeamTabs } from '../TeamTabs';
import { MAX_TEXT_SCALE, useBoxLayout } from './useBoxLayout';

interface HeadingsProps {
  club: Club;
  columns: readonly Column[];
  scrollX: Animated.Value;
}

function Headings({ club, columns, scrollX }: HeadingsProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const { nameWidth, textScale } = useBoxLayout();
  const transform = [{ translateX: Animated.multiply(scrollX, -1) }];

  return (
    <View style={[styles.headings, { borderColor: teamAccent(club.id, theme) }]}>
      <View style={[styles.name, { width: nameWidth }]}>
        <Text
          role="heading"
          aria-level={2}
          size={18}
          weight={700}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={{ color: teamInk(club.id, theme) }}
        >
          {club.name}
        </Text>
      </View>
      {/* Each row's own label names its columns. */}
      <Animated.View aria-hidden testID="box-headings" style={[styles.labels, { transform }]}>
        {columns.map(({ label, width }) => (
          <Text
            key={label}
            size={12}
            weight={500}
            tone="secondary"
            align="center"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={{ width: width * textScale }}
          >
            {label}
          </Text>
        ))}
      </Animated.View>
    </View>
  );
}

/** The team switch, over the top edge of the table. */
export function BoxToolbar({ game, detail, view }: SegmentProps): ReactNode {
  return (
    <View style={useStyles().toolbar}>
      <TeamTabs game={game} selected={view.boxSide} onSelect={view.setBoxSide} />
      <Headings
        club={clubOf(game, view.boxSide)}
        columns={getColumns(detail.lines)}
        scrollX={view.boxScrollX}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  toolbar: { gap: 8, paddingHorizontal: SPACE.gutter },
  headings: {
    flexDirection: 'row',
    height: 40,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.table,
    borderTopRightRadius: RADIUS.table,
    overflow: 'hidden',
    backgroundColor: colours.card,
  },
  name: {
    zIndex: 1,
    justifyContent: 'center',
    paddingLeft: SPACE.gutter,
    borderRightWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.card,
  },
  labels: { flexDirection: 'row', alignItems: 'center' },
}));
