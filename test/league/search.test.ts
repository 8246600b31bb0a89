import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { foldName } from '@league/names';
import {
  createPlayerSearch,
  createTeamAndPlayerSearch,
  createUpdateSearch,
  searchTeams,
} from '@league/search';
import { fullTeamName, TEAMS } from '@league/teams';
import { anUpdate, aPlayer, teamId } from '@test/fixtures/model';
import { describeRecorded, recordedPath } from '@test/fixtures/recorded';
import { UPDATES } from '@test/fixtures/updates';

const search = createUpdateSearch(UPDATES);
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
  ['the ailment', 'ankle', ['quill', 'durovic', 'oharrow', 'quell', 'vale']],
  ['the type', 'trade', ['trade']],
  ['the type in the plural', 'knicks injuries', ['quell']],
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
])('with no exact match, finds %s', (_, query, ids) => {
  expect(found(query)).toEqual({ ids, fuzzy: true });
});

test.each(['', '   ', '.*', '('])('%j leaves the list whole', (query) => {
  expect(search(query)).toEqual({ items: UPDATES, fuzzy: false });
});

test('three letters are too few to guess from', () => {
  expect(found('nyx').ids).toEqual([]);
});

test('an unknown name has no near matches', () => {
  expect(search('zyzanski')).toEqual({ items: [], fuzzy: false });
});

test('"Tautm" finds an update about Tatum', () => {
  const update = anUpdate({ playerName: 'Jay Tatum', headline: 'Jay Tatum is out' });
  expect(createUpdateSearch([...UPDATES, update])('Tautm')).toEqual({
    items: [update],
    fuzzy: true,
  });
});

test('a trade is found by a team that only `otherTeamIds` has', () => {
  const trade = anUpdate({ type: 'Trade', otherTeamIds: [teamId('PHI')] });
  expect(createUpdateSearch([...UPDATES, trade])('sixers').items).toEqual([trade]);
});

test('"illness" does not match the official prefix of every injury', () => {
  const illness = anUpdate({ body: 'Injury/Illness - N/A; Illness' });
  expect(createUpdateSearch([...UPDATES, illness])('illness').items).toEqual([illness]);
});

describe.each([
  ['teams', searchTeams],
  ['players', createPlayerSearch(TEAMS.map(({ id }) => aPlayer({ id, teamId: id })))],
  ['updates', createUpdateSearch(TEAMS.map(({ id }) => anUpdate({ id: String(id), teamId: id })))],
])('the search of %s', (_, searchItems) => {
  function findTeamIds(query: string) {
    const { items, fuzzy } = searchItems(query);
    return { teamIds: items.map(({ id }) => Number(id)), fuzzy };
  }

  test.each([
    ['Boston Celtics', ['BOS']],
    ['PHX', ['PHX']],
    ['new', ['NOP', 'NYK']],
    ['76', ['PHI']],
    ['Sixers', ['PHI']],
    ['cavs', ['CLE']],
    ['twolves', ['MIN']],
    ['blazers', ['POR']],
    ['Los Angeles Clippers', ['LAC']],
    ['L.A. Lakers', ['LAL']],
    ['Los Angeles', ['LAC', 'LAL']],
  ])('matches the team %j exactly', (query, codes) => {
    expect(findTeamIds(query)).toEqual({ teamIds: codes.map(teamId), fuzzy: false });
  });

  test.each([
    ['Sxiers', 'PHI'],
    ['Haet', 'MIA'],
    ['PXH', 'PHX'],
    ['Utah Jzaz', 'UTA'],
  ])('has a near match for the swapped letters of %j', (query, code) => {
    expect(findTeamIds(query)).toEqual({ teamIds: [teamId(code)], fuzzy: true });
  });
});

describeRecorded('recorded rosters', () => {
  function loadPlayers() {
    const { data } = Papa.parse<Record<string, string>>(
      readFileSync(recordedPath('rosters.csv'), 'utf8'),
      { header: true, skipEmptyLines: true },
    );
    expect(data.length).toBeGreaterThan(500);
    const players = data.map((row) =>
      aPlayer({
        id: Number(row.player_id),
        firstName: row.first_name,
        lastName: row.last_name,
        teamId: Number(row.team_id),
      }),
    );
    return { players, searchPlayers: createPlayerSearch(players) };
  }

  test('each player is found by his surname in plain letters', () => {
    const { players, searchPlayers } = loadPlayers();
    for (const player of players) {
      const query = foldName(player.lastName);
      expect(query).toMatch(/^[a-z ]+$/);
      expect(searchPlayers(query)).toEqual({
        items: expect.arrayContaining([player]),
        fuzzy: false,
      });
    }
  });

  test.each([
    ['jokic', 'Jokić'],
    ['oneale', "O'Neale"],
    ['Tautm', 'Tatum'],
  ])('%j finds only %s', (query, lastName) => {
    expect(loadPlayers().searchPlayers(query).items).toMatchObject([{ lastName }]);
  });

  test('each player is found with the first two letters of his surname swapped', () => {
    const { players, searchPlayers } = loadPlayers();
    for (const player of players) {
      const typo = foldName(player.lastName).replace(/^(.)(.)/, '$2$1');
      expect(searchPlayers(`${player.firstName} ${typo}`).items).toContain(player);
    }
  });

  test("each team's full name finds exactly its roster", () => {
    const { players, searchPlayers } = loadPlayers();
    for (const team of TEAMS) {
      const roster = players.filter((player) => player.teamId === team.id);
      expect(searchPlayers(fullTeamName(team))).toEqual({ items: roster, fuzzy: false });
    }
  });
});

describe('createTeamAndPlayerSearch', () => {
  const players = [aPlayer(), aPlayer({ id: 102, lastName: 'Bakers', teamId: teamId('DEN') })];
  const findIds = (query: string) =>
    createTeamAndPlayerSearch(players)(query).items.map(({ id }) => id);

  test('lists a team before its players', () => {
    expect(findIds('celtics')).toEqual([teamId('BOS'), 101]);
  });

  test('finds a player despite a typo', () => {
    expect(findIds('qiull')).toEqual([101]);
  });

  test('omits a team that is a near match of a player who matches exactly', () => {
    expect(findIds('bakers')).toEqual([102]);
  });
});
