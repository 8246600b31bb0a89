import sortBy from 'lodash/sortBy';
import { create } from 'zustand';
import { useDevice } from '@/store/device';
import type { LedgerAlert } from '@/store/ledger';
import { groupAlerts, type AlertGroup } from './alertGroups';

interface Banners {
  /** The first is on screen. */
  queue: AlertGroup[];
  /** The path of the open screen. */
  pathname?: string;
}

export const useBanners = create<Banners>(() => ({ queue: [] }));

function getPriority(group: AlertGroup): number {
  return group.some(({ type }) => type === 'close') ? 0 : 1;
}

export function queueBanners(alerts: readonly LedgerAlert[]): void {
  if (alerts.length === 0 || !useDevice.getState().foreground) return;
  useBanners.setState(({ queue }) => ({
    queue: sortBy([...queue, ...groupAlerts(alerts)], getPriority),
  }));
}

export function dismissBanners(groups: readonly AlertGroup[]): void {
  if (groups.length === 0) return;
  useBanners.setState(({ queue }) => ({ queue: queue.filter((group) => !groups.includes(group)) }));
}

export function dismissAllBanners(): void {
  useBanners.setState({ queue: [] });
}
