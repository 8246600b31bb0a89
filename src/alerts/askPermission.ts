import type { Services } from '@/services/services';
import { usePrefs } from '@/store/prefs';
import { getReconciler } from './reconciler';

/** Shows the system's prompt. If that fails, Settings goes on offering it. */
export async function askPermission(services: Services): Promise<void> {
  const { push } = services;
  if ((await push?.requestPermission().catch(() => undefined)) === 'granted') {
    const pushToken = await push?.getToken().catch(() => null);
    if (pushToken) await usePrefs.save({ pushToken });
  }
  await getReconciler(services).resync();
}

/** The return to the foreground then schedules every notification again. */
export async function openExactAlarmSettings({ push }: Services): Promise<void> {
  await push?.openExactAlarmSettings?.();
  await usePrefs.save({ hasOpenedExactAlarmSettings: true });
}
