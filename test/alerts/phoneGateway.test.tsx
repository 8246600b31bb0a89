import type { Notification } from 'expo-notifications';
import times from 'lodash/times';
import { Platform } from 'react-native';
import { ALERT_TYPES, type Alert, type PushGateway } from '@/services/PushGateway';
import { localGateway } from '@dev/push/localGateway';
import { DAY, HOUR, MINUTE } from '@league/calendar';
import { aGame, GAME_ID } from '@test/fixtures/model';
import {
  DEFAULT_CHANNEL_ID,
  resetNotificationSystem,
  type NotificationSystem,
} from '@test/standIns/fakeNotifications';
import { REMINDER_BODY, RESULT_BODY, START_BODY } from './support/alertBodies';
import { startScenario } from './support/scenario';
import { buildTipFields, parseTime } from './support/times';

jest.mock('expo-notifications', () => jest.requireActual('@test/standIns/fakeNotifications'));

const NOON = parseTime('Tue 12:00');
const ALERT: Alert = {
  id: 'end:1',
  type: 'end',
  title: 'Celtics at Knicks',
  body: RESULT_BODY,
  link: '/game/1',
  sound: true,
};

let system: NotificationSystem;
let gateway: PushGateway;

function getPosted() {
  return system.posted.map(({ at, content }) => ({ at, body: content.body }));
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOON });
  system = resetNotificationSystem();
  gateway = localGateway();
});

describe('schedule', () => {
  test.each([
    { name: 'posts a future alert at its time', delay: HOUR, expectedDelay: HOUR },
    { name: 'rounds a fractional second up', delay: 5_400, expectedDelay: 6_000 },
    { name: 'waits for a time under 2 s ahead', delay: 900, expectedDelay: 900 },
    { name: 'posts a due alert immediately', delay: 0, expectedDelay: 0 },
    { name: 'posts an overdue alert immediately', delay: -MINUTE, expectedDelay: 0 },
  ])('$name', async ({ delay, expectedDelay }) => {
    await Promise.all([gateway.schedule(ALERT, NOON + delay), jest.advanceTimersByTimeAsync(DAY)]);
    expect(getPosted()).toEqual([{ at: NOON + expectedDelay, body: RESULT_BODY }]);
  });

  test.each([0, HOUR])(
    "uses the alert's content and its type's channel, %i ms ahead",
    async (delay) => {
      await gateway.schedule({ ...ALERT, sound: false }, NOON + delay);
      jest.advanceTimersByTime(DAY);
      expect(system.posted).toMatchObject([
        {
          content: { title: ALERT.title, body: ALERT.body, sound: false },
          trigger: { channelId: 'end' },
        },
      ]);
    },
  );

  test.each([0, MINUTE])(
    'replaces a pending alert with the same id, %i ms ahead',
    async (delay) => {
      await gateway.schedule({ ...ALERT, body: REMINDER_BODY }, NOON + HOUR);
      await gateway.schedule(ALERT, NOON + delay);
      jest.advanceTimersByTime(DAY);
      expect(getPosted()).toEqual([{ at: NOON + delay, body: RESULT_BODY }]);
    },
  );
});

test('pendingIds lists only undelivered alerts', async () => {
  await gateway.schedule({ ...ALERT, id: 'delivered' }, NOON);
  await gateway.schedule({ ...ALERT, id: 'future' }, NOON + HOUR);
  expect(await gateway.pendingIds()).toEqual(['future']);
});

test('cancel prevents delivery', async () => {
  await gateway.schedule(ALERT, NOON + HOUR);
  await gateway.cancel(ALERT.id);
  jest.advanceTimersByTime(DAY);
  expect(getPosted()).toEqual([]);
});

describe('permission', () => {
  test('is undetermined before the first prompt', async () => {
    system.permission = 'undetermined';
    expect(await gateway.permissionStatus()).toBe('undetermined');
  });

  test.each(['granted', 'denied'] as const)(
    'is %s after that answer to the prompt',
    async (answer) => {
      system.permission = 'undetermined';
      system.promptAnswer = answer;
      expect(await gateway.requestPermission()).toBe(answer);
      expect(await gateway.permissionStatus()).toBe(answer);
    },
  );

  if (Platform.OS === 'android') {
    test('is requested with one channel for each alert type', async () => {
      await gateway.requestPermission();
      expect([...system.channelIds]).toEqual(ALERT_TYPES);
    });

    test("is denied when the app's notifications are disabled in system settings", async () => {
      system.areNotificationsEnabled = false;
      expect(await gateway.permissionStatus()).toBe('denied');
    });
  }
});

