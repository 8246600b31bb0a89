import fc from 'fast-check';
import { afterQuiet, coversLeagueEvening } from '@/alerts/quietHours';
import { DEFAULT_PREFS } from '@/store/prefs';
import { HOUR } from '@league/calendar';
import { aGame, aLiveGame, BOS, DEN, LAL } from '@test/fixtures/model';
import { REMINDER_BODY, RESULT_BODY } from './support/alertBodies';
import { dstTransitionArbitrary, quietTimesArbitrary } from './support/arbitraries';
import { findDeliveryTime } from './support/quietHoursOracle';
import { startScenario } from './support/scenario';
import { buildTipFields, parseTime } from './support/times';

/** The default quiet hours are 22:00–07:00. */
const prefs = { quietOn: true };
const HELD_RESULT = { at: parseTime('Wed 07:00'), body: RESULT_BODY };

describe('afterQuiet', () => {
  test.each`
    name                                    | start      | end        | from                           | expected
    ${'keeps a time before the start'}      | ${'22:00'} | ${'07:00'} | ${'2027-01-12T21:59:59-05:00'} | ${'2027-01-12T21:59:59-05:00'}
    ${'includes the start'}                 | ${'22:00'} | ${'07:00'} | ${'2027-01-12T22:00-05:00'}    | ${'2027-01-13T07:00-05:00'}
    ${'includes the last second'}           | ${'22:00'} | ${'07:00'} | ${'2027-01-13T06:59:59-05:00'} | ${'2027-01-13T07:00-05:00'}
    ${'excludes the end'}                   | ${'22:00'} | ${'07:00'} | ${'2027-01-13T07:00-05:00'}    | ${'2027-01-13T07:00-05:00'}
    ${'handles a same-day range'}           | ${'13:00'} | ${'15:00'} | ${'2027-01-12T13:30-05:00'}    | ${'2027-01-12T15:00-05:00'}
    ${'ends at a skipped hour'}             | ${'22:00'} | ${'02:30'} | ${'2027-03-14T00:10-05:00'}    | ${'2027-03-14T03:00-04:00'}
    ${'ends in a repeated hour'}            | ${'22:00'} | ${'01:30'} | ${'2027-11-07T00:10-04:00'}    | ${'2027-11-07T01:30-04:00'}
    ${'ends again in its repetition'}       | ${'22:00'} | ${'01:30'} | ${'2027-11-07T01:10-05:00'}    | ${'2027-11-07T01:30-05:00'}
    ${'ends if DST rewinds past the start'} | ${'01:30'} | ${'07:00'} | ${'2027-11-07T01:40-04:00'}    | ${'2027-11-07T01:00-05:00'}
  `('$name', ({ start, end, from, expected }) => {
    const hours = { quietOn: true, quietStart: start, quietEnd: end };
    expect(afterQuiet(Date.parse(from), hours, 'America/New_York')).toBe(Date.parse(expected));
  });

  test('matches the brute-force oracle around DST transitions', () => {
    const offsetArbitrary = fc.integer({ min: -30 * HOUR, max: 6 * HOUR });
    const property = fc.property(
      dstTransitionArbitrary,
      offsetArbitrary,
      quietTimesArbitrary,
      ({ zone, at }, offset, quietTimes) => {
        const hours = { quietOn: true, ...quietTimes };
        expect(afterQuiet(at + offset, hours, zone)).toBe(
          findDeliveryTime(at + offset, hours, zone),
        );
      },
    );
    fc.assert(property, { seed: 7, numRuns: 200 });
  });
});

describe('the result of a game that ends at 23:30', () => {
  const RELEASED_RESULT = { at: parseTime('Tue 23:30'), body: RESULT_BODY };

  async function holdResult(favourites = [BOS]) {
    const scenario = await startScenario({ prefs, favourites });
    await scenario.endGameAt(parseTime('Tue 23:30'));
    return scenario;
  }

  test('is delivered once, at 07:00', async () => {
    const { advanceClockTo, getDelivered } = await holdResult();
    await advanceClockTo(parseTime('Wed 06:59:59'));
    await advanceClockTo(parseTime('Wed 08:00'));
    expect(getDelivered('end')).toEqual([HELD_RESULT]);
  });

  test.each(['Wed 06:59:59', 'Wed 07:30'] as const)(
    'is delivered once, at 07:00, if the app is killed and relaunched at %s',
    async (launchAt) => {
      const { app, advanceClockTo, getDelivered } = await holdResult();
      app.kill();
      await advanceClockTo(parseTime(launchAt));
      await app.launch();
      await advanceClockTo(parseTime('Wed 08:00'));
      expect(getDelivered('end')).toEqual([HELD_RESULT]);
    },
  );

  test('does not follow the 07:00 reminder if the app was closed before the tip', async () => {
    const { app, endGameAt, advanceClockTo, getDelivered } = await startScenario({ prefs });
    await app.quit();
    await endGameAt(parseTime('Tue 23:30'));
    await advanceClockTo(parseTime('Wed 07:05'));
    await app.launch();
    await advanceClockTo(parseTime('Wed 12:00'));
    expect(getDelivered('end')).toEqual([{ at: parseTime('Wed 07:00'), body: REMINDER_BODY }]);
  });

  test('is rescheduled when quietEnd changes', async () => {
    const { app, getPending } = await holdResult();
    await app.savePrefs({ quietEnd: '08:15' });
    expect(getPending()).toEqual([{ at: parseTime('Wed 08:15'), body: RESULT_BODY }]);
  });

  test('is released when quiet hours are turned off', async () => {
    const { app, advanceClockTo, getDelivered } = await holdResult();
    await app.savePrefs({ quietOn: false });
    await advanceClockTo(parseTime('Wed 12:00'));
    expect(getDelivered('end')).toEqual([RELEASED_RESULT]);
  });

  test('is rescheduled by a change to a zone that is also in quiet hours', async () => {
    const { app, getPending } = await holdResult();
    await app.setZone('America/Chicago');
    expect(getPending()).toEqual([{ at: parseTime('Wed 08:00'), body: RESULT_BODY }]);
  });

  test('is released by a change to a zone that is outside quiet hours', async () => {
    const { app, getDelivered } = await holdResult();
    await app.setZone('America/Los_Angeles');
    expect(getDelivered('end')).toEqual([RELEASED_RESULT]);
  });

  test('shares one sound with another result due at 07:00', async () => {
    const { gateway, endGameAt, advanceClockTo } = await holdResult([BOS, LAL]);
    await endGameAt(parseTime('Wed 00:50'), { id: 22600502, awayTeamId: LAL, homeTeamId: DEN });
    await advanceClockTo(parseTime('Wed 07:00'));
    expect(gateway.delivered.filter(({ at }) => at === parseTime('Wed 07:00'))).toMatchObject([
      { title: 'Celtics at Knicks', sound: true },
      { title: 'Lakers at Nuggets', sound: false },
    ]);
  });
});

