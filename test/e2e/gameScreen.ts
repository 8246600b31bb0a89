import type { Page } from '@playwright/test';

export const openSegment = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** The labels of the drawn plays from top to bottom, which recycled rows are not in the document. */
export const playsOnScreen = (page: Page) =>
  page
    .getByTestId('play')
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((row) => row.ariaLabel),
    );
