import range from 'lodash/range';
import { MINUTE } from '@league/calendar';
import { inSnapshot } from '@server/db/read/snapshot';
import { importPaths } from '@server/importer/importPaths';
import { watchPaths } from '@server/importer/watchPaths';
import { removeGame } from '@server/repair/remove';
import { resync } from '@server/repair/resync';
import { findMissingBoxScores } from '@server/status/gameChecks';
import { aBoxScore, aRosterFile, aScoreboard } from '@test/fixtures/leagueFiles';
import { aFinalGame, aGame, aLiveGame, BOS, DEN, GAME_ID, NYK } from '@test/fixtures/model';
import { buildPlayerGames, buildResults } from '@test/fixtures/playerGames';
import { waitUntil } from '@test/support/waitUntil';
import { setNow, setUpFolder, setUpLeague } from './harness';

const league = setUpLeague();
const directory = setUpFolder();

const AWAY_ROW = { pts: 102, reb: 5 };
const HOME_ROW = { playerId: 201, teamId: NYK, firstName: 'Teo', lastName: 'Đurković', pts: 99 };
const PLAYER_GAMES = buildPlayerGames(AWAY_ROW, HOME_ROW);
const CORRECTION = buildPlayerGames({ ...AWAY_ROW, reb: 6 }, HOME_ROW);
const RESULT = buildResults(aFinalGame());
const FINAL_BOX_SCORE = aBoxScore(aFinalGame(), [{ playerId: 102, pts: 102 }, HOME_ROW]);
const LIVE_BOX_SCORE = aBoxScore(aLiveGame(), [{ playerId: 102, pts: 71 }]);

const getAwayLine = async () => (await league.lines())[0];

async function getServedData(...files: string[]) {
  await league.clear();
  await league.put(...files);
  return league.served();
}

beforeEach(() => setNow('2027-01-20T12:00:00Z'));

describe('player games', () => {
  it('become the lines of a Final', async () => {
    await league.put(RESULT, PLAYER_GAMES);
    expect(await league.lines()).toMatchObject([
      { ...AWAY_ROW, starter: false },
      { ...HOME_ROW, starter: false },
    ]);
  });

  it('count as a final box score', async () => {
    await league.put(RESULT, PLAYER_GAMES);
    expect((await league.game()).boxScoreAt).toEqual({ period: 4, clock: '', final: true });
  });

  it('give the box score the overtime that their minutes show', async () => {
    const scoreless = range(8).map((index) => ({
      playerId: 300 + index,
      teamId: index < 4 ? BOS : NYK,
    }));
    const rows = [AWAY_ROW, HOME_ROW, ...scoreless].map((row) => ({ ...row, min: '53:00' }));
    await league.put(RESULT, buildPlayerGames(...rows));
    expect((await league.game()).boxScoreAt.period).toBe(5);
  });

  it.each([
    ['a result', RESULT],
    ['a scoreboard', aScoreboard(aFinalGame())],
  ])('give the same data before and after %s', async (_, file) => {
    expect(await getServedData(PLAYER_GAMES, file)).toEqual(
      await getServedData(file, PLAYER_GAMES),
    );
  });

  it.each([
    ['an unknown game', [], 'awaiting a result'],
    ['a game in play', [aScoreboard(aLiveGame())], 'awaiting a result'],
    ['a final box score', [FINAL_BOX_SCORE], 'final box score imported'],
    [
      'another score',
      [buildResults(aFinalGame({ homeScore: 98 }))],
      'points differ from the score',
    ],
    [
      'another team',
      [buildResults(aFinalGame({ homeTeamId: DEN }))],
      'points differ from the score',
    ],
  ])('are skipped for %s', async (_, files, reason) => {
    const expected = await getServedData(...files);
    expect((await league.importFile(PLAYER_GAMES)).skippedRowCounts).toEqual({ [reason]: 2 });
    expect(await league.served()).toEqual(expected);
  });

  it('are applied from a directory in which the results are newer', async () => {
    await directory.write('players.csv', PLAYER_GAMES, 20);
    await directory.write('results.csv', RESULT, 10);
    await importPaths(league.db(), [directory.path()]);
    expect(await league.lines()).toHaveLength(2);
  });

  it('are applied when a watcher later finds the results', async () => {
    const onResult = jest.fn();
    await directory.write('players.csv', PLAYER_GAMES, 20);
    const watch = await watchPaths(league.db(), [directory.path()], { onResult });
    try {
      await waitUntil(() => expect(onResult).toHaveBeenCalled());
      await directory.write('scoreboard.json', aScoreboard(aFinalGame()));
      await waitUntil(async () => expect(await league.lines()).toHaveLength(2));
    } finally {
      await watch.close();
    }
  });

  it('are withdrawn when a corrected score no longer matches them', async () => {
    const correctedResult = buildResults(aFinalGame({ homeScore: 98 }));
    expect(await getServedData(RESULT, PLAYER_GAMES, correctedResult)).toEqual(
      await getServedData(correctedResult),
    );
  });

  it('date their stats to the night of the game', async () => {
    await league.put(RESULT, PLAYER_GAMES);
    expect((await getAwayLine()).statsChangedAt).toBe('2027-01-13T05:00:00.000Z');
  });

  it('earn a career high', async () => {
    await league.put(aRosterFile(['BOS', 101, 'Marlon', 'Quill', '7', 'G', 50, 14, 9]));
    await league.put(PLAYER_GAMES, RESULT);
    expect((await getAwayLine()).careerHighs).toEqual(['PTS']);
  });

  it('resolve the problem of a missing box score', async () => {
    setNow('2027-01-13T12:00:00Z');
    const findProblems = () =>
      inSnapshot(league.db(), (snapshot) =>
        findMissingBoxScores(snapshot, Date.now() + 30 * MINUTE),
      );
    await league.put(RESULT);
    expect(await findProblems()).toHaveLength(1);
    await league.put(PLAYER_GAMES);
    expect(await findProblems()).toEqual([]);
  });
});

