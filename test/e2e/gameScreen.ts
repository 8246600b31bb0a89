import type { Page } from '@playwright/test';

export const openSegment = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** The labels of the mounted plays, from top to bottom. */
export const playsOnScreen = (page: Page) =>
  page.getByTestId('play').evaluateAll((rows) => rows.map((row) => row.ariaLabel));
