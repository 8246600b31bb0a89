import {
  describeFilter,
  describePublished,
  formatAbsenceReason,
  formatPublished,
} from '@/format/updates';
import { getAilment } from '@league/updates';
import { anUpdate, BOS, DEN, LAL, NYK } from '@test/fixtures/model';

test.each([
  ['Injury/Illness - Left Ankle; Sprain', 'Left Ankle; Sprain'],
  ['Injury/Illness - N/a; Migraine', 'Migraine'],
  ['Injury/Illness - Flu; .', 'Flu'],
  ['Rest - Rest', 'Rest'],
  ['Post-surgery rehab', 'Post-surgery rehab'],
  ['-', ''],
])('the reason %j reads %j', (body, shown) => {
  expect(getAilment(anUpdate({ body }))).toBe(shown);
});

test("an item shows its time on the fan's own day, and its date after that", () => {
  const update = anUpdate({ publishedAt: '2027-01-12T23:30:00.000Z' });
  const berlin = { zone: 'Europe/Berlin', uses24Hours: true };
  expect(formatPublished(update, berlin, '2027-01-13')).toBe('00:30');
  expect(formatPublished(update, berlin, '2027-01-14')).toBe('Jan 13');
});

test('an item from another year shows its year', () => {
  const update = anUpdate({ publishedAt: '2026-12-25T12:00:00.000Z' });
  expect(formatPublished(update, { zone: 'UTC', uses24Hours: true }, '2027-01-13')).toBe(
    'Dec 25, 2026',
  );
});

test('the story of an item from another year shows its year', () => {
  const update = anUpdate({ publishedAt: '2026-12-25T12:00:00.000Z' });
  expect(describePublished(update, { zone: 'UTC', uses24Hours: true }, '2027-01-13')).toBe(
    'Published at 12:00 on Dec 25, 2026',
  );
});

describe.each([
  ['a report imported after its game date', '2027-01-13T04:59:59.999Z'],
  ['news with a date only', '2027-01-12T05:00:00.000Z'],
])('%s', (_, publishedAt) => {
  test.each(['America/Los_Angeles', 'America/New_York', 'Europe/Berlin'])(
    'shows its league date with no time in %s',
    (zone) => {
      const update = anUpdate({ publishedAt });
      const clock = { zone, uses24Hours: false };
      expect(formatPublished(update, clock, '2027-01-12')).toBe('Jan 12');
      expect(describePublished(update, clock, '2027-01-12')).toBe('Published on Tue, Jan 12');
    },
  );
});

test.each([
  ['Rest - Rest', ''],
  ['Not With Team', ''],
  ['League Suspension', 'League Suspension'],
])('beside its category, the reason %j reads %j', (body, expected) => {
  expect(formatAbsenceReason(anUpdate({ body }))).toBe(expected);
});

test('a filter names a few teams and counts many', () => {
  expect(describeFilter({ severities: [], teamIds: [BOS, NYK] })).toBe('Celtics, Knicks');
  expect(describeFilter({ type: 'Trade', severities: [], teamIds: [BOS, NYK, LAL, DEN] })).toBe(
    'Trade · 4 teams',
  );
});
