import type { QuietHours } from '@/alerts/quietHours';
import { MINUTE, wallTime } from '@league/calendar';

// A brute-force reference implementation of quiet hours, independent of the planner's arithmetic.

export function isQuietByWallClock(timestamp: number, hours: QuietHours, zone: string) {
  const { quietOn, quietStart, quietEnd } = hours;
  if (!quietOn) return false;
  const { time } = wallTime(timestamp, zone);
  const spansMidnight = quietStart > quietEnd;
  return spansMidnight
    ? time >= quietStart || time < quietEnd
    : time >= quietStart && time < quietEnd;
}

/** Returns `timestamp` if it is outside quiet hours, else the first later minute that is. */
export function findDeliveryTime(timestamp: number, hours: QuietHours, zone: string) {
  let candidate = timestamp;
  while (isQuietByWallClock(candidate, hours, zone)) candidate += MINUTE - (candidate % MINUTE);
  return candidate;
}
