import { askPermission } from '@/alerts/askPermission';
import { clearAlerts } from '@/alerts/clearAlerts';
import { saveTeamAlerts } from '@/store/alertChoices';
import { useFavourites } from '@/store/favourites';
import { useLedger } from '@/store/ledger';
import { DEFAULT_PREFS } from '@/store/prefs';
import { MINUTE, SECOND } from '@league/calendar';
import { aGame, aLiveGame, BOS, NYK } from '@test/fixtures/model';
import { RESULT_BODY } from './support/alertBodies';
import { buildInjury, buildMilestone } from './support/builders';
import { startScenario, type Scenario, type ScenarioOptions } from './support/scenario';
import { buildTipFields, parseTime } from './support/times';

type Action = (scenario: Scenario) => Promise<unknown>;

const ALL_TYPES_OFF = { start: false, end: false, close: false, injury: false, milestone: false };

async function clearData({ app }: Scenario) {
  await useFavourites.reset();
  await clearAlerts(app.services);
}

describe('only later events alert after', () => {
  const SECOND_GAME = { id: 22600502, ...buildTipFields(parseTime('Tue 20:00')) };

  async function publishEventOfEachType(scenario: Scenario) {
    await scenario.endGameAt(parseTime('Tue 21:50'));
    const badges = [buildMilestone({ gameId: SECOND_GAME.id })];
    await scenario.publishGame(aLiveGame({ ...SECOND_GAME, period: 4 }), { badges });
    await scenario.publishUpdates([buildInjury()]);
  }

  async function reinstallApp({ app }: Scenario) {
    await app.install({ favourites: [BOS] });
    await app.launch();
  }

  async function grantPermissionInSystemSettings({ app, gateway }: Scenario) {
    await app.quit();
    gateway.permission = 'granted';
    await app.launch();
  }

  test.each<[string, ScenarioOptions, Action]>([
    ['a first launch', { favourites: [] }, reinstallApp],
    ['following a team', { favourites: [] }, ({ app }) => app.toggleFavourite(BOS)],
    [
      'enabling the types',
      { prefs: { alerts: ALL_TYPES_OFF } },
      ({ app }) => app.saveAlertTypes(DEFAULT_PREFS.alerts),
    ],
    [
      'granting permission at the prompt',
      { permission: 'undetermined' },
      ({ app }) => askPermission(app.services),
    ],
    [
      'granting permission in system settings',
      { permission: 'denied' },
      grantPermissionInSystemSettings,
    ],
  ])('%s', async (_name, options, subscribe) => {
    const scenario = await startScenario(options);
    await publishEventOfEachType(scenario);
    await scenario.advanceClockTo(parseTime('Tue 21:55'));
    await subscribe(scenario);
    await scenario.endGameAt(parseTime('Tue 22:15'), SECOND_GAME);
    expect(scenario.getDelivered()).toEqual([{ at: parseTime('Tue 22:15'), body: RESULT_BODY }]);
  });
});

describe('a Final that the app had not fetched does not alert after', () => {
  test('granting permission while the app is closed', async () => {
    const { app, gateway, endGameAt, advanceClockTo, getDelivered } = await startScenario({
      permission: 'denied',
    });
    await app.quit();
    await endGameAt(parseTime('Tue 21:50'));
    await advanceClockTo(parseTime('Tue 22:00'));
    gateway.permission = 'granted';
    await app.launch();
    await advanceClockTo(parseTime('Wed 12:00'));
    expect(getDelivered()).toEqual([]);
  });

  test('following the team while offline', async () => {
    const { app, league, endGameAt, advanceClockTo, getDelivered } = await startScenario({
      favourites: [],
    });
    league.down = true;
    await endGameAt(parseTime('Tue 21:50'));
    await advanceClockTo(parseTime('Tue 22:00'));
    await app.toggleFavourite(BOS);
    league.down = false;
    await app.refreshLeague();
    await advanceClockTo(parseTime('Wed 12:00'));
    expect(getDelivered()).toEqual([]);
  });
});

test.each<[string, Action]>([
  ['unfollowing the team', ({ app }) => app.toggleFavourite(BOS)],
  ['disabling every type', ({ app }) => app.saveAlertTypes(ALL_TYPES_OFF)],
  ['clearing all data', clearData],
])('%s cancels held and future alerts', async (_name, unsubscribe) => {
  const games = [aGame(), aGame({ id: 22600520, ...buildTipFields(parseTime('Wed 19:30')) })];
  const scenario = await startScenario({ games, prefs: { quietOn: true } });
  await scenario.endGameAt(parseTime('Tue 22:10'));
  await scenario.publishUpdates([buildInjury()]);
  expect(scenario.getPending()).toHaveLength(4);
  await unsubscribe(scenario);
  expect(scenario.getPending()).toEqual([]);
});

describe.each<[string, (scenario: Scenario, isOn: boolean) => Promise<unknown>]>([
  ['its team is followed again', ({ app }) => app.toggleFavourite(BOS)],
  ['its type is enabled again', ({ app }, isOn) => app.saveAlertTypes({ end: isOn })],
  [
    'its team is unmuted',
    ({ app }, isOn) => app.runAction(() => saveTeamAlerts(BOS, { isMuted: !isOn })),
  ],
])('a held result, when %s,', (_name, setSubscribed) => {
  test.each([
    ['is kept after a minute', MINUTE, 1],
    ['is dropped after more than a minute', MINUTE + SECOND, 0],
  ])('%s', async (_title, delay, expectedCount) => {
    const scenario = await startScenario({ prefs: { quietOn: true } });
    await scenario.endGameAt(parseTime('Tue 23:30'));
    await setSubscribed(scenario, false);
    await scenario.advanceClockTo(Date.now() + delay);
    await setSubscribed(scenario, true);
    expect(scenario.getPending('end')).toHaveLength(expectedCount);
  });
});

test('disabling one type keeps the alerts of other types', async () => {
  const { app, gateway } = await startScenario();
  await app.saveAlertTypes({ start: false });
  expect(gateway.pending).toMatchObject([{ type: 'end' }]);
});

test("unfollowing one of a game's two followed teams keeps its alerts", async () => {
  const { app, gateway } = await startScenario({ favourites: [BOS, NYK] });
  await app.toggleFavourite(BOS);
  expect(gateway.pending).toMatchObject([{ type: 'start' }, { type: 'end' }]);
});

test('clearing all data empties the alert history', async () => {
  const scenario = await startScenario();
  await scenario.endGameAt(parseTime('Tue 21:50'));
  await clearData(scenario);
  expect(useLedger.getState().history).toEqual({});
});

test('following a team again after clearing all data repeats no alert', async () => {
  const scenario = await startScenario();
  await scenario.endGameAt(parseTime('Tue 21:50'));
  await scenario.advanceClockTo(parseTime('Tue 21:51'));
  await clearData(scenario);
  await scenario.app.toggleFavourite(BOS);
  expect(scenario.gateway.delivered).toMatchObject([{ type: 'start' }, { type: 'end' }]);
});