describe('a box score', () => {
  it.each([
    ['before', [FINAL_BOX_SCORE, PLAYER_GAMES]],
    ['after', [PLAYER_GAMES, FINAL_BOX_SCORE]],
  ])('that is final wins if imported %s player games', async (_, files) => {
    expect(await getServedData(RESULT, ...files)).toEqual(
      await getServedData(RESULT, FINAL_BOX_SCORE),
    );
  });

  it.each([
    ['is unfinished and comes first', [LIVE_BOX_SCORE, PLAYER_GAMES]],
    ['is unfinished and comes last', [PLAYER_GAMES, LIVE_BOX_SCORE]],
    ['is from before the tip', [PLAYER_GAMES, aBoxScore(aGame())]],
    ['ended the game too early', [PLAYER_GAMES, aBoxScore(aFinalGame({ homeScore: 80 }))]],
  ])('that %s loses to player games', async (_, files) => {
    await league.put(RESULT, ...files);
    expect(await league.lines()).toMatchObject([AWAY_ROW, HOME_ROW]);
    expect(await league.rows('boxScores')).toEqual([]);
  });

  it('that shows play after the result replaces player games', async () => {
    const overtime = aLiveGame({ period: 5, awayScore: 110, homeScore: 108 });
    await league.put(RESULT, PLAYER_GAMES, aBoxScore(overtime, [{ pts: 110 }]));
    expect(await league.lines()).toMatchObject([{ pts: 110 }]);
    expect((await league.game()).boxScoreAt.final).toBe(false);
  });
});

