import { create } from 'zustand';

/** The ids of the sent alerts that the in-app banner has yet to show, in order. */
export const useBanners = create<{ ids: string[] }>(() => ({ ids: [] }));

export function queueBanners(added: readonly string[]): void {
  if (added.length > 0) useBanners.setState(({ ids }) => ({ ids: [...ids, ...added] }));
}

export function dismissBanner(id: string): void {
  useBanners.setState(({ ids }) => ({ ids: ids.filter((each) => each !== id) }));
}

export function dismissBanners(): void {
  useBanners.setState(useBanners.getInitialState());
}
