import fc from 'fast-check';
import { MINUTE } from '@league/calendar';

/** Kolkata has no daylight saving time, so it uses New York's transition instants. */
const DST_TRANSITIONS = {
  'America/Los_Angeles': ['2027-03-14T10:00Z', '2027-11-07T09:00Z'],
  'America/New_York': ['2027-03-14T07:00Z', '2027-11-07T06:00Z'],
  'Europe/Berlin': ['2027-03-28T01:00Z', '2027-10-31T01:00Z'],
  'Asia/Kolkata': ['2027-03-14T07:00Z', '2027-11-07T06:00Z'],
  'Australia/Sydney': ['2027-04-03T16:00Z', '2027-10-02T16:00Z'],
};

export const ZONES = Object.keys(DST_TRANSITIONS);

export const dstTransitionArbitrary = fc.constantFrom(
  ...Object.entries(DST_TRANSITIONS).flatMap(([zone, instants]) =>
    instants.map((instant) => ({ zone, at: Date.parse(instant) })),
  ),
);

/** Biased towards the times that a transition skips or repeats. */
const timeOfDayArbitrary = fc.oneof(
  fc.constantFrom('22:00', '07:00', '01:30', '02:00', '02:30', '03:00'),
  fc.nat(24 * 60 - 1).map((minutes) => new Date(minutes * MINUTE).toISOString().slice(11, 16)),
);

export const quietTimesArbitrary = fc
  .record({ quietStart: timeOfDayArbitrary, quietEnd: timeOfDayArbitrary })
  .filter(({ quietStart, quietEnd }) => quietStart !== quietEnd);
