import type { Page } from '@playwright/test';

/** If the bar is still sliding, Playwright retries a click after scrolling the whole page. */
export async function openSegment(page: Page, name: string) {
  const tab = page.getByRole('tab', { name });
  await tab.scrollIntoViewIfNeeded();
  await tab.click();
}

/** The labels of the mounted plays, from top to bottom. */
export const playsOnScreen = (page: Page) =>
  page.getByTestId('play').evaluateAll((rows) => rows.map((row) => row.ariaLabel));
