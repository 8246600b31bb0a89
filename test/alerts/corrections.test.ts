import AsyncStorage from '@react-native-async-storage/async-storage';
import { MINUTE } from '@league/calendar';
import {
  aGame,
  aLiveGame,
  buildCancelledGame,
  buildSuspendedGame,
  GAME_ID,
} from '@test/fixtures/model';
import { RESULT_BODY, START_BODY } from './support/alertBodies';
import { getListedAlerts } from './support/alertList';
import { startScenario, type Scenario, type ScenarioOptions } from './support/scenario';
import { buildTipFields, parseTime } from './support/times';

function getDeliveredBodies({ getDelivered }: Scenario, type: 'start' | 'end') {
  return getDelivered(type).map(({ body }) => body);
}

describe('after a false Final has alerted', () => {
  const FALSE_RESULT_BODY = 'Final · Celtics 92, Knicks 79';
  const WITHDRAWAL_BODY = 'Correction · the game was not over';

  async function deliverFalseFinal(options?: ScenarioOptions) {
    const scenario = await startScenario(options);
    await scenario.endGameAt(parseTime('Tue 21:30'), { awayScore: 92, homeScore: 79 });
    await scenario.advanceClockTo(parseTime('Tue 21:32'));
    return scenario;
  }

  test.each([
    [aLiveGame(), WITHDRAWAL_BODY],
    [buildSuspendedGame(), 'Correction · the game was suspended'],
    [aGame(buildTipFields(parseTime('Wed 19:30'))), 'Correction · the game had not started'],
  ])('its withdrawal gives one correction (%#)', async (game, expectedBody) => {
    const scenario = await deliverFalseFinal();
    await scenario.publishGame(game);
    await scenario.app.launch();
    await scenario.publishGame(game);
    expect(getDeliveredBodies(scenario, 'end')).toEqual([FALSE_RESULT_BODY, expectedBody]);
  });

  test('the real result follows the correction', async () => {
    const scenario = await deliverFalseFinal();
    await scenario.publishGame(aLiveGame());
    await scenario.endGameAt(parseTime('Tue 21:50'));
    expect(getDeliveredBodies(scenario, 'end').slice(1)).toEqual([WITHDRAWAL_BODY, RESULT_BODY]);
  });

  test('a feed that keeps alternating between Live and Final gives no further alerts', async () => {
    const scenario = await deliverFalseFinal();
    for (let round = 0; round < 3; round++) {
      await scenario.publishGame(aLiveGame());
      await scenario.endGameAt(Date.now() + MINUTE);
    }
    expect(scenario.getDelivered('end')).toHaveLength(3);
  });

  test('an app that missed the withdrawal gets the real result as the correction', async () => {
    const scenario = await deliverFalseFinal();
    await scenario.app.quit();
    await scenario.endGameAt(parseTime('Tue 21:50'));
    await scenario.app.runBackgroundTask();
    expect(getDeliveredBodies(scenario, 'end').slice(1)).toEqual([`Correction · ${RESULT_BODY}`]);
  });

  test('a held correction is replaced by the real result', async () => {
    const { publishGame, endGameAt, getPending } = await deliverFalseFinal({
      prefs: { quietOn: true, quietStart: '21:31' },
    });
    await publishGame(aLiveGame());
    await endGameAt(parseTime('Tue 21:50'));
    expect(getPending()).toEqual([
      { at: parseTime('Wed 07:00'), body: `Correction · ${RESULT_BODY}` },
    ]);
  });

  test('a past game that is Scheduled during a rebuild gives no correction', async () => {
    const scenario = await deliverFalseFinal();
    await scenario.publishGame(aGame());
    expect(scenario.getDelivered('end')).toHaveLength(1);
  });
});

test('a result that is listed as missed gets a correction if it is withdrawn', async () => {
  const { app, endGameAt, advanceClockTo, publishGame } = await startScenario({
    permission: 'denied',
    prefs: { quietOn: true },
  });
  await endGameAt(parseTime('Tue 22:10'));
  await app.quit();
  await advanceClockTo(parseTime('Wed 12:00'));
  await app.launch();
  await publishGame(buildSuspendedGame());
  expect(app.banners.queue).toMatchObject([{ body: 'Correction · the game was suspended' }]);
});

test('a cached Live game from before the Final gives no correction', async () => {
  const { app, league, endGameAt, getDelivered } = await startScenario({ games: [aLiveGame()] });
  await app.moveToBackground();
  const staleGames = await AsyncStorage.getItem('cache:1:games');
  await app.moveToForeground();
  await endGameAt(parseTime('Tue 21:50'));
  await app.quit();
  await AsyncStorage.setItem('cache:1:games', staleGames!);
  league.down = true;
  await app.launch();
  expect(getDelivered('end')).toHaveLength(1);
});

describe('after the start alert', () => {
  async function moveTip(...minutesLate: number[]) {
    const scenario = await startScenario();
    await scenario.advanceClockTo(parseTime('Tue 19:35'));
    for (const minutes of minutesLate) {
      await scenario.publishGame(aGame(buildTipFields(parseTime('Tue 19:30') + minutes * MINUTE)));
    }
    await scenario.advanceClockTo(parseTime('Tue 22:00'));
    return getDeliveredBodies(scenario, 'start');
  }

  test('a tip moved by 31 minutes gives a correction', async () => {
    expect(await moveTip(31)).toEqual([START_BODY, 'Correction · now scheduled to tip at 8:01 PM']);
  });

  test('a tip moved by 30 minutes gives none', async () => {
    expect(await moveTip(30)).toEqual([START_BODY]);
  });

  test('a tip moved twice gives one correction', async () => {
    expect(await moveTip(45, 90)).toHaveLength(2);
  });
});

test.each<[string, (scenario: Scenario) => unknown]>([
  ['postponed', ({ league }) => league.putGame(aGame({ status: 'Postponed' }))],
  ['postponed', ({ league }) => league.putGame(aGame(buildTipFields(parseTime('Wed 19:30'))))],
  ['cancelled', ({ league }) => league.putGame(buildCancelledGame())],
  ['taken off the schedule', ({ league }) => league.removeGame(GAME_ID)],
])("a delivered reminder's row says that its game was %s (%#)", async (phrase, changeGame) => {
  const scenario = await startScenario();
  await scenario.app.quit();
  await scenario.advanceClockTo(parseTime('Wed 09:00'));
  changeGame(scenario);
  await scenario.app.launch();
  expect(getListedAlerts()[0]).toMatchObject({ body: `No result · the game was ${phrase}` });
});
