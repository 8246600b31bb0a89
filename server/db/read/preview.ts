import type { PreviewReply } from '@league/replies';
import { toGame } from './rows';
import type { Snapshot } from './snapshot';
import { readGeneration } from './version';

/** `preview` is null if the game is unknown. */
export async function readPreview(
  snapshot: Snapshot,
  id: number,
): Promise<{ generation: string; preview: PreviewReply | null }> {
  const generation = await readGeneration(snapshot);
  const row = await snapshot
    .selectFrom('games')
    .leftJoin('boxScores', 'gameId', 'id')
    .selectAll('games')
    .select('details')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) return { generation, preview: null };

  const { details, ...game } = row;
  // A pre-game box score says nothing about the date to which its game has since moved.
  const current = game.boxScoreAt || details?.date === game.date ? details : null;
  const preview = {
    generation,
    updatedAt: game.updatedAt,
    game: toGame(game),
    arena: game.arena ?? undefined,
    officials: current?.officials ?? [],
    starters: current?.starters ?? [],
    inactive: current?.inactive ?? [],
  };
  return { generation, preview };
}
