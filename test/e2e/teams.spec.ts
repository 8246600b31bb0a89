import range from 'lodash/range';
import { aFinalGame, aLiveGame, aPlayer, BOS } from '@test/fixtures/model';
import { UPDATES } from '@test/fixtures/updates';
import { expect, test } from './fixtures';

test('a first follow leaves the list where it is, and outlasts a restart', async ({
  page,
  openApp,
}) => {
  await openApp('/teams');
  const star = page.getByRole('switch', { name: 'Follow Boston Celtics' });
  const before = await star.boundingBox();
  await star.check();
  expect(await star.boundingBox()).toEqual(before);

  await page.reload();
  await expect(star).toBeChecked();
});

test("a team's pages turn with a swipe, and keep their place under another screen", async ({
  page,
  league,
  openApp,
}) => {
  league.putGame(aLiveGame()).putUpdates(UPDATES).players = [aPlayer()];
  await openApp(`/team/${BOS}`);

  await page.getByRole('heading', { name: 'Live' }).hover();
  await page.mouse.wheel(300, 0);
  await expect(page.getByRole('tab', { name: 'Roster', selected: true })).toBeVisible();
  await expect(page.getByTestId('roster-row')).toBeInViewport({ ratio: 1 });

  await page.getByRole('tab', { name: 'Updates' }).first().click();
  const trade = page.getByRole('button', { name: /add a centre/ });
  await trade.click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(trade).toBeInViewport({ ratio: 1 });
});

test("a team's page keeps its scroll position after a visit to another page", async ({
  page,
  league,
  openApp,
}) => {
  league.putGames(
    range(10, 25).map((day) => aFinalGame({ id: day, date: `2026-12-${day}`, tipTime: null })),
  );
  await openApp(`/team/${BOS}`);
  await page.getByRole('tab', { name: 'Dec' }).click();
  const card = page.getByTestId('game-card').nth(12);
  await card.scrollIntoViewIfNeeded();
  const expectedBox = await card.boundingBox();

  await page.getByRole('tab', { name: 'Updates' }).first().click();
  await expect(page.getByText('No updates')).toBeInViewport();
  await page.getByRole('tab', { name: 'Games' }).click();
  await expect.poll(() => card.boundingBox()).toEqual(expectedBox);
});
