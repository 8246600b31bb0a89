import { aSchedule, aScoreboard } from '@test/fixtures/leagueFiles';
import { aFinalGame, aGame, aLiveGame, GAME_ID, NOW } from '@test/fixtures/model';
import { setNow, setUpLeague } from './harness';
import { POSTPONED, REPLAYED } from './samples';

const league = setUpLeague();
beforeEach(() => void setNow(NOW));

const EARLIER_GAME = aGame({ id: GAME_ID - 1, date: '2027-01-10', tipTime: null });
const LATER_GAME = aGame({ id: GAME_ID + 1, date: '2027-01-14', tipTime: null });
const WITH_GAME = aSchedule(EARLIER_GAME, aGame(), LATER_GAME);
const WITHOUT_GAME = aSchedule(EARLIER_GAME, LATER_GAME);
const LAST_WEEK = { modifiedAt: '2027-01-06T12:00:00Z' };

describe('a game that a newer schedule omits', () => {
  it.each([
    ['a schedule', WITH_GAME],
    ['a scoreboard', aScoreboard(aGame())],
    ['a postponement', aScoreboard(POSTPONED)],
  ])('is removed if it came from %s', async (_, file) => {
    await league.put(file, WITHOUT_GAME);
    expect(await league.game()).toBeUndefined();
    expect(await league.rows('removedGames')).toMatchObject([{ gameId: GAME_ID }]);
  });

  it.each([aLiveGame(), aFinalGame()])('stays if it is $status', async (game) => {
    await league.put(aScoreboard(game), WITHOUT_GAME);
    expect((await league.game())?.status).toBe(game.status);
  });

  it('stays if the schedule does not span its date', async () => {
    await league.put(WITH_GAME, aSchedule(LATER_GAME));
    expect(await league.rows('games')).toHaveLength(3);
  });

  it('is not added by an older schedule that is imported later', async () => {
    await league.put(WITHOUT_GAME);
    await league.importFile(WITH_GAME, LAST_WEEK);
    expect(await league.game()).toBeUndefined();
  });

  it('is restored by a schedule that lists it again', async () => {
    await league.put(WITH_GAME, WITHOUT_GAME, WITH_GAME);
    expect((await league.game())?.status).toBe('Scheduled');
    expect(await league.rows('removedGames')).toEqual([]);
  });

  it('is restored by a forced import of the older schedule', async () => {
    await league.importFile(WITH_GAME, { name: 'schedule', ...LAST_WEEK });
    await league.put(WITHOUT_GAME);
    await league.importFile(WITH_GAME, { name: 'schedule', ...LAST_WEEK, force: true });
    expect(await league.rows('games')).toHaveLength(3);
  });
});

it('keeps a game that only an older schedule omits', async () => {
  await league.put(aScoreboard(aGame()));
  await league.importFile(WITHOUT_GAME, LAST_WEEK);
  expect((await league.game())?.status).toBe('Scheduled');
});

describe.each([
  ['date', REPLAYED],
  ['tip time', { tipTime: '2027-01-12T22:00:00.000Z' }],
])('the %s that a scoreboard gave', (_, moved) => {
  beforeEach(() => league.put(aScoreboard(aGame())));

  it('is changed by a newer schedule', async () => {
    await league.put(aSchedule(aGame(moved)));
    expect(await league.game()).toMatchObject(moved);
  });

  it('is not changed by an older schedule', async () => {
    await league.importFile(aSchedule(aGame(moved)), LAST_WEEK);
    expect((await league.game())?.tipTime).toBe(aGame().tipTime);
  });
});

it.each([aSchedule, aScoreboard])(
  '%p omits an undecided game with status 0',
  async (createFile) => {
    const file = createFile(aGame({ id: GAME_ID + 1, homeTeamId: 0, awayTeamId: 0 }), aGame());
    await league.put(file.replace('"gameStatus":1', '"gameStatus":0'));
    expect(await league.rows('games')).toMatchObject([{ id: GAME_ID }]);
  },
);

it('stores the file’s code only for a team outside the 30', async () => {
  const game = aGame({ awayTeamId: 1610616901, awayTeamCode: 'QUI', homeTeamCode: 'NYK' });
  await league.put(aSchedule(game));
  expect(await league.game()).toMatchObject({ awayTeamCode: 'QUI', homeTeamCode: null });
});
