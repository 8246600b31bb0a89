import type { LeagueFile, LeagueGame } from '@dev/league/feed';
import {
  depthChartsFile,
  newsFile,
  recentInjuryFiles,
  resultsFile,
  rostersFile,
} from '@dev/league/files/csv';
import { gameFiles } from '@dev/league/files/json';
import { drawResults } from '@dev/league/simulator/results';
import { simulateNight } from '@dev/league/simulator/season';
import { listedAt } from '@dev/league/timeline';
import { openDatabase } from '@server/db/open';
import { importContent } from '@server/importer/importContent';
import { startBackend, type Backend } from './backend';

export interface FullNight {
  backend: Backend;
  games: LeagueGame[];
  /** Writes the files of `game`, as of its first `actionCount` actions, to the watched directory. */
  publishGame(game: LeagueGame, actionCount: number): Promise<void>;
}

/**
 * Runs `callback` against a real backend that has data for every screen and 15 live games, each
 * `initialActionCount` actions in.
 */
export async function withFullNight<T>(
  initialActionCount: number,
  callback: (night: FullNight) => Promise<T>,
): Promise<T> {
  const now = Date.now();
  const games = simulateNight(now).map((game) => listedAt(game, now));
  const files: LeagueFile[] = [
    rostersFile(),
    depthChartsFile(),
    // The first round of results is skipped because its game ids collide with `games`.
    resultsFile(drawResults(now, 1).slice(games.length)),
    newsFile(now),
    ...recentInjuryFiles(now),
    ...games.flatMap((game) => gameFiles(game, initialActionCount)),
  ];

  const backend = await startBackend();
  async function publishGame(game: LeagueGame, actionCount: number) {
    for (const { name, text } of gameFiles(game, actionCount)) await backend.write(name, text);
  }

  try {
    const db = await openDatabase(backend.database.url);
    for (const { name, text } of files) await importContent(db, name, text);
    await db.destroy();
    return await callback({ backend, games, publishGame });
  } finally {
    await backend.stop();
  }
}
