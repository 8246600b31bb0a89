import { useLedger } from '@/store/ledger';
import { DAY, HOUR, MINUTE } from '@league/calendar';
import { aGame, GAME_ID } from '@test/fixtures/model';
import { buildInjury } from './support/builders';
import { startScenario } from './support/scenario';
import { buildTipFields, parseTime } from './support/times';

describe('after the app was closed for 10 days', () => {
  const tipFields = buildTipFields(parseTime('Tue 19:30') + 10 * DAY);
  const eventAt = parseTime('Tue 21:50') + 10 * DAY;

  /** Ends a game and reports an injury at `eventAt`, then launches the app `delay` ms later. */
  async function launchAfterEvents(delay: number) {
    const scenario = await startScenario({ games: [aGame(tipFields)] });
    await scenario.app.quit();
    await scenario.endGameAt(eventAt, tipFields);
    await scenario.publishUpdates([buildInjury()]);
    await scenario.advanceClockTo(eventAt + delay);
    await scenario.app.launch();
    return scenario;
  }

  test('the start alert of a finished game has expired', async () => {
    const { getDelivered } = await launchAfterEvents(MINUTE);
    expect(getDelivered('start')).toEqual([]);
  });

  test('events 12 hours old still alert', async () => {
    const { gateway } = await launchAfterEvents(12 * HOUR);
    expect(gateway.delivered.map(({ type }) => type).sort()).toEqual(['end', 'injury']);
  });

  test('events more than 12 hours old have expired', async () => {
    const { getDelivered } = await launchAfterEvents(12 * HOUR + MINUTE);
    expect(getDelivered()).toEqual([]);
  });
});

describe('a sent alert', () => {
  const sentAt = parseTime('Tue 21:50');
  const getSentIds = () => Object.keys(useLedger.getState().history);

  test.each([
    ['stays in the ledger for 14 days', 14 * DAY, [`end:${GAME_ID}`]],
    ['is removed from the ledger after 14 days', 14 * DAY + MINUTE, []],
  ])('%s', async (_name, age, expectedIds) => {
    const { app, endGameAt, advanceClockTo } = await startScenario({ games: [] });
    await endGameAt(sentAt);
    await advanceClockTo(sentAt + age);
    await app.refreshLeague();
    expect(getSentIds()).toEqual(expectedIds);
  });

  test('stays in the ledger when only the device clock is set 30 days forward', async () => {
    const { app, endGameAt } = await startScenario({ games: [] });
    await endGameAt(sentAt);
    jest.setSystemTime(sentAt + 30 * DAY);
    await app.refreshLeague();
    expect(getSentIds()).toEqual([`end:${GAME_ID}`]);
  });
});
