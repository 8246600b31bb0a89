import { openExactAlarmSettings } from '@/alerts/askPermission';
import { aGame } from '@test/fixtures/model';
import { RecordingGateway } from '@test/standIns/RecordingGateway';
import { startScenario } from './support/scenario';
import { buildTipFields, parseTime } from './support/times';

describe('on a system whose alarms can be an hour late, with quiet hours from 22:00,', () => {
  async function startWithTip(tipAt: number, quietOn = true) {
    const gateway = Object.assign(new RecordingGateway(), {
      openExactAlarmSettings: async () => {},
    });
    const games = [aGame(buildTipFields(tipAt))];
    return { ...(await startScenario({ gateway, games, prefs: { quietOn } })), gateway };
  }

  test.each([
    ['Tue 20:59', true],
    ['Tue 21:00', false],
    ['Tue 21:59', false],
  ] as const)('an alert scheduled for %s has sound: %s', async (time, expectedSound) => {
    const { gateway } = await startWithTip(parseTime(time));
    expect(gateway.pending[0]).toMatchObject({ type: 'start', sound: expectedSound });
  });

  test('an alert scheduled for 21:30 has sound if quiet hours are off', async () => {
    const { gateway } = await startWithTip(parseTime('Tue 21:30'), false);
    expect(gateway.pending[0]).toMatchObject({ type: 'start', sound: true });
  });

  test('an alert scheduled for 21:30 has sound once the fan has opened the setting', async () => {
    const { app, gateway } = await startWithTip(parseTime('Tue 21:30'));
    await app.runAction(() => openExactAlarmSettings(app.services));
    expect(gateway.pending[0]).toMatchObject({ type: 'start', sound: true });
  });

  test('an alert that is posted at once at 21:50 has sound', async () => {
    const { gateway, endGameAt } = await startWithTip(parseTime('Tue 19:30'));
    await endGameAt(parseTime('Tue 21:50'));
    expect(gateway.delivered.at(-1)).toMatchObject({ type: 'end', sound: true });
  });
});

test('on a system with exact alarms, an alert scheduled just before quiet hours has sound', async () => {
  const games = [aGame(buildTipFields(parseTime('Tue 21:30')))];
  const { gateway } = await startScenario({ games, prefs: { quietOn: true } });
  expect(gateway.pending[0]).toMatchObject({ type: 'start', sound: true });
});
