import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Crest } from '@/components/ui/Crest';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { formatGameTime, formatScore } from '@/format/stats';
import { themedStyles } from '@/hooks/useTheme';
import { SHORTEST_RUN, type Run } from '@league/insights';
import type { Game } from '@league/model';
import { clubOf } from '@league/teams';

export function ScoringRuns({ game, runs }: { game: Game; runs: Run[] }): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <SectionHeading title="Scoring Runs" />
      {runs.map(({ side, points, before, first, last }) => (
        <View accessible key={`${side} ${first.seq}`} testID="run" style={styles.run}>
          <Crest teamId={game[`${side}TeamId`]} code={clubOf(game, side).abbreviation} size={32} />
          <View style={styles.words}>
            <Text size={16} weight={500}>
              {clubOf(game, side).name} {points}–0
            </Text>
            <Text size={12} tone="secondary">
              {formatGameTime(first)} to {formatGameTime(last)}
            </Text>
          </View>
          <Text tone="figure" maxFontSizeMultiplier={1.3}>
            {formatScore(before)} to {formatScore(last)}
          </Text>
        </View>
      ))}
      {runs.length === 0 && (
        <Text tone="secondary" style={styles.none}>
          Neither team has scored {SHORTEST_RUN} unanswered points.
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  run: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gutter,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colours.rowRule,
  },
  words: { flex: 1 },
  none: { paddingTop: SPACE.gutter },
}));
