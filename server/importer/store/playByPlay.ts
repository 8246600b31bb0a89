import isEqual from 'lodash/isEqual';
import { withEdit } from '@server/db/playEdits';
import { upsert } from '@server/db/write/statements';
import type { Write } from '@server/db/write/transaction';
import type { PlayByPlay } from '@server/feed/playByPlay';
import { comparePoints } from '../evidence';
import { updateGames } from '../games';

/** Returns whether the list changed. */
async function replacePlays(
  { db, revision }: Write,
  { gameId, plays }: PlayByPlay,
): Promise<boolean> {
  const stored = await db
    .selectFrom('playLists')
    .select(['plays', 'edits'])
    .where('gameId', '=', gameId)
    .executeTakeFirst();
  const firstChanged = plays.findIndex((play, index) => !isEqual(play, stored?.plays[index]));
  if (firstChanged < 0 && plays.length === stored?.plays.length) return false;

  const from = firstChanged < 0 ? plays.length : firstChanged;
  const edits = withEdit(stored?.edits ?? [], { revision, from });
  const list = { gameId, plays: JSON.stringify(plays), edits: JSON.stringify(edits) };
  await upsert(db, 'playLists', ['gameId'], [list]);
  return true;
}

export function storePlayByPlay(write: Write, playByPlay: PlayByPlay): Promise<void> {
  return updateGames(write, [playByPlay], async (draft, { plays, progress, endedAt }) => {
    const reached = draft.evidence.plays?.progress;
    if (plays.length === 0 || (reached && comparePoints(reached, progress) > 0)) return;
    draft.detailChanged = await replacePlays(write, playByPlay);
    draft.evidence = { ...draft.evidence, plays: { progress, endedAt } };
  });
}
