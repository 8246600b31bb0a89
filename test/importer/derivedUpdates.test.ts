import { readdir, readFile } from 'node:fs/promises';
import * as fc from 'fast-check';
import countBy from 'lodash/countBy';
import range from 'lodash/range';
import { Client } from 'pg';
import type { Game } from '@league/model';
import { inSnapshot } from '@server/db/read/snapshot';
import { readUpdates } from '@server/db/read/updates';
import { removeGame, removeUpdate } from '@server/repair/remove';
import {
  aBoxScore,
  aNewsFile,
  aResultsFile,
  aRosterFile,
  aSchedule,
  aScoreboard,
} from '@test/fixtures/leagueFiles';
import { aFinalGame, aGame, aLiveGame, BOS, DEN, GAME_ID, NYK, TIP } from '@test/fixtures/model';
import { buildPlayerGames, buildResults } from '@test/fixtures/playerGames';
import { describeRecorded, recordedPath } from '@test/fixtures/recorded';
import { setNow, setUpLeague } from './harness';

const league = setUpLeague();

const PREVIOUS_GAME = aFinalGame({ id: 22600450, tipTime: '2027-01-10T00:30:00Z' });
const USUAL_STARTERS = [1, 2, 3, 4, 5];
const CHANGED_STARTERS = [1, 2, 3, 4, 6];
const BEFORE_TIP = '2027-01-13T00:10:00Z';
const NEXT_MORNING = '2027-01-13T12:00:00Z';
const NEXT_WEEK = '2027-01-20T12:00:00Z';

function buildLineupFile(game: Game, starterIds: number[], pts = 0) {
  const rows = range(1, 8).map((playerId) => ({
    playerId,
    firstName: 'Player',
    lastName: String(playerId),
    starter: starterIds.includes(playerId),
    pts,
  }));
  return aBoxScore(game, rows);
}

const PREVIOUS_LINEUP = buildLineupFile(PREVIOUS_GAME, USUAL_STARTERS);
const ANNOUNCED_LINEUP = buildLineupFile(aGame(), CHANGED_STARTERS);
const LIVE_LINEUP = buildLineupFile(aLiveGame(), CHANGED_STARTERS);
const NEXT_BASKET = buildLineupFile(
  aLiveGame({ clock: '3:50', awayScore: 73 }),
  CHANGED_STARTERS,
  2,
);

const OLD_TEAM = aBoxScore(PREVIOUS_GAME, [{}]);
const NEW_TEAM = aBoxScore(aFinalGame({ awayTeamId: DEN }), [{}]);
const TRADE_NEWS = aNewsFile(['Trade', 'DEN', 'Marlon Quill', 'Quill is traded', '', '2027-01-11']);

async function getServedUpdates() {
  return (await inSnapshot(league.db(), readUpdates)).updates;
}

async function getDerivedUpdates() {
  return (await getServedUpdates()).filter(({ derived }) => derived);
}

beforeEach(() => void setNow(NEXT_MORNING));

describe('a lineup change in a pre-game box score', () => {
  beforeEach(async () => {
    setNow(BEFORE_TIP);
    await league.put(PREVIOUS_LINEUP, ANNOUNCED_LINEUP);
    setNow(NEXT_MORNING);
  });

  it('is served as a derived update', async () => {
    expect(await getServedUpdates()).toMatchObject([
      { type: 'Lineup', teamId: BOS, playerId: 6, gameId: GAME_ID, derived: true },
    ]);
  });

  it('is unchanged when the game starts with those players', async () => {
    const expected = await inSnapshot(league.db(), readUpdates);
    await league.put(LIVE_LINEUP);
    expect(await inSnapshot(league.db(), readUpdates)).toEqual(expected);
  });

  it('is corrected under the same id when another player starts', async () => {
    const [{ id }] = await getDerivedUpdates();
    await league.put(buildLineupFile(aLiveGame(), [1, 2, 3, 4, 7]));
    expect(await getDerivedUpdates()).toMatchObject([{ id, playerId: 7 }]);
  });

  it.each([
    ['the usual players start', buildLineupFile(aLiveGame(), USUAL_STARTERS)],
    ['the usual players are announced', buildLineupFile(aGame(), USUAL_STARTERS)],
    ['the game is postponed', aScoreboard(aGame({ status: 'Postponed' }))],
    [
      'the game is moved',
      aSchedule(aGame({ date: '2027-01-14', tipTime: '2027-01-15T00:30:00Z' })),
    ],
    [
      'a result shows a game in between',
      aResultsFile([22600470, '2027-01-11', 'BOS', 'DEN', 99, 98]),
    ],
  ])('is withdrawn when %s', async (_, file) => {
    await league.put(file);
    expect(await getDerivedUpdates()).toEqual([]);
  });

  it('marks the updates as changed when it is withdrawn', async () => {
    await league.put(buildLineupFile(aLiveGame(), USUAL_STARTERS));
    expect(Date.parse((await league.topics()).updates)).toBe(Date.parse(NEXT_MORNING));
  });

  it.each([GAME_ID, PREVIOUS_GAME.id])('is deleted with game %d', async (gameId) => {
    await removeGame(league.db(), gameId);
    expect(await getDerivedUpdates()).toEqual([]);
  });

  it('stays deleted after the operator removes it', async () => {
    const [{ id }] = await getDerivedUpdates();
    await removeUpdate(league.db(), id);
    await league.put(LIVE_LINEUP, NEXT_BASKET);
    expect(await getDerivedUpdates()).toEqual([]);
  });
});

