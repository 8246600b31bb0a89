import { DEFAULT_PREFS } from '@/store/prefs';
import { saveTracker } from '@/store/trackers';
import { MINUTE } from '@league/calendar';
import { aTracker } from '@test/fixtures/fan';
import { aLine, aLiveGame, aPlayer, DEN, GAME_ID, LAL } from '@test/fixtures/model';
import { startScenario, type Scenario, type ScenarioOptions } from './support/scenario';
import { buildTipFields, parseTime } from './support/times';

const TRACKER = aTracker({ stat: 'PTS+REB', target: 30.5 });

/** A minute later, gives the tracked player 10 rebounds and `pts` points. */
async function publishPoints(scenario: Scenario, pts: number, game = aLiveGame()) {
  await scenario.advanceClockTo(Date.now() + MINUTE);
  const lines = [aLine({ gameId: game.id, pts, reb: 10 })];
  await scenario.publishGame(game, { players: [aPlayer()], lines });
}

async function startTracking(options: ScenarioOptions = {}, trackers = [TRACKER]) {
  const scenario = await startScenario({
    now: parseTime('Tue 21:00'),
    favourites: [],
    saved: { trackers: { trackers } },
    ...options,
  });
  await publishPoints(scenario, 20);
  return scenario;
}

function listGameRequests({ league }: Scenario) {
  return league.requests.filter((path) => path.startsWith('/games/'));
}

test('a total below the target does not alert', async () => {
  const { getDelivered } = await startTracking();
  expect(getDelivered()).toEqual([]);
});

test('reaching the target alerts once as the total grows', async () => {
  const scenario = await startTracking();
  await publishPoints(scenario, 21);
  await publishPoints(scenario, 24);
  expect(scenario.gateway.delivered).toMatchObject([
    {
      type: 'target',
      title: 'Marlon Quill',
      body: 'Target reached · 31/30.5 PTS+REB · Celtics at Knicks',
      link: `/game/${GAME_ID}`,
    },
  ]);
});

test('reaching it again after a correction does not alert again', async () => {
  const scenario = await startTracking();
  for (const pts of [21, 19, 22]) await publishPoints(scenario, pts);
  expect(scenario.getDelivered()).toHaveLength(1);
});

test('reaching it in the next game alerts again', async () => {
  const scenario = await startTracking();
  await publishPoints(scenario, 21);
  await scenario.endGameAt(parseTime('Tue 21:50'));
  await scenario.advanceClockTo(parseTime('Wed 21:00'));
  await publishPoints(
    scenario,
    21,
    aLiveGame({ id: 2, ...buildTipFields(parseTime('Wed 19:30')) }),
  );
  expect(scenario.getDelivered()).toHaveLength(2);
});

test('a target that was already reached when it was set does not alert', async () => {
  const scenario = await startTracking({}, []);
  await publishPoints(scenario, 25);
  await scenario.app.runAction(() => saveTracker(TRACKER));
  await publishPoints(scenario, 27);
  expect(scenario.getDelivered()).toEqual([]);
});

test('a target reached in quiet hours is dropped', async () => {
  const scenario = await startTracking({ prefs: { quietOn: true, quietStart: '20:00' } });
  await publishPoints(scenario, 21);
  await scenario.app.savePrefs({ quietOn: false });
  await publishPoints(scenario, 24);
  expect(scenario.getDelivered()).toEqual([]);
});

describe.each<[string, ScenarioOptions]>([
  ['without premium', { premium: 'ended' }],
  ['with the option off', { prefs: { alerts: { ...DEFAULT_PREFS.alerts, target: false } } }],
])('%s', (_name, options) => {
  test('a reached target does not alert', async () => {
    const scenario = await startTracking(options);
    await publishPoints(scenario, 21);
    expect(scenario.getDelivered()).toEqual([]);
  });

  test('no box score is requested', async () => {
    expect(listGameRequests(await startTracking(options))).toEqual([]);
  });
});

describe('the background task', () => {
  async function runTaskAfterTarget() {
    const scenario = await startTracking();
    await scenario.app.quit();
    await scenario.publishGame(aLiveGame({ id: 2, awayTeamId: LAL, homeTeamId: DEN }));
    await publishPoints(scenario, 21);
    scenario.league.requests.length = 0;
    await scenario.app.runBackgroundTask();
    return scenario;
  }

  test('alerts for a target reached while the app was closed', async () => {
    const { getDelivered } = await runTaskAfterTarget();
    expect(getDelivered('target')).toHaveLength(1);
  });

  test("requests every live game alike, and not only the tracked player's", async () => {
    expect(listGameRequests(await runTaskAfterTarget())).toEqual(['/games/2', `/games/${GAME_ID}`]);
  });
});
