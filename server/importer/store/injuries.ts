import differenceBy from 'lodash/differenceBy';
import sortBy from 'lodash/sortBy';
import { DAY, leagueDate } from '@league/calendar';
import type { Severity } from '@league/model';
import type { UpdatesTable } from '@server/db/schema';
import { anyOf, upsert } from '@server/db/write/statements';
import type { Write } from '@server/db/write/transaction';
import { squash } from '@server/feed/cells';
import { leagueInstant } from '@server/feed/dates';
import { isGLeagueAssignment, isSubmitted, type InjuryRow } from '@server/feed/injuryReport';
import { loadPlayerFinder, type PlayerFinder } from '../playerFinder';
import { saveUpdates, subjectOf, updateId } from './updates';

// A report dated further ahead is a slip, which must not shut out the team's real reports.
const FURTHEST_AHEAD = 14 * DAY;

/** Returns the game date of each team's latest report, this file's included. */
async function advanceReportDates(
  { db, at }: Write,
  rows: InjuryRow[],
): Promise<Map<number, string>> {
  const stored = await db
    .selectFrom('injuryReports')
    .selectAll()
    .where('gameDate', '<=', leagueDate(Date.parse(at) + FURTHEST_AHEAD))
    .execute();
  const dates = new Map(stored.map(({ teamId, gameDate }) => [teamId, gameDate]));
  for (const { team, game_date: date } of rows) {
    if (date > (dates.get(team) ?? '')) dates.set(team, date);
  }
  const reports = [...dates].map(([teamId, gameDate]) => ({ teamId, gameDate }));
  await upsert(db, 'injuryReports', ['teamId'], reports);
  return dates;
}

function injuryOf(
  { team, player, reason, game_date: date }: InjuryRow,
  severity: Severity,
  findPlayer: PlayerFinder,
  importedAt: string,
): UpdatesTable {
  const subject = subjectOf(findPlayer, player, team);
  const endOfDate = leagueInstant(date, '23:59:59.999');
  const publishedAt = new Date(Math.min(Date.parse(importedAt), endOfDate)).toISOString();
  return {
    id: updateId(team, player, severity, reason, publishedAt),
    type: 'Injury',
    ...subject,
    severity,
    headline: `${subject.playerName} is ${severity.toLowerCase()}`,
    body: reason,
    publishedAt,
  };
}

/** An injury is news only if its severity or reason changed; otherwise it keeps its id and time. */
function following(old: UpdatesTable | undefined, injury: UpdatesTable): UpdatesTable {
  if (old?.severity !== injury.severity || squash(old.body) !== squash(injury.body)) return injury;
  return { ...injury, id: old.id, body: old.body, publishedAt: old.publishedAt };
}

/** Replaces the injuries of each team whose latest submitted report is in this file. */
export async function storeInjuryReport(write: Write, allRows: InjuryRow[]): Promise<void> {
  const { db, at } = write;
  const submitted = allRows.filter(isSubmitted);
  const dates = await advanceReportDates(write, submitted);
  const rows = submitted.filter((row) => row.game_date === dates.get(row.team));
  const reporting = new Set(rows.map(({ team }) => team));

  const findPlayer = await loadPlayerFinder(db);
  const playerOf = ({ playerId, playerName, teamId }: UpdatesTable): number | string =>
    playerId ?? findPlayer(playerName ?? '', teamId)?.id ?? squash(playerName ?? '');
  const stored = await db.selectFrom('updates').selectAll().where('type', '=', 'Injury').execute();
  const before = new Map(stored.map((injury) => [playerOf(injury), injury]));
  const after = new Map([...before].filter(([, { teamId }]) => !reporting.has(teamId)));

  for (const row of sortBy(rows, 'game_date')) {
    if (!row.status || row.status === 'Available' || isGLeagueAssignment(row)) continue;
    const injury = injuryOf(row, row.status, findPlayer, at);
    const player = playerOf(injury);
    // After a trade two teams may list him, and the later report counts.
    const elsewhere = after.get(player);
    if (elsewhere && (dates.get(elsewhere.teamId) ?? '') > row.game_date) continue;
    after.set(player, following(before.get(player), injury));
  }

  const current = [...after.values()];
  const cleared = differenceBy(stored, current, 'id').map(({ id }) => id);
  await db.deleteFrom('updates').where('id', '=', anyOf(cleared)).execute();
  if (cleared.length) write.changedTopics.add('updates');
  await saveUpdates(write, current, stored);
}
