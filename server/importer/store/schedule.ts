import max from 'lodash/max';
import min from 'lodash/min';
import type { Schedule } from '@server/feed/schedule';
import { addReport } from '../evidence';
import type { FileImport, StoreResult } from '../fileImport';
import { updateGames } from '../games';

async function saveSpan(
  { db, file }: FileImport,
  firstDate: string,
  lastDate: string,
): Promise<void> {
  const fileTime = new Date(file.time).toISOString();
  await db
    .updateTable('scheduleSpans')
    .set({ fileTime })
    .where('firstDate', '<=', lastDate)
    .where('lastDate', '>=', firstDate)
    .where('fileTime', '>', new Date(file.maxTrustedTime).toISOString())
    .execute();
  // An older span inside this one removes no game that this one keeps.
  await db
    .deleteFrom('scheduleSpans')
    .where('firstDate', '>=', firstDate)
    .where('lastDate', '<=', lastDate)
    .where('fileTime', '<=', fileTime)
    .execute();
  await db
    .insertInto('scheduleSpans')
    .values({ firstDate, lastDate, fileName: file.name, fileTime, exemptGameIds: [] })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Stores the listed games, and removes the unstarted ones that the schedule omits. */
export async function storeSchedule(
  write: FileImport,
  { dates, reports }: Schedule,
): Promise<StoreResult> {
  const [firstDate, lastDate] = [min(dates), max(dates)];
  if (!firstDate || !lastDate) return { isOutdated: false };

  await saveSpan(write, firstDate, lastDate);
  const unstartedGames = await write.db
    .selectFrom('games')
    .select('id')
    .where((eb) => eb.between('date', firstDate, lastDate))
    .where('period', '=', 0)
    .execute();
  return updateGames(
    write,
    reports,
    ({ evidence }, report) => addReport(evidence, report, write.file),
    unstartedGames.map(({ id }) => id),
  );
}
