import { tick } from '@/store/device';
import { loadEntitlement, useEntitlement } from '@/store/entitlement';
import { getDaysLeft } from '@/store/trial';
import { NOW } from '@test/fixtures/model';
import { keychain } from '@test/standIns/keychain';

export const INSTALL_TIME = Date.parse(NOW);
export const RECEIPT = { transactionId: 'order-1' };

export const getTrialDaysLeft = () => getDaysLeft(useEntitlement.getState().trial);

/** Sets the device clock to `INSTALL_TIME + offsetMs` while the app is running. */
export async function setClock(offsetMs: number) {
  jest.setSystemTime(INSTALL_TIME + offsetMs);
  tick({ zone: 'UTC', uses24Hours: true });
  await jest.advanceTimersByTimeAsync(0);
}

/** Resets the in-memory entitlement and reloads it at `INSTALL_TIME + offsetMs`. */
export async function restartApp(offsetMs = Date.now() - INSTALL_TIME) {
  jest.setSystemTime(INSTALL_TIME + offsetMs);
  useEntitlement.setState(useEntitlement.getInitialState(), true);
  await loadEntitlement();
}

export async function installApp() {
  jest.useFakeTimers({ now: INSTALL_TIME });
  keychain.clear();
  await restartApp();
}