test('in Los Angeles, a Final at 07:30Z on the night DST starts is held until 14:00Z', async () => {
  const endedAt = Date.parse('2027-03-14T07:30Z');
  const zone = 'America/Los_Angeles';
  const { endGameAt, getPending } = await startScenario({
    prefs,
    zone,
    now: endedAt - 4 * HOUR,
    games: [],
  });
  await endGameAt(endedAt, buildTipFields(endedAt - 2.5 * HOUR));
  expect(getPending()).toEqual([{ at: Date.parse('2027-03-14T14:00Z'), body: RESULT_BODY }]);
});

test('a held result does not expire in quiet hours longer than 12 hours', async () => {
  const { endGameAt, advanceClockTo, getDelivered } = await startScenario({
    prefs: { ...prefs, quietEnd: '14:00' },
  });
  await endGameAt(parseTime('Tue 22:10'));
  await advanceClockTo(parseTime('Wed 13:00'));
  await advanceClockTo(parseTime('Wed 14:00'));
  expect(getDelivered('end')).toEqual([{ at: parseTime('Wed 14:00'), body: RESULT_BODY }]);
});

describe('a start alert in quiet hours', () => {
  function startScenarioWithTip(tipAt: number) {
    return startScenario({ prefs, games: [aGame(buildTipFields(tipAt))] });
  }

  test('is held and reworded if they end less than 2 hours after the tip', async () => {
    const { advanceClockTo, getDelivered } = await startScenarioWithTip(parseTime('Wed 05:01'));
    await advanceClockTo(parseTime('Wed 06:00'));
    await advanceClockTo(parseTime('Wed 07:00'));
    expect(getDelivered()).toEqual([
      { at: parseTime('Wed 07:00'), body: 'Should be under way · was scheduled to tip at 5:01 AM' },
    ]);
  });

  test('is dropped if they end 2 hours after the tip, even with the game still live', async () => {
    const tipAt = parseTime('Wed 05:00');
    const { publishGame, advanceClockTo, getDelivered } = await startScenarioWithTip(tipAt);
    await advanceClockTo(parseTime('Wed 07:01'));
    await publishGame(aLiveGame(buildTipFields(tipAt)));
    expect(getDelivered()).toEqual([]);
  });

  test('is cancelled once the game is Final', async () => {
    const tipAt = parseTime('Wed 05:30');
    const { endGameAt, getPending } = await startScenarioWithTip(tipAt);
    await endGameAt(parseTime('Wed 06:55'), buildTipFields(tipAt));
    expect(getPending()).toEqual([HELD_RESULT]);
  });

  test('is restored after being dropped if the tip moves later', async () => {
    const { publishGame, advanceClockTo, getDelivered } = await startScenarioWithTip(
      parseTime('Wed 04:00'),
    );
    await advanceClockTo(parseTime('Wed 04:30'));
    await publishGame(aGame(buildTipFields(parseTime('Wed 06:30'))));
    await advanceClockTo(parseTime('Wed 06:45'));
    await advanceClockTo(parseTime('Wed 07:00'));
    expect(getDelivered('start')).toHaveLength(1);
  });
});

test.each([
  ['Europe/London', true],
  ['Europe/Berlin', true],
  ['Africa/Lagos', true],
  ['Asia/Kolkata', true],
  ['America/Sao_Paulo', true],
  ['America/New_York', false],
  ['America/Los_Angeles', false],
  ['Asia/Manila', false],
  ['Australia/Sydney', false],
])("the default quiet hours cover the league's evening in %s: %s", (zone, expected) => {
  expect(coversLeagueEvening(DEFAULT_PREFS, zone, Date.parse('2027-07-01'))).toBe(expected);
});