describe('an announced starter who is not a stored player', () => {
  beforeEach(() => {
    const rows = [1, 2, 3, 4, 101].map((playerId) => ({ playerId }));
    return league.put(PREVIOUS_LINEUP, aBoxScore(aGame(), rows));
  });

  it('is named without an id', async () => {
    expect(await getDerivedUpdates()).toMatchObject([
      { playerId: undefined, playerName: 'Marlon Quill' },
    ]);
  });

  it('gets his id when a roster lists him', async () => {
    await league.put(aRosterFile(['BOS', 101, 'Marlon', 'Quill', '7', 'G']));
    expect(await getDerivedUpdates()).toMatchObject([{ playerId: 101 }]);
  });
});

describe('a game with lines from a player games file', () => {
  function importPlayerGames(awayTeamId: number) {
    const game = aFinalGame({ id: 22600470, date: '2027-01-11', awayTeamId });
    const lines = buildPlayerGames(
      { gameId: game.id, teamId: awayTeamId, pts: game.awayScore },
      { gameId: game.id, teamId: NYK, pts: game.homeScore, playerId: 201 },
    );
    return league.put(buildResults(game), lines);
  }

  it('prevents a lineup change across it', async () => {
    await importPlayerGames(BOS);
    await league.put(PREVIOUS_LINEUP, LIVE_LINEUP);
    expect(await getDerivedUpdates()).toEqual([]);
  });

  it('dates a move at the start of its league date', async () => {
    await league.put(OLD_TEAM, NEW_TEAM);
    await importPlayerGames(DEN);
    expect(await getDerivedUpdates()).toMatchObject([{ publishedAt: '2027-01-11T05:00:00.000Z' }]);
  });
});

describe('a move', () => {
  it.each([
    ['in time order', [OLD_TEAM, NEW_TEAM]],
    ['newest first', [NEW_TEAM, OLD_TEAM]],
  ])('goes from the old team to the new one when games are imported %s', async (_, files) => {
    await league.put(...files);
    expect(await getDerivedUpdates()).toMatchObject([
      { type: 'Trade', playerId: 101, teamId: DEN, otherTeamIds: [BOS], publishedAt: TIP },
    ]);
  });

  it.each([
    ['before', [TRADE_NEWS, OLD_TEAM, NEW_TEAM]],
    ['after', [OLD_TEAM, NEW_TEAM, TRADE_NEWS]],
  ])('is omitted when trade news is imported %s the box scores', async (_, files) => {
    await league.put(...files);
    expect(await getServedUpdates()).toMatchObject([{ headline: 'Quill is traded' }]);
  });

  it('is served once the operator removes the trade news', async () => {
    await league.put(OLD_TEAM, NEW_TEAM, TRADE_NEWS);
    const [{ id }] = await getServedUpdates();
    await removeUpdate(league.db(), id);
    expect(await getDerivedUpdates()).toHaveLength(1);
  });

  it.each([
    ['a preseason game', { id: 12600001, awayTeamId: DEN }],
    ['an All-Star game', { id: 32600001, awayTeamId: DEN }],
    ['a guest team', { awayTeamId: 15020, awayTeamName: 'Breakers' }],
  ])('is not derived from %s', async (_, fields) => {
    await league.put(OLD_TEAM, aBoxScore(aFinalGame(fields), [{}]));
    expect(await getDerivedUpdates()).toEqual([]);
  });

  it('is not derived from a game imported more than a week late', async () => {
    setNow(NEXT_WEEK);
    await league.put(OLD_TEAM, NEW_TEAM);
    expect(await getDerivedUpdates()).toEqual([]);
  });

  it('expires after a week', async () => {
    await league.put(OLD_TEAM, NEW_TEAM);
    setNow(NEXT_WEEK);
    await league.put(aBoxScore(aGame({ id: 22600560, tipTime: '2027-01-21T00:30:00Z' })));
    expect(await getDerivedUpdates()).toEqual([]);
  });

  it('does not count toward the limit on news items', async () => {
    const rows = range(500).map((index) => [
      'Lineup',
      'BOS',
      '',
      `News ${index}`,
      '',
      '2027-01-01',
    ]);
    await league.put(aNewsFile(...rows), OLD_TEAM, NEW_TEAM);
    expect(await getServedUpdates()).toHaveLength(501);
  });
});

