import times from 'lodash/times';
import { countUnreadAlerts } from '@/alerts/receipts';
import { useLedger } from '@/store/ledger';
import { SECOND } from '@league/calendar';
import { aLiveGame, GAME_ID } from '@test/fixtures/model';
import { RESULT_BODY, START_BODY } from './support/alertBodies';
import { getListedAlerts } from './support/alertList';
import { buildInjury } from './support/builders';
import { startScenario, type Scenario } from './support/scenario';
import { parseTime } from './support/times';

const CLOSE_GAME = aLiveGame({ period: 4, clock: '0:20', awayScore: 100, homeScore: 99 });
const CLOSE_BODY = 'Close game · Celtics 100, Knicks 99 · 0:20 left in Q4';

function getBannerBodies({ app }: Pick<Scenario, 'app'>) {
  return app.banners.queue.map(({ body }) => body);
}

/** Starts during the game, so that there is no start alert. */
async function startDuringGame(permission: 'granted' | 'denied' = 'granted') {
  const now = parseTime('Tue 21:00');
  const scenario = await startScenario({ now, permission, games: [aLiveGame()] });
  await scenario.advanceClockTo(parseTime('Tue 21:45'));
  return scenario;
}

test.each(['granted', 'denied'] as const)(
  'an alert due in the foreground is queued with permission %s',
  async (permission) => {
    const scenario = await startScenario({ permission });
    await scenario.advanceClockTo(parseTime('Tue 19:30'));
    expect(getBannerBodies(scenario)).toEqual([START_BODY]);
  },
);

test('an alert that the gateway delivered in the background is not queued', async () => {
  const { app, advanceClockTo, getDelivered } = await startScenario();
  await app.moveToBackground();
  await advanceClockTo(parseTime('Tue 19:30'));
  await app.moveToForeground();
  expect(getDelivered()).toHaveLength(1);
  expect(app.banners.queue).toEqual([]);
});

describe('with permission denied, a result is queued on opening', () => {
  test('after the app was closed', async () => {
    const { app, endGameAt, advanceClockTo } = await startScenario({ permission: 'denied' });
    await app.quit();
    await endGameAt(parseTime('Tue 21:50'));
    await advanceClockTo(parseTime('Tue 23:00'));
    await app.launch();
    expect(getBannerBodies({ app })).toEqual([RESULT_BODY]);
  });

  test('after the app was in the background', async () => {
    const { app, endGameAt, advanceClockTo } = await startScenario({ permission: 'denied' });
    await app.moveToBackground();
    await endGameAt(parseTime('Tue 21:50'));
    await advanceClockTo(parseTime('Tue 23:00'));
    await app.moveToForeground();
    expect(getBannerBodies({ app })).toEqual([RESULT_BODY]);
  });

  test('after the background task fetched it', async () => {
    const { app, endGameAt, advanceClockTo } = await startScenario({ permission: 'denied' });
    await app.quit();
    await endGameAt(parseTime('Tue 21:50'));
    await app.runBackgroundTask();
    await advanceClockTo(parseTime('Tue 23:00'));
    await app.launch();
    expect(getBannerBodies({ app })).toEqual([RESULT_BODY]);
  });
});

test('an alert whose timer fires late, in quiet hours, is not queued', async () => {
  const { app, advanceClockTo } = await startScenario({ prefs: { quietOn: true } });
  // One jump with no pass at the 19:30 tip, as when a computer sleeps with the page open.
  await advanceClockTo(parseTime('Tue 23:00'));
  expect(app.banners.queue).toEqual([]);
});

describe('a close game after a six-player injury report', () => {
  async function publishReportAndCloseGame(permission?: 'denied') {
    const scenario = await startDuringGame(permission);
    await scenario.publishUpdates(times(6, (index) => buildInjury({ id: `injury-${index}` })));
    await scenario.advanceClockTo(Date.now() + SECOND);
    await scenario.publishGame(CLOSE_GAME);
    return scenario;
  }

  test('goes before the summary of the report', async () => {
    const { app } = await publishReportAndCloseGame();
    expect(app.banners.queue).toMatchObject([{ body: CLOSE_BODY }, { title: '6 injury updates' }]);
  });

  test('gives way to the summary after 8 seconds', async () => {
    const { app, advanceClockTo } = await publishReportAndCloseGame();
    await advanceClockTo(Date.now() + 8 * SECOND);
    expect(app.banners.queue).toMatchObject([{ title: '6 injury updates' }]);
  });

  test('is removed from the queue when the game ends', async () => {
    const { app, endGameAt } = await publishReportAndCloseGame();
    await endGameAt(Date.now() + SECOND);
    expect(app.banners.queue).toMatchObject([{ title: '6 injury updates' }, { body: RESULT_BODY }]);
  });
});

test('with no permission, a queued banner that is never shown is listed as missed', async () => {
  const { app, publishUpdates, endGameAt } = await startDuringGame('denied');
  await publishUpdates([buildInjury()]);
  await endGameAt(Date.now() + SECOND);
  await app.moveToBackground();
  expect(getListedAlerts()).toMatchObject([
    { type: 'end', hasArrived: false },
    { type: 'injury', hasArrived: true },
  ]);
});

describe('an alert about the open game', () => {
  async function endOpenGame(permission?: 'denied') {
    const scenario = await startDuringGame(permission);
    await scenario.app.openScreen(`/game/${GAME_ID}`);
    await scenario.endGameAt(parseTime('Tue 21:50'));
    return scenario;
  }

  test('has no banner', async () => {
    const { app } = await endOpenGame();
    expect(app.banners.shownAlerts).toEqual([]);
  });

  test('is not unread', async () => {
    const { getDelivered } = await endOpenGame();
    expect(getDelivered()).toHaveLength(1);
    expect(countUnreadAlerts(useLedger.getState())).toBe(0);
  });

  test('is not listed if the gateway did not show it either', async () => {
    await endOpenGame('denied');
    expect(getListedAlerts()).toEqual([]);
  });

  test('has no banner after the fan leaves the game', async () => {
    const { app } = await endOpenGame('denied');
    await app.openScreen('/');
    await app.refreshLeague();
    expect(app.banners.shownAlerts).toEqual([]);
  });
});

test('returning to an open game marks its notification as read', async () => {
  const { app, advanceClockTo } = await startScenario();
  await app.openScreen(`/game/${GAME_ID}`);
  await app.moveToBackground();
  await advanceClockTo(parseTime('Tue 19:31'));
  await app.moveToForeground();
  expect(getListedAlerts()).toHaveLength(1);
  expect(countUnreadAlerts(useLedger.getState())).toBe(0);
});

test("an alert about another game has a banner on a game's screen", async () => {
  const scenario = await startDuringGame();
  await scenario.app.openScreen('/game/1');
  await scenario.endGameAt(parseTime('Tue 21:50'));
  expect(getBannerBodies(scenario)).toEqual([RESULT_BODY]);
});

describe('turning showScores off after a close game and its result', () => {
  async function hideScoresAfterGame() {
    const scenario = await startDuringGame();
    await scenario.publishGame(CLOSE_GAME);
    await scenario.endGameAt(parseTime('Tue 21:50'));
    await scenario.app.savePrefs({ showScores: false });
    return scenario;
  }

  test('removes the scores from the list', async () => {
    await hideScoresAfterGame();
    expect(getListedAlerts()).toMatchObject([
      { body: 'Final · see the result' },
      { body: 'Close game in the last minutes' },
    ]);
  });

  test('removes the score from the queued banner', async () => {
    expect(getBannerBodies(await hideScoresAfterGame())).toEqual(['Final · see the result']);
  });
});
