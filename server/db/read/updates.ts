import type { UpdatesReply } from '@league/replies';
import { sortUpdates } from '@league/stream/updatesPatch';
import { toUpdate } from './rows';
import type { Snapshot } from './snapshot';
import { readVersion } from './version';

const MAX_NEWS_ITEMS = 500;

export async function readUpdates(snapshot: Snapshot): Promise<UpdatesReply> {
  const updates = snapshot.selectFrom('updates').selectAll();
  const uncapped = await updates.where((eb) => eb.or({ type: 'Injury', derived: true })).execute();
  const news = await updates
    .where('type', '!=', 'Injury')
    .where('derived', '=', false)
    .orderBy('publishedAt', 'desc')
    .orderBy('id')
    .limit(MAX_NEWS_ITEMS)
    .execute();
  const version = await readVersion(snapshot, ['updates']);
  return { ...version, updates: sortUpdates([...uncapped, ...news].map(toUpdate)) };
}
