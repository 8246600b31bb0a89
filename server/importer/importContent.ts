import { createHash } from 'node:crypto';
import type { Database } from '@server/db/schema';
import { upsert } from '@server/db/write/statements';
import { inWrite } from '@server/db/write/transaction';
import { readFeed, type Feed, type SkippedRowCounts } from '@server/feed/readFeed';
import type { FileImport, StoreResult } from './fileImport';
import { clearRefusal } from './refusedFiles';
import { createSourceFile, type ImportOptions } from './sourceFile';
import { storeBoxScore } from './store/boxScore';
import { storeDepthCharts } from './store/depthCharts';
import { storeInjuryReport } from './store/injuries';
import { storeNews } from './store/news';
import { storePlayByPlay } from './store/playByPlay';
import { storePlayerGames } from './store/playerGames';
import { storeResults } from './store/results';
import { storeRosters } from './store/rosters';
import { storeSchedule } from './store/schedule';
import { storeScoreboard } from './store/scoreboard';

/** Increment this when the importer stores more from a file, so that every file is read again. */
const PARSER_VERSION = 5;

export interface ImportResult {
  outcome: 'imported' | 'unchanged' | 'outdated';
  skippedRowCounts: SkippedRowCounts;
}

function storeFeed(write: FileImport, feed: Feed): Promise<StoreResult> {
  switch (feed.kind) {
    case 'schedule':
      return storeSchedule(write, feed.schedule);
    case 'scoreboard':
      return storeScoreboard(write, feed.reports);
    case 'boxScore':
      return storeBoxScore(write, feed.boxScore);
    case 'playByPlay':
      return storePlayByPlay(write, feed.playByPlay);
    case 'results':
      return storeResults(write, feed.rows);
    case 'playerGames':
      return storePlayerGames(write, feed.rows);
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
 * Imports one league file in one transaction, unless this parser version last read the same
 * `content` under `name`. Throws `BadFile`, having changed nothing, if the fault is the file's.
 */
export async function importContent(
  db: Database,
  name: string,
  content: string | Uint8Array,
  options: ImportOptions = {},
): Promise<ImportResult> {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  const digest = `${PARSER_VERSION}:${createHash('sha256').update(bytes).digest('base64')}`;
  const lastImport = db.selectFrom('importedFiles').select('digest').where('name', '=', name);
  if (!options.force && (await lastImport.executeTakeFirst())?.digest === digest) {
    return { outcome: 'unchanged', skippedRowCounts: {} };
  }

  const file = createSourceFile(name, options);
  const feed = readFeed(bytes, file.time);
  return inWrite(db, async (write) => {
    const { isOutdated, skippedRowCounts } = await storeFeed({ ...write, file }, feed);
    await upsert(write.db, 'importedFiles', ['name'], [{ name, digest }]);
    await clearRefusal(write.db, name);
    return {
      outcome: isOutdated ? 'outdated' : 'imported',
      skippedRowCounts: { ...feed.skippedRowCounts, ...skippedRowCounts },
    };
  });
}
