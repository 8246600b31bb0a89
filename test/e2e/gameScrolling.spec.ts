import { GAME_STATS } from '@test/fixtures/gameStats';
import { aLiveGame, GAME_ID } from '@test/fixtures/model';
import { playsScoring } from '@test/fixtures/plays';
import { expect, test } from './fixtures';
import { openSegment, playsOnScreen } from './gameScreen';

const PLAYS = playsScoring(Array.from({ length: 650 }, (_, index) => [2, 0, 0, -2, 0][index % 5]));
/** Five plays before the fourth quarter. */
const SO_FAR = 535;

const play = (page, number) => page.getByTestId('play').filter({ hasText: `Play ${number}.` });
const topOf = async (locator) => (await locator.boundingBox()).y;

/** Wheels down until a play is on the screen, and leaves it in the middle. */
async function scrollToPlay(page, number) {
  await page.mouse.move(160, 450);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(play(page, number)).toBeAttached({ timeout: 50 });
  }).toPass({ intervals: [0] });
  await play(page, number).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await play(page, number).hover();
}

/** Collects every position at which a play is drawn from now on, frame by frame. */
const watchPlay = (page, number) =>
  page.evaluateHandle((selector) => {
    const tops = new Set();
    (function look() {
      tops.add(document.querySelector(selector)?.getBoundingClientRect().y);
      requestAnimationFrame(look);
    })();
    return tops;
  }, `[aria-label*="Play ${number}."]`);

test.use({ viewport: { width: 320, height: 640 } });

test.beforeEach(async ({ page, league, openApp }) => {
  league.putGame(aLiveGame(), { ...GAME_STATS, plays: PLAYS.slice(0, SO_FAR) });
  await openApp(`/game/${GAME_ID}`, { premium: 'ended' });
  await openSegment(page, 'Play-by-play');
  await expect(play(page, SO_FAR)).toBeInViewport();
});

test('new plays never move the row a fan is reading', async ({ page, league }) => {
  await scrollToPlay(page, 480);
  const tops = await watchPlay(page, 480);

  const withoutOne = PLAYS.filter(({ text }) => !text.startsWith('Play 500.'));
  for (const [plays, news] of [
    [PLAYS.slice(0, SO_FAR + 1), '1 new play'],
    [PLAYS.slice(0, SO_FAR + 8), '8 new plays'],
    [withoutOne.slice(0, SO_FAR + 8), '9 new plays'],
    [withoutOne, '115 new plays'],
  ]) {
    league.putGame(aLiveGame(), { plays });
    await expect(page.getByRole('button', { name: news })).toBeVisible();
  }
  await play(page, 480).hover();
  expect(await tops.evaluate((seen) => [...seen])).toEqual([await topOf(play(page, 480))]);

  await page.getByRole('button', { name: 'new plays' }).click();
  await expect(play(page, 650)).toBeInViewport();
  await expect(page.getByRole('button', { name: 'new plays' })).toBeHidden();
});

test('scrolling back up lets in the plays that waited', async ({ page, league }) => {
  await scrollToPlay(page, 500);
  league.putGame(aLiveGame(), { plays: PLAYS });
  await expect(page.getByRole('button', { name: 'new plays' })).toBeVisible();
  await page.mouse.wheel(0, -10_000);
  await expect(play(page, 650)).toBeInViewport();
});

test('a fan at the top sees each new play arrive, also in a new period', async ({
  page,
  league,
}) => {
  league.putGame(aLiveGame(), { plays: PLAYS.slice(0, SO_FAR + 8) });
  await expect(play(page, SO_FAR + 8)).toBeInViewport();
  await expect(page.getByText('4th Quarter')).toBeInViewport();
  await expect(page.getByTestId('game-scoreboard')).toBeInViewport({ ratio: 1 });
});

test('the line score scrolls away, while the live score and the segments stay', async ({
  page,
  league,
}) => {
  await scrollToPlay(page, 480);
  expect((await playsOnScreen(page)).length).toBeLessThan(100);
  league.putGame(aLiveGame({ awayScore: 74, clock: '3:58' }));
  await expect(page.getByRole('heading', { name: 'Celtics 74' })).toHaveText(/74.*3:58.*68/);

  for (const [segment, start] of [
    ['Box score', page.getByText('M. Quill')],
    ['Flow', page.getByText('Celtics lead')],
    ['Play-by-play', play(page, SO_FAR)],
  ]) {
    await openSegment(page, segment);
    await expect(start).toBeInViewport();
    await expect.poll(() => topOf(start)).toBeGreaterThan(100);
    await expect(page.getByRole('row', { name: 'Celtics, Q1' })).not.toBeInViewport();
  }
});

test('a fan keeps their place through a visit to another tab or to the paywall', async ({
  page,
}) => {
  await scrollToPlay(page, 480);
  const top = await topOf(play(page, 480));

  await page.getByRole('tab', { name: 'Teams' }).click();
  await page.getByRole('tab', { name: 'Scores' }).click();
  await expect.poll(() => topOf(play(page, 480))).toBe(top);

  await openSegment(page, 'Insights');
  await expect(page).toHaveURL(/paywall/);
  await expect(page.getByTestId('game-page')).toBeHidden();
  await page.goBack();
  await expect(play(page, 480)).toBeVisible();
  await expect.poll(() => topOf(play(page, 480))).toBe(top);
});

test('a purchase made from deep in the plays returns to the top of Insights', async ({ page }) => {
  await scrollToPlay(page, 500);
  await openSegment(page, 'Insights');
  await page.getByRole('button', { name: /^Unlock/ }).click();
  await expect(page.getByText('True shooting')).toBeInViewport();
  await expect.poll(() => topOf(page.getByTestId('insights'))).toBeGreaterThan(100);
});

test('a jump from deep in the plays shows the end of the chosen period', async ({ page }) => {
  await scrollToPlay(page, 500);
  await page.getByRole('button', { name: 'Jump to the 1st Quarter' }).click();
  await expect(play(page, 180)).toBeInViewport();
});
