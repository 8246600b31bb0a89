import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import type { Player } from '@league/model';
import type { Database, InjuryEntriesTable, Tables, UpdatesTable } from '@server/db/schema';
import { anyOf, upsert } from '@server/db/write/statements';
import type { Write } from '@server/db/write/transaction';
import { leagueInstant } from '@server/feed/dates';
import { loadPlayerFinder, type PlayerFinder } from './playerFinder';
import { loadTeamHistories, type TeamMembership } from './teamHistory';
import { replaceUpdates, resolveSubject } from './updates';

export type TeamReport = Tables['injuryReports'];

type Move = Pick<InjuryEntriesTable, 'newTeamId' | 'movedAt'>;

export const NO_MOVE: Move = { newTeamId: null, movedAt: null };

/** Returns the file's time, or the end of the game date if that is earlier. */
export function getReportTime({ gameDate, fileTime }: TeamReport): string {
  const endOfDate = leagueInstant(gameDate, '23:59:59.999');
  return new Date(Math.min(Date.parse(fileTime), endOfDate)).toISOString();
}

async function replaceInjuryEntries(
  db: Database,
  entries: InjuryEntriesTable[],
  stored: InjuryEntriesTable[],
): Promise<void> {
  const deletedIds = differenceBy(stored, entries, 'id').map(({ id }) => id);
  await db.deleteFrom('injuryEntries').where('id', '=', anyOf(deletedIds)).execute();
  const storedById = keyBy(stored, 'id');
  const changed = entries.filter((entry) => !isEqual(entry, storedById[entry.id]));
  await upsert(db, 'injuryEntries', ['id'], changed);
}

/** `player` is on another team than `entry`. That is a move only if it was seen after the listing. */
function findMove(entry: InjuryEntriesTable, player: Player, history: TeamMembership[] = []): Move {
  const firstMembership = history.find(
    ({ teamId, seenAt }) => teamId === player.teamId && seenAt > Date.parse(entry.listedAt),
  );
  if (!firstMembership) return NO_MOVE;
  const seenAt = new Date(firstMembership.seenAt).toISOString();
  // Each roster overwrites the time of the one before, so the earliest time is kept on the entry.
  const movedAt = entry.movedAt !== null && entry.movedAt < seenAt ? entry.movedAt : seenAt;
  return { newTeamId: player.teamId, movedAt };
}

async function deriveMoves(
  db: Database,
  entries: InjuryEntriesTable[],
  findPlayer: PlayerFinder,
): Promise<InjuryEntriesTable[]> {
  const mismatches = entries.flatMap((entry) => {
    const player = findPlayer(entry.playerName, entry.teamId);
    return player && player.teamId !== entry.teamId ? { entry, player } : [];
  });
  const playerIds = mismatches.map(({ player }) => player.id);
  const histories = await loadTeamHistories(db, playerIds);
  const movesById = new Map(
    mismatches.map(({ entry, player }) => [
      entry.id,
      findMove(entry, player, histories[player.id]),
    ]),
  );
  return entries.map((entry) => ({ ...entry, ...(movesById.get(entry.id) ?? NO_MOVE) }));
}

/** A report that omits a player clears his injury only if he was on that team at the time. */
function isCleared(entry: InjuryEntriesTable, reports: TeamReport[]): boolean {
  const { omittedAt, movedAt, newTeamId } = entry;
  if (movedAt === null) return omittedAt !== null;
  if (omittedAt !== null && omittedAt < movedAt) return true;
  const newTeamReport = reports.find(({ teamId }) => teamId === newTeamId);
  return newTeamReport !== undefined && getReportTime(newTeamReport) > movedAt;
}

function createInjuryUpdate(entry: InjuryEntriesTable, findPlayer: PlayerFinder): UpdatesTable {
  const { id, severity, reason, publishedAt } = entry;
  const { playerId, playerName } = resolveSubject(findPlayer, entry.playerName, entry.teamId);
  return {
    id,
    type: 'Injury',
    teamId: entry.newTeamId ?? entry.teamId,
    otherTeamIds: [],
    playerId,
    playerName,
    severity,
    headline: `${playerName} is ${severity.toLowerCase()}`,
    body: reason,
    publishedAt,
    derived: false,
    gameId: null,
  };
}

/** Stores `entries` in place of `stored`, and derives the injury updates from them. */
export async function saveInjuries(
  write: Write,
  entries: InjuryEntriesTable[],
  stored: InjuryEntriesTable[],
): Promise<void> {
  const { db } = write;
  const findPlayer = await loadPlayerFinder(db);
  const entriesWithMoves = await deriveMoves(db, entries, findPlayer);
  await replaceInjuryEntries(db, entriesWithMoves, stored);

  const reports = await db.selectFrom('injuryReports').selectAll().execute();
  const injuries = entriesWithMoves
    .filter((entry) => !isCleared(entry, reports))
    .map((entry) => createInjuryUpdate(entry, findPlayer));
  const injuryQuery = db.selectFrom('updates').selectAll().where('type', '=', 'Injury');
  await replaceUpdates(write, injuries, await injuryQuery.execute());
}

/** Derives the injury updates again after a roster or a box score has changed. */
export async function refreshInjuries(write: Write): Promise<void> {
  const stored = await write.db.selectFrom('injuryEntries').selectAll().execute();
  if (stored.length > 0) await saveInjuries(write, stored, stored);
}
