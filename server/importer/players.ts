import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import maxBy from 'lodash/maxBy';
import reject from 'lodash/reject';
import uniq from 'lodash/uniq';
import { addDays, leagueDate } from '@league/calendar';
import type { Player } from '@league/model';
import { TEAMS } from '@league/teams';
import { teamTopic } from '@server/db/changes';
import type { Database, PlayersTable, RosterEntriesTable } from '@server/db/schema';
import { anyOf, upsert } from '@server/db/write/statements';
import type { Write } from '@server/db/write/transaction';
import { refreshInjuries } from './injuries';
import { estimateTipTime } from './teamHistory';
import { refreshTrades } from './trades';
import { linkNewsToPlayers, unlinkUpdatesFromPlayers } from './updates';

const SERVED_FIELDS = [
  'firstName',
  'lastName',
  'position',
  'jersey',
  'teamId',
  'onRoster',
] as const;
const TEAM_IDS = TEAMS.map(({ id }) => id);

/** A player as a game's line had him at `seenAt`. */
interface Appearance extends Player {
  fromPlayerGames: boolean;
  seenAt: number;
}

/**
 * Returns each player's latest line from a box score, and his latest from player games. Omits lines
 * for All-Star sides and guest clubs, which move nobody.
 */
async function queryLatestLines(
  db: Database,
  playerIds: number[],
  firstDate = '-infinity',
): Promise<Appearance[]> {
  const lines = await db
    .selectFrom('lines')
    .innerJoin('games', 'games.id', 'gameId')
    .distinctOn(['playerId', 'fromPlayerGames'])
    .select(['playerId as id', 'firstName', 'lastName', 'position', 'jersey', 'teamId'])
    .select(['fromPlayerGames', 'date', 'tipTime'])
    .where('playerId', '=', anyOf(playerIds))
    .where('teamId', '=', anyOf(TEAM_IDS))
    .where('date', '>=', firstDate)
    .orderBy('playerId')
    .orderBy('fromPlayerGames')
    .orderBy('date', 'desc')
    .orderBy('gameId', 'desc')
    .execute();
  return lines.map(({ date, tipTime, ...player }) => ({
    ...player,
    seenAt: estimateTipTime({ date, tipTime }),
  }));
}

/** By player id. Reads a whole career only for a player with no box score since yesterday. */
async function loadLatestLines(
  { db, at }: Write,
  playerIds: number[],
): Promise<Record<number, Appearance[]>> {
  const yesterday = addDays(leagueDate(Date.parse(at)), -1);
  const recentLines = await queryLatestLines(db, playerIds, yesterday);
  const otherIds = difference(playerIds, map(reject(recentLines, 'fromPlayerGames'), 'id'));
  const careerLines = otherIds.length > 0 ? await queryLatestLines(db, otherIds) : [];
  return { ...groupBy(recentLines, 'id'), ...groupBy(careerLines, 'id') };
}

/** Returns the file time of each team's current roster, by the team's `roster:` item. */
async function loadRosterTimes(db: Database): Promise<Map<string, number>> {
  const rosters = await db
    .selectFrom('itemSources')
    .select(({ fn }) => ['item', fn.max('fileTime').as('fileTime')])
    .where('item', '=', anyOf(TEAM_IDS.map((id) => `roster:${id}` as const)))
    .groupBy('item')
    .execute();
  return new Map(rosters.map(({ item, fileTime }) => [item, Date.parse(fileTime)]));
}

/**
 * The later of a roster and a game gives the team and jersey, and a roster gives everything else.
 * Player games have no jersey or position, so they give only the team of a player already known.
 */
function derivePlayer(
  entry: RosterEntriesTable | undefined,
  lines: Appearance[],
  rosterTimes: Map<string, number>,
): PlayersTable | undefined {
  const listing = entry && { ...entry, seenAt: Date.parse(entry.fileTime) };
  const latest = maxBy([listing, ...lines], 'seenAt');
  if (!latest) return undefined;

  const boxScoreLine = lines.find(({ fromPlayerGames }) => !fromPlayerGames);
  const { id, teamId, seenAt } = latest;
  const { jersey } = maxBy([listing, boxScoreLine], 'seenAt') ?? latest;
  const { firstName, lastName, position } = entry ?? boxScoreLine ?? latest;
  const { highPts = null, highReb = null, highAst = null } = entry ?? {};
  const onRoster = seenAt >= (rosterTimes.get(`roster:${teamId}`) ?? 0);
  return { id, firstName, lastName, position, jersey, teamId, onRoster, highPts, highReb, highAst };
}

/** Derives these players again from their roster entries and lines. One with neither is deleted. */
async function refreshPlayerRows(write: Write, playerIds: number[]): Promise<void> {
  const { db, changedTopics } = write;
  const ids = uniq(playerIds);
  const playerQuery = db.selectFrom('players').selectAll().where('id', '=', anyOf(ids));
  const entryQuery = db.selectFrom('rosterEntries').selectAll().where('id', '=', anyOf(ids));
  const storedPlayers = keyBy(await playerQuery.execute(), 'id');
  // `keyBy` keeps the last entry of each player.
  const latestEntries = keyBy(
    await entryQuery.orderBy('fileTime').orderBy('importedAt').execute(),
    'id',
  );
  const latestLines = await loadLatestLines(write, ids);
  const rosterTimes = await loadRosterTimes(db);

  const changes = ids
    .map((id) => {
      const next = derivePlayer(latestEntries[id], latestLines[id] ?? [], rosterTimes);
      return { id, stored: storedPlayers[id], next };
    })
    .filter(({ stored, next }) => !isEqual(stored, next));
  if (changes.length === 0) return;

  const deletedIds = changes.filter(({ next }) => !next).map(({ id }) => id);
  await unlinkUpdatesFromPlayers(write, deletedIds);
  await db.deleteFrom('players').where('id', '=', anyOf(deletedIds)).execute();
  await upsert(
    db,
    'players',
    ['id'],
    changes.flatMap(({ next }) => next ?? []),
  );
  await linkNewsToPlayers(write);

  for (const { stored, next } of changes) {
    if (SERVED_FIELDS.every((field) => stored?.[field] === next?.[field])) continue;
    changedTopics.add('players').add('teams');
    if (stored) changedTopics.add(teamTopic(stored.teamId));
    if (next) changedTopics.add(teamTopic(next.teamId));
  }
}

/** Derives again everything that depends on these players' roster entries and lines. */
export async function refreshPlayers(write: Write, playerIds: number[]): Promise<void> {
  if (playerIds.length === 0) return;
  await refreshPlayerRows(write, playerIds);
  await refreshTrades(write, playerIds);
  await refreshInjuries(write);
}
