import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayerLabel } from '@/components/player/PlayerLabel';
import { withPremium } from '@/components/premium/gate';
import { BadgePill } from '@/components/ui/BadgePill';
import { Notice } from '@/components/ui/Notice';
import { Bone } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { formatStatsAsOf } from '@/format/stats';
import { formatLine, formatMatchup } from '@/format/tracker';
import { useDevice, useLocalClock } from '@/store/device';
import { useVisibleReplies } from '@/store/spoilers/visible';
import { readingOf } from '@/store/trackerReading';
import type { Tracker } from '@/store/trackers';
import { TrackerProgress } from './TrackerProgress';
import { TrackerStatus } from './TrackerStatus';

const GAPS = {
  covered: 'Hidden until you reveal the game',
  failed: 'Stats not loaded',
  noGame: 'No game in the next week',
  noStats: 'Stats not yet available',
  inactive: 'Out for this game',
};

interface Props {
  tracker: Tracker;
  menu: ReactNode;
}

export function LiveTracker({ tracker, menu }: Props): ReactNode {
  const clock = useLocalClock();
  const today = useDevice((device) => device.today);
  const reading = useVisibleReplies((replies) => readingOf(tracker, replies));
  const { teamId, matchup, progress, playerStatus, statsAsOf, badges, gap } = reading;
  return (
    <>
      <PlayerLabel
        name={tracker.playerName}
        teamId={teamId}
        caption={matchup && formatMatchup(matchup, clock, today)}
        trailing={menu}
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
      {badges.length > 0 && (
        <View style={styles.wrapping}>
          {badges.map((badge) => (
            <BadgePill key={badge.label} badge={badge} />
          ))}
        </View>
      )}
    </>
  );
}

export function LockedTracker({ tracker, menu }: Props): ReactNode {
  const { playerName, teamId } = tracker;
  return (
    <>
      <PlayerLabel
        name={playerName}
        teamId={teamId}
        caption={formatLine(tracker)}
        trailing={menu}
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
  bones: { gap: 10, paddingVertical: 6 },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
});
