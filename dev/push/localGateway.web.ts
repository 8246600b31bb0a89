import union from 'lodash/union';
import without from 'lodash/without';
import type { Alert, AlertLink, Permission, PushGateway } from '@/services/PushGateway';
import { MINUTE } from '@league/calendar';

/** A hidden tab's timers run once a minute. One that is later than this slept with the computer. */
const LATEST = 2 * MINUTE;

/** Outlives the timers, so that an alert due while the page was closed is reported as undelivered. */
const PENDING_IDS_KEY = 'push:pendingIds';

function loadPendingIds(): string[] {
  return JSON.parse(localStorage.getItem(PENDING_IDS_KEY) ?? '[]');
}

function savePendingIds(ids: string[]): void {
  localStorage.setItem(PENDING_IDS_KEY, JSON.stringify(ids));
}

const isSupported = (): boolean => 'Notification' in globalThis;

async function permissionStatus(): Promise<Permission> {
  if (!isSupported()) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** Delivers alerts through the Notification API, for as long as the page is open. */
export function localGateway(): PushGateway {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const listeners = new Set<(link: AlertLink) => void>();

  function removePending(id: string): void {
    clearTimeout(timers.get(id));
    timers.delete(id);
    savePendingIds(without(loadPendingIds(), id));
  }

  function deliver({ id, title, body, sound, link }: Alert, at: number): void {
    // It could land in quiet hours by now. Left pending, it is planned afresh.
    if (Date.now() > at + LATEST) return;
    removePending(id);
    // On a page that can be seen, the app's own banner takes the system's place.
    if (!document.hidden) return;
    const notification = new Notification(title, { body, tag: id, silent: !sound });
    notification.onclick = () => {
      notification.close();
      window.focus();
      listeners.forEach((listener) => listener(link));
    };
  }

  return {
    permissionStatus,
    async requestPermission() {
      if (isSupported()) await Notification.requestPermission();
      return permissionStatus();
    },
    getToken: async () => null,
    async schedule(alert, at) {
      savePendingIds(union(loadPendingIds(), [alert.id]));
      clearTimeout(timers.get(alert.id));
      const timer = setTimeout(() => deliver(alert, at), at - Date.now());
      timers.set(alert.id, timer);
    },
    cancel: async (id) => removePending(id),
    pendingIds: async () => loadPendingIds(),
    onTap(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
