import { render } from '@testing-library/react-native';
import { screen, within } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { AlertsScreen } from '@/components/alerts/AlertsScreen';
import { MODAL_DISMISSAL_MS } from '@/components/navigation/ModalAllowedProvider';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { TabBar, TABS } from '@/components/navigation/TabBar';
import { OnboardingScreen } from '@/components/onboarding/OnboardingScreen';
import { PaywallHeader, PaywallScreen } from '@/components/premium/PaywallScreen';
import { ScoresScreen } from '@/components/scores/ScoresScreen';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { StandingsScreen } from '@/components/standings/StandingsScreen';
import { TeamsScreen } from '@/components/teams/TeamsScreen';
import { TrackerFormScreen } from '@/components/tracker/TrackerFormScreen';
import { TrackerScreen } from '@/components/tracker/TrackerScreen';
import { UpdateScreen } from '@/components/updates/UpdateScreen';
import { UpdatesScreen } from '@/components/updates/UpdatesScreen';
import { renderAfterTrial, UNLOCK_LABEL } from '@test/premium/renderAfterTrial';
import { pass, renderApp } from '@test/support/renderApp';
import { pressButton, pressTab } from '@test/support/userEvents';

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
const FRAME_MS = 20;

describe('headers', () => {
  test.each([
    ['/', 'Scores', ScoresScreen],
    ['/teams', 'Teams', TeamsScreen],
    ['/standings', 'Standings', StandingsScreen],
    ['/updates', 'Updates', UpdatesScreen],
    ['/update/trade', 'Update', UpdateScreen],
    ['/tracker', 'Tracker', TrackerScreen],
    ['/track', 'New Tracker', TrackerFormScreen],
    ['/settings', 'Settings', SettingsScreen],
    ['/alerts', 'Alerts', AlertsScreen],
    ['/paywall', 'Rimlight Premium', PaywallScreen],
    ['/nowhere', 'Not Found', NotFoundScreen],
    ['/onboarding', 'Rimlight', OnboardingScreen],
  ])('the navigator renders the header of %s', async (path, title, Screen) => {
    await renderApp(path, { onboarded: Screen !== OnboardingScreen });
    expect(within(screen.getByTestId('header')).getByRole('heading')).toHaveTextContent(title);
    expect(within(screen.UNSAFE_getByType(Screen)).queryByTestId('header')).toBeNull();
  });

  test("a push renders the screen's content in its first commit", async () => {
    // Records the title that is on screen while the content of Settings renders.
    const committedTitles: string[] = [];
    function SettingsPanel() {
      const header = screen.getByTestId('header');
      committedTitles.push(within(header).getByRole('heading').props.children);
      return null;
    }
    await renderApp('/', { SettingsPanel });
    await pressButton('Settings');
    expect(committedTitles[0]).toBe('Scores');
  });
});

describe('the paywall', () => {
  async function unlockFromAlertOption() {
    await renderAfterTrial('/settings');
    await pressButton(/Close-game margin/);
    await pressButton(UNLOCK_LABEL);
  }

  test('blocks dialogs during its dismissal only on iOS', async () => {
    await unlockFromAlertOption();
    const expectedCount = Platform.select({ ios: 0, android: 1 });
    expect(screen.queryAllByRole('radio', { name: '8 points' })).toHaveLength(expectedCount);
  });

  test('lets a waiting dialog open after its dismissal', async () => {
    await unlockFromAlertOption();
    await pass(MODAL_DISMISSAL_MS);
    expect(screen.getByRole('radio', { name: '8 points' })).toBeOnTheScreen();
  });

  test('is presented as a modal', async () => {
    await renderApp('/settings', { premium: 'ended' });
    await pressButton(/Close-game margin/);
    const modal = screen.UNSAFE_getByProps({ stackPresentation: 'modal' });
    expect(within(modal).getByRole('button', { name: 'Close' })).toBeOnTheScreen();
  });

  test('has a full-screen header when a deep link opens it', async () => {
    await renderApp('/paywall');
    expect(screen.UNSAFE_getByType(PaywallHeader).props.modal).toBe(false);
  });

  test('as a modal, has a status bar inset only on Android', () => {
    render(
      <SafeAreaInsetsContext value={INSETS}>
        <PaywallHeader modal />
      </SafeAreaInsetsContext>,
    );
    const marginTop = Platform.select({ ios: 0, android: INSETS.top });
    expect(screen.getByTestId('header')).toHaveStyle({ marginTop });
  });
});

describe('TabBar', () => {
  function renderTabBar({ defaultPrevented = false } = {}) {
    const routes = TABS.map(({ name }) => ({ name, key: `${name}-key` }));
    const navigation = { emit: jest.fn(() => ({ defaultPrevented })), navigate: jest.fn() };
    jest.useFakeTimers();
    render(<TabBar state={{ index: 0, routes }} navigation={navigation} insets={INSETS} />);
    return navigation;
  }

  test.each([
    ['the focused tab', 'Scores', '(scores)-key'],
    ['another tab', 'Teams', '(teams)-key'],
  ])('emits tabPress for %s', async (_, label, target) => {
    const { emit } = renderTabBar();
    await pressTab(label);
    expect(emit.mock.calls).toEqual([[{ type: 'tabPress', target, canPreventDefault: true }]]);
  });

  test('does not navigate when a listener prevents the default', async () => {
    const { navigate } = renderTabBar({ defaultPrevented: true });
    await pressTab('Teams');
    expect(navigate).not.toHaveBeenCalled();
  });

  test("pops the focused tab's stack", async () => {
    const app = await renderApp('/teams');
    await pressButton('Boston Celtics');
    await pressTab('Teams');
    await pass(FRAME_MS);
    expect(app.getPathname()).toBe('/teams');
  });
});

test("onboarding's Continue is inside the view that avoids the keyboard", async () => {
  await renderApp('/', { onboarded: false });
  const avoidingView = screen.UNSAFE_getByProps({ behavior: 'padding', automaticOffset: true });
  expect(within(avoidingView).getByRole('button', { name: /^Continue/ })).toBeOnTheScreen();
});
