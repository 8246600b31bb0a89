import { createHash } from 'node:crypto';
import type { Database } from '@server/db/schema';
import { upsert } from '@server/db/write/statements';
import { inWrite, type Write } from '@server/db/write/transaction';
import { readFeed, type Feed } from '@server/feed/readFeed';
import { storeBoxScore } from './store/boxScore';
import { storeDepthCharts } from './store/depthCharts';
import { storeInjuryReport } from './store/injuries';
import { storePlayByPlay } from './store/playByPlay';
import { storeRosters } from './store/players';
import { storeReports } from './store/reports';
import { storeResults } from './store/results';
import { storeNews } from './store/updates';

export type Outcome = 'imported' | 'unchanged';

function store(write: Write, feed: Feed): Promise<void> {
  switch (feed.kind) {
    case 'schedule':
      return storeReports(write, feed.schedule.reports);
    case 'scoreboard':
      return storeReports(write, feed.reports);
    case 'boxScore':
      return storeBoxScore(write, feed.boxScore);
    case 'playByPlay':
      return storePlayByPlay(write, feed.playByPlay);
    case 'results':
      return storeResults(write, feed.rows);
    case 'rosters':
      return storeRosters(write, feed.rows);
    case 'depthCharts':
      return storeDepthCharts(write, feed.rows);
    case 'injuryReport':
      return storeInjuryReport(write, feed.rows);
    case 'news':
      return storeNews(write, feed.rows);
  }
}

/**
 * Imports one league file in one transaction, unless it is the same as when this name was last
 * imported. Throws `BadFile`, having changed nothing, if the fault is the file's.
 */
export async function importContent(
  db: Database,
  name: string,
  content: string | Uint8Array,
): Promise<Outcome> {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  const digest = createHash('sha256').update(bytes).digest('base64');
  const lastImport = db.selectFrom('importedFiles').select('digest').where('name', '=', name);
  if ((await lastImport.executeTakeFirst())?.digest === digest) return 'unchanged';

  const feed = readFeed(bytes);
  await inWrite(db, async (write) => {
    await store(write, feed);
    await upsert(write.db, 'importedFiles', ['name'], [{ name, digest }]);
  });
  return 'imported';
}
