import clamp from 'lodash/clamp';
import min from 'lodash/min';
import { getEarliestEndTime } from '@league/endTime';
import { involvesAny } from '@league/game';
import { getCachedGames } from './scoreboard';
import {
  CLOCK_TOLERANCE,
  getClockSample,
  subscribeToClockSamples,
  useServerClock,
  type ClockSample,
} from './serverClock';
import { useTrackers, type Tracker } from './trackers';

// Games end on the server's clock, so `createdAt` uses it too. The device clock may have been set
// since the last reply, so `createdAt` is an estimate until the next one.

/** The time of a tracker made now on a player of `teamId`. No cached final ends after it. */
export function estimateCreationTime(teamId: number): Pick<Tracker, 'createdAt' | 'clockEstimate'> {
  const finals = Object.values(getCachedGames().byId).filter(
    (game) => game.status === 'Final' && involvesAny(game, [teamId]),
  );
  const { serverTime = 0, offset = 0 } = getClockSample() ?? {};
  const deviceTime = Date.now();
  const lowerBound = Math.max(serverTime, ...finals.map(getEarliestEndTime));
  return {
    createdAt: new Date(Math.max(deviceTime + offset, lowerBound)).toISOString(),
    clockEstimate: { deviceTime, offset, lowerBound },
  };
}

function confirmCreationTime(tracker: Tracker, sample: ClockSample): Tracker {
  const { clockEstimate, ...fields } = tracker;
  if (!clockEstimate || sample.serverTime <= clockEstimate.lowerBound) return tracker;

  const { deviceTime, offset, lowerBound } = clockEstimate;
  const upperBound = sample.serverTime;
  // The offsets differ if the device clock was set, which may have been before or after `deviceTime`.
  const candidates = [deviceTime + offset, deviceTime + sample.offset].filter(
    (time) => time >= lowerBound - CLOCK_TOLERANCE && time <= upperBound + CLOCK_TOLERANCE,
  );
  // The earliest is the safe choice, because a time that is too late discards a result.
  const createdAt = clamp(min(candidates) ?? lowerBound, lowerBound, upperBound);
  return { ...fields, createdAt: new Date(createdAt).toISOString() };
}

/** Corrects each estimated `createdAt` that a reply has followed. */
export function confirmCreationTimes(): void {
  const { sample } = useServerClock.getState();
  if (!sample) return;
  const { trackers } = useTrackers.getState();
  const confirmed = trackers.map((tracker) => confirmCreationTime(tracker, sample));
  const hasChanged = confirmed.some((tracker, index) => tracker !== trackers[index]);
  if (hasChanged) void useTrackers.save({ trackers: confirmed });
}

subscribeToClockSamples(confirmCreationTimes);