if (Platform.OS === 'android') {
  describe('if creating a channel rejects', () => {
    beforeEach(() => {
      system.canCreateChannels = false;
    });

    test('the permission prompt is still shown', async () => {
      system.permission = 'undetermined';
      expect(await gateway.requestPermission()).toBe('granted');
      expect(system.promptCount).toBe(1);
    });

    test('an alert uses the default channel', async () => {
      await gateway.schedule(ALERT, NOON);
      expect(system.posted).toMatchObject([{ channelId: DEFAULT_CHANNEL_ID }]);
    });
  });
}

test('getToken returns null', async () => {
  expect(await gateway.getToken()).toBeNull();
});

test('a foreground notification is listed without a system banner', async () => {
  expect(await system.handler?.handleNotification({} as Notification)).toMatchObject({
    shouldShowBanner: false,
    shouldShowList: true,
  });
});

describe('onTap', () => {
  const listener = jest.fn();

  beforeEach(async () => {
    listener.mockClear();
    await gateway.schedule(ALERT, NOON);
  });

  test('reports the link of each tapped notification', async () => {
    await gateway.schedule({ ...ALERT, id: 'injury:a', link: '/update/a' }, NOON);
    gateway.onTap(listener);
    system.posted.forEach((notification) => system.tapNotification(notification));
    expect(listener.mock.calls).toEqual([['/game/1'], ['/update/a']]);
  });

  test('reports a cold-start tap', () => {
    system.tapNotification(system.posted[0]);
    gateway.onTap(listener);
    expect(listener.mock.calls).toEqual([['/game/1']]);
  });

  test('ignores a second event for the cold-start tap', () => {
    system.tapNotification(system.posted[0]);
    gateway.onTap(listener);
    system.tapNotification(system.posted[0]);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not report the cold-start tap to a later subscription', () => {
    system.tapNotification(system.posted[0]);
    const unsubscribe = gateway.onTap(() => {});
    unsubscribe();
    gateway.onTap(listener);
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('with the reconciler', () => {
  test('100 alerts are all delivered once, despite the iOS limit of 64 pending', async () => {
    const games = times(50, (id) =>
      aGame({ id, ...buildTipFields(parseTime('Tue 19:30') + id * 2 * HOUR) }),
    );
    const { app, advanceClockTo } = await startScenario({ gateway, games });
    await app.quit();
    for (let day = 1; day <= 5; day++) {
      await advanceClockTo(Date.now() + DAY);
      await app.runBackgroundTask();
    }
    const expectedIds = games.flatMap(({ id, date }) => [`start:${id}:${date}`, `end:${id}`]);
    expect(system.posted.map(({ identifier }) => identifier).sort()).toEqual(expectedIds.sort());
  });

  test('alarms removed by a force-stop are scheduled again at the next launch', async () => {
    const { app, advanceClockTo } = await startScenario({ gateway });
    app.kill();
    system.disarmAlarms();
    await app.launch();
    await app.quit();
    await advanceClockTo(parseTime('Wed 12:00'));
    expect(getPosted()).toEqual([
      { at: parseTime('Tue 19:30'), body: START_BODY },
      { at: parseTime('Tue 22:30'), body: REMINDER_BODY },
    ]);
  });

  test('the result is delivered if a force-stop prevented the reminder', async () => {
    const { app, endGameAt, advanceClockTo } = await startScenario({ gateway });
    app.kill();
    system.disarmAlarms();
    await endGameAt(parseTime('Tue 21:50'));
    await advanceClockTo(parseTime('Tue 23:00'));
    await app.launch();
    expect(getPosted()).toEqual([{ at: parseTime('Tue 23:00'), body: RESULT_BODY }]);
  });

  test("turning showScores off removes a delivered result from the system's list", async () => {
    const { app, endGameAt } = await startScenario({ gateway });
    await endGameAt(parseTime('Tue 21:50'));
    await app.savePrefs({ showScores: false });
    expect(system.dismissedIds).toEqual([`end:${GAME_ID}`]);
  });

  test('a late alarm stays scheduled while the app is in the background', async () => {
    const { app, advanceClockTo } = await startScenario({ gateway });
    await app.moveToBackground();
    system.disarmAlarms();
    await advanceClockTo(parseTime('Tue 19:31'));
    expect([...system.scheduled.values()].map(({ content }) => content.body)).toContain(START_BODY);
  });

  test('a late alarm is cancelled once the in-app banner has shown its alert', async () => {
    const { app, advanceClockTo } = await startScenario({ gateway });
    system.disarmAlarms();
    await advanceClockTo(parseTime('Tue 19:31'));
    await app.moveToBackground();
    expect([...system.scheduled.values()]).toMatchObject([{ content: { body: REMINDER_BODY } }]);
  });
});
