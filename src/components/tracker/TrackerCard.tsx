import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BadgeRow } from '@/components/player/BadgeRow';
import { openPlayer } from '@/components/player/openPlayer';
import { PlayerLabel } from '@/components/player/PlayerLabel';
import { withPremium } from '@/components/premium/gate';
import { Notice } from '@/components/ui/Notice';
import { Bone } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { MISSING_LINE_NOTES } from '@/format/player';
import { formatStatsAsOf } from '@/format/stats';
import { formatLine, formatMatchup } from '@/format/tracker';
import { useDevice, useLocalClock } from '@/store/device';
import { useVisibleReplies } from '@/store/spoilers/visible';
import { readingOf } from '@/store/trackerReading';
import type { Tracker } from '@/store/trackers';
import { TrackerProgress } from './TrackerProgress';
import { TrackerStatus } from './TrackerStatus';

const GAPS = {
  ...MISSING_LINE_NOTES,
  noGame: 'No game in the next week',
  inactive: 'Out for this game',
};

interface Props {
  tracker: Tracker;
  menu: ReactNode;
}

function CardHeader({
  tracker,
  menu,
  teamId,
  caption,
}: Props & { teamId: number; caption?: string }): ReactNode {
  return (
    <View style={styles.header}>
      <Touchable onPress={() => openPlayer(tracker.playerId)} style={styles.player}>
        <PlayerLabel name={tracker.playerName} teamId={teamId} caption={caption} />
      </Touchable>
      {menu}
    </View>
  );
}

export function LiveTracker({ tracker, menu }: Props): ReactNode {
  const clock = useLocalClock();
  const today = useDevice((device) => device.today);
  const reading = useVisibleReplies((replies) => readingOf(tracker, replies));
  const { teamId, matchup, progress, playerStatus, statsAsOf, badges, gap } = reading;
  return (
    <>
      <CardHeader
        tracker={tracker}
        teamId={teamId}
        caption={matchup && formatMatchup(matchup, clock, today)}
        menu={menu}
      />
      {matchup && <TrackerStatus matchup={matchup} playerStatus={playerStatus} />}
      {progress && <TrackerProgress tracker={tracker} progress={progress} />}
      {statsAsOf && <Text tone="secondary">{formatStatsAsOf(statsAsOf)}</Text>}
      {gap === 'loading' && (
        <View accessible role="progressbar" aria-label="Loading" style={styles.bones}>
          <Bone width={120} height={22} />
          <Bone width="100%" height={8} />
        </View>
      )}
      {gap && gap !== 'loading' && (
        <View style={styles.wrapping}>
          <Text size={16} weight={500}>
            {formatLine(tracker)}
          </Text>
          <Text tone="secondary">{GAPS[gap]}</Text>
        </View>
      )}
      <BadgeRow badges={badges} />
    </>
  );
}

export function LockedTracker({ tracker, menu }: Props): ReactNode {
  return (
    <>
      <CardHeader
        tracker={tracker}
        teamId={tracker.teamId}
        caption={formatLine(tracker)}
        menu={menu}
      />
      <Notice
        icon="lock-closed-outline"
        message="This tracker needs Premium"
        action={{ label: 'Unlock', onPress: () => withPremium('lockedTracker') }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gutter },
  player: { flex: 1, justifyContent: 'center' },
  bones: { gap: 10, paddingVertical: 6 },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
});
