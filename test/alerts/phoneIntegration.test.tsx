import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';
import times from 'lodash/times';
import { Linking, Platform } from 'react-native';
import { defineCatchUpTask } from '@/alerts/catchUpTask';
import { localGateway } from '@dev/push/localGateway';
import { MINUTE } from '@league/calendar';
import { aFinalGame, aGame, aLiveGame, BOS, GAME_ID } from '@test/fixtures/model';
import { resetNotificationSystem, type NotificationSystem } from '@test/standIns/fakeNotifications';
import { FixedLeague } from '@test/standIns/FixedLeague';
import { advanceClocks, pass, renderApp, setAppState } from '@test/support/renderApp';
import { pressButton } from '@test/support/userEvents';
import { RESULT_BODY } from './support/alertBodies';
import { buildInjury } from './support/builders';
import { buildTipFields, formatIso, parseTime } from './support/times';

// The whole app with the phone's gateway, on a fake of expo-notifications.

jest.mock('expo-notifications', () => jest.requireActual('@test/standIns/fakeNotifications'));

const ANDROID_14_API_LEVEL = 34;

let system: NotificationSystem;
let league: FixedLeague;

beforeEach(() => {
  system = resetNotificationSystem();
  league = new FixedLeague().putGame(aLiveGame());
  if (Platform.OS === 'android') {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(ANDROID_14_API_LEVEL);
  }
});

function launchApp(path: string, options = {}) {
  return renderApp(path, { league, push: localGateway(), favourites: [BOS], ...options });
}

async function publishFinal() {
  await advanceClocks(league, MINUTE);
  league.putGame(aFinalGame({ endedAt: formatIso() }));
  await pass();
}

async function tapLastNotification() {
  act(() => system.tapNotification(system.posted.at(-1)!));
  await pass();
}

/** Leaves the app, applies `change` to the system, and returns. */
async function changeSystemSettings(change: Partial<NotificationSystem>) {
  await setAppState('background');
  Object.assign(system, change);
  await setAppState('active');
}

describe('the permission prompt', () => {
  beforeEach(() => {
    system.permission = 'undetermined';
  });

  test('is not shown at launch', async () => {
    await launchApp('/settings');
    expect(system.promptCount).toBe(0);
  });

  test('is shown by onboarding', async () => {
    await launchApp('/', { onboarded: false });
    await pressButton(/^Continue/);
    await pressButton('Allow notifications');
    expect(system.promptCount).toBe(1);
  });

  test('schedules the pending alerts when it is accepted in Settings', async () => {
    await launchApp('/settings');
    await pressButton('Turn on');
    expect([...system.scheduled.keys()]).toEqual([`end:${GAME_ID}`]);
  });

  test('leaves the blocked notice when it is declined', async () => {
    system.promptAnswer = 'denied';
    await launchApp('/settings');
    await pressButton('Turn on');
    expect(screen.getByText(/^Notifications are blocked/)).toBeOnTheScreen();
  });
});

describe('the blocked notice', () => {
  beforeEach(async () => {
    system.permission = 'denied';
    await launchApp('/settings');
  });

  test('opens system settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await pressButton('Open settings');
    expect(openSettings).toHaveBeenCalled();
  });

  test('disappears once notifications are allowed there', async () => {
    await changeSystemSettings({ permission: 'granted' });
    expect(screen.queryByText(/^Notifications are/)).toBeNull();
  });
});

describe('"Deliver on time"', () => {
  if (Platform.OS === 'ios') {
    test('is not offered on iOS', async () => {
      await launchApp('/settings');
      expect(screen.queryByText('Deliver on time')).toBeNull();
    });
    return;
  }

  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();

  test('follows the permission in onboarding, and opens the exact-alarm setting', async () => {
    system.permission = 'undetermined';
    await launchApp('/', { onboarded: false });
    await pressButton(/^Continue/);
    await pressButton('Allow notifications');
    await pressButton('Deliver on time');
    expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  });

  test('sets every alarm again on the return from that setting', async () => {
    system.allowsExactAlarms = false;
    league.putGame(aGame({ id: 2, ...buildTipFields(parseTime('Wed 19:30')) }));
    await launchApp('/alerts');
    await pressButton('Deliver on time');
    await changeSystemSettings({ allowsExactAlarms: true });
    expect([...system.scheduled.values()]).toMatchObject(times(3, () => ({ isExact: true })));
  });
});

