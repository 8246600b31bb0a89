import { create } from 'zustand';
import type { LocalClock } from '@/format/time';
import { wallTime } from '@league/calendar';

interface Device {
  clock: LocalClock;
  foreground: boolean;
  /** The device's time, to within a tick. */
  now: number;
  /** The local date. */
  today: string;
  /** The local date when the app last came to the front. */
  openedOn: string;
}

export const useDevice = create<Device>(() => ({
  clock: { zone: 'UTC', uses24Hours: false },
  foreground: false,
  now: 0,
  today: '',
  openedOn: '',
}));

export function tick(latest: LocalClock): void {
  const now = Date.now();
  const { clock } = useDevice.getState();
  const same = clock.zone === latest.zone && clock.uses24Hours === latest.uses24Hours;
  useDevice.setState({ now, clock: same ? clock : latest, today: wallTime(now, latest.zone).date });
}

export function enterForeground(clock: LocalClock): void {
  tick(clock);
  useDevice.setState(({ today }) => ({ foreground: true, openedOn: today }));
}

export function enterBackground(): void {
  useDevice.setState({ foreground: false });
}

export function useLocalClock(): LocalClock {
  return useDevice(({ clock }) => clock);
}
