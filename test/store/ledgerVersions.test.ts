import AsyncStorage from '@react-native-async-storage/async-storage';
import sortBy from 'lodash/sortBy';
import { countUnreadAlerts } from '@/alerts/receipts';
import { useLedger } from '@/store/ledger';
import { usePrefs } from '@/store/prefs';
import { RESULT_BODY } from '@test/alerts/support/alertBodies';
import { getListedAlerts } from '@test/alerts/support/alertList';
import { buildInjury } from '@test/alerts/support/builders';
import { startScenario } from '@test/alerts/support/scenario';
import { expandSummaries } from '@test/alerts/support/summaries';
import { parseTime } from '@test/alerts/support/times';
import { playUpgradeEvening } from '@test/alerts/support/upgradeEvening';
import { GAME_ID } from '@test/fixtures/model';
import version1 from './ledgerVersion1.json';
import version2 from './ledgerVersion2.json';

// Each sample was written by the release that introduced its version. Never edit one.

const HELD_IDS = ['end:22600502', 'injury:second', 'injury:third'];

/** Replaces the storage and the scheduled notifications of a closed app with those of `sample`. */
async function installSample(sample) {
  const scenario = await playUpgradeEvening();
  const { gateway } = scenario;
  for (const [key, value] of Object.entries(sample.asyncStorage)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
    await AsyncStorage.setItem(`${key}:spare`, JSON.stringify(value));
  }
  for (const { id } of gateway.pending) await gateway.cancel(id);
  for (const { at, ...alert } of sample.scheduledNotifications) await gateway.schedule(alert, at);

  const deliveredCount = gateway.delivered.length;
  const getNewAlertIds = () =>
    expandSummaries(gateway.delivered.slice(deliveredCount)).map(({ id }) => id);
  return { ...scenario, getNewAlertIds };
}

describe.each([
  [1, version1],
  [2, version2],
])('storage with ledger version %i', (_version, sample) => {
  test('keeps every pref', async () => {
    const { app } = await installSample(sample);
    await app.launch();
    expect(usePrefs.getState()).toMatchObject(sample.asyncStorage['fan:prefs'].state);
  });

  test.each([
    ['Tue 23:45', false],
    ['Tue 23:45', true],
    ['Wed 08:00', false],
  ] as const)(
    'delivers only the held alerts, once each, if launched at %s with isOffline %s',
    async (launchTime, isOffline) => {
      const { app, league, advanceClockTo, getNewAlertIds } = await installSample(sample);
      league.down = isOffline;
      await advanceClockTo(parseTime(launchTime));
      await app.launch();
      await advanceClockTo(parseTime('Wed 09:00'));
      expect(getNewAlertIds().sort()).toEqual(HELD_IDS);
    },
  );

  test('alerts for an event between the last pass and the launch', async () => {
    const { app, advanceClockTo, publishUpdates, getNewAlertIds } = await installSample(sample);
    await advanceClockTo(parseTime('Wed 08:00'));
    await publishUpdates([buildInjury({ id: 'fourth' })]);
    await advanceClockTo(parseTime('Wed 09:00'));
    await app.launch();
    expect(getNewAlertIds()).toContain('injury:fourth');
  });
});

describe('the sent alerts of version 1', () => {
  const storedLedger = version1.asyncStorage['fan:ledger'].state;

  async function launchWithVersion1() {
    const { app } = await installSample(version1);
    await app.launch();
    return app;
  }

  test('are listed with their text', async () => {
    await launchWithVersion1();
    const expected = Object.values(storedLedger.sent).map(({ id, title, body, link }) => ({
      id,
      title,
      body,
      link,
      hasArrived: true,
    }));
    expect(expected).toHaveLength(6);
    expect(sortBy(getListedAlerts(), 'id')).toMatchObject(sortBy(expected, 'id'));
  });

  test('are not unread', async () => {
    await launchWithVersion1();
    expect(countUnreadAlerts(useLedger.getState())).toBe(0);
  });

  test('lose their scores when showScores is turned off', async () => {
    const app = await launchWithVersion1();
    await app.savePrefs({ showScores: false });
    expect(getListedAlerts().filter(({ body }) => /Celtics \d/.test(body))).toEqual([]);
  });

  test('allow the result after a premature reminder', async () => {
    const id = `end:${GAME_ID}`;
    const reminder = {
      ...storedLedger.sent[id],
      reminder: { date: '2027-01-12', dueAt: parseTime('Tue 22:30') },
      premature: true,
    };
    const { endGameAt, getDelivered } = await startScenario({
      now: parseTime('Tue 22:40'),
      games: [],
      saved: { ledger: { ...storedLedger, pending: {}, sent: { [id]: reminder } } },
    });
    await endGameAt(parseTime('Tue 22:45'));
    expect(getDelivered('end')).toMatchObject([{ body: RESULT_BODY }]);
  });
});
