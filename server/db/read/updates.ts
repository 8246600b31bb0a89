import orderBy from 'lodash/orderBy';
import type { UpdatesReply } from '@league/replies';
import { toUpdate } from './rows';
import { lastChanged, type Snapshot } from './snapshot';

const MOST_NEWS = 500;

export async function readUpdates(snapshot: Snapshot): Promise<UpdatesReply> {
  const updates = snapshot.selectFrom('updates').selectAll();
  const injuries = await updates.where('type', '=', 'Injury').execute();
  const news = await updates
    .where('type', '!=', 'Injury')
    .orderBy('publishedAt', 'desc')
    .orderBy('id')
    .limit(MOST_NEWS)
    .execute();
  const rows = orderBy([...injuries, ...news], ['publishedAt', 'teamId', 'id'], ['desc']);
  return { updatedAt: await lastChanged(snapshot, ['updates']), updates: rows.map(toUpdate) };
}
