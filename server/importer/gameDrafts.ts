import keyBy from 'lodash/keyBy';
import union from 'lodash/union';
import { getSeriesGameIds } from '@league/series';
import type { Database, GamesTable } from '@server/db/schema';
import { anyOf } from '@server/db/write/statements';
import { NO_EVIDENCE, type Evidence } from './evidence';

/** A game's pending changes within one transaction. */
export interface GameDraft {
  readonly id: number;
  readonly stored: GamesTable | undefined;
  readonly storedEvidence: Evidence;
  evidence: Evidence;
  /** Whether its box score or plays changed. */
  detailChanged?: boolean;
  /** Whether its box score names other players than before, or names them differently. */
  playersChanged?: boolean;
  /** The players whose lines were written or deleted. */
  affectedPlayerIds?: number[];
}

export type GameDrafts = Map<number, GameDraft>;

/** Also loads the rest of each playoff series, since one result can add or remove its games. */
export async function loadGameDrafts(db: Database, gameIds: number[]): Promise<GameDrafts> {
  const ids = union(gameIds, gameIds.flatMap(getSeriesGameIds));
  const gameQuery = db.selectFrom('games').selectAll().where('id', '=', anyOf(ids));
  const evidenceQuery = db.selectFrom('gameEvidence').selectAll().where('gameId', '=', anyOf(ids));
  const games = keyBy(await gameQuery.execute(), 'id');
  const evidenceRows = keyBy(await evidenceQuery.execute(), 'gameId');

  return new Map(
    ids.map((id) => {
      const evidence = evidenceRows[id]?.evidence ?? NO_EVIDENCE;
      return [id, { id, stored: games[id], storedEvidence: evidence, evidence }];
    }),
  );
}