it('derives the same updates in a database rebuilt days later, in any import order', async () => {
  const laterTeam = aBoxScore(
    aFinalGame({ id: 22600502, awayTeamId: DEN, tipTime: '2027-01-14T00:30:00Z' }),
    [{ playerId: 7 }],
  );
  const files = [
    { text: PREVIOUS_LINEUP, modifiedAt: '2027-01-10T03:00:00Z' },
    { text: ANNOUNCED_LINEUP, modifiedAt: '2027-01-12T22:00:00Z' },
    { text: LIVE_LINEUP, modifiedAt: '2027-01-13T02:00:00Z' },
    { text: laterTeam, modifiedAt: '2027-01-14T03:00:00Z' },
  ];
  for (const { text, modifiedAt } of files) {
    setNow(modifiedAt);
    await league.put(text);
  }
  const expected = await getDerivedUpdates();
  expect(expected).toHaveLength(2);

  setNow('2027-01-18T12:00:00Z');
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(files, { minLength: files.length }), async (order) => {
      await league.clear();
      for (const { text, modifiedAt } of order) await league.importFile(text, { modifiedAt });
      expect(await getDerivedUpdates()).toEqual(expected);
    }),
    { seed: 1, numRuns: 8 },
  );
});

it('dates an early lineup change by the latest copy of its pre-game box score', async () => {
  const modifiedAt = '2027-01-12T23:00:00.000Z';
  await league.put(PREVIOUS_LINEUP);
  await league.importFile(ANNOUNCED_LINEUP, { modifiedAt: '2027-01-12T22:00:00Z' });
  await league.importFile(ANNOUNCED_LINEUP, { modifiedAt });
  expect(await getDerivedUpdates()).toMatchObject([{ publishedAt: modifiedAt }]);
});

it.each([
  ['an ordinary basket', LIVE_LINEUP, NEXT_BASKET],
  ['another copy of a pre-game box score', ANNOUNCED_LINEUP, ANNOUNCED_LINEUP],
])('does not query the updates for %s', async (_, storedFile, nextFile) => {
  await league.put(PREVIOUS_LINEUP, storedFile);
  const query = jest.spyOn(Client.prototype, 'query');
  await league.put(nextFile);
  const statements = query.mock.calls.map(([statement]) => statement).join('\n');
  expect(statements).toContain('"box_scores"');
  expect(statements).not.toContain('"updates"');
});

describeRecorded('the week of the 2025 trade deadline', () => {
  it('has its real moves and lineup changes', async () => {
    setNow('2025-02-09T12:00:00Z');
    const fileNames = await readdir(recordedPath('games'));
    for (const name of fileNames.filter((each) => each.startsWith('boxscore_00224'))) {
      await league.put(await readFile(recordedPath('games', name)));
    }

    const updates = await getDerivedUpdates();
    expect(countBy(updates, 'type')).toEqual({ Trade: 41, Lineup: 30 });
    expect(updates.map(({ headline }) => headline)).toEqual(
      expect.arrayContaining([
        'Jimmy Butler moves from the Heat to the Warriors',
        'Jonas Valančiūnas moves from the Wizards to the Kings',
        'Warriors start Jimmy Butler in place of Brandin Podziemski',
        'Mavericks start P.J. Washington and Anthony Davis',
      ]),
    );
  });
});
