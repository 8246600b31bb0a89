import AsyncStorage from '@react-native-async-storage/async-storage';
import times from 'lodash/times';
import { clearLeagueData } from '@/store/query/eviction';
import { useSaveStatus } from '@/store/savedStore';
import { DAY, HOUR } from '@league/calendar';
import { TEAMS } from '@league/teams';
import { aGame, aLiveGame, BOS } from '@test/fixtures/model';
import { REMINDER_BODY, RESULT_BODY } from './support/alertBodies';
import { startScenario } from './support/scenario';
import { buildTipFields, parseTime } from './support/times';

const WITH_QUIET_HOURS = { prefs: { quietOn: true } };
const HELD_RESULT = { at: parseTime('Wed 07:00'), body: RESULT_BODY };

test('a pass writes the ledger before and after its gateway calls', async () => {
  const { app, advanceClockTo, endGameAt } = await startScenario();
  await advanceClockTo(parseTime('Tue 21:00'));
  app.sideEffects = [];
  await endGameAt(parseTime('Tue 21:50'));
  expect(app.sideEffects).toEqual([
    'writeLedger',
    'cancel',
    'writeLedger',
    'schedule',
    'writeLedger',
  ]);
});

test('a pass that changes no alert has no side effects', async () => {
  const { app, publishGame, advanceClockTo } = await startScenario();
  await advanceClockTo(parseTime('Tue 20:00'));
  app.sideEffects = [];
  await publishGame(aLiveGame());
  await publishGame(aLiveGame({ awayScore: 74 }));
  await app.refreshLeague();
  await advanceClockTo(parseTime('Tue 20:30'));
  expect(app.sideEffects).toEqual([]);
});

test('a pending alert survives a launch with a failed fetch and a stale cache', async () => {
  const { app, league, endGameAt, getPending } = await startScenario(WITH_QUIET_HOURS);
  await app.moveToBackground();
  const staleGames = await AsyncStorage.getItem('cache:1:games');
  expect(staleGames).toContain('"status":"Scheduled"');
  await app.moveToForeground();
  await endGameAt(parseTime('Tue 23:30'));
  await app.quit();
  await AsyncStorage.setItem('cache:1:games', staleGames!);
  league.down = true;
  await app.launch();
  expect(getPending()).toEqual([HELD_RESULT]);
});

describe('a pending alert whose game has left the cache', () => {
  async function holdResultAndClearCache() {
    const scenario = await startScenario(WITH_QUIET_HOURS);
    await scenario.endGameAt(parseTime('Tue 23:30'));
    await scenario.app.runAction(clearLeagueData);
    return scenario;
  }

  test('stays pending', async () => {
    const { getPending } = await holdResultAndClearCache();
    expect(getPending()).toEqual([HELD_RESULT]);
  });

  test('is updated when the prefs change', async () => {
    const { app, getPending } = await holdResultAndClearCache();
    await app.savePrefs({ quietEnd: '08:00', showScores: false });
    expect(getPending()).toEqual([{ at: parseTime('Wed 08:00'), body: 'Final · see the result' }]);
  });

  test('is cancelled when its team is unfollowed', async () => {
    const { app, getPending } = await holdResultAndClearCache();
    await app.toggleFavourite(BOS);
    expect(getPending()).toEqual([]);
  });
});

describe('storage', () => {
  test('that has not loaded prevents planning and writing', async () => {
    const { app, endGameAt } = await startScenario();
    useSaveStatus.setState({}, true);
    app.sideEffects = [];
    await endGameAt(parseTime('Tue 21:50'));
    expect(new Set(app.sideEffects)).toEqual(new Set(['permissionStatus', 'pendingIds']));
  });

  test.each(['ledger', 'prefs', 'favourites', 'trackers'])(
    'with a corrupt %s store prevents planning and writing',
    async (storeName) => {
      const { app, endGameAt, getPending } = await startScenario();
      await app.quit();
      await AsyncStorage.setItem(`fan:${storeName}`, '{"vers');
      await AsyncStorage.removeItem(`fan:${storeName}:spare`);
      app.sideEffects = [];
      await app.launch();
      await endGameAt(parseTime('Tue 21:50'));
      expect(new Set(app.sideEffects)).toEqual(new Set(['permissionStatus', 'pendingIds']));
      expect(getPending()).toEqual([{ at: parseTime('Tue 22:30'), body: REMINDER_BODY }]);
    },
  );

  test('that is full defers an alert until the ledger can be written', async () => {
    const { app, endGameAt, advanceClockTo, getDelivered } = await startScenario();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    app.isStorageFull = true;
    await endGameAt(parseTime('Tue 21:50'));
    app.isStorageFull = false;
    await advanceClockTo(parseTime('Tue 21:55'));
    await app.launch();
    expect(getDelivered('end')).toEqual([{ at: parseTime('Tue 21:55'), body: RESULT_BODY }]);
  });
});

