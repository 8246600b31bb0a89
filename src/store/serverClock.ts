import { SECOND } from '@league/calendar';

/** A request can take 8 s and its `Date` header has whole seconds, so a smaller offset is noise. */
const MIN_OFFSET = 10 * SECOND;

/** How far the server's clock is ahead of the device's. */
let offset = 0;

export function setServerTime(serverTime: number): void {
  const measuredOffset = serverTime - Date.now();
  offset = Math.abs(measuredOffset) < MIN_OFFSET ? 0 : measuredOffset;
}

/** `deviceTime` on the server's clock. Until the first reply, the two clocks count as equal. */
export function getServerTime(deviceTime = Date.now()): number {
  return deviceTime + offset;
}
