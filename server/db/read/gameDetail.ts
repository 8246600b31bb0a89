import type { GameReply } from '@league/replies';
import { playsUnchangedSince, type PlayEdit } from '../playEdits';
import { toBadges, toGame, toLine, toPlayer } from './rows';
import type { Snapshot } from './snapshot';

/** All of a game, and enough of its history to tell what is new since any revision. */
export interface GameDetail {
  whole: GameReply;
  edits: PlayEdit[];
  playersRevision: number;
}

/** Null until the game has stats or plays. */
export async function readGameDetail(snapshot: Snapshot, id: number): Promise<GameDetail | null> {
  const row = await snapshot
    .selectFrom('games')
    .leftJoin('playLists', 'gameId', 'id')
    .selectAll('games')
    .select(['plays', 'edits'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) return null;

  const { plays, edits, ...game } = row;
  const lines = await snapshot
    .selectFrom('lines')
    .selectAll()
    .where('gameId', '=', id)
    .orderBy('boxOrder')
    .execute();
  if (!plays && lines.length === 0) return null;

  return {
    whole: {
      updatedAt: game.updatedAt,
      game: toGame(game),
      players: lines.map(toPlayer),
      lines: lines.map(toLine),
      badges: lines.flatMap(toBadges),
      playsFrom: 0,
      plays: plays ?? [],
    },
    edits: edits ?? [],
    playersRevision: game.playersRevision,
  };
}

/** What a client that holds the revision `since` lacks. */
export function changesSince(detail: GameDetail, since: number | undefined): GameReply {
  const { whole, edits, playersRevision } = detail;
  if (!since || since > whole.game.revision) return whole;
  const playsFrom = playsUnchangedSince({ plays: whole.plays, edits }, since);
  return {
    ...whole,
    players: playersRevision > since ? whole.players : undefined,
    playsFrom,
    plays: whole.plays.slice(playsFrom),
  };
}
