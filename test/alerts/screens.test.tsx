import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { router } from 'expo-router';
import { act, screen, within } from 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { defineCatchUpTask } from '@/alerts/catchUpTask';
import { ALERT_TYPE_NAMES } from '@/constants/alertTypes';
import { ALERT_TYPES } from '@/services/PushGateway';
import { useEntitlement } from '@/store/entitlement';
import { favouriteIds } from '@/store/favourites';
import { DEFAULT_PREFS, usePrefs } from '@/store/prefs';
import { DAY, MINUTE, SECOND } from '@league/calendar';
import { aFinalGame, aGame, aLiveGame, BOS, DEN, GAME_ID } from '@test/fixtures/model';
import { FixedLeague } from '@test/standIns/FixedLeague';
import { RecordingGateway } from '@test/standIns/RecordingGateway';
import { pass, renderApp, setAppState } from '@test/support/renderApp';
import { enterText, pressButton, pressControl } from '@test/support/userEvents';
import { RESULT_BODY } from './support/alertBodies';
import { buildGateway, buildInjury } from './support/builders';
import { buildTipFields, formatIso, parseTime } from './support/times';

const queryBanner = () => screen.queryByTestId('alert-banner');

/** Advances both clocks by a minute, then ends the Celtics' game and reports a Celtics injury. */
async function publishFinalAndInjury(league: FixedLeague) {
  await pass(MINUTE);
  league.now = Date.now();
  league.putGame(aFinalGame({ endedAt: formatIso() })).putUpdates([buildInjury()]);
  await pass();
}

describe('the teams step of onboarding', () => {
  beforeEach(() => renderApp('/', { onboarded: false }));

  test('lists 30 teams', () => {
    expect(screen.getAllByRole('checkbox')).toHaveLength(30);
  });

  test('filters the teams by the search text', () => {
    enterText('Search teams', 'denv');
    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Denver Nuggets');
  });

  test('saves the selected teams', async () => {
    await pressControl('checkbox', 'Boston Celtics');
    await pressControl('checkbox', 'Denver Nuggets');
    await pressButton('Continue with 2 teams');
    expect(favouriteIds()).toEqual([BOS, DEN]);
  });
});

describe('the alerts step of onboarding', () => {
  async function renderAlertsStep() {
    const push = buildGateway({ permission: 'undetermined', token: 'token-1' });
    const app = await renderApp('/', { onboarded: false, push });
    await pressButton('Continue without teams');
    return { app, push };
  }

  test('turns quiet hours on in one tap', async () => {
    await renderAlertsStep();
    await pressControl('switch', 'Quiet hours');
    expect(usePrefs.getState()).toMatchObject({
      quietOn: true,
      quietStart: '22:00',
      quietEnd: '07:00',
    });
  });

  test('saves the push token once permission is granted', async () => {
    await renderAlertsStep();
    await pressButton('Allow notifications');
    expect(usePrefs.getState().pushToken).toBe('token-1');
  });

  test('does not request permission on Skip', async () => {
    const { push } = await renderAlertsStep();
    await pressButton('Skip');
    expect(push.permission).toBe('undetermined');
  });

  test('starts the trial when it ends', async () => {
    await renderAlertsStep();
    expect(useEntitlement.getState().trial).toBeNull();
    await pressButton('Skip');
    expect(useEntitlement.getState().trial?.trialStart).toBe(Date.now());
  });

  test.each(['Allow notifications', 'Skip'])('leads to Scores on "%s"', async (label) => {
    const { app } = await renderAlertsStep();
    await pressButton(label);
    await pass();
    expect(app.getPathname()).toBe('/');
  });
});

