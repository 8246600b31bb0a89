import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatStatusText } from '@/format/status';
import { formatPlayerStatus } from '@/format/tracker';
import { useLocalClock } from '@/store/device';
import { useGames } from '@/store/spoilers/visible';
import type { Matchup } from '@/store/trackerReading';
import { isInPlay } from '@league/game';
import type { PlayerStatus } from '@league/tracker/playerStatus';

const APPEARANCES = {
  OnCourt: { icon: 'ellipse', tone: 'ink' },
  OnBench: { icon: 'ellipse-outline', tone: 'secondary' },
  FouledOut: { icon: 'hand-left', tone: 'orange' },
  Inactive: { icon: 'remove-circle', tone: 'orange' },
} as const;

/** Subscribes to its own text, so that a clock change does not re-render the card. */
function GameClock({ gameId }: { gameId: number }): ReactNode {
  const localClock = useLocalClock();
  const text = useGames(({ byId }) => {
    const game = byId[gameId];
    return game && formatStatusText(game, localClock);
  });
  return (
    <Text testID="tracker-clock" weight={500} tone="red" maxFontSizeMultiplier={1.4}>
      {text}
    </Text>
  );
}

function PlayerStatusLabel({ status }: { status: PlayerStatus }): ReactNode {
  const { icon, tone } = APPEARANCES[status.kind];
  return (
    <View style={styles.label}>
      <Icon name={icon} size={12} tone={tone} />
      <Text weight={500} tone={tone} maxFontSizeMultiplier={1.4} style={styles.labelText}>
        {formatPlayerStatus(status)}
      </Text>
    </View>
  );
}

interface Props {
  matchup: Matchup;
  playerStatus: PlayerStatus | undefined;
}

export function TrackerStatus({ matchup, playerStatus }: Props): ReactNode {
  if (!isInPlay(matchup) && !playerStatus) return null;
  return (
    <View style={styles.row}>
      {isInPlay(matchup) && <GameClock gameId={matchup.id} />}
      {playerStatus && <PlayerStatusLabel status={playerStatus} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 4,
  },
  label: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  labelText: { flexShrink: 1 },
});
