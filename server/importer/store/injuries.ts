import differenceBy from 'lodash/differenceBy';
import sortBy from 'lodash/sortBy';
import { SECOND } from '@league/calendar';
import type { Severity } from '@league/model';
import type { Tables, UpdatesTable } from '@server/db/schema';
import { anyOf, upsert } from '@server/db/write/statements';
import { squash } from '@server/feed/cells';
import { leagueInstant } from '@server/feed/dates';
import { isGLeagueAssignment, isSubmitted, type InjuryRow } from '@server/feed/injuryReport';
import { createStoreResult, type FileImport, type StoreResult } from '../fileImport';
import { getLastPlausibleDate, rejectFutureRows } from '../futureDates';
import { recordSources } from '../itemSources';
import { loadPlayerFinder, type PlayerFinder } from '../playerFinder';
import { createUpdateId, formatInjuryHeadline, resolveSubject, saveUpdates } from '../updates';

type TeamReport = Tables['injuryReports'];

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

function createInjury(
  { team, player, reason, game_date: date }: InjuryRow,
  severity: Severity,
  findPlayer: PlayerFinder,
  fileTime: number,
): UpdatesTable {
  const subject = resolveSubject(findPlayer, player, team);
  const endOfDate = leagueInstant(date, '23:59:59.999');
  const publishedAt = Math.min(fileTime, endOfDate);
  return {
    // Whole seconds, because an archive such as tar drops the fraction of a file's time.
    id: createUpdateId(team, player, severity, reason, Math.floor(publishedAt / SECOND)),
    type: 'Injury',
    ...subject,
    severity,
    headline: formatInjuryHeadline(subject, severity),
    body: reason,
    publishedAt: new Date(publishedAt).toISOString(),
  };
}

/** An injury is new only if its severity or reason changed; otherwise it keeps its id and time. */
function mergeInjury(stored: UpdatesTable | undefined, injury: UpdatesTable): UpdatesTable {
  if (stored?.severity !== injury.severity || squash(stored.body) !== squash(injury.body))
    return injury;
  return { ...injury, id: stored.id, body: stored.body, publishedAt: stored.publishedAt };
}

/** Replaces the injuries of the teams in `rows`, and returns those teams' injuries. */
async function replaceInjuries(
  write: FileImport,
  rows: InjuryRow[],
  reports: Map<number, TeamReport>,
): Promise<UpdatesTable[]> {
  const { db, file } = write;
  const teamIds = new Set(rows.map(({ team }) => team));
  const findPlayer = await loadPlayerFinder(db);
  const getPlayerKey = ({ playerId, playerName, teamId }: UpdatesTable): number | string =>
    playerId ?? findPlayer(playerName ?? '', teamId)?.id ?? squash(playerName ?? '');
  const stored = await db.selectFrom('updates').selectAll().where('type', '=', 'Injury').execute();
  const before = new Map(stored.map((injury) => [getPlayerKey(injury), injury]));
  const after = new Map([...before].filter(([, { teamId }]) => !teamIds.has(teamId)));

  for (const row of sortBy(rows, 'game_date')) {
    if (!row.status || row.status === 'Available' || isGLeagueAssignment(row)) continue;
    const injury = createInjury(row, row.status, findPlayer, file.time);
    const playerKey = getPlayerKey(injury);
    // After a trade two teams may list him, and the later report counts.
    const elsewhere = after.get(playerKey);
    if (elsewhere && isLaterReport(reports.get(elsewhere.teamId), reports.get(row.team))) continue;
    after.set(playerKey, mergeInjury(before.get(playerKey), injury));
  }

  const current = [...after.values()];
  const clearedIds = differenceBy(stored, current, 'id').map(({ id }) => id);
  await db.deleteFrom('updates').where('id', '=', anyOf(clearedIds)).execute();
  if (clearedIds.length) write.changedTopics.add('updates');
  await saveUpdates(write, current, stored);
  return current.filter(({ teamId }) => teamIds.has(teamId));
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
