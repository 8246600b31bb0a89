import { buildLiveGame, buildPlays, OPENING_PLAYS } from '@test/fixtures/fullGame';
import { GAME_STATS } from '@test/fixtures/gameStats';
import { aBoxScore, aPlayByPlay, aScoreboard, TWO_PLAYERS } from '@test/fixtures/leagueFiles';
import { aFinalGame, aGame, aLiveGame, GAME_ID, NOW, NYK } from '@test/fixtures/model';
import { playsOf } from '@test/fixtures/plays';
import { startBackend } from '@test/support/backend';
import { expect, test } from './fixtures';
import { openSegment, playsOnScreen } from './gameScreen';

const COLUMNS = ['MIN', 'PTS', 'REB', 'AST', 'STL', 'BLK', 'TOV', 'FG', '3P', 'FT', '+/-'];

test('acceptance 03: a final box score has every column, and a double-double badge', async ({
  page,
  league,
  openApp,
}) => {
  league.putGame(aFinalGame(), GAME_STATS);
  await openApp();
  await page.getByTestId('game-card').click();
  await openSegment(page, 'Box score');

  const getCells = (name) => page.getByRole('button', { name }).getByTestId('box-cell');
  await expect(page.getByTestId('box-headings').locator('> *')).toHaveText(COLUMNS);
  await expect(getCells('Quill')).toHaveText('35:40 12 11 5 2 1 3 4-9 1-3 3-4 +7'.split(' '));
  for (const name of ['Marsh', 'Fenwick', 'Castell']) {
    await expect(getCells(name)).toHaveText(COLUMNS.map(() => /\d/));
  }

  const name = page.getByText('M. Quill', { exact: true });
  await expect(name.locator('..').getByLabel('Double-double')).toBeVisible();
  await expect(page.getByLabel('Double-double', { exact: true })).toHaveCount(1);

  await getCells('Quill').last().scrollIntoViewIfNeeded();
  await expect(getCells('Quill').last()).toBeInViewport();
  await expect(name).toBeInViewport({ ratio: 1 });
});

test('acceptance 04: a basket at 2:30 in the fourth at margin 3 arrives highlighted as clutch', async ({
  page,
  league,
  openApp,
}) => {
  const plays = playsOf('Q4 5:40 90-87 O. Marsh dunk', 'Q4 2:30 92-87 M. Quill floater');
  const game = aLiveGame({ period: 4, clock: '2:30', awayScore: 90, homeScore: 87 });
  league.putGame(game, { plays: plays.slice(0, 1) });
  await openApp(`/game/${GAME_ID}`);
  await openSegment(page, 'Play-by-play');
  const row = (hasText) => page.getByTestId('play').filter({ hasText });
  await expect(row('dunk')).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');

  league.putGame({ ...game, awayScore: 92 }, { plays });
  await expect(row('floater').getByText('Clutch')).toBeInViewport();
  await expect(row('floater')).toHaveCSS('background-color', 'rgb(255, 233, 217)');
  await expect(row('dunk')).not.toContainText('Clutch');
});

