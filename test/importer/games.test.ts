import omit from 'lodash/omit';
import { aBoxScore, aSchedule, aScoreboard } from '@test/fixtures/leagueFiles';
import { aFinalGame, aGame, aLiveGame, NOW } from '@test/fixtures/model';
import { setNow, setUpLeague } from './harness';
import { BUZZER, JSON_SAMPLES, POSTPONED } from './samples';

const league = setUpLeague();

async function gameAfter(...files: string[]) {
  await league.put(...files);
  return league.game();
}

describe('a game', () => {
  it.each([
    aGame(),
    aGame({ tipTime: null }),
    aGame({ awayTeamId: 15020, awayTeamName: 'Harbour Gulls' }),
    POSTPONED,
    aLiveGame(),
    aLiveGame({ clock: '0:00.4' }),
    aLiveGame({
      status: 'Halftime',
      period: 2,
      clock: '0:00',
      periodScores: { away: [40, 31], home: [38, 30] },
    }),
    aFinalGame({ endedAt: null }),
  ])('is stored as its scoreboard has it: $status $clock', async (game) => {
    expect(await gameAfter(aScoreboard(game))).toMatchObject(omit(game, 'revision', 'updatedAt'));
  });

  it('has no clock and no lines from a pre-game box', async () => {
    const game = await gameAfter(aBoxScore(aGame({ clock: '9:59' })));
    expect(game).toMatchObject({ status: 'Scheduled', clock: '' });
    expect(await league.lines()).toEqual([]);
  });

  it('is left out until its teams are decided', async () => {
    expect(await gameAfter(aSchedule(aGame({ homeTeamId: 0 })))).toBeUndefined();
    expect(await gameAfter(aSchedule(aGame()))).toMatchObject({ status: 'Scheduled' });
  });

  it.each([
    ['period', aLiveGame(), aLiveGame({ period: 2, clock: '1:00' })],
    ['clock', aLiveGame(), aLiveGame({ clock: '4:13' })],
    ['Final', aFinalGame(), aLiveGame({ period: 4, clock: '0:00' })],
    ['period before Final', aLiveGame({ period: 5, awayScore: 102, homeScore: 102 }), aFinalGame()],
    ['tip', aLiveGame(), aGame()],
  ])('never moves backwards: %s', async (_, { status, period, clock, ...ahead }, behind) => {
    const game = await gameAfter(
      aScoreboard({ status, period, clock, ...ahead }),
      aBoxScore(behind),
    );
    expect(game).toMatchObject({ status, period, clock });
  });

  it('trusts a box over a scoreboard over a schedule, and the later of two equals', async () => {
    const scored = (homeScore: number) => aFinalGame({ homeScore });
    const scoreAfter = async (...files: string[]) => (await gameAfter(...files))?.homeScore;
    expect(await scoreAfter(aScoreboard(scored(91)), aSchedule(scored(90)))).toBe(91);
    expect(await scoreAfter(aBoxScore(scored(93)), aScoreboard(scored(92)))).toBe(93);
    expect(await scoreAfter(aBoxScore(scored(89)))).toBe(89);
  });

  it('goes on after a file with a blank clock in mid-period', async () => {
    const game = await gameAfter(aScoreboard(aLiveGame({ clock: '' })), aScoreboard(aLiveGame()));
    expect(game?.clock).toBe('4:12');
  });

  it('is still live when called Final with the score tied', async () => {
    const game = await gameAfter(aScoreboard(aFinalGame({ homeScore: 102 })));
    expect(game).toMatchObject({ status: 'Live', period: 4, clock: '0:00', endedAt: null });
  });

  it('is ended by a schedule that has it Final in overtime', async () => {
    const schedule = aSchedule(aFinalGame()).replace('"Final"', '"Final/OT2"');
    const game = await gameAfter(aScoreboard(aLiveGame({ period: 5 })), schedule);
    expect(game).toMatchObject({ status: 'Final', period: 6, awayScore: 102 });
  });

  it('is the same whether its Final comes by scoreboard, box score or play-by-play', async () => {
    const expected = omit(aFinalGame(), 'revision', 'updatedAt', 'endedAt');
    for (const final of [
      aScoreboard(aFinalGame()),
      JSON_SAMPLES.boxScore,
      JSON_SAMPLES.playByPlay,
    ]) {
      await league.clear();
      expect(await gameAfter(aBoxScore(aLiveGame()), final)).toMatchObject(expected);
    }
  });
});

describe('the end time', () => {
  it('is the import’s for a game just seen live, until the game-end action gives it', async () => {
    setNow(NOW);
    const game = await gameAfter(aScoreboard(aLiveGame()), aScoreboard(aFinalGame()));
    expect(game?.endedAt).toBe(game?.updatedAt);
    const corrected = await gameAfter(aBoxScore(aFinalGame({ homeScore: 98 })));
    expect(corrected?.endedAt).toBe(game?.endedAt);
    expect((await gameAfter(JSON_SAMPLES.playByPlay))?.endedAt).toBe(BUZZER);
  });

  it.each([
    ['last seen live hours ago', NOW, '2027-01-13T09:00:00Z'],
    ['of a night long past', '2027-03-01T00:00:00Z', '2027-03-01T00:00:01Z'],
  ])('is unknown for a game %s', async (_, seenLive, seenFinal) => {
    setNow(seenLive);
    await league.put(aScoreboard(aLiveGame()));
    setNow(seenFinal);
    expect((await gameAfter(aScoreboard(aFinalGame())))?.endedAt).toBeNull();
  });
});