describe('the permission notice in Settings', () => {
  test('offers the prompt while permission is undetermined', async () => {
    const push = buildGateway({ permission: 'undetermined' });
    await renderApp('/settings', { push });
    await pressButton('Turn on');
    expect(push.permission).toBe('granted');
  });

  test('opens system settings when permission is denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderApp('/settings', { push: buildGateway({ permission: 'denied' }) });
    await pressButton('Open settings');
    expect(openSettings).toHaveBeenCalled();
  });

  test('disappears on returning to the foreground with permission granted', async () => {
    const push = buildGateway({ permission: 'denied' });
    await renderApp('/settings', { push });
    expect(screen.getByText(/^Notifications are blocked/)).toBeOnTheScreen();
    await setAppState('background');
    push.permission = 'granted';
    await setAppState('active');
    expect(screen.queryByText(/^Notifications are/)).toBeNull();
  });

  test('says that a build with no gateway sends no notifications', async () => {
    await renderApp('/settings');
    expect(screen.getByText(/^This version sends no notifications/)).toBeOnTheScreen();
  });
});

describe('the switches in Settings', () => {
  test.each(ALERT_TYPES)('turn off the %s type alone', async (type) => {
    await renderApp('/settings');
    await pressControl('switch', ALERT_TYPE_NAMES[type]);
    expect(usePrefs.getState().alerts).toEqual({ ...DEFAULT_PREFS.alerts, [type]: false });
  });

  test('turn off scores in alerts', async () => {
    await renderApp('/settings');
    await pressControl('switch', 'Show scores in alerts');
    expect(usePrefs.getState().showScores).toBe(false);
  });
});

