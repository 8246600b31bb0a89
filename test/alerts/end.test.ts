import range from 'lodash/range';
import { DAY, MINUTE, SECOND } from '@league/calendar';
import { aFinalGame, aLiveGame } from '@test/fixtures/model';
import { REMINDER_BODY, RESULT_BODY } from './support/alertBodies';
import { startScenario } from './support/scenario';
import { buildTipFields, formatIso, parseTime } from './support/times';

describe('the reminder', () => {
  const LIVE_UPDATE_TIMES = range(parseTime('Tue 22:00'), parseTime('Tue 23:00'), MINUTE);

  test('is scheduled 3 hours after the tip', async () => {
    const { getPending } = await startScenario();
    expect(getPending('end')).toEqual([{ at: parseTime('Tue 22:30'), body: REMINDER_BODY }]);
  });

  test('is replaced by the result under the same id', async () => {
    const { gateway, endGameAt, advanceClockTo } = await startScenario();
    const [start, reminder] = gateway.pending;
    await endGameAt(parseTime('Tue 21:50'));
    await advanceClockTo(parseTime('Wed 12:00'));
    expect(gateway.delivered).toMatchObject([
      start,
      { id: reminder.id, at: parseTime('Tue 21:50'), body: RESULT_BODY },
    ]);
  });

  test('stays at least 45 minutes ahead while the game is seen live', async () => {
    const { publishGame, advanceClockTo, getPending } = await startScenario();
    for (const [index, now] of LIVE_UPDATE_TIMES.entries()) {
      await advanceClockTo(now);
      await publishGame(aLiveGame({ awayScore: 80 + index }));
      expect(getPending('end')[0].at - now).toBeGreaterThanOrEqual(45 * MINUTE);
    }
  });

  test('is rescheduled only 4 times in an hour of live updates', async () => {
    const { app, publishGame, advanceClockTo } = await startScenario();
    app.sideEffects = [];
    for (const [index, now] of LIVE_UPDATE_TIMES.entries()) {
      await advanceClockTo(now);
      await publishGame(aLiveGame({ awayScore: 80 + index }));
    }
    expect(app.sideEffects.filter((name) => name === 'schedule')).toHaveLength(4);
  });

  test('is followed by the result if the game is then seen still live', async () => {
    const { app, publishGame, advanceClockTo, endGameAt, getDelivered } = await startScenario();
    await app.quit();
    await advanceClockTo(parseTime('Tue 22:35'));
    await publishGame(aLiveGame({ period: 6, awayScore: 130, homeScore: 120 }));
    await app.launch();
    app.kill();
    await endGameAt(parseTime('Tue 22:45'));
    await app.runBackgroundTask();
    await advanceClockTo(parseTime('Wed 12:00'));
    expect(getDelivered('end')).toEqual([
      { at: parseTime('Tue 22:30'), body: REMINDER_BODY },
      { at: parseTime('Tue 22:45'), body: RESULT_BODY },
    ]);
  });

  test('is not scheduled for a Live game whose feed stopped 9 hours ago', async () => {
    const { app, publishGame, advanceClockTo, getDelivered } = await startScenario({ games: [] });
    await app.quit();
    await advanceClockTo(parseTime('Tue 21:00'));
    await publishGame(aLiveGame());
    await advanceClockTo(parseTime('Wed 06:00'));
    await app.launch();
    await advanceClockTo(parseTime('Wed 12:00'));
    expect(getDelivered()).toEqual([]);
  });
});

describe('a game that is Live only in the cache', () => {
  const REMINDER = { at: parseTime('Tue 23:00'), body: REMINDER_BODY };

  async function quitDuringLiveGame() {
    const scenario = await startScenario();
    await scenario.advanceClockTo(parseTime('Tue 22:00'));
    await scenario.publishGame(aLiveGame());
    await scenario.app.quit();
    scenario.league.down = true;
    return scenario;
  }

  test('does not defer the reminder', async () => {
    const { app, advanceClockTo, getPending } = await quitDuringLiveGame();
    await advanceClockTo(parseTime('Tue 22:50'));
    await app.launch();
    expect(getPending()).toEqual([REMINDER]);
  });

  test('does not mark a delivered reminder as premature', async () => {
    const { app, league, endGameAt, getDelivered } = await quitDuringLiveGame();
    await endGameAt(parseTime('Tue 23:10'));
    await app.launch();
    league.down = false;
    await app.refreshLeague();
    expect(getDelivered('end')).toEqual([REMINDER]);
  });
});

