import { AppState, type AppStateStatus } from 'react-native';

/**
 * Resolves to false if `request` is still pending after the app has been active for `timeout` ms
 * without interruption. Under a system sheet the app is inactive or in the background.
 */
export function isSettledInTime(request: Promise<unknown>, timeout: number): Promise<boolean> {
  return new Promise((resolve) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const subscription = AppState.addEventListener('change', restartTimer);

    function restartTimer(state: AppStateStatus): void {
      clearTimeout(timer);
      if (state === 'active') timer = setTimeout(() => stopWaiting(false), timeout);
    }

    function stopWaiting(isSettled: boolean): void {
      clearTimeout(timer);
      subscription.remove();
      resolve(isSettled);
    }

    restartTimer(AppState.currentState);
    void Promise.allSettled([request]).then(() => stopWaiting(true));
  });
}