describe('the quiet hours dialog', () => {
  async function openEndPicker() {
    if (Platform.OS === 'ios') return screen.UNSAFE_getAllByType(DateTimePicker)[1].props;
    await pressButton('End');
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
  }

  async function pickEndTime(time: string) {
    const { onValueChange } = await openEndPicker();
    act(() => onValueChange({}, new Date(`2000-01-01T${time}Z`)));
  }

  beforeEach(async () => {
    await renderApp('/settings', { saved: { prefs: { quietOn: true } } });
    await pressButton(/10:00 PM – 7:00 AM/);
  });

  test('saves the picked time', async () => {
    await pickEndTime('06:30');
    await pressButton('Save');
    expect(usePrefs.getState().quietEnd).toBe('06:30');
  });

  test('describes the picked range', async () => {
    await pickEndTime('06:30');
    expect(screen.getByText(/^No alerts from 10:00 PM to 6:30 AM the next day/)).toBeOnTheScreen();
  });

  test('discards the picked time on Cancel', async () => {
    await pickEndTime('06:30');
    await pressButton('Cancel');
    expect(usePrefs.getState().quietEnd).toBe('07:00');
  });

  test('rejects equal times', async () => {
    await pickEndTime('22:00');
    expect(screen.getByText('The start and the end must be different times.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('a test alert', () => {
  test('goes through the gateway, after the permission prompt', async () => {
    const push = buildGateway({ permission: 'undetermined' });
    await renderApp('/settings', { push });
    await pressButton('Send a test alert');
    expect(push.delivered).toMatchObject([{ title: 'Test alert' }]);
  });

  test('shows the banner in a build with no gateway', async () => {
    await renderApp('/settings');
    await pressButton('Send a test alert');
    expect(queryBanner()).toHaveTextContent(/Test alert/);
  });
});

describe('the banner, with two alerts due on the Standings tab,', () => {
  let app: Awaited<ReturnType<typeof renderApp>>;

  beforeEach(async () => {
    const league = new FixedLeague().putGame(aLiveGame());
    app = await renderApp('/standings', { league, favourites: [BOS] });
    await publishFinalAndInjury(league);
  });

  test("opens the first alert's game on a tap", async () => {
    await pressButton(new RegExp(RESULT_BODY));
    expect(app.getPathname()).toBe(`/game/${GAME_ID}`);
  });

  test('shows the second alert after 8 seconds', async () => {
    await pass(8 * SECOND);
    expect(queryBanner()).toHaveTextContent(/Marlon Quill is out/);
  });

  test('links to the Alerts screen for the queued alert', async () => {
    await pressButton('1 more alert');
    expect(app.getPathname()).toBe('/alerts');
  });

  test('closes on Dismiss', async () => {
    await pressButton('Dismiss');
    expect(queryBanner()).toBeNull();
  });
});

describe('the Alerts screen', () => {
  function getRowTexts() {
    return screen.getAllByTestId('alert-row').map((row) =>
      within(row)
        .getAllByText(/\w/)
        .map(({ children }) => children.join(''))
        .join(' | '),
    );
  }

  function renderUpcomingGames(gameIds: number[]) {
    const league = new FixedLeague();
    gameIds.forEach((id, index) =>
      league.putGame(aGame({ id, ...buildTipFields(parseTime('Wed 19:30') + index * DAY) })),
    );
    return renderApp('/alerts', { league, favourites: [BOS] });
  }

  test('lists held, upcoming and delivered alerts with their times', async () => {
    const league = new FixedLeague();
    league.now = parseTime('Tue 21:59:30');
    const tipFields = buildTipFields(parseTime('Tue 21:59:45'));
    league.putGame(aGame({ id: 2, awayTeamId: DEN, homeTeamId: BOS, ...tipFields }));
    const saved = { prefs: { quietOn: true } };
    await renderApp('/alerts', { league, favourites: [BOS], saved, time: formatIso(league.now) });
    await publishFinalAndInjury(league);

    // FlashList recycles rows, so tree order is not display order.
    expect(getRowTexts().sort()).toEqual([
      `Celtics at Knicks | ${RESULT_BODY} | Until 7:00 AM | Tomorrow`,
      'Marlon Quill is out | Celtics · Left Ankle; Sprain | Until 7:00 AM | Tomorrow',
      'Nuggets at Celtics | Scheduled to tip at 9:59 PM | 9:59 PM | Today',
      'Nuggets at Celtics | When the game is over | By 7:00 AM | Tomorrow',
    ]);
  });

  test("opens a row's game on a tap", async () => {
    const app = await renderUpcomingGames([GAME_ID]);
    await pressButton(/Scheduled to tip/);
    expect(app.getPathname()).toBe(`/game/${GAME_ID}`);
  });

  test('lists 4 upcoming alerts until it is expanded', async () => {
    await renderUpcomingGames([1, 2, 3]);
    expect(screen.getAllByTestId('alert-row')).toHaveLength(4);
    await pressButton('Show 2 more');
    expect(screen.getAllByTestId('alert-row')).toHaveLength(6);
  });

  test('links to the Teams tab when no team is followed', async () => {
    const app = await renderApp('/alerts');
    await pressButton('Follow teams');
    expect(app.getPathname()).toBe('/teams');
  });
});

describe('a notification tap', () => {
  function launchFromNotification() {
    const push = new RecordingGateway();
    push.tap({ link: `/game/${GAME_ID}` });
    return renderApp('/', { push, league: new FixedLeague().putGame(aFinalGame()) });
  }

  test('opens its game from a cold start', async () => {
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

  test('opens its update in a running app', async () => {
    const push = new RecordingGateway();
    const app = await renderApp('/', { push });
    act(() => push.tap({ link: '/update/injury-1' }));
    await pass();
    expect(app.getPathname()).toBe('/update/injury-1');
  });
});

describe('the background task', () => {
  async function defineTaskAfterQuit() {
    const league = new FixedLeague().putGame(aLiveGame());
    const push = new RecordingGateway();
    const app = await renderApp('/settings', { league, push, favourites: [BOS] });
    app.unmount();
    defineCatchUpTask({ league, push });
    const [taskName, executor] = jest.mocked(defineTask).mock.lastCall!;
    return { league, push, taskName, runTask: () => executor({} as never) };
  }

  test('is registered with a 15-minute interval', async () => {
    const { taskName } = await defineTaskAfterQuit();
    expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 15 });
  });

  test('delivers alerts for events since the app quit', async () => {
    const { league, push, runTask } = await defineTaskAfterQuit();
    await publishFinalAndInjury(league);
    await runTask();
    expect(push.delivered).toMatchObject([{ type: 'end' }, { type: 'injury' }]);
  });

  test('makes only league-wide requests', async () => {
    const { league, runTask } = await defineTaskAfterQuit();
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
      const { league, runTask } = await defineTaskAfterQuit();
      league.down = isServerDown;
      expect(await runTask()).toBe(BackgroundTaskResult[expected]);
    },
  );
});
