import { getUpdateCategory } from '@league/updates';
import { anUpdate } from '@test/fixtures/model';

test.each([
  ['Injury/Illness - Left Ankle; Sprain', 'Injury'],
  ['Injury/Illness - Left Iliac Crest; Contusion', 'Injury'],
  ['Concussion Protocol', 'Injury'],
  ['', 'Injury'],
  ['Injury/Illness - N/A; Illness', 'Illness'],
  ['Injury/Illness - Illness; -', 'Illness'],
  ['League Suspension', 'Suspension'],
  ['Team Suspension', 'Suspension'],
  ['Rest - Rest', 'Rest'],
  ['Personal Reasons', 'Personal reasons'],
  ['Not With Team', 'Not with team'],
  ['Trade Pending', 'Trade pending'],
  ['Coach’s Decision', "Coach's decision"],
  ['Ineligible To Play', 'Ineligible'],
  ['Health and Safety Protocols', 'Health protocols'],
  ['Return to Competition Reconditioning', 'Reconditioning'],
])('the reason %j has the category %j', (body, expected) => {
  expect(getUpdateCategory(anUpdate({ body }))).toBe(expected);
});

test("a news item's category is its type, whatever its body says", () => {
  expect(getUpdateCategory(anUpdate({ type: 'Lineup', body: 'Back from suspension' }))).toBe(
    'Lineup',
  );
});
