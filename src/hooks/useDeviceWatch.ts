import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { readDeviceClock } from '@/services/deviceClock';
import { enterBackground, enterForeground, tick, useDevice } from '@/store/device';
import { flushCache } from '@/store/deviceCache';
import { loadFanData } from '@/store/fanData';
import { SECOND } from '@league/calendar';

const TICK = 30 * SECOND;

function follow(state: AppStateStatus): void {
  // iOS is `inactive` under a system prompt, where the app can still be seen.
  if (state === 'background') {
    enterBackground();
    void flushCache();
  } else if (!useDevice.getState().foreground) {
    enterForeground(readDeviceClock());
    void loadFanData();
  }
}

/** Keeps the device store in step with the app's state, the clock and the zone. */
export function useDeviceWatch(): void {
  useEffect(() => {
    follow(AppState.currentState);
    const subscription = AppState.addEventListener('change', follow);
    const ticker = setInterval(() => tick(readDeviceClock()), TICK);
    return () => {
      subscription.remove();
      clearInterval(ticker);
      enterBackground();
    };
  }, []);
}
