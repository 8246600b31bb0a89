import { GAME_STATS } from '@test/fixtures/gameStats';
import { aFinalGame, BOS, GAME_ID } from '@test/fixtures/model';
import { expect, test } from './fixtures';

const NOT_FOUND = {
  status: 404,
  body: 'Not Found',
  headers: { 'Access-Control-Allow-Origin': '*' },
};

const SCREENS = [
  { path: '/', testId: 'game-card' },
  { path: `/game/${GAME_ID}`, testId: 'section Recap' },
  { path: `/team/${BOS}`, testId: 'game-card' },
];

for (const { path, testId } of SCREENS) {
  test(`${path} shows its cached data under the banner if a proxy answers 404 to everything`, async ({
    page,
    league,
    openApp,
  }) => {
    league.putGame(aFinalGame(), GAME_STATS);
    await openApp(path);
    await expect(page.getByTestId(testId).last()).toBeVisible();

    league.streaming = false;
    await page.route(/\/(games|teams|standings|updates)\b/, (route) => route.fulfill(NOT_FOUND));
    await page.reload();
    await expect(
      page.getByText('Last updated 9:00 PM').filter({ visible: true }).first(),
    ).toBeVisible();
    await expect(page.getByTestId(testId).last()).toBeVisible();
  });
}
