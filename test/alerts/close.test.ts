import { HOUR, SECOND } from '@league/calendar';
import { aLiveGame } from '@test/fixtures/model';
import { startScenario, type ScenarioOptions } from './support/scenario';
import { parseTime } from './support/times';

const FOURTH_QUARTER_AT = parseTime('Tue 21:40');

function buildLateGame({ margin = 4, clock = '3:00', period = 4 } = {}) {
  return aLiveGame({ period, clock, awayScore: 94 + margin, homeScore: 94 });
}

async function startFourthQuarter(options?: ScenarioOptions) {
  const scenario = await startScenario(options);
  await scenario.advanceClockTo(FOURTH_QUARTER_AT);
  return scenario;
}

test('a game that becomes close twice, with a restart in between, alerts once', async () => {
  const { app, publishGame, getDelivered } = await startFourthQuarter();
  await publishGame(buildLateGame({ margin: 4, clock: '3:00' }));
  await publishGame(buildLateGame({ margin: 9, clock: '2:00' }));
  await app.launch();
  await publishGame(buildLateGame({ margin: 2, clock: '1:00', period: 5 }));
  expect(getDelivered('close')).toEqual([
    { at: FOURTH_QUARTER_AT, body: 'Close game · Celtics 98, Knicks 94 · 3:00 left in Q4' },
  ]);
});

test.each([
  { margin: 5, clock: '5:00', period: 4, alertCount: 1 },
  { margin: -5, clock: '0:00.4', period: 4, alertCount: 1 },
  { margin: 0, clock: '5:00', period: 5, alertCount: 1 },
  { margin: 6, clock: '5:00', period: 4, alertCount: 0 },
  { margin: 5, clock: '5:01', period: 4, alertCount: 0 },
  { margin: 2, clock: '0:00', period: 4, alertCount: 0 },
  { margin: 0, clock: '0:30', period: 3, alertCount: 0 },
])(
  'margin $margin at $clock in period $period gives $alertCount alerts',
  async ({ alertCount, ...state }) => {
    const { publishGame, getDelivered } = await startFourthQuarter();
    await publishGame(buildLateGame(state));
    expect(getDelivered('close')).toHaveLength(alertCount);
  },
);

test.each([
  ['apply with premium', 'trial', 1],
  ['are ignored without premium', 'ended', 0],
] as const)('custom thresholds %s', async (_name, premium, alertCount) => {
  const prefs = { closeMargin: 10, closeMinutes: 8 };
  const { publishGame, getDelivered } = await startFourthQuarter({ premium, prefs });
  await publishGame(buildLateGame({ margin: 10, clock: '8:00' }));
  expect(getDelivered('close')).toHaveLength(alertCount);
});

test.each([
  { ageSeconds: 59, skewHours: 0, alertCount: 1 },
  { ageSeconds: 60, skewHours: 0, alertCount: 0 },
  { ageSeconds: 30, skewHours: 1, alertCount: 1 },
  { ageSeconds: 90, skewHours: -1, alertCount: 0 },
])(
  'data $ageSeconds s old, with a device clock skew of $skewHours h, gives $alertCount alerts',
  async ({ ageSeconds, skewHours, alertCount }) => {
    const { app, publishGame, advanceClockTo, getDelivered } = await startFourthQuarter();
    await app.quit();
    await publishGame(buildLateGame());
    await advanceClockTo(FOURTH_QUARTER_AT + ageSeconds * SECOND);
    jest.setSystemTime(Date.now() + skewHours * HOUR);
    await app.launch();
    expect(getDelivered('close')).toHaveLength(alertCount);
  },
);

test('an alert dropped in quiet hours stays dropped when they are turned off', async () => {
  const { app, publishGame, advanceClockTo, getDelivered } = await startScenario({
    prefs: { quietOn: true },
  });
  await advanceClockTo(parseTime('Tue 22:00'));
  await publishGame(buildLateGame({ margin: 4 }));
  await app.savePrefs({ quietOn: false });
  await publishGame(buildLateGame({ margin: 2 }));
  await advanceClockTo(parseTime('Wed 12:00'));
  expect(getDelivered('close')).toEqual([]);
});

test('a game that is already close at first launch alerts at its next update', async () => {
  const { publishGame, advanceClockTo, getDelivered } = await startScenario({
    now: FOURTH_QUARTER_AT,
    games: [buildLateGame()],
  });
  await advanceClockTo(parseTime('Tue 21:41'));
  await publishGame(buildLateGame({ margin: 2 }));
  expect(getDelivered('close')).toMatchObject([{ at: parseTime('Tue 21:41') }]);
});

test('with showScores false the text has no score and no period', async () => {
  const { publishGame, getDelivered } = await startFourthQuarter({ prefs: { showScores: false } });
  await publishGame(buildLateGame({ period: 5 }));
  expect(getDelivered('close')).toMatchObject([{ body: 'Close game in the last minutes' }]);
});