describe('the next launch reschedules future alerts', () => {
  test.each([0, 1, 2, 3, 4])(
    'after a kill %i side effects into a pass',
    async (sideEffectCount) => {
      const { app, publishGame, getPending } = await startScenario();
      app.sideEffectsBeforeKill = sideEffectCount;
      await publishGame(aGame(buildTipFields(parseTime('Tue 20:30'))));
      expect(app.isRunning).toBe(false);
      app.sideEffectsBeforeKill = Infinity;
      await app.launch();
      expect(getPending()).toMatchObject([
        { at: parseTime('Tue 20:30') },
        { at: parseTime('Tue 23:30') },
      ]);
    },
  );

  test.each(['online', 'offline'])('after a reboot that removed them, %s', async (network) => {
    const { app, league, gateway } = await startScenario();
    const expectedAlerts = gateway.pending;
    await app.quit();
    await Promise.all(expectedAlerts.map(({ id }) => gateway.cancel(id)));
    league.down = network === 'offline';
    await app.launch();
    expect(gateway.pending).toEqual(expectedAlerts);
  });
});

describe('when the gateway rejects the start alert', () => {
  async function rejectStartAlert() {
    const scenario = await startScenario({ favourites: [] });
    jest.spyOn(scenario.gateway, 'schedule').mockRejectedValueOnce(new Error('schedule failed'));
    await scenario.app.toggleFavourite(BOS);
    return scenario;
  }

  test('the other alerts are still scheduled', async () => {
    const { gateway } = await rejectStartAlert();
    expect(gateway.pending).toMatchObject([{ type: 'end' }]);
  });

  test('leaving the app retries it', async () => {
    const { app, gateway } = await rejectStartAlert();
    await app.moveToBackground();
    expect(gateway.pending).toMatchObject([{ type: 'start' }, { type: 'end' }]);
  });
});

describe('when the device clock is set back', () => {
  test.each(['open', 'closed'])(
    'alerts delivered with the app %s are not repeated',
    async (appState) => {
      const { app, gateway, endGameAt, advanceClockTo } = await startScenario(WITH_QUIET_HOURS);
      await endGameAt(parseTime('Tue 23:30'));
      if (appState === 'closed') await app.quit();
      await advanceClockTo(parseTime('Wed 08:00'));
      expect(gateway.delivered).toHaveLength(2);

      jest.setSystemTime(parseTime('Tue 19:00'));
      await app.launch();
      expect(gateway.pending).toEqual([]);
      expect(gateway.delivered).toHaveLength(2);
    },
  );

  test('to before the team was followed, new events still alert', async () => {
    const { app, endGameAt, getDelivered } = await startScenario({ games: [] });
    jest.setSystemTime(Date.now() - 2 * DAY);
    await app.launch();
    await endGameAt(Date.now() + HOUR);
    expect(getDelivered()).toEqual([{ at: Date.now(), body: RESULT_BODY }]);
  });
});

describe('with 30 favourites', () => {
  const favourites = TEAMS.map(({ id }) => id);
  const tipTimes = times(75, (index) => parseTime('Tue 19:30') + index * 2 * HOUR);
  const alertTimes = tipTimes.flatMap((tipAt) => [tipAt, tipAt + 3 * HOUR]).sort((a, b) => a - b);
  const games = tipTimes.map((tipAt, index) =>
    aGame({
      // Descending ids, so that id order cannot be mistaken for time order.
      id: 22600700 - index,
      awayTeamId: favourites[(2 * index) % 30],
      homeTeamId: favourites[(2 * index + 1) % 30],
      ...buildTipFields(tipAt),
    }),
  );

  test('the soonest 60 alerts are pending', async () => {
    const { gateway } = await startScenario({ games, favourites });
    expect(gateway.pending.map(({ at }) => at)).toEqual(alertTimes.slice(0, 60));
  });

  test('the background task refills the pending alerts to 60', async () => {
    const { app, gateway, advanceClockTo } = await startScenario({ games, favourites });
    await app.quit();
    await advanceClockTo(parseTime('Wed 20:00'));
    await app.runBackgroundTask();
    const futureTimes = alertTimes.filter((at) => at > Date.now());
    expect(gateway.pending.map(({ at }) => at)).toEqual(futureTimes.slice(0, 60));
  });
});

test('permission is checked again on returning to the foreground', async () => {
  const { app, gateway, getPending } = await startScenario({ permission: 'denied' });
  expect(getPending()).toEqual([]);
  await app.moveToBackground();
  gateway.permission = 'granted';
  await app.moveToForeground();
  expect(getPending()).toHaveLength(2);
});
