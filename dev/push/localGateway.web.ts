import type { Alert, AlertLink, Permission, PushGateway } from '@/services/PushGateway';
import { MINUTE } from '@league/calendar';

/** A hidden tab's timers run once a minute. One that is later than this slept with the computer. */
const LATEST = 2 * MINUTE;

const isSupported = (): boolean => 'Notification' in globalThis;

async function permissionStatus(): Promise<Permission> {
  if (!isSupported()) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** Delivers alerts through the Notification API, for as long as the page is open. */
export function localGateway(): PushGateway {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const listeners = new Set<(link: AlertLink) => void>();

  function deliver({ id, title, body, sound, link }: Alert, at: number): void {
    // It could land in quiet hours by now. Left pending, it is planned afresh.
    if (Date.now() > at + LATEST) return;
    timers.delete(id);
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
      clearTimeout(timers.get(alert.id));
      const timer = setTimeout(() => deliver(alert, at), at - Date.now());
      timers.set(alert.id, timer);
    },
    async cancel(id) {
      clearTimeout(timers.get(id));
      timers.delete(id);
    },
    pendingIds: async () => [...timers.keys()],
    onTap(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