describe('a second player games file', () => {
  beforeEach(() => league.put(RESULT, PLAYER_GAMES));

  it('corrects an older one', async () => {
    await league.put(CORRECTION);
    expect((await getAwayLine()).reb).toBe(6);
  });

  it('removes a player whom it no longer lists', async () => {
    await league.put(buildPlayerGames({ ...AWAY_ROW, playerId: 102 }, HOME_ROW));
    expect(await league.lines()).toMatchObject([{ playerId: 102 }, { playerId: 201 }]);
    expect(await league.player()).toBeUndefined();
  });

  it('is outdated by a newer one', async () => {
    expect(await league.importFile(CORRECTION, { modifiedAt: '2027-01-15' })).toEqual({
      outcome: 'outdated',
      skippedRowCounts: { 'newer file imported': 2 },
    });
    expect((await getAwayLine()).reb).toBe(5);
  });

  it('replaces a newer one if forced', async () => {
    await league.importFile(CORRECTION, { modifiedAt: '2027-01-15', force: true });
    expect((await getAwayLine()).reb).toBe(6);
  });

  it('keeps the stored lines if its own do not add up', async () => {
    await league.put(buildPlayerGames({ pts: 40 }, HOME_ROW));
    expect(await league.lines()).toMatchObject([AWAY_ROW, HOME_ROW]);
  });

  it('changes no topic if its rows are the same', async () => {
    const expected = await league.topics();
    await league.put(buildPlayerGames(HOME_ROW, AWAY_ROW));
    expect(await league.topics()).toEqual(expected);
  });
});

describe('a player in player games', () => {
  const DETAILS = { firstName: 'Marlon J.', lastName: 'Quill II', jersey: '7', position: 'G' };
  const importRoster = (team: string) =>
    league.importFile(aRosterFile([team, 101, ...Object.values(DETAILS)]), {
      modifiedAt: '2027-01-01',
    });

  it('exists without a roster or a box score', async () => {
    await league.put(RESULT, PLAYER_GAMES);
    expect(await league.player()).toMatchObject({ lastName: 'Quill', teamId: BOS, onRoster: true });
  });

  it('keeps the name, jersey and position of an older roster', async () => {
    await importRoster('BOS');
    await league.put(RESULT, PLAYER_GAMES);
    expect(await league.player()).toMatchObject(DETAILS);
  });

  it('keeps the name, jersey and position of an older box score', async () => {
    const earlierGame = aFinalGame({ id: GAME_ID - 1, tipTime: '2027-01-10T00:30:00Z' });
    await league.put(aBoxScore(earlierGame, [DETAILS]), RESULT, PLAYER_GAMES);
    expect(await league.player()).toMatchObject(DETAILS);
  });

  it('moves to the team that he played for', async () => {
    await importRoster('DEN');
    await league.put(RESULT, PLAYER_GAMES);
    expect((await league.player()).teamId).toBe(BOS);
  });
});

describe('repair', () => {
  it("removes a game's player games with it", async () => {
    await league.put(RESULT, PLAYER_GAMES);
    await removeGame(league.db(), GAME_ID);
    await league.put(RESULT);
    expect(await league.lines()).toEqual([]);
  });

  it('removes player games that still await their result', async () => {
    await league.put(PLAYER_GAMES);
    await removeGame(league.db(), GAME_ID);
    expect(await league.rows('playerGames')).toEqual([]);
  });

  it('lets the unchanged files restore a removed game', async () => {
    const importBoth = async () => {
      await league.importFile(PLAYER_GAMES, { name: 'players.csv' });
      await league.importFile(RESULT, { name: 'results.csv' });
    };
    await importBoth();
    await removeGame(league.db(), GAME_ID);
    await importBoth();
    expect(await league.lines()).toMatchObject([AWAY_ROW, HOME_ROW]);
  });

  it('keeps player games over an unfinished box score after a resync', async () => {
    await league.put(RESULT, PLAYER_GAMES, LIVE_BOX_SCORE);
    await resync(league.db());
    const expected = await league.game();
    await league.put(LIVE_BOX_SCORE);
    expect(await league.game()).toEqual(expected);
  });

  it('moves a future file time back to the present in a resync', async () => {
    await league.put(PLAYER_GAMES);
    setNow('2027-01-14T00:00:00.000Z');
    await resync(league.db());
    expect(await league.rows('playerGames')).toMatchObject([
      { fileTime: '2027-01-14T00:00:00.000Z' },
    ]);
  });
});
