import { useEntitlement } from '@/store/entitlement';
import { DAY, MINUTE } from '@league/calendar';
import { aGame, aLiveGame, BOS, GAME_ID, LAL, NYK } from '@test/fixtures/model';
import { REMINDER_BODY, RESULT_BODY, START_BODY } from './support/alertBodies';
import { startScenario } from './support/scenario';
import { buildTipFields, parseTime } from './support/times';

const START_ALERT = { at: parseTime('Tue 19:30'), body: START_BODY };

test('a start alert is delivered at the tip while the app is closed', async () => {
  const { app, gateway, advanceClockTo } = await startScenario();
  await app.quit();
  await advanceClockTo(parseTime('Tue 19:31'));
  expect(gateway.delivered).toEqual([
    {
      id: `start:${GAME_ID}:2027-01-12`,
      type: 'start',
      title: 'Celtics at Knicks',
      body: 'Scheduled to tip at 7:30 PM',
      link: `/game/${GAME_ID}`,
      sound: true,
      at: parseTime('Tue 19:30'),
    },
  ]);
});

test('alerts are scheduled once the tip is 7 days away', async () => {
  const games = [aGame(buildTipFields(parseTime('Tue 19:30') + 7 * DAY))];
  const { getPending, advanceClockTo } = await startScenario({ games });
  expect(getPending()).toEqual([]);
  await advanceClockTo(parseTime('Tue 19:30'));
  expect(getPending()).toHaveLength(2);
});

test('a game between unfollowed teams gives no alerts', async () => {
  const { endGameAt, getDelivered } = await startScenario({ favourites: [LAL] });
  await endGameAt(parseTime('Tue 21:50'));
  expect(getDelivered()).toEqual([]);
});

test('following both teams gives one alert of each type', async () => {
  const { endGameAt, advanceClockTo, getDelivered } = await startScenario({
    favourites: [BOS, NYK],
  });
  await endGameAt(parseTime('Tue 21:50'));
  await advanceClockTo(parseTime('Wed 12:00'));
  expect(getDelivered()).toEqual([START_ALERT, { at: parseTime('Tue 21:50'), body: RESULT_BODY }]);
});

test.each(['Tue 19:20', 'Tue 19:41'] as const)(
  'Scheduled, Live at %s, Scheduled, a restart and Live give one start alert',
  async (liveAt) => {
    const { app, publishGame, advanceClockTo, getDelivered } = await startScenario();
    await advanceClockTo(parseTime(liveAt));
    await publishGame(aLiveGame({ period: 1 }));
    await publishGame(aGame());
    await app.launch();
    await advanceClockTo(parseTime('Tue 19:45'));
    await publishGame(aLiveGame({ period: 1 }));
    expect(getDelivered('start')).toHaveLength(1);
  },
);

test('a game that starts before its listed tip alerts immediately', async () => {
  const { publishGame, advanceClockTo, getDelivered } = await startScenario();
  await advanceClockTo(parseTime('Tue 19:00'));
  await publishGame(aLiveGame({ period: 1 }));
  expect(getDelivered()).toEqual([{ at: parseTime('Tue 19:00'), body: 'The game is under way' }]);
});

test('a moved tip reschedules the start alert and the end reminder', async () => {
  const { publishGame, getPending } = await startScenario();
  await publishGame(aGame(buildTipFields(parseTime('Tue 20:30'))));
  expect(getPending()).toEqual([
    { at: parseTime('Tue 20:30'), body: 'Scheduled to tip at 8:30 PM' },
    { at: parseTime('Tue 23:30'), body: REMINDER_BODY },
  ]);
});

test('a postponement cancels the start alert and the end reminder', async () => {
  const { publishGame, getPending } = await startScenario();
  expect(getPending()).toHaveLength(2);
  await publishGame(aGame({ status: 'Postponed' }));
  expect(getPending()).toEqual([]);
});

