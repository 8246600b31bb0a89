import {
  aBoxScore,
  aPlayByPlay,
  aResultsFile,
  aSchedule,
  aScoreboard,
} from '@test/fixtures/leagueFiles';
import { aFinalGame, aLiveGame, aPlay, GAME_ID, NOW } from '@test/fixtures/model';
import { setNow, setUpLeague } from './harness';
import { BUZZER, JSON_SAMPLES, PLAYS } from './samples';

const league = setUpLeague();
beforeEach(() => void setNow(NOW));

const WRONG_PERIOD = aLiveGame({ period: 9, awayScore: 17, homeScore: 14 });
const FALSE_FINAL = aFinalGame({ awayScore: 92, homeScore: 79 });
const LATE_Q4 = aLiveGame({ period: 4, clock: '2:00', awayScore: 98, homeScore: 85 });

describe.each([
  ['box scores', aBoxScore, aBoxScore],
  ['scoreboards', aScoreboard, aScoreboard],
  ['a wrong box score and a right scoreboard', aBoxScore, aScoreboard],
  ['a wrong scoreboard and a right box score', aScoreboard, aBoxScore],
])('with %s', (_, createWrongFile, createRightFile) => {
  it('the real Final replaces period 9 at 17–14', async () => {
    await league.put(createWrongFile(WRONG_PERIOD), createRightFile(aFinalGame()));
    const { periodScores } = aFinalGame();
    expect(await league.game()).toMatchObject({ status: 'Final', period: 4, periodScores });
  });

  it('period 9 at 17–14 does not replace the real Final', async () => {
    await league.put(createRightFile(aFinalGame()), createWrongFile(WRONG_PERIOD));
    expect(await league.game()).toMatchObject({ status: 'Final', period: 4, awayScore: 102 });
  });

  it('Q4 at 98–85 withdraws a Final at 92–79', async () => {
    await league.put(createRightFile(aLiveGame()), createWrongFile(FALSE_FINAL));
    await league.put(createRightFile(LATE_Q4));
    expect(await league.game()).toMatchObject({ status: 'Live', clock: '2:00', endedAt: null });
  });
});

it.each([
  [3, 'Final'],
  [4, 'Live'],
])('a live file with %i more points than a Final leaves it %s', async (points, status) => {
  const live = { ...LATE_Q4, awayScore: 92, homeScore: 79 + points };
  await league.put(aBoxScore(FALSE_FINAL), aBoxScore(live));
  expect((await league.game())?.status).toBe(status);
});

it('replaces the lines of a box score with a wrong period', async () => {
  await league.put(aBoxScore(WRONG_PERIOD, [{ pts: 4 }]), aBoxScore(aLiveGame(), [{ pts: 20 }]));
  expect(await league.lines()).toMatchObject([{ pts: 20 }]);
});

it('keeps the newer of two files of the same moment, whichever is imported last', async () => {
  await league.put(aBoxScore(aFinalGame(), [{ pts: 20 }]));
  const older = aBoxScore(aFinalGame(), [{ pts: 18 }]);
  const { outcome } = await league.importFile(older, { modifiedAt: Date.parse(NOW) - 1 });
  expect(outcome).toBe('outdated');
  expect(await league.lines()).toMatchObject([{ pts: 20 }]);
});

describe('a play-by-play that ends the game too early', () => {
  const falseEnding = aPlayByPlay([aPlay({ period: 4, awayScore: 92, homeScore: 79 })], {
    endedAt: '2027-01-13T01:50:00Z',
  });

  beforeEach(() => league.put(aScoreboard(aLiveGame()), falseEnding));

  it('is replaced by plays with more points', async () => {
    await league.put(aPlayByPlay(PLAYS));
    expect((await league.playList()).plays).toHaveLength(PLAYS.length);
    expect((await league.game())?.status).toBe('Live');
  });

  it('loses its end time to the real game-end action', async () => {
    await league.put(JSON_SAMPLES.playByPlay);
    expect((await league.game())?.endedAt).toBe(BUZZER);
  });

  it('does not give its end time to the real Final', async () => {
    await league.put(aScoreboard(LATE_Q4));
    setNow('2027-01-13T02:10:00Z');
    await league.put(aScoreboard(aFinalGame()));
    expect((await league.game())?.endedAt).toBe('2027-01-13T02:10:00.000Z');
  });
});

describe('a Final over a box score from Q2', () => {
  const SECOND_QUARTER = aLiveGame({
    period: 2,
    clock: '8:00',
    awayScore: 35,
    homeScore: 36,
    periodScores: { away: [28, 7], home: [25, 11] },
  });
  const finals = {
    schedule: aSchedule(aFinalGame()),
    result: aResultsFile([GAME_ID, '2027-01-12', 'BOS', 'NYK', 102, 99]),
    scoreboard: aScoreboard(aFinalGame()),
    playByPlay: JSON_SAMPLES.playByPlay,
  };

  it.each(Object.entries(finals))('from a %s marks the box score as trailing', async (_, final) => {
    await league.put(aBoxScore(SECOND_QUARTER), final);
    expect(await league.game()).toMatchObject({
      status: 'Final',
      boxScoreAt: { period: 2, clock: '8:00', final: false },
    });
  });

  it.each(['schedule', 'result'] as const)(
    'from a %s omits the unfinished quarter',
    async (kind) => {
      await league.put(aBoxScore(SECOND_QUARTER), finals[kind]);
      expect((await league.game())?.periodScores).toEqual({ away: [28], home: [25] });
    },
  );

  it('keeps a quarter that the box score had finished', async () => {
    await league.put(aBoxScore({ ...SECOND_QUARTER, clock: '0:00' }), finals.schedule);
    expect((await league.game())?.periodScores).toEqual(SECOND_QUARTER.periodScores);
  });

  it('marks the box score final once its last file arrives', async () => {
    await league.put(aBoxScore(SECOND_QUARTER), finals.schedule, aBoxScore(aFinalGame()));
    expect((await league.game())?.boxScoreAt).toEqual({ period: 4, clock: '', final: true });
  });
});

it('does not pass the box score of a false Final as final', async () => {
  await league.put(aBoxScore(FALSE_FINAL), aScoreboard(aFinalGame()));
  expect(await league.game()).toMatchObject({ awayScore: 102, boxScoreAt: { final: false } });
});