test('acceptance 11: offline, a cached final opens under "Last updated", also after a restart', async ({
  page,
  league,
  openApp,
}) => {
  async function expectCachedGame() {
    await expect(page.getByText('Last updated 9:00 PM').filter({ visible: true })).toBeVisible();
    await openSegment(page, 'Box score');
    await expect(page.getByRole('button', { name: /^Marlon Quill.* points 12/ })).toBeVisible();
    await openSegment(page, 'Play-by-play');
    await expect(page.getByTestId('play')).toHaveCount(5);
  }

  league.putGame(aFinalGame(), GAME_STATS);
  await openApp();
  await page.getByTestId('game-card').click();
  await expect(page.getByText('Recap')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.context().setOffline(true);
  await page.getByTestId('game-card').click();
  await expectCachedGame();

  // A browser needs the network to load the app itself, so now only the league is out of reach.
  league.down = true;
  await page.context().setOffline(false);
  await page.reload();
  await expectCachedGame();
});

test('offline on a small phone, Retry is above the tab bar', async ({ page, league, openApp }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  league.putGame(aLiveGame(), GAME_STATS);
  await openApp();
  await page.getByTestId('game-card').waitFor();
  await page.context().setOffline(true);
  await page.getByText(/^Last updated/).waitFor();
  await page.getByTestId('game-card').click();

  const retry = await page.getByRole('button', { name: 'Retry' }).boundingBox();
  const tabBar = await page.getByRole('tablist').last().boundingBox();
  expect(retry.y + retry.height).toBeLessThan(tabBar.y);
});

test('league files reach the card, the box and the plays, with their corrections', async ({
  page,
  openApp,
}) => {
  const backend = await startBackend();
  try {
    await backend.write('scoreboard.json', aScoreboard(aGame()));
    await openApp('/', { leagueUrl: backend.url });
    const card = page.getByTestId('game-card');
    await expect(card).toHaveAccessibleName('Celtics at Knicks, 7:30 PM');

    const [hook, foul, jumper] = playsOf(
      'Q3 5:00 69-68 Hook',
      'Q3 4:40 69-68 Foul',
      'Q3 4:12 71-68 Jumper',
    );
    await backend.write('box.json', aBoxScore(aLiveGame()));
    await backend.write('plays.json', aPlayByPlay([hook, foul, jumper]));
    await expect(card).toHaveAccessibleName('Celtics 71 at Knicks 68, Live Q3 4:12');
    await card.click();
    await openSegment(page, 'Box score');
    await expect(
      page.getByRole('button', { name: /Quill.* points 12, rebounds 11/ }),
    ).toBeVisible();
    await expect(page.getByLabel('Double-double', { exact: true })).toBeVisible();

    const recount = [{ pts: 13, reb: 9 }, TWO_PLAYERS[1]];
    await backend.write('box.json', aBoxScore(aLiveGame({ awayScore: 72 }), recount));
    await expect(page.getByRole('button', { name: /Quill.* points 13, rebounds 9/ })).toBeVisible();
    await expect(page.getByLabel('Double-double', { exact: true })).toHaveCount(0);

    await openSegment(page, 'Play-by-play');
    const plays = expect.poll(() => playsOnScreen(page));
    await plays.toEqual([
      'Q3 4:12, Celtics, Jumper, 71–68',
      'Q3 4:40, Celtics, Foul, 69–68',
      'Q3 5:00, Knicks, Hook, 69–68',
    ]);

    const three = { ...jumper, text: 'Three', awayScore: 72 };
    await backend.write('plays.json', aPlayByPlay([hook, three]));
    await plays.toEqual(['Q3 4:12, Celtics, Three, 72–68', 'Q3 5:00, Knicks, Hook, 69–68']);

    const last = { ...three, seq: 40, period: 4, clock: '0:01', text: 'Miss' };
    await backend.write('plays.json', aPlayByPlay([hook, three, last], { endedAt: NOW }));
    await expect(
      page.getByRole('heading', { name: 'Celtics 72 at Knicks 68, Final' }),
    ).toBeVisible();
  } finally {
    await backend.stop();
  }
});

test.describe('a box score at 320 wide', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ page, league, openApp }) => {
    const { game, stats } = buildLiveGame(buildPlays(...OPENING_PLAYS));
    league.putGame(game, stats);
    await openApp(`/game/${GAME_ID}`, { favourites: [NYK] });
    await openSegment(page, 'Box score');
  });

  test('shows a long surname whole', async ({ page }) => {
    const name = page.getByText('K. Okafor-Villanueva');
    const nameBox = await name.boundingBox();
    const cellBox = await name.locator('..').boundingBox();
    expect(nameBox.x + nameBox.width).toBeLessThanOrEqual(cellBox.x + cellBox.width);
    expect(await name.evaluate((text) => text.scrollWidth <= text.clientWidth)).toBe(true);
  });

  test('keeps the last heading over its column after scrolling both ways', async ({ page }) => {
    const lastCell = page.getByTestId('box-cell').last();
    await lastCell.evaluate((cell) => cell.scrollIntoView({ block: 'center', inline: 'end' }));
    const heading = page.getByText('PF', { exact: true });
    await expect(heading).toBeInViewport({ ratio: 1 });
    expect((await heading.boundingBox()).x).toBe((await lastCell.boundingBox()).x);
  });
});