describe('the result', () => {
  test.each([
    { showScores: true, body: 'Final OT · Knicks 120, Celtics 118' },
    { showScores: false, body: 'Final · see the result' },
  ])('of an overtime game with showScores $showScores is "$body"', async ({ showScores, body }) => {
    const { gateway, endGameAt } = await startScenario({ prefs: { showScores } });
    await endGameAt(parseTime('Tue 22:10'), { period: 6, awayScore: 118, homeScore: 120 });
    expect(gateway.delivered.at(-1)).toMatchObject({ title: 'Celtics at Knicks', body });
  });

  test('is delivered once when the stream, a poll and the background task all see it', async () => {
    const { app, publishGame, advanceClockTo, getDelivered } = await startScenario();
    await advanceClockTo(parseTime('Tue 21:50'));
    await Promise.all([
      publishGame(aFinalGame({ endedAt: formatIso() })),
      app.refreshLeague(),
      app.runBackgroundTask(),
    ]);
    await app.quit();
    await app.runBackgroundTask();
    expect(getDelivered('end')).toEqual([{ at: parseTime('Tue 21:50'), body: RESULT_BODY }]);
  });

  test('is fetched by the next poll while the stream is down', async () => {
    const { league, endGameAt, advanceClockTo, getDelivered } = await startScenario();
    const polledAt = parseTime('Tue 21:50') + 15 * SECOND;
    league.streaming = false;
    await endGameAt(parseTime('Tue 21:50'));
    await advanceClockTo(polledAt);
    expect(getDelivered('end')).toEqual([{ at: polledAt, body: RESULT_BODY }]);
  });

  test('is delivered by the background task while the app is closed', async () => {
    const { app, endGameAt, advanceClockTo, getDelivered } = await startScenario();
    await app.quit();
    await endGameAt(parseTime('Tue 21:50'));
    await advanceClockTo(parseTime('Tue 22:05'));
    await app.runBackgroundTask();
    await advanceClockTo(parseTime('Wed 12:00'));
    expect(getDelivered('end')).toEqual([{ at: parseTime('Tue 22:05'), body: RESULT_BODY }]);
  });
});

describe('a Final with no endedAt', () => {
  test.each(['Tue 22:00', 'Tue 23:40'] as const)(
    'alerts at %s, after a 35-minute gap in the feed',
    async (time) => {
      const { publishGame, endGameAt, advanceClockTo, getDelivered } = await startScenario({
        now: parseTime(time) - 36 * MINUTE,
      });
      await advanceClockTo(parseTime(time) - 35 * MINUTE);
      await publishGame(aLiveGame());
      await endGameAt(parseTime(time), { endedAt: null });
      await advanceClockTo(parseTime('Wed 12:00'));
      expect(getDelivered('end')).toEqual([{ at: parseTime(time), body: RESULT_BODY }]);
    },
  );

  test.each([
    ['an old tip time', buildTipFields(parseTime('Tue 19:30') - 2 * DAY)],
    ['no tip time', { tipTime: null }],
  ])('does not alert for a newly imported game with %s', async (_name, fields) => {
    const { endGameAt, getDelivered } = await startScenario({ games: [] });
    await endGameAt(parseTime('Tue 22:00'), { ...fields, endedAt: null });
    expect(getDelivered()).toEqual([]);
  });
});

describe('a score corrected after Final', () => {
  const endedAt = parseTime('Tue 22:10');
  const correctedGame = aFinalGame({ endedAt: formatIso(endedAt), awayScore: 103 });

  test('replaces the text of a pending alert', async () => {
    const { publishGame, endGameAt, getPending } = await startScenario({
      prefs: { quietOn: true },
    });
    await endGameAt(endedAt);
    await publishGame(correctedGame);
    expect(getPending()).toEqual([
      { at: parseTime('Wed 07:00'), body: 'Final · Celtics 103, Knicks 99' },
    ]);
  });

  test('does not repeat a delivered alert', async () => {
    const { publishGame, endGameAt, getDelivered } = await startScenario();
    await endGameAt(endedAt);
    await publishGame(correctedGame);
    expect(getDelivered('end')).toEqual([{ at: endedAt, body: RESULT_BODY }]);
  });
});
