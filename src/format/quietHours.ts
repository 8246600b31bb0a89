import { formatWallTime, type LocalClock } from './time';

export interface QuietTimes {
  quietStart: string;
  quietEnd: string;
}

export function formatQuietTimes({ quietStart, quietEnd }: QuietTimes, clock: LocalClock): string {
  return `${formatWallTime(quietStart, clock)} – ${formatWallTime(quietEnd, clock)}`;
}

export function describeQuietHours(
  { quietStart, quietEnd }: QuietTimes,
  clock: LocalClock,
): string {
  const [from, until] = [formatWallTime(quietStart, clock), formatWallTime(quietEnd, clock)];
  const span = `${from} to ${until}${quietEnd < quietStart ? ' the next day' : ''}`;
  return `No alerts from ${span}. Results and injuries wait until then; close games and milestones are skipped.`;
}