describe('a tap in a running app', () => {
  test("opens the notification's game", async () => {
    const app = await launchApp('/');
    await publishFinal();
    await tapLastNotification();
    expect(app.getPathname()).toBe(`/game/${GAME_ID}`);
  });

  test('replaces an open paywall', async () => {
    const app = await launchApp('/');
    await publishFinal();
    act(() => router.navigate('/paywall'));
    await tapLastNotification();
    expect(app.getPathname()).toBe(`/game/${GAME_ID}`);
    await pressButton('Back');
    expect(app.getPathname()).toBe('/');
  });

  test.each([
    [1, '/update/injury-0'],
    [3, '/alerts'],
  ])('on a notification for %i injuries opens %s', async (injuryCount, expectedPath) => {
    const app = await launchApp('/');
    await advanceClocks(league, MINUTE);
    league.putUpdates(times(injuryCount, (index) => buildInjury({ id: `injury-${index}` })));
    await pass();
    await tapLastNotification();
    expect(app.getPathname()).toBe(expectedPath);
  });
});

describe('a tap that starts the app', () => {
  async function launchFromNotification() {
    const previousRun = await launchApp('/settings');
    await publishFinal();
    previousRun.unmount();
    await tapLastNotification();
    return launchApp('/');
  }

  test("opens the notification's game", async () => {
    const app = await launchFromNotification();
    expect(app.getPathname()).toBe(`/game/${GAME_ID}`);
  });

  test('is not handled again on returning to the foreground', async () => {
    const app = await launchFromNotification();
    act(() => router.back());
    await setAppState('background');
    await setAppState('active');
    expect(app.getPathname()).toBe('/');
  });
});

describe('the background task', () => {
  /** Returns a function that runs the callback defined under the name that the app registered. */
  async function registerTaskAndQuit() {
    const push = localGateway();
    defineCatchUpTask({ league, push });
    const app = await launchApp('/settings', { push });
    app.unmount();
    const [registeredName] = jest.mocked(registerTaskAsync).mock.lastCall!;
    const definitions = jest.mocked(defineTask).mock.calls;
    const [, callback] = definitions.findLast(([name]) => name === registeredName)!;
    return () => callback({} as never);
  }

  test('is registered with a 15-minute interval', async () => {
    await registerTaskAndQuit();
    expect(registerTaskAsync).toHaveBeenLastCalledWith(expect.any(String), { minimumInterval: 15 });
  });

  test('posts a notification for a Final since the app quit', async () => {
    const runTask = await registerTaskAndQuit();
    await publishFinal();
    expect(system.posted).toEqual([]);
    await runTask();
    expect(system.posted).toMatchObject([{ content: { body: RESULT_BODY } }]);
  });

  test('makes only league-wide requests', async () => {
    const runTask = await registerTaskAndQuit();
    league.requests.length = 0;
    await runTask();
    expect(league.requests.sort()).toEqual([
      expect.stringMatching(/^\/games\?date=2027-01-04&days=17&digest=\w+$/),
      '/updates',
    ]);
  });

  test.each([
    { isServerDown: false, expected: 'Success' },
    { isServerDown: true, expected: 'Failed' },
  ] as const)(
    'returns $expected when isServerDown is $isServerDown',
    async ({ isServerDown, expected }) => {
      const runTask = await registerTaskAndQuit();
      league.down = isServerDown;
      expect(await runTask()).toBe(BackgroundTaskResult[expected]);
    },
  );
});
