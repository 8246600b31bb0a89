import { z } from 'zod';
import { create } from 'zustand';
import { SECOND } from '@league/calendar';

/** A request can take 8 s and its `Date` header has whole seconds, so a smaller offset is noise. */
export const CLOCK_TOLERANCE = 10 * SECOND;

export const clockSampleSchema = z.object({
  /** The `Date` header of a reply. */
  serverTime: z.number(),
  /** How far the server's clock was then ahead of the device's. */
  offset: z.number(),
});

export type ClockSample = z.infer<typeof clockSampleSchema>;

interface ServerClock {
  /** From the last reply since launch. */
  sample?: ClockSample;
  /** From a reply that an earlier launch cached. */
  cachedSample?: ClockSample;
}

export const useServerClock = create<ServerClock>(() => ({}));

export function setServerTime(serverTime: number): void {
  const measuredOffset = serverTime - Date.now();
  const offset = Math.abs(measuredOffset) < CLOCK_TOLERANCE ? 0 : measuredOffset;
  useServerClock.setState({ sample: { serverTime, offset } });
}

/** Keeps the newest of the samples read from the device cache. */
export function restoreClockSample(restored: ClockSample): void {
  const { cachedSample } = useServerClock.getState();
  if (cachedSample && cachedSample.serverTime >= restored.serverTime) return;
  useServerClock.setState({ cachedSample: restored });
}

export function getClockSample(): ClockSample | undefined {
  const { sample, cachedSample } = useServerClock.getState();
  return sample ?? cachedSample;
}

/** Calls `listener` for each reply, and not for a cached sample. */
export function subscribeToClockSamples(listener: (sample: ClockSample) => void): () => void {
  return useServerClock.subscribe(({ sample }, previous) => {
    if (sample && sample !== previous.sample) listener(sample);
  });
}

/** `deviceTime` on the server's clock. With no sample, the two clocks count as equal. */
export function getServerTime(deviceTime = Date.now()): number {
  return deviceTime + (getClockSample()?.offset ?? 0);
}
