import AsyncStorage from '@react-native-async-storage/async-storage';
import { clearCache } from '@/store/deviceCache';
import { getCachedGames } from '@/store/scoreboard';
import {
  aFinalGame,
  aGame,
  aLiveGame,
  buildCancelledGame,
  buildSuspendedGame,
  GAME_ID,
} from '@test/fixtures/model';
import { asyncStorage as version1Storage } from '@test/store/deviceVersion1.json';
import { REMINDER_BODY } from './support/alertBodies';
import { buildInjury, buildMilestone } from './support/builders';
import { startScenario, type Scenario } from './support/scenario';
import { buildTipFields, formatIso, parseTime } from './support/times';

const WITH_QUIET_HOURS = { prefs: { quietOn: true } };

async function changeWhileOpen({ app }: Scenario, change: () => unknown) {
  await app.runAction(change);
}

async function changeBeforeLaunch({ app }: Scenario, change: () => unknown) {
  await app.quit();
  change();
  await app.launch();
}

async function changeBeforeLaunchWithoutCache({ app }: Scenario, change: () => unknown) {
  await app.quit();
  await clearCache();
  change();
  await app.launch();
}

async function changeBeforeBackgroundTask({ app }: Scenario, change: () => unknown) {
  await app.quit();
  change();
  await app.runBackgroundTask();
}

describe.each([
  ['with the app open', changeWhileOpen],
  ['at the next launch', changeBeforeLaunch],
  ['at a launch with an empty cache', changeBeforeLaunchWithoutCache],
  ['in the background task', changeBeforeBackgroundTask],
])('%s', (_name, applyChange) => {
  test("a removed game's alerts are cancelled", async () => {
    const scenario = await startScenario();
    expect(scenario.getPending()).toHaveLength(2);
    await applyChange(scenario, () => scenario.league.removeGame(GAME_ID));
    expect(scenario.getPending()).toEqual([]);
  });

  test('alerts are cancelled if a new generation lacks their game', async () => {
    const scenario = await startScenario();
    await applyChange(scenario, () => scenario.league.restoreBackup());
    expect(scenario.getPending()).toEqual([]);
  });

  test("alerts move to a new generation's tip despite its lower updatedAt", async () => {
    const scenario = await startScenario();
    const { league, getPending } = scenario;
    const movedGame = aGame(buildTipFields(parseTime('Tue 20:30')));
    await applyChange(scenario, () => league.restoreBackup(() => league.putGame(movedGame)));
    expect(getPending('start')).toMatchObject([{ at: parseTime('Tue 20:30') }]);
  });

  test('a held injury alert is cancelled if a new generation lacks the injury', async () => {
    const scenario = await startScenario({ ...WITH_QUIET_HOURS, games: [] });
    await scenario.advanceClockTo(parseTime('Tue 23:00'));
    await scenario.publishUpdates([buildInjury()]);
    expect(scenario.getPending()).toHaveLength(1);
    await applyChange(scenario, () => scenario.league.restoreBackup());
    expect(scenario.getPending()).toEqual([]);
  });

  test('a new generation repeats no sent alert', async () => {
    const scenario = await startScenario();
    const { league, gateway } = scenario;
    await scenario.endGameAt(parseTime('Tue 21:50'));
    await scenario.publishUpdates([buildInjury()]);
    await applyChange(scenario, () =>
      league.restoreBackup(() =>
        league.putGame(aFinalGame({ endedAt: formatIso() })).putUpdates([buildInjury()]),
      ),
    );
    expect(gateway.delivered.map(({ type }) => type)).toEqual(['start', 'end', 'injury']);
  });
});

describe('if the refetch after a new generation fails', () => {
  async function failRefetch() {
    const scenario = await startScenario();
    const { app, league } = scenario;
    await app.runAction(() => {
      league.restoreBackup();
      league.down = true;
    });
    return scenario;
  }

  test('pending alerts stay', async () => {
    const { getPending } = await failRefetch();
    expect(getCachedGames().byId).toEqual({});
    expect(getPending()).toHaveLength(2);
  });

  test("the next launch still ranks the new generation's data first", async () => {
    const { app, league, getPending } = await failRefetch();
    await app.quit();
    league.down = false;
    await app.launch();
    expect(getPending()).toEqual([]);
  });
});

describe('storage in format version 1, which has no generation', () => {
  async function launchWithVersion1Storage({ isOffline }) {
    const scenario = await startScenario({ games: [], now: parseTime('Tue 21:01') });
    await scenario.app.quit();
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(
      Object.entries(version1Storage).map(([key, value]) => [key, JSON.stringify(value)]),
    );
    scenario.league.down = isOffline;
    await scenario.app.launch();
    return scenario;
  }

  test('keeps its games and pending alerts offline', async () => {
    const { gateway } = await launchWithVersion1Storage({ isOffline: true });
    expect(getCachedGames().byId[GAME_ID]).toMatchObject({ status: 'Live' });
    expect(gateway.pending).toMatchObject([{ type: 'end' }, { type: 'injury' }]);
  });

  test("does not outrank the server's data", async () => {
    const { gateway } = await launchWithVersion1Storage({ isOffline: false });
    expect(getCachedGames().byId).toEqual({});
    expect(gateway.pending).toEqual([]);
  });
});

test('a list with unreadable games cancels no alert', async () => {
  const { app, league, getPending } = await startScenario();
  await app.quit();
  await clearCache();
  const { body, serverTime } = await league.removeGame(GAME_ID).getGames('2027-01-12', 1);
  league.getGames = async () => ({ body: { ...body, partial: true }, serverTime });
  await app.launch();
  expect(getPending()).toHaveLength(2);
});

test("a restored game's alerts are scheduled again", async () => {
  const { app, league, publishGame, getPending } = await startScenario();
  await app.runAction(() => league.removeGame(GAME_ID));
  await publishGame(aGame());
  expect(getPending()).toHaveLength(2);
});

test('a withdrawn Final replaces its held result with the reminder', async () => {
  const { endGameAt, publishGame, getPending } = await startScenario(WITH_QUIET_HOURS);
  await endGameAt(parseTime('Tue 22:05'));
  await publishGame(aLiveGame());
  expect(getPending()).toEqual([{ at: parseTime('Wed 07:00'), body: REMINDER_BODY }]);
});

test.each([buildCancelledGame(), buildSuspendedGame()])(
  'the note $statusNote cancels pending alerts',
  async (game) => {
    const { publishGame, getPending } = await startScenario();
    await publishGame(game);
    expect(getPending()).toEqual([]);
  },
);

test('a milestone first seen in a suspended game does not alert', async () => {
  const { advanceClockTo, publishGame, getDelivered } = await startScenario();
  await advanceClockTo(parseTime('Tue 21:00'));
  await publishGame(buildSuspendedGame(), { badges: [buildMilestone()] });
  expect(getDelivered('milestone')).toEqual([]);
});

describe('a game that may not be needed', () => {
  const options = { games: [aGame({ ifNecessary: true })] };

  test('has no alerts', async () => {
    const { getPending } = await startScenario(options);
    expect(getPending()).toEqual([]);
  });

  test('gets its alerts once it is certain', async () => {
    const { gateway, publishGame } = await startScenario(options);
    await publishGame(aGame());
    expect(gateway.pending).toMatchObject([{ type: 'start' }, { type: 'end' }]);
  });
});
