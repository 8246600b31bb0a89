import { useBanners } from '@/alerts/banners';
import { useLedger } from '@/store/ledger';
import { RESULT_BODY, START_BODY } from './support/alertBodies';
import { startScenario } from './support/scenario';
import { parseTime } from './support/times';

function getBannerBodies() {
  return useBanners.getState().ids.map((id) => useLedger.getState().sent[id].body);
}

test.each(['granted', 'denied'] as const)(
  'an alert due in the foreground is queued with permission %s',
  async (permission) => {
    const { advanceClockTo } = await startScenario({ permission });
    await advanceClockTo(parseTime('Tue 19:30'));
    expect(getBannerBodies()).toEqual([START_BODY]);
  },
);

test('an alert that the gateway delivered in the background is not queued', async () => {
  const { app, advanceClockTo, getDelivered } = await startScenario();
  await app.moveToBackground();
  await advanceClockTo(parseTime('Tue 19:30'));
  await app.moveToForeground();
  expect(getDelivered()).toHaveLength(1);
  expect(getBannerBodies()).toEqual([]);
});

test('with permission denied, a result missed while the app was closed is queued at launch', async () => {
  const { app, endGameAt, advanceClockTo } = await startScenario({ permission: 'denied' });
  await app.quit();
  await endGameAt(parseTime('Tue 21:50'));
  await advanceClockTo(parseTime('Tue 23:00'));
  await app.launch();
  expect(getBannerBodies()).toEqual([RESULT_BODY]);
});

test('with permission denied, a result missed in the background is queued on return', async () => {
  const { app, endGameAt, advanceClockTo } = await startScenario({ permission: 'denied' });
  await app.moveToBackground();
  await endGameAt(parseTime('Tue 21:50'));
  await advanceClockTo(parseTime('Tue 23:00'));
  await app.moveToForeground();
  expect(getBannerBodies()).toEqual([RESULT_BODY]);
});

test('with permission denied, a result fetched by the background task is queued at launch', async () => {
  const { app, endGameAt, advanceClockTo } = await startScenario({ permission: 'denied' });
  await app.quit();
  await endGameAt(parseTime('Tue 21:50'));
  await app.runBackgroundTask();
  await advanceClockTo(parseTime('Tue 23:00'));
  await app.launch();
  expect(getBannerBodies()).toEqual([RESULT_BODY]);
});

test('an alert whose timer fires late, in quiet hours, is not queued', async () => {
  const { advanceClockTo } = await startScenario({ prefs: { quietOn: true } });
  // One jump with no pass at the 19:30 tip, as when a computer sleeps with the page open.
  await advanceClockTo(parseTime('Tue 23:00'));
  expect(getBannerBodies()).toEqual([]);
});
