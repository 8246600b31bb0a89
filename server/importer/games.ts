import type { Evidence } from './evidence';
import { createStoreResult, type FileImport, type StoreResult } from './fileImport';
import { loadGameDrafts, type GameDraft } from './gameDrafts';
import { recordSources } from './itemSources';
import { saveGameDrafts } from './saveGames';

/** Returns the draft's evidence with `row` added, or undefined if `row` is outdated. */
type ApplyRow<Row> = (
  draft: GameDraft,
  row: Row,
) => Evidence | undefined | Promise<Evidence | undefined>;

/** Applies each of a file's rows to its game. `otherGameIds` are derived again as well. */
export async function updateGames<Row extends { gameId: number }>(
  write: FileImport,
  rows: readonly Row[],
  applyRow: ApplyRow<Row>,
  otherGameIds: number[] = [],
): Promise<StoreResult> {
  const gameIds = rows.map(({ gameId }) => gameId);
  const drafts = await loadGameDrafts(write.db, [...gameIds, ...otherGameIds]);

  let currentRowCount = 0;
  for (const row of rows) {
    const draft = drafts.get(row.gameId)!;
    const evidence = await applyRow(draft, row);
    if (!evidence) continue;
    draft.evidence = evidence;
    currentRowCount += 1;
  }

  await saveGameDrafts(write, drafts);
  await recordSources(
    write,
    gameIds.map((id) => `game:${id}` as const),
  );
  return createStoreResult(rows.length, currentRowCount);
}
