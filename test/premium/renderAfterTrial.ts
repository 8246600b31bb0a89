import { FixedBilling } from '@test/standIns/FixedBilling';
import { renderApp } from '@test/support/renderApp';
import { putLiveGame } from '@test/tracker/fixtures';

export const UNLOCK_LABEL = 'Unlock for £3.49';

/** Renders the app at `url` with an expired trial, no purchase and a live game. */
export async function renderAfterTrial(url: string, options: Parameters<typeof renderApp>[1] = {}) {
  const billing = new FixedBilling();
  const league = putLiveGame();
  const app = await renderApp(url, { league, billing, premium: 'ended', ...options });
  return { app, billing };
}
