import { leagueDate } from '@league/calendar';
import { anyOf } from '@server/db/write/statements';
import type { NewsRow } from '@server/feed/news';
import { refreshDerivedUpdates } from '../derivedUpdates';
import { createStoreResult, type FileImport, type StoreResult } from '../fileImport';
import { rejectFutureRows } from '../futureDates';
import { selectCurrentRows } from '../itemSources';
import { loadPlayerFinder } from '../playerFinder';
import { addOtherTeamIds } from '../trades';
import { createUpdateId, resolveSubject, saveUpdates } from '../updates';

export async function storeNews(write: FileImport, rows: NewsRow[]): Promise<StoreResult> {
  rejectFutureRows(write.file, rows, (row) => leagueDate(Date.parse(row.published_at)));
  const findPlayer = await loadPlayerFinder(write.db);
  const news = rows.map(({ type, team, player, headline, body, published_at: publishedAt }) => ({
    id: createUpdateId(type, team, player, headline, publishedAt),
    ...resolveSubject(findPlayer, player, team),
    type,
    severity: null,
    headline,
    body,
    publishedAt,
    derived: false,
    gameId: null,
  }));

  const currentNews = await selectCurrentRows(write, news, ({ id }) => `update:${id}`);
  const ids = anyOf(currentNews.map(({ id }) => id));
  const stored = await write.db.selectFrom('updates').selectAll().where('id', '=', ids).execute();
  await saveUpdates(write, await addOtherTeamIds(write.db, currentNews), stored);
  await refreshDerivedUpdates(write);
  return createStoreResult(rows.length, currentNews.length);
}
