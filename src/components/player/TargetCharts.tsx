import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { COVERED_GAMES_NOTE, describeTargetResult, formatTargetSummary } from '@/format/player';
import { formatLine } from '@/format/tracker';
import { useSize } from '@/hooks/useSize';
import { useDevice, useLocalClock } from '@/store/device';
import { usePremium } from '@/store/entitlement';
import { activeTrackers, useTrackers, type Tracker } from '@/store/trackers';
import type { Player } from '@league/model';
import type { GameLogEntry } from '@league/season/model';
import { getTargetResults } from '@league/tracker/targetResults';
import { TargetBars, TARGET_BARS_HEIGHT } from './TargetBars';

type TargetTracker = Tracker & { target: number };

interface Props {
  player: Player;
  /** Newest first. */
  games: readonly GameLogEntry[];
  omitsCoveredGames: boolean;
}

function hasTarget(tracker: Tracker): tracker is TargetTracker {
  return tracker.target !== undefined;
}

function TargetChart(props: Props & { tracker: TargetTracker }): ReactNode {
  const { player, games, omitsCoveredGames, tracker } = props;
  const [{ width }, measure] = useSize();
  const { zone } = useLocalClock();
  const today = useDevice((device) => device.today);
  const results = getTargetResults(games, tracker);
  const summary = compact([formatTargetSummary(results), omitsCoveredGames && COVERED_GAMES_NOTE]);
  const descriptions = results.map((result) => describeTargetResult(result, zone, today));

  return (
    <View testID="target-chart" style={styles.chart}>
      <Text role="heading" aria-level={3} size={16} weight={600}>
        {formatLine(tracker)}
      </Text>
      <Text tone="secondary">{summary.join(' ')}</Text>
      <View
        accessible
        role="img"
        aria-label={`${tracker.stat} by game, oldest first. ${descriptions.join('. ')}`}
        onLayout={measure}
        style={styles.bars}
      >
        {width > 0 && (
          <TargetBars
            results={results}
            target={tracker.target}
            teamId={player.teamId}
            width={width}
          />
        )}
      </View>
    </View>
  );
}

/** The player's last games against each target of his trackers that is not locked. */
export function TargetCharts(props: Props): ReactNode {
  const allTrackers = useTrackers(({ trackers }) => trackers);
  const trackers = activeTrackers(allTrackers, usePremium())
    .filter(hasTarget)
    .filter(({ playerId }) => playerId === props.player.id);
  if (trackers.length === 0 || props.games.length === 0) return null;
  return (
    <Section title={trackers.length === 1 ? 'Your Target' : 'Your Targets'}>
      {trackers.map((tracker) => (
        <TargetChart key={tracker.id} tracker={tracker} {...props} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { padding: SPACE.gutter },
  bars: { height: TARGET_BARS_HEIGHT, marginTop: 8 },
});
