import { Migrator, type Migration } from 'kysely';
import * as league from './migrations/001League';
import * as retraction from './migrations/002Retraction';
import * as playerMoves from './migrations/003PlayerMoves';
import * as gameDetails from './migrations/004GameDetails';
import * as seriesWins from './migrations/005SeriesWins';
import * as playerGames from './migrations/006PlayerGames';
import * as derivedUpdates from './migrations/007DerivedUpdates';
import type { Database } from './schema';

const MIGRATIONS: Record<string, Migration> = {
  '001-league': league,
  '002-retraction': retraction,
  '003-player-moves': playerMoves,
  '004-game-details': gameDetails,
  '005-series-wins': seriesWins,
  '006-player-games': playerGames,
  '007-derived-updates': derivedUpdates,
};

/** Applies pending migrations. Kysely holds a lock meanwhile, so processes may start together. */
export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db: db.withoutPlugins(), provider }).migrateToLatest();
  if (error) throw error;
}
