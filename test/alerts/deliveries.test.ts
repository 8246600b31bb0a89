import range from 'lodash/range';
import { HOUR } from '@league/calendar';
import { aGame } from '@test/fixtures/model';
import { REMINDER_BODY, RESULT_BODY, START_BODY } from './support/alertBodies';
import { getListedAlerts } from './support/alertList';
import { buildGateway, buildInjury } from './support/builders';
import { startScenario, type Scenario, type ScenarioOptions } from './support/scenario';
import { buildTipFields, parseTime } from './support/times';

async function launchAfterGame({ app, endGameAt, advanceClockTo }: Scenario) {
  await endGameAt(parseTime('Tue 21:50'));
  await advanceClockTo(parseTime('Tue 23:00'));
  await app.launch();
}

test('notifications delivered while the app was closed are listed as arrived', async () => {
  const scenario = await startScenario();
  await scenario.app.quit();
  await launchAfterGame(scenario);
  expect(getListedAlerts()).toMatchObject([
    { body: REMINDER_BODY, hasArrived: true },
    { body: START_BODY, hasArrived: true },
  ]);
});

async function quitAndRevokePermission() {
  const scenario = await startScenario();
  await scenario.app.quit();
  scenario.gateway.permission = 'denied';
  return scenario;
}

async function leaveAndRevokePermission() {
  const scenario = await startScenario();
  await scenario.app.moveToBackground();
  scenario.gateway.permission = 'denied';
  return scenario;
}

async function quitWithRejectingGateway() {
  const scenario = await startScenario({ gateway: buildGateway({ isRejecting: true }) });
  await scenario.app.quit();
  return scenario;
}

describe.each([
  ['permission is revoked while the app is closed', quitAndRevokePermission],
  ['permission is revoked while the app is in the background', leaveAndRevokePermission],
  ['the gateway rejects every alert', quitWithRejectingGateway],
])('if %s', (_name, quitApp) => {
  test('the next launch lists only the result', async () => {
    await launchAfterGame(await quitApp());
    expect(getListedAlerts()).toMatchObject([{ body: RESULT_BODY, hasArrived: true }]);
  });

  test('the next launch shows the result as a banner', async () => {
    const scenario = await quitApp();
    await launchAfterGame(scenario);
    expect(scenario.app.banners.queue).toMatchObject([{ body: RESULT_BODY }]);
  });

  test('the background task leaves the result for a banner', async () => {
    const { app, endGameAt } = await quitApp();
    await endGameAt(parseTime('Tue 21:50'));
    await app.runBackgroundTask();
    expect(getListedAlerts()).toEqual([]);
    await app.launch();
    expect(app.banners.queue).toMatchObject([{ body: RESULT_BODY }]);
  });
});

test('the background task of a running app notices a revoked permission before it alerts', async () => {
  const { app, gateway, advanceClockTo, publishUpdates } = await startScenario({ games: [] });
  await app.moveToBackground();
  gateway.permission = 'denied';
  await advanceClockTo(parseTime('Tue 18:30'));
  await publishUpdates([buildInjury()]);
  await app.runBackgroundTask();
  expect(getListedAlerts()).toEqual([]);
});

describe.each<[string, ScenarioOptions]>([
  ['permission skipped', { permission: 'undetermined' }],
  ['no gateway', { gateway: null }],
])('with %s, two alerts held at 23:30 until 07:00', (_name, options) => {
  const heldAt = parseTime('Tue 23:30');

  async function holdAlertsAndLaunchAt(timestamp: number) {
    const scenario = await startScenario({ ...options, prefs: { quietOn: true } });
    await scenario.endGameAt(heldAt);
    await scenario.publishUpdates([buildInjury()]);
    await scenario.app.quit();
    await scenario.advanceClockTo(timestamp);
    await scenario.app.launch();
    return scenario;
  }

  test('are both listed on opening at 09:30', async () => {
    await holdAlertsAndLaunchAt(parseTime('Wed 09:30'));
    expect(getListedAlerts()).toMatchObject([{ body: RESULT_BODY }, { type: 'injury' }]);
  });

  test('both get a banner on opening at 09:30', async () => {
    const { app } = await holdAlertsAndLaunchAt(parseTime('Wed 09:30'));
    expect(app.banners.queue).toHaveLength(2);
  });

  test.each([heldAt + 13 * HOUR, parseTime('Wed 07:00') + 13 * HOUR])(
    'are listed as missed on opening 13 hours later (%i)',
    async (timestamp) => {
      const { app } = await holdAlertsAndLaunchAt(timestamp);
      expect(app.banners.shownAlerts).toEqual([]);
      expect(getListedAlerts()).toMatchObject([
        { body: RESULT_BODY, hasArrived: false },
        { type: 'injury', hasArrived: false },
      ]);
    },
  );
});

test('a missed reminder is replaced by the result', async () => {
  const { app, advanceClockTo, endGameAt } = await startScenario({
    permission: 'denied',
    prefs: { quietOn: true },
  });
  await advanceClockTo(parseTime('Tue 22:35'));
  await app.quit();
  await endGameAt(parseTime('Tue 22:45'));
  await advanceClockTo(parseTime('Wed 09:30'));
  await app.launch();
  expect(getListedAlerts()).toMatchObject([{ body: RESULT_BODY, hasArrived: true }]);
});

test.each(range(7))(
  'after a kill %i side effects into moving a tip, only delivered alerts are listed as arrived',
  async (sideEffectCount) => {
    const { app, league, publishGame, advanceClockTo, getDelivered } = await startScenario();
    app.sideEffectsBeforeKill = sideEffectCount;
    await publishGame(aGame(buildTipFields(parseTime('Tue 19:45'))));
    expect(app.isRunning).toBe(false);

    app.sideEffectsBeforeKill = Infinity;
    league.down = true;
    await advanceClockTo(parseTime('Wed 09:00'));
    await app.launch();
    const deliveredBodies = getDelivered().map(({ body }) => body);
    const arrivedBodies = getListedAlerts().flatMap(({ hasArrived, body }) =>
      hasArrived ? body : [],
    );
    expect(deliveredBodies).toEqual(expect.arrayContaining(arrivedBodies));
  },
);
