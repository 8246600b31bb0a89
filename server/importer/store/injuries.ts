import sortBy from 'lodash/sortBy';
import { DAY, SECOND } from '@league/calendar';
import type { Severity } from '@league/model';
import type { InjuryEntriesTable } from '@server/db/schema';
import { upsert } from '@server/db/write/statements';
import { squash } from '@server/feed/cells';
import { isGLeagueAssignment, isSubmitted, type InjuryRow } from '@server/feed/injuryReport';
import { createStoreResult, type FileImport, type StoreResult } from '../fileImport';
import { getLastPlausibleDate, rejectFutureRows } from '../futureDates';
import { getReportTime, NO_MOVE, saveInjuries, type TeamReport } from '../injuries';
import { recordSources } from '../itemSources';
import { loadPlayerFinder, type PlayerFinder } from '../playerFinder';
import { createUpdateId, resolveSubject } from '../updates';

/** The longest that a traded player's injury may be on neither team's report and keep its id. */
const MAX_TRADE_GAP = 7 * DAY;

/** Reports are ordered by game date, then by file time. */
function isLaterReport(a: TeamReport | undefined, b: TeamReport | undefined): boolean {
  if (!a || !b) return false;
  return a.gameDate === b.gameDate ? a.fileTime > b.fileTime : a.gameDate > b.gameDate;
}

/**
 * Returns each team's latest report, this file's included. A forced import gets no precedence here,
 * because replaying an older report would send its injuries to fans as new alerts.
 */
async function updateLatestReports(
  { db, file }: FileImport,
  rows: InjuryRow[],
): Promise<Map<number, TeamReport>> {
  const now = Date.now();
  // A report stored under a wrong clock must not block the team's real reports.
  const stored = await db
    .selectFrom('injuryReports')
    .selectAll()
    .where('gameDate', '<=', getLastPlausibleDate(now))
    .where('fileTime', '<=', new Date(now).toISOString())
    .execute();

  const reports = new Map(stored.map((report) => [report.teamId, report]));
  const fileTime = new Date(file.time).toISOString();
  for (const { team: teamId, game_date: gameDate } of rows) {
    const report = { teamId, gameDate, fileTime };
    if (!isLaterReport(reports.get(teamId), report)) reports.set(teamId, report);
  }
  await upsert(db, 'injuryReports', ['teamId'], [...reports.values()]);
  return reports;
}

function createEntry(
  { team, player, reason }: InjuryRow,
  severity: Severity,
  findPlayer: PlayerFinder,
  listedAt: string,
): InjuryEntriesTable {
  return {
    // Whole seconds, because an archive such as tar drops the fraction of a file's time.
    id: createUpdateId(team, player, severity, reason, Math.floor(Date.parse(listedAt) / SECOND)),
    teamId: team,
    playerName: resolveSubject(findPlayer, player, team).playerName ?? player,
    severity,
    reason,
    publishedAt: listedAt,
    listedAt,
    omittedAt: null,
    ...NO_MOVE,
  };
}

function isSameInjury(stored: InjuryEntriesTable, entry: InjuryEntriesTable): boolean {
  if (stored.severity !== entry.severity) return false;
  if (squash(stored.reason) !== squash(entry.reason)) return false;
  if (stored.omittedAt === null) return true;
  const gap = Date.parse(entry.listedAt) - Date.parse(stored.omittedAt);
  return stored.teamId !== entry.teamId && gap <= MAX_TRADE_GAP;
}

/** An injury that is listed again keeps its id and time, so it raises no second alert. */
function mergeEntry(
  stored: InjuryEntriesTable | undefined,
  entry: InjuryEntriesTable,
): InjuryEntriesTable {
  if (!stored || !isSameInjury(stored, entry)) return entry;
  // A report that is read again must not reset `movedAt`.
  const isSameReport = stored.teamId === entry.teamId && stored.listedAt === entry.listedAt;
  if (isSameReport) return stored;
  return { ...entry, id: stored.id, reason: stored.reason, publishedAt: stored.publishedAt };
}

/** Replaces the injuries of the teams in `rows`, and returns the entries that those teams list. */
async function replaceInjuries(
  write: FileImport,
  rows: InjuryRow[],
  reports: Map<number, TeamReport>,
): Promise<InjuryEntriesTable[]> {
  const { db } = write;
  const teamIds = new Set(rows.map(({ team }) => team));
  const reportTimes = new Map([...teamIds].map((id) => [id, getReportTime(reports.get(id)!)]));
  const findPlayer = await loadPlayerFinder(db);
  const getPlayerKey = (name: string, teamId: number): number | string =>
    findPlayer(name, teamId)?.id ?? squash(name);

  // Of two entries whose names now resolve to one player, the map keeps the later.
  const stored = await db.selectFrom('injuryEntries').selectAll().orderBy('listedAt').execute();
  const before = new Map(
    stored.map((entry) => [getPlayerKey(entry.playerName, entry.teamId), entry]),
  );
  // Every entry of a reporting team counts as omitted, until a row lists it again.
  const after = new Map(before);
  for (const [playerKey, entry] of before) {
    const omittedAt = entry.omittedAt ?? reportTimes.get(entry.teamId) ?? null;
    after.set(playerKey, { ...entry, omittedAt });
  }

  for (const row of sortBy(rows, 'game_date')) {
    const playerKey = getPlayerKey(row.player, row.team);
    const existing = after.get(playerKey);
    if (!row.status || row.status === 'Available' || isGLeagueAssignment(row)) {
      if (existing?.teamId === row.team) after.delete(playerKey);
      continue;
    }
    // After a trade two teams may list him, and the later report counts.
    const isListed = existing?.omittedAt === null;
    if (isListed && isLaterReport(reports.get(existing.teamId), reports.get(row.team))) continue;
    const entry = createEntry(row, row.status, findPlayer, reportTimes.get(row.team)!);
    after.set(playerKey, mergeEntry(before.get(playerKey), entry));
  }

  const entries = [...after.values()];
  await saveInjuries(write, entries, stored);
  return entries.filter(({ teamId, omittedAt }) => teamIds.has(teamId) && omittedAt === null);
}

/** Replaces the injuries of each team whose latest submitted report is in this file. */
export async function storeInjuryReport(
  write: FileImport,
  allRows: InjuryRow[],
): Promise<StoreResult> {
  const submitted = allRows.filter(isSubmitted);
  rejectFutureRows(write.file, submitted, (row) => row.game_date);

  const reports = await updateLatestReports(write, submitted);
  const rows = submitted.filter(({ team, game_date: gameDate }) => {
    const latest = reports.get(team);
    return latest?.gameDate === gameDate && Date.parse(latest.fileTime) === write.file.time;
  });
  const injuries = rows.length > 0 ? await replaceInjuries(write, rows, reports) : [];

  await recordSources(write, [
    ...submitted.map(({ team }) => `injuries:${team}` as const),
    ...injuries.map(({ id }) => `update:${id}` as const),
  ]);
  return createStoreResult(submitted.length, rows.length);
}
