import { aBoxScore, aSchedule, aScoreboard } from '@test/fixtures/leagueFiles';
import { aGame, aLiveGame, NOW } from '@test/fixtures/model';
import { setNow, setUpLeague } from './harness';
import { POSTPONED, REPLAYED } from './samples';

const league = setUpLeague();
beforeEach(() => void setNow(NOW));

const setGameStatus = (file: string, gameStatus: number) =>
  file.replace(/"gameStatus":\d/, `"gameStatus":${gameStatus}`);

describe('a postponement', () => {
  it('holds against any other listing for its date', async () => {
    await league.put(aScoreboard(POSTPONED), aBoxScore(aGame()), aScoreboard(aGame()));
    expect(await league.game()).toMatchObject({ status: 'Postponed', statusNote: null });
  });

  it.each([aSchedule, aScoreboard])('is lifted by a later date from %p', async (createFile) => {
    await league.put(aScoreboard(POSTPONED), createFile(aGame(REPLAYED)));
    expect(await league.game()).toMatchObject({ status: 'Scheduled', ...REPLAYED });
  });

  it('is lifted by a newer schedule that moves the game to an earlier date', async () => {
    const earlier = { date: '2027-01-10', tipTime: '2027-01-11T00:30:00.000Z' };
    await league.put(aSchedule(POSTPONED), aSchedule(aGame(earlier)));
    expect(await league.game()).toMatchObject({ status: 'Scheduled', ...earlier });
  });

  it('does not return with another copy of its scoreboard', async () => {
    await league.put(aScoreboard(POSTPONED), aSchedule(aGame(REPLAYED)), aScoreboard(POSTPONED));
    expect(await league.game()).toMatchObject({ status: 'Scheduled', ...REPLAYED });
  });

  it('gives way to the game being played after all', async () => {
    await league.put(aScoreboard(POSTPONED), aBoxScore(aLiveGame()));
    expect((await league.game())?.status).toBe('Live');
  });
});

describe.each([aSchedule, aScoreboard])('a cancelled game from %p', (createFile) => {
  it.each([1, 2, 3])('is Postponed with a note when its gameStatus is %i', async (gameStatus) => {
    const cancelled = createFile({ ...POSTPONED, statusNote: 'Cancelled' });
    await league.put(setGameStatus(cancelled, gameStatus));
    expect(await league.game()).toMatchObject({
      status: 'Postponed',
      statusNote: 'Cancelled',
      period: 0,
    });
  });
});

describe('a game postponed after its tip', () => {
  const SUSPENDED = { status: 'Postponed', statusNote: 'Suspended', clock: '', awayScore: 71 };
  const suspension = setGameStatus(aScoreboard(aLiveGame({ status: 'Postponed' })), 2);

  it('is suspended', async () => {
    await league.put(suspension);
    expect(await league.game()).toMatchObject(SUSPENDED);
  });

  it('is suspended by a newer file that omits its score', async () => {
    await league.put(aBoxScore(aLiveGame()), aScoreboard(POSTPONED));
    expect(await league.game()).toMatchObject(SUSPENDED);
  });

  it('stays suspended under a live box score of the same moment', async () => {
    await league.put(suspension, aBoxScore(aLiveGame()));
    expect(await league.game()).toMatchObject(SUSPENDED);
  });

  it('is live again when the clock moves', async () => {
    await league.put(suspension, aBoxScore(aLiveGame({ clock: '4:00' })));
    expect(await league.game()).toMatchObject({ status: 'Live', statusNote: null });
  });

  it('is scheduled again when it gets a later date', async () => {
    await league.put(aBoxScore(aLiveGame()), suspension, aSchedule(aGame(REPLAYED)));
    expect(await league.game()).toMatchObject({ status: 'Scheduled', ...REPLAYED });
  });
});
