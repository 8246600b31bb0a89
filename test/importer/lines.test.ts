import {
  aBoxScore,
  aResultsFile,
  aRosterFile,
  aScoreboard,
  TWO_PLAYERS,
  type BoxRow,
} from '@test/fixtures/leagueFiles';
import { aFinalGame, aLine, aLiveGame, GAME_ID, NYK } from '@test/fixtures/model';
import { setUpLeague } from './harness';

const league = setUpLeague();

describe('lines', () => {
  it('hold every column, the away team first', async () => {
    const shooting = { fgm: 11, fga: 20, tpm: 4, tpa: 9, ftm: 6, fta: 7, plusMinus: -13 };
    const others = { pts: 32, reb: 18, oreb: 8, dreb: 10, ast: 12, stl: 2, blk: 1, tov: 3, pf: 5 };
    const line = aLine({ min: '35:40', ...shooting, ...others });
    const satOut = { playerId: 201, teamId: NYK, jersey: '00', starter: false, played: false };
    await league.put(aBoxScore(aFinalGame(), [satOut, line]));
    expect(await league.lines()).toMatchObject([line, { ...satOut, oreb: null }]);
  });

  it('are replaced whole by a correction, but not by an older box', async () => {
    await league.put(aBoxScore(aFinalGame()), aBoxScore(aLiveGame(), [{ pts: 2 }]));
    expect(await league.lines()).toMatchObject(TWO_PLAYERS);
    await league.put(aBoxScore(aFinalGame(), [{ pts: 10 }]));
    expect(await league.lines()).toMatchObject([{ playerId: 101, pts: 10, reb: 0 }]);
  });

  it('come from a box that is behind the scoreboard', async () => {
    await league.put(aScoreboard(aFinalGame()), aBoxScore(aLiveGame()));
    expect(await league.lines()).toMatchObject(TWO_PLAYERS);
  });

  it('keep the time of their last counting stat while only minutes pass', async () => {
    const changedAfter = async (row: BoxRow) => {
      await league.put(aBoxScore(aLiveGame({ tipTime: new Date().toISOString() }), [row]));
      return (await league.lines())[0].statsChangedAt;
    };
    const first = await changedAfter({ pts: 40 });
    expect(await changedAfter({ pts: 40, min: '31:00' })).toBe(first);
    expect(await changedAfter({ pts: 42 })).not.toBe(first);
  });
});

describe('a career high', () => {
  const highs = (...values: number[]) =>
    aRosterFile(['BOS', 101, 'Marlon', 'Quill', '7', 'G', ...values]);
  const night = (day: number, row: BoxRow) =>
    aBoxScore(aFinalGame({ id: GAME_ID - day, tipTime: `2026-01-0${day}T23:00:00Z` }), [row]);
  const marks = async () => (await league.lines()).reverse().map((line) => line.careerHighs);

  it('is never claimed without an imported high', async () => {
    await league.put(highs(), night(1, { pts: 10 }), night(2, { pts: 60 }));
    expect(await marks()).toEqual([[], []]);
  });

  it('must beat the imported high and every earlier game', async () => {
    await league.put(highs(30, 10, 10), night(1, { pts: 30, reb: 11 }), night(2, { pts: 35 }));
    await league.put(night(3, { pts: 35, ast: 11 }), night(4, { pts: 36, reb: 12 }));
    expect(await marks()).toEqual([['REB'], ['PTS'], ['AST'], ['PTS', 'REB']]);
  });

  it.each([
    ['an earlier, higher game', night(1, { pts: 38 })],
    ['a higher imported high', highs(40)],
    ['a correction', night(2, { pts: 29 })],
    [
      'a higher game moving before it',
      aResultsFile([GAME_ID - 3, '2026-01-01', 'BOS', 'NYK', 102, 99]),
    ],
  ])('is taken away, in a new revision of its game, by %s', async (_, file) => {
    const line = async () => (await league.lines()).find(({ gameId }) => gameId === GAME_ID - 2);
    await league.put(night(2, { pts: 35 }), night(3, { pts: 37 }), highs(30));
    const { revision } = (await league.game(GAME_ID - 2))!;
    expect((await line())?.careerHighs).toEqual(['PTS']);
    await league.put(file);
    expect((await line())?.careerHighs).toEqual([]);
    expect((await league.game(GAME_ID - 2))?.revision).toBeGreaterThan(revision);
  });

  it.each([
    ['lowers', { pts: 12 }],
    ['deletes', { playerId: 102 }],
  ])('passes to a later game when a correction %s the line', async (_, correctedRow) => {
    await league.put(highs(30), night(1, { pts: 38 }), night(2, { pts: 35 }));
    await league.put(night(1, correctedRow));
    expect(await marks()).toEqual([[], ['PTS']]);
  });

  it.each([
    ['preseason', 12600010],
    ['All-Star', 32600001],
  ])('is neither earned nor set in a %s game', async (_, id) => {
    const exhibition = aBoxScore(aFinalGame({ id, tipTime: '2026-01-01T23:00:00Z' }), [
      { pts: 30 },
    ]);
    await league.put(highs(20), exhibition, night(2, { pts: 26 }));
    const marked = (await league.lines()).filter(({ careerHighs }) => careerHighs.length > 0);
    expect(marked).toMatchObject([{ pts: 26, careerHighs: ['PTS'] }]);
  });

  it('outlives a roster that has no columns of highs', async () => {
    const roster = 'team,player_id,first_name,last_name,jersey,position\nBOS,101,Marlon,Quill,7,G';
    await league.put(highs(30), night(1, { pts: 35 }), roster);
    expect(await marks()).toEqual([['PTS']]);
  });
});
