import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { router } from 'expo-router';
import { act, screen, within } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { ALERT_TYPE_NAMES } from '@/constants/alertTypes';
import { ALERT_TYPES } from '@/services/PushGateway';
import { useEntitlement } from '@/store/entitlement';
import { favouriteIds } from '@/store/favourites';
import { DEFAULT_PREFS, usePrefs } from '@/store/prefs';
import { DAY, MINUTE, SECOND } from '@league/calendar';
import { aFinalGame, aGame, aLiveGame, BOS, DEN, GAME_ID } from '@test/fixtures/model';
import { FixedLeague } from '@test/standIns/FixedLeague';
import { RecordingGateway } from '@test/standIns/RecordingGateway';
import { pass, renderApp } from '@test/support/renderApp';
import { enterText, pressButton, pressControl } from '@test/support/userEvents';
import { RESULT_BODY } from './support/alertBodies';
import { buildGateway, buildInjury } from './support/builders';
import { buildTipFields, formatIso, parseTime } from './support/times';

// Metro bundles the sheet from its source. Its prebuilt copy's worklets capture whole modules.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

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
  async function renderAlertsStep(zone?: string) {
    const push = buildGateway({ permission: 'undetermined', token: 'token-1' });
    const app = await renderApp('/', { onboarded: false, push, zone });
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

  test('starts with quiet hours on in Berlin', async () => {
    await renderAlertsStep('Europe/Berlin');
    expect(screen.getByRole('switch', { name: 'Quiet hours' })).toBeChecked();
  });

  test('keeps quiet hours off in Berlin once they are switched off', async () => {
    await renderAlertsStep('Europe/Berlin');
    await pressControl('switch', 'Quiet hours');
    await pressButton('Back');
    await pressButton('Continue without teams');
    await pressButton('Skip');
    expect(usePrefs.getState().quietOn).toBe(false);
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

  test('open the paywall for "Target reached" without premium', async () => {
    const app = await renderApp('/settings', { premium: 'ended' });
    await pressControl('switch', 'Target reached');
    expect(app.getPathname()).toBe('/paywall');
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

  test.each([
    [{ permission: 'denied' }, 'Not sent: notifications are blocked.'],
    [{ isRejecting: true }, "Couldn't send the test alert. Try again."],
  ] as const)('with a gateway in state %j shows "%s" and no banner', async (state, message) => {
    await renderApp('/settings', { push: buildGateway(state) });
    await pressButton('Send a test alert');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(queryBanner()).toBeNull();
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

  test('shows the second alert on Dismiss', async () => {
    await pressButton('Dismiss');
    expect(queryBanner()).toHaveTextContent(/Marlon Quill is out/);
  });
});

test("a game's own screen shows no banner for its result", async () => {
  const league = new FixedLeague().putGame(aLiveGame());
  await renderApp(`/game/${GAME_ID}`, { league, favourites: [BOS] });
  await publishFinalAndInjury(league);
  expect(queryBanner()).toHaveTextContent(/Marlon Quill is out/);
  expect(screen.queryByText('1 more alert')).toBeNull();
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

    expect(getRowTexts()).toEqual([
      'Nuggets at Celtics | Scheduled to tip at 9:59 PM | 9:59 PM | Today',
      `Celtics at Knicks | ${RESULT_BODY} | Until 7:00 AM | Tomorrow`,
      'Marlon Quill is out | Celtics · Left Ankle; Sprain | Until 7:00 AM | Tomorrow',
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

describe('the bell on Scores', () => {
  async function renderWithUnreadAlerts() {
    const league = new FixedLeague().putGame(aLiveGame());
    const app = await renderApp('/', { league, push: new RecordingGateway(), favourites: [BOS] });
    await publishFinalAndInjury(league);
    return app;
  }

  test('opens Alerts, which lists the unread alerts first', async () => {
    await renderWithUnreadAlerts();
    await pressButton('Alerts, 2 unread');
    expect(screen.getByRole('heading', { name: 'Unread' })).toBeOnTheScreen();
    expect(screen.getAllByTestId('alert-row')).toHaveLength(2);
  });

  test('has no count after a visit to Alerts', async () => {
    await renderWithUnreadAlerts();
    await pressButton('Alerts, 2 unread');
    await pressButton('Back');
    expect(screen.getByRole('button', { name: 'Alerts' })).toBeOnTheScreen();
  });

  test.each([`/game/${GAME_ID}`, '/update/injury-1'])(
    'stops counting an alert after a visit to %s',
    async (path) => {
      await renderWithUnreadAlerts();
      act(() => router.navigate(path));
      await pressButton('Back');
      expect(screen.getByRole('button', { name: 'Alerts, 1 unread' })).toBeOnTheScreen();
    },
  );
});

describe('with a game tomorrow', () => {
  async function renderWithNextGame(path: string, favourites = [BOS]) {
    const league = new FixedLeague().putGame(aGame(buildTipFields(parseTime('Wed 19:30'))));
    const push = new RecordingGateway();
    await renderApp(path, { league, push, favourites });
    return { getPendingTypes: () => push.pending.map(({ type }) => type) };
  }

  test('only followed teams have a bell on the Teams tab', async () => {
    await renderWithNextGame('/teams');
    expect(screen.getByLabelText(/ alerts, /)).toHaveAccessibleName('Celtics alerts, on');
  });

  test("the team's sheet disables one type", async () => {
    const { getPendingTypes } = await renderWithNextGame(`/team/${BOS}`);
    await pressButton('Celtics alerts, on');
    await pressControl('switch', 'Game start');
    expect(getPendingTypes()).toEqual(['end']);
  });

  test("the sheet's main switch mutes the team until Reset", async () => {
    const { getPendingTypes } = await renderWithNextGame(`/team/${BOS}`);
    await pressButton('Celtics alerts, on');
    await pressControl('switch', 'Alerts for this team');
    expect(getPendingTypes()).toEqual([]);
    await pressButton('Reset');
    expect(getPendingTypes()).toEqual(['start', 'end']);
  });

  test("the game's bell mutes the game", async () => {
    const { getPendingTypes } = await renderWithNextGame(`/game/${GAME_ID}`);
    await pressControl('switch', 'Alerts for this game');
    expect(getPendingTypes()).toEqual([]);
  });

  test('a game of unfollowed teams has no bell', async () => {
    await renderWithNextGame(`/game/${GAME_ID}`, [DEN]);
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Alerts for this game')).toBeNull();
  });
});
