import { router } from 'expo-router';
import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Crest } from '@/components/ui/Crest';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { describeStats, GAME_LOG_COLUMNS } from '@/format/columns';
import { formatGameLabel } from '@/format/series';
import { formatScoreFor } from '@/format/stats';
import { formatDay } from '@/format/time';
import { themedStyles } from '@/hooks/useTheme';
import { useDevice } from '@/store/device';
import { localDay } from '@/store/slate';
import { getTeamResult } from '@league/game';
import { getMatchup } from '@league/season/gameLog';
import type { GameLogEntry } from '@league/season/model';
import { BadgeRow } from './BadgeRow';

/** The columns have fixed widths, which hold their values up to this scale. */
const CELL_TEXT = { align: 'center', maxFontSizeMultiplier: 1.3 } as const;

export function GameLogHeadings(): ReactNode {
  const styles = useStyles();
  const heading = { ...CELL_TEXT, size: 12, weight: 500, tone: 'secondary' } as const;
  return (
    <View aria-hidden style={[styles.row, styles.columns, styles.headings]}>
      <Text {...heading} align="left" style={styles.game}>
        GAME
      </Text>
      {GAME_LOG_COLUMNS.map(({ label, width }) => (
        <Text key={label} {...heading} style={{ width }}>
          {label}
        </Text>
      ))}
    </View>
  );
}

export const GameLogRow = memo(function GameLogRow({ entry }: { entry: GameLogEntry }): ReactNode {
  const { game, badges } = entry;
  const styles = useStyles();
  const day = useDevice(({ clock, today }) =>
    formatDay(localDay(game, clock.zone), today, 'MMM D'),
  );
  const { side, opponent } = getMatchup(entry);
  const result = getTeamResult(game, entry.teamId);
  const score = formatScoreFor(game, side);
  const accessibilityLabel = compact([
    day,
    formatGameLabel(game, ', '),
    `${side === 'home' ? 'against' : 'at'} ${opponent.name}`,
    `${result} ${score}`,
    describeStats(entry, GAME_LOG_COLUMNS),
    ...badges.map(({ label }) => label),
  ]).join(', ');

  return (
    <Touchable
      testID="game-log-row"
      aria-label={accessibilityLabel}
      onPress={() => router.navigate(`/game/${game.id}`)}
      style={styles.row}
    >
      <View style={styles.columns}>
        <Crest teamId={opponent.id} code={opponent.abbreviation} size={28} />
        <View style={[styles.game, styles.besideCrest]}>
          <View style={styles.matchup}>
            <Text weight={500} maxFontSizeMultiplier={1.4}>
              {side === 'home' ? 'vs' : '@'} {opponent.abbreviation}
            </Text>
            <Text
              weight={500}
              tone={result === 'won' ? 'green' : 'red'}
              maxFontSizeMultiplier={1.4}
            >
              {result === 'won' ? 'W' : 'L'} {score}
            </Text>
          </View>
          <Text size={12} tone="secondary" maxFontSizeMultiplier={1.4}>
            {compact([day, formatGameLabel(game)]).join(' · ')}
          </Text>
        </View>
        {GAME_LOG_COLUMNS.map(({ label, width, format }) => (
          <Text key={label} {...CELL_TEXT} style={{ width }}>
            {format(entry)}
          </Text>
        ))}
      </View>
      <BadgeRow badges={badges} />
    </Touchable>
  );
}, isEqual);

const useStyles = themedStyles(({ colours }) => ({
  row: { rowGap: 4, paddingVertical: 8, borderBottomWidth: 1, borderColor: colours.rowRule },
  headings: { backgroundColor: colours.page },
  columns: { flexDirection: 'row', alignItems: 'center' },
  game: { flex: 1 },
  besideCrest: { paddingLeft: 8 },
  matchup: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
}));
