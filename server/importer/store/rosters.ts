import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import type { Database, RosterEntriesTable } from '@server/db/schema';
import { anyOf, upsert } from '@server/db/write/statements';
import type { RosterRow } from '@server/feed/rosters';
import { reviewCareerHighs } from '../careerHighs';
import { refreshDerivedUpdates } from '../derivedUpdates';
import { createStoreResult, type FileImport, type StoreResult } from '../fileImport';
import { selectCurrentRows } from '../itemSources';
import { refreshPlayers } from '../players';

const NO_HIGHS = { highPts: null, highReb: null, highAst: null };

/** Returns the entries of an outdated roster that would remain had it been imported in time order. */
async function selectFormerPlayers(
  db: Database,
  entries: RosterEntriesTable[],
): Promise<RosterEntriesTable[]> {
  const playerIds = entries.map(({ id }) => id);
  const stored = await db
    .selectFrom('rosterEntries')
    .selectAll()
    .where('id', '=', anyOf(playerIds))
    .execute();
  const storedByPlayer = groupBy(stored, 'id');
  return entries.filter(
    ({ id, teamId, fileTime }) =>
      !storedByPlayer[id]?.some((other) => other.teamId === teamId && other.fileTime >= fileTime),
  );
}

/** Replaces the roster of each team that the file names, unless a newer file gave it. */
export async function storeRosters(write: FileImport, allRows: RosterRow[]): Promise<StoreResult> {
  const { db, file, at: importedAt } = write;
  const fileTime = new Date(file.time).toISOString();
  const rows = await selectCurrentRows(write, allRows, ({ team }) => `roster:${team}`);
  const teamIds = rows.map(({ team }) => team);
  const players = await db.selectFrom('players').selectAll().execute();
  const playersById = keyBy(players, 'id');

  const allEntries = allRows.map((row): RosterEntriesTable => {
    // A file without a column of highs keeps those already imported.
    const stored = playersById[row.player_id] ?? NO_HIGHS;
    const { high_pts = stored.highPts, high_reb = stored.highReb, high_ast = stored.highAst } = row;
    return {
      id: row.player_id,
      firstName: row.first_name,
      lastName: row.last_name,
      position: row.position,
      jersey: row.jersey,
      teamId: row.team,
      highPts: high_pts,
      highReb: high_reb,
      highAst: high_ast,
      fileTime,
      importedAt,
    };
  });

  const [currentEntries, outdatedEntries] = partition(allEntries, ({ teamId }) =>
    teamIds.includes(teamId),
  );
  const entries = [...currentEntries, ...(await selectFormerPlayers(db, outdatedEntries))];

  // Earlier entries stay, as the record of former players. Later ones are being overruled.
  const deletedEntries = await db
    .deleteFrom('rosterEntries')
    .where('teamId', '=', anyOf(teamIds))
    .where('fileTime', '>=', fileTime)
    .returning('id')
    .execute();
  await upsert(db, 'rosterEntries', ['id', 'teamId'], entries);

  const teamPlayers = players.filter(({ teamId }) => teamIds.includes(teamId));
  const playerIds = [...entries, ...deletedEntries, ...teamPlayers].map(({ id }) => id);
  await refreshPlayers(write, playerIds);
  await reviewCareerHighs(write, playerIds);
  await refreshDerivedUpdates(write);
  return createStoreResult(allRows.length, rows.length);
}