test('a game replayed on a new date gets new alerts', async () => {
  const { app, publishGame, advanceClockTo, endGameAt, getDelivered } = await startScenario();
  await app.quit();
  await publishGame(aGame({ status: 'Postponed' }));
  await advanceClockTo(parseTime('Wed 12:00'));
  const replayTip = buildTipFields(parseTime('Wed 19:00'));
  await publishGame(aGame(replayTip));
  await app.launch();
  await endGameAt(parseTime('Wed 21:20'), replayTip);
  expect(getDelivered()).toEqual([
    START_ALERT,
    { at: parseTime('Tue 22:30'), body: REMINDER_BODY },
    { at: parseTime('Wed 19:00'), body: 'Scheduled to tip at 7:00 PM' },
    { at: parseTime('Wed 21:20'), body: RESULT_BODY },
  ]);
});

test('a game has no alerts until its tipTime is decided', async () => {
  const { publishGame, getPending } = await startScenario({ games: [aGame({ tipTime: null })] });
  expect(getPending()).toEqual([]);
  await publishGame(aGame());
  expect(getPending('start')).toEqual([START_ALERT]);
});

test('a cached game past its tip does not alert until the server confirms its status', async () => {
  const tipAt = parseTime('Tue 19:30') + 8 * DAY;
  const game = aGame(buildTipFields(tipAt));
  const { app, league, publishGame, advanceClockTo, getDelivered } = await startScenario({
    games: [game],
  });
  await app.quit();
  await advanceClockTo(tipAt + 30 * MINUTE);
  await publishGame({ ...game, status: 'Live', period: 1 });
  league.down = true;
  await app.launch();
  expect(getDelivered()).toEqual([]);

  league.down = false;
  await app.refreshLeague();
  expect(getDelivered()).toEqual([{ at: tipAt + 30 * MINUTE, body: 'The game is under way' }]);
});

describe('with startLeadMinutes 15', () => {
  const prefs = { startLeadMinutes: 15 } as const;
  const EARLY_ALERT = { at: parseTime('Tue 19:15'), body: START_BODY };

  test('the start alert is scheduled 15 minutes before the tip', async () => {
    const { getPending } = await startScenario({ prefs });
    expect(getPending('start')).toEqual([EARLY_ALERT]);
  });

  test('resetting the lead after delivery does not repeat the alert at the tip', async () => {
    const { app, advanceClockTo, getDelivered } = await startScenario({ prefs });
    await advanceClockTo(parseTime('Tue 19:20'));
    await app.savePrefs({ startLeadMinutes: 0 });
    await advanceClockTo(parseTime('Tue 20:00'));
    expect(getDelivered()).toEqual([EARLY_ALERT]);
  });

  test('a team followed 5 minutes before the tip alerts immediately', async () => {
    const now = parseTime('Tue 19:25');
    const { app, getDelivered } = await startScenario({ prefs, favourites: [], now });
    await app.toggleFavourite(BOS);
    expect(getDelivered()).toEqual([{ at: now, body: START_BODY }]);
  });

  test('turning quiet hours off between the lead time and the tip delivers the alert', async () => {
    const { app, advanceClockTo, getDelivered } = await startScenario({
      prefs: { ...prefs, quietOn: true, quietStart: '19:00' },
    });
    await advanceClockTo(parseTime('Tue 19:20'));
    await app.savePrefs({ quietOn: false });
    expect(getDelivered()).toEqual([{ at: parseTime('Tue 19:20'), body: START_BODY }]);
  });

  test('the lead is ignored without premium', async () => {
    const { getPending } = await startScenario({ prefs, premium: 'ended' });
    expect(getPending('start')).toEqual([START_ALERT]);
  });

  test('unlocking premium reschedules the pending alert', async () => {
    const { app, getPending } = await startScenario({ prefs, premium: 'ended' });
    await app.runAction(() => useEntitlement.setState({ unlocked: true }));
    expect(getPending('start')).toEqual([EARLY_ALERT]);
  });
});
