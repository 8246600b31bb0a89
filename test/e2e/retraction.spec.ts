import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import range from 'lodash/range';
import { DAY, HOUR } from '@league/calendar';
import { gameIdOf } from '@league/gameId';
import { buildTipFields } from '@test/alerts/support/times';
import { aBoxScore, aSchedule, aScoreboard } from '@test/fixtures/leagueFiles';
import { aFinalGame, aGame, aLiveGame, BOS, GAME_ID } from '@test/fixtures/model';
import { startBackend, type Backend } from '@test/support/backend';
import { startCommand } from '@test/support/commands';
import { expect, test } from './fixtures';

const TIP_AT = Date.now() - 2 * HOUR;
const TIP_FIELDS = buildTipFields(TIP_AT);

let backend: Backend;

const getVisit = () => ({ favourites: [BOS], leagueUrl: backend.url, time: 'real' });

async function countFinals() {
  const { games } = await (await fetch(`${backend.url}/teams/${BOS}`)).json();
  return games.filter(({ status }) => status === 'Final').length;
}

async function runAdmin(...args: string[]) {
  const command = startCommand('server/admin.ts', args, { DATABASE_URL: backend.database.url });
  expect(await command.exited).toBe(0);
}

function getPendingStartLinks(page: Page) {
  return page.evaluate(() =>
    push.pending.filter(({ type }) => type === 'start').map(({ link }) => link),
  );
}

test.beforeEach(async () => {
  backend = await startBackend();
});

test.afterEach(() => backend.stop());

test.describe('a sweep', () => {
  /** Game 4 is tonight's, and the others are a day apart. */
  function buildSeriesFields(gameNumber: number) {
    const id = gameIdOf('Playoffs', 2026, 100 + gameNumber);
    return { id, ...buildTipFields(TIP_AT + (gameNumber - 4) * DAY) };
  }

  function importResult(gameNumber: number, awayScore = 102) {
    const game = aFinalGame({ ...buildSeriesFields(gameNumber), awayScore });
    return backend.write(`game${gameNumber}.json`, aScoreboard(game));
  }

  test.beforeEach(async ({ openApp }) => {
    const games = range(1, 8).map((gameNumber) =>
      aGame({ ...buildSeriesFields(gameNumber), ifNecessary: gameNumber > 4 }),
    );
    await backend.write('schedule.json', aSchedule(...games));
    for (const gameNumber of [1, 2, 3]) await importResult(gameNumber);
    await expect.poll(countFinals).toBe(3);
    await openApp(`/team/${BOS}`, getVisit());
  });

  test('removes games 5 to 7 from an open team', async ({ page }) => {
    await expect(page.getByText('If necessary').first()).toBeVisible();
    await importResult(4);
    const cards = page.getByTestId('game-card').filter({ visible: true });
    await expect(cards).toHaveText([/Final/, /Final/, /Final/, /Final/]);
  });

  test("cancels game 5's alerts when it corrects a wrong result", async ({ page }) => {
    await importResult(4, 90);
    await expect
      .poll(() => getPendingStartLinks(page))
      .toEqual([`/game/${buildSeriesFields(5).id}`]);
    await importResult(4);
    await expect.poll(() => page.evaluate(() => push.pending)).toEqual([]);
  });
});

test.describe('an open game with a false Final', () => {
  test.beforeEach(async ({ page, openApp }) => {
    const falseFinal = aFinalGame({ ...TIP_FIELDS, awayScore: 92, homeScore: 79 });
    await backend.write('box.json', aBoxScore(falseFinal));
    await openApp(`/game/${GAME_ID}`, getVisit());
    await page.getByRole('heading', { name: 'Celtics 92 at Knicks 79, Final' }).waitFor();
  });

  test('goes live again with the next box score', async ({ page }) => {
    const liveGame = aLiveGame({ ...TIP_FIELDS, period: 4, awayScore: 98, homeScore: 85 });
    await backend.write('box.json', aBoxScore(liveGame));
    await expect(
      page.getByRole('heading', { name: 'Celtics 98 at Knicks 85, Live Q4 4:12' }),
    ).toBeVisible();
  });

  test('is fetched again in full after a resync', async ({ page }) => {
    await page.getByText('Recap').waitFor();
    const refetch = page.waitForResponse(`${backend.url}/games/${GAME_ID}`, { timeout: 0 });
    await runAdmin('resync');
    const { generation } = await (await refetch).json();
    await expect(page.getByText('Recap')).toBeVisible();
    await expect
      .poll(() => page.evaluate(() => localStorage.getItem('cache:1:games')))
      .toContain(generation);
  });

  test('is replaced by a message when the operator removes it', async ({ page }) => {
    await rm(path.join(backend.folder, 'box.json'));
    await runAdmin('remove', 'game', String(GAME_ID));
    await expect(page.getByText('Game no longer listed')).toBeVisible();
  });
});
