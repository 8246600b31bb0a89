import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Crest } from '@/components/ui/Crest';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE, type ColourRole } from '@/constants/theme';
import { COLUMNS, describeRow, type StandingsRow } from '@/format/standings';
import { themedStyles } from '@/hooks/useTheme';
import { useIsFavourite } from '@/store/favourites';

/** As far as text can grow while six columns fit the narrowest phone. */
const LARGEST_TEXT = 1.2;

const STREAK_TONES: Partial<Record<string, ColourRole>> = { W: 'green', L: 'red' };

export function TableHeading({ title, season }: { title: string; season?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.title}>
        <Text role="heading" aria-level={2} size={22} weight={700} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text tone="secondary" maxFontSizeMultiplier={LARGEST_TEXT}>
          {season}
        </Text>
      </View>
      <View aria-hidden style={styles.columns}>
        <View style={styles.team} />
        {COLUMNS.map((column) => (
          <Text
            key={column}
            size={12}
            weight={600}
            tone="secondary"
            maxFontSizeMultiplier={LARGEST_TEXT}
            style={[styles.cell, column.length > 1 && styles.wide]}
          >
            {column}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function TableRow({ row }: { row: StandingsRow }): ReactNode {
  const styles = useStyles();
  const { team, rank, cells } = row;
  const followed = useIsFavourite(team.id);

  return (
    <Touchable
      testID="standings-row"
      aria-label={describeRow(row) + (followed ? ', favourite' : '')}
      onPress={() => router.navigate(`/team/${team.id}`)}
      style={styles.row}
    >
      <View style={styles.team}>
        <Text tone="secondary" maxFontSizeMultiplier={LARGEST_TEXT} style={styles.rank}>
          {rank}
        </Text>
        <Crest teamId={team.id} size={28} />
        <View style={styles.names}>
          <Text size={16} weight={600} maxFontSizeMultiplier={LARGEST_TEXT}>
            {team.abbreviation} {followed && <Icon name="star" size={12} tone="orange" />}
          </Text>
          <Text size={11} tone="secondary" numberOfLines={1} maxFontSizeMultiplier={LARGEST_TEXT}>
            {team.name}
          </Text>
        </View>
      </View>
      {COLUMNS.map((column) => (
        <Text
          key={column}
          size={13}
          tone={column === 'STRK' ? STREAK_TONES[cells.STRK.charAt(0)] : 'ink'}
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={[styles.cell, column.length > 1 && styles.wide]}
        >
          {cells[column]}
        </Text>
      ))}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  heading: {
    paddingTop: SPACE.gutter,
    borderBottomWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.page,
  },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  columns: { flexDirection: 'row', paddingVertical: 6 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    borderBottomWidth: 1,
    borderColor: colours.rowRule,
  },
  team: { flexGrow: 1.5, flexBasis: 114, flexDirection: 'row', alignItems: 'center' },
  rank: { width: 20 },
  names: { flex: 1, paddingLeft: 6 },
  cell: { flexGrow: 1, flexBasis: 25, textAlign: 'center' },
  wide: { flexBasis: 33 },
}));
