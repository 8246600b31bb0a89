import { ailmentOf, describeFilter, formatPublished } from '@/format/updates';
import { anUpdate, BOS, DEN, LAL, NYK } from '@test/fixtures/model';

test.each([
  ['Injury/Illness - Left Ankle; Sprain', 'Left Ankle; Sprain'],
  ['Injury/Illness - N/a; Migraine', 'Migraine'],
  ['Injury/Illness - Flu; .', 'Flu'],
  ['Rest - Rest', 'Rest'],
  ['Post-surgery rehab', 'Post-surgery rehab'],
  ['-', ''],
])('the reason %j reads %j', (body, shown) => {
  expect(ailmentOf(anUpdate({ body }))).toBe(shown);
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

test('a filter names a few teams and counts many', () => {
  expect(describeFilter({ severities: [], teamIds: [BOS, NYK] })).toBe('Celtics, Knicks');
  expect(describeFilter({ type: 'Trade', severities: [], teamIds: [BOS, NYK, LAL, DEN] })).toBe(
    'Trade · 4 teams',
  );
});
