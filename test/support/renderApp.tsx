import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import * as localization from 'expo-localization';
import { act, renderRouter } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';
import { ServicesContext, type Services } from '@/services/services';
import { useBillingStatus } from '@/store/billing';
import { useDevice } from '@/store/device';
import { useEntitlement } from '@/store/entitlement';
import { clearLeagueData } from '@/store/query/eviction';
import { useSaveStatus } from '@/store/savedStore';
import { useServerClock } from '@/store/serverClock';
import { secureStorageOf, storageOf, type Fan } from '@test/fixtures/fan';
import { NOW } from '@test/fixtures/model';
import { FixedLeague } from '@test/standIns/FixedLeague';
import { fillKeychain } from '@test/standIns/keychain';

// Metro resolves this module to its source. Jest resolves the CommonJS build, which has no worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

interface Launch extends Fan, Partial<Services> {
  time?: string;
  zone?: string;
  uses24Hours?: boolean;
  /** Raw entries, which replace those built from the `Fan` options. */
  storage?: Record<'asyncStorage' | 'keychain', [string, string][]>;
}

const appStateListeners = new Set<(state: AppStateStatus) => void>();

/** Lets fake time pass, and everything that it sets off finish. */
export const pass = (milliseconds = 0) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Advances the server's clock and the device's by the same time. */
export function advanceClocks(league: FixedLeague, milliseconds: number) {
  league.now += milliseconds;
  return pass(milliseconds);
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await pass();
}

/** Launches the whole app at a route, on a fake clock, with storage as a fan left it. */
export async function renderApp(initialUrl: string, launch: Launch = {}) {
  const { time = NOW, zone = 'America/New_York', uses24Hours = false } = launch;
  const services = { league: new FixedLeague(), ...launch };

  await clearLeagueData();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(launch.storage?.asyncStorage ?? storageOf(launch));
  fillKeychain(launch.storage?.keychain ?? secureStorageOf(launch, Date.parse(time)));
  useSaveStatus.setState({}, true);
  useEntitlement.setState(useEntitlement.getInitialState(), true);
  useBillingStatus.setState(useBillingStatus.getInitialState(), true);
  useServerClock.setState({}, true);
  useDevice.setState(useDevice.getInitialState());

  jest
    .mocked(localization.getCalendars)
    .mockReturnValue([
      { timeZone: zone, uses24hourClock: uses24Hours, calendar: null, firstWeekday: null },
    ]);
  onlineManager.setOnline(true);
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  jest.useFakeTimers({ now: Date.parse(time) });
  const app = renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await pass();
  await pass();
  return app;
}
