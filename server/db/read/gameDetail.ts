import type { GameReply } from '@league/replies';
import type { PlayEdit } from '../playEdits';
import { toBadges, toGame, toLine, toPlayer } from './rows';
import type { Snapshot } from './snapshot';
import { readGeneration } from './version';

/** All of a game, and enough of its history to tell what is new since any revision. */
export interface GameDetail {
  whole: GameReply;
  edits: PlayEdit[];
  playersRevision: number;
}

/** A game that is unknown, or has neither stats nor plays. */
export interface MissingGame {
  whole: null;
  generation: string;
}

export async function readGameDetail(
  snapshot: Snapshot,
  id: number,
): Promise<GameDetail | MissingGame> {
  const generation = await readGeneration(snapshot);
  const row = await snapshot
    .selectFrom('games')
    .leftJoin('playLists', 'playLists.gameId', 'id')
    .leftJoin('boxScores', 'boxScores.gameId', 'id')
    .selectAll('games')
    .select(['plays', 'edits', 'details'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) return { whole: null, generation };

  const { plays, edits, details, ...game } = row;
  const lines = await snapshot
    .selectFrom('lines')
    .selectAll()
    .where('gameId', '=', id)
    .orderBy('boxOrder')
    .execute();
  if (!plays && lines.length === 0) return { whole: null, generation };

  return {
    whole: {
      generation,
      updatedAt: game.updatedAt,
      game: toGame(game),
      boxScoreAt: game.boxScoreAt ?? undefined,
      teamStats: details?.teamStats,
      situation: details?.situation,
      arena: game.arena ?? undefined,
      attendance: details?.attendance,
      officials: details?.officials.length ? details.officials : undefined,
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
