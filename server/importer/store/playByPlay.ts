import isEqual from 'lodash/isEqual';
import { withEdit } from '@server/db/playEdits';
import { upsert } from '@server/db/write/statements';
import type { Write } from '@server/db/write/transaction';
import type { PlayByPlay } from '@server/feed/playByPlay';
import { supersedes } from '../evidence';
import type { FileImport, StoreResult } from '../fileImport';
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

export function storePlayByPlay(write: FileImport, playByPlay: PlayByPlay): Promise<StoreResult> {
  const { file } = write;
  return updateGames(write, [playByPlay], async (draft, { plays, progress, endedAt }) => {
    if (!supersedes(progress, file, draft.evidence.plays)) return undefined;
    if (plays.length === 0) return draft.evidence;
    draft.detailChanged = await replacePlays(write, playByPlay);
    return { ...draft.evidence, plays: { progress, endedAt, fileTime: file.time } };
  });
}
