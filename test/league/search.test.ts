import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import { foldName } from '@league/names';
import { searchOf, searchTeams, updateSearchOf } from '@league/search';
import { describeRecorded, recordedPath } from '@test/fixtures/recorded';
import { UPDATES } from '@test/fixtures/updates';

const search = updateSearchOf(UPDATES);
const found = (query: string) => {
  const { items, fuzzy } = search(query);
  return { ids: items.map(({ id }) => id), fuzzy };
};

test.each([
  ['a surname, leaving out one that is a letter away', 'quill', ['quill']],
  ['the start of a name', 'qui', ['quill']],
  ['any case and spacing', '  mARLON   QUILL ', ['quill']],
  ['a name as the official report writes it', 'Quell Jr., T.J.', ['quell']],
  ['initials with no stops', 'tj', ['quell']],
  ['a player who is not in the headline, with no accent', 'lokic', ['trade']],
  ['an accent typed as a separate mark', 'Lokic\u0301', ['trade']],
  ['a barred D as a plain one', 'durovic', ['durovic']],
  ['a name with no apostrophe', 'oharrow', ['oharrow']],
  ["a phone's curly apostrophe", 'O’Harrow', ['oharrow']],
  ['a space for an apostrophe', 'o harrow', ['oharrow']],
  ['a hyphenated name', 'ashby-vale', ['vale']],
  ['a name with no hyphen', 'jeanluc ashbyvale', ['vale']],
  ['half a hyphenated name', 'vale', ['vale']],
  ["a team's city", 'new york', ['quell']],
  ["a team's code", 'LAL', ['lineup']],
  ["a team's own items and headlines that name it", 'nuggets', ['vale', 'trade']],
  ['words of a headline', 'starting five', ['lineup']],
  ['words from different fields', 'boston out', ['quill', 'durovic']],
  ['a word, but not inside another', 'out', ['quill', 'durovic', 'quell']],
])('matches %s exactly', (_, query, ids) => {
  expect(found(query)).toEqual({ ids, fuzzy: false });
});

test.each([
  ['an added letter', 'djurovic', ['durovic']],
  ['a missing letter', 'oharow', ['oharrow']],
  ['a slip in a short first name', 'evo lokic', ['trade']],
  ['swapped letters', 'lokci', ['trade']],
  ['a slip that spells another player', 'marlon quell', ['quill']],
  ['only the nearer of two names', 'quilll', ['quill']],
  ['a misspelt team, newest first', 'seltics', ['quill', 'durovic', 'oharrow', 'trade']],
  ['nothing for a stranger', 'zyzanski', []],
])('with no exact match, finds %s', (_, query, ids) => {
  expect(found(query)).toEqual({ ids, fuzzy: true });
});

test.each(['', '   ', '.*', '('])('%j leaves the list whole', (query) => {
  expect(search(query)).toEqual({ items: UPDATES, fuzzy: false });
});

test('three letters are too few to guess from', () => {
  expect(found('nyx').ids).toEqual([]);
});

test('finds teams by city, nickname or code', () => {
  const codes = (query: string) => searchTeams(query).items.map((team) => team.abbreviation);
  expect(['new', 'blazers', 'okc', '76'].map(codes)).toEqual([
    ['NOP', 'NYK'],
    ['POR'],
    ['OKC'],
    ['PHI'],
  ]);
});

test('typing out any text keeps it in a list that only ever narrows', () => {
  const text = fc.string({ unit: fc.constantFrom(..."abĐćÉ7 -'’./&–"), maxLength: 14 });
  fc.assert(
    fc.property(text, fc.array(text), (wanted, others) => {
      let before: readonly string[] = [wanted, ...others];
      const searchTexts = searchOf(before, (each) => each);
      for (let typed = 1; typed <= wanted.length; typed++) {
        const { items, fuzzy } = searchTexts(wanted.slice(0, typed));
        expect(fuzzy).toBe(false);
        expect(items).toContain(wanted);
        expect(before).toEqual(expect.arrayContaining([...items]));
        before = items;
      }
    }),
    { seed: 7, numRuns: 500 },
  );
});

describeRecorded('recorded rosters', () => {
  test('each player is found by his surname in plain letters', () => {
    const { data } = Papa.parse<Record<string, string>>(
      readFileSync(recordedPath('rosters.csv'), 'utf8'),
      { header: true, skipEmptyLines: true },
    );
    const searchPlayers = searchOf(data, (row) => `${row.first_name} ${row.last_name}`);

    expect(data.length).toBeGreaterThan(500);
    for (const player of data) {
      const typed = foldName(player.last_name);
      expect(typed).toMatch(/^[a-z ]+$/);
      expect(searchPlayers(typed)).toEqual({
        items: expect.arrayContaining([player]),
        fuzzy: false,
      });
    }
    expect(['jokic', 'oneale'].map((typed) => searchPlayers(typed).items.length)).toEqual([1, 1]);
  });
});
