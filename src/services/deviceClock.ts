import { getCalendars } from 'expo-localization';
import type { LocalClock } from '@/format/time';

export function readDeviceClock(): LocalClock {
  const [{ timeZone, uses24hourClock }] = getCalendars();
  // Browsers keep the system's setting to themselves, so there the locale decides.
  const locale = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  return { zone: timeZone ?? locale.timeZone, uses24Hours: uses24hourClock ?? !locale.hour12 };
}
