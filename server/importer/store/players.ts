import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import uniq from 'lodash/uniq';
import { teamById } from '@league/teams';
import { teamTopic } from '@server/db/changes';
import type { PlayersTable } from '@server/db/schema';
import { anyOf, upsert } from '@server/db/write/statements';
import type { Write } from '@server/db/write/transaction';
import type { BoxScore } from '@server/feed/boxScore';
import type { RosterRow } from '@server/feed/rosters';
import { reviewCareerHighs } from '../careerHighs';
import { linkUpdatesToPlayers } from './updates';

const SHOWN = ['firstName', 'lastName', 'position', 'jersey', 'teamId', 'onRoster'] as const;
const NO_HIGHS = { highPts: null, highReb: null, highAst: null };

async function savePlayers(
  { db, changedTopics }: Write,
  players: PlayersTable[],
  stored: Record<number, PlayersTable>,
): Promise<void> {
  const changed = players.filter((player) => !isEqual(player, stored[player.id]));
  await upsert(db, 'players', ['id'], changed);
  for (const player of changed) {
    const old = stored[player.id];
    if (SHOWN.every((field) => player[field] === old?.[field])) continue;
    changedTopics.add('players').add(teamTopic(player.teamId));
    if (old) changedTopics.add(teamTopic(old.teamId));
  }
}

/** A box score puts its players on their teams, unless a roster or a game since says otherwise. */
export async function storeBoxPlayers(write: Write, { lines, tipTime }: BoxScore): Promise<void> {
  const { db } = write;
  const ids = anyOf(lines.map(({ playerId }) => playerId));
  const known = await db.selectFrom('players').selectAll().where('id', '=', ids).execute();
  const stored = keyBy(known, 'id');
  const rosters = keyBy(await db.selectFrom('rosterImports').selectAll().execute(), 'teamId');

  const players = lines.flatMap(({ playerId: id, teamId, jersey, ...line }) => {
    const old = stored[id];
    // Playing for an All-Star side or a guest club moves nobody.
    if (!teamById(teamId) || (old && old.teamAsOf > tipTime)) return [];
    const { firstName, lastName, position } = old?.namedByRoster ? old : line;
    const onRoster = tipTime > (rosters[teamId]?.importedAt ?? '');
    const seen = { id, firstName, lastName, position, jersey, teamId, onRoster, teamAsOf: tipTime };
    return { namedByRoster: false, ...NO_HIGHS, ...old, ...seen };
  });
  await savePlayers(write, players, stored);
}

/** Replaces the roster of each team that the file names. */
export async function storeRosters(write: Write, rows: RosterRow[]): Promise<void> {
  const { db, at } = write;
  const stored = keyBy(await db.selectFrom('players').selectAll().execute(), 'id');

  const listed = rows.map((row): PlayersTable => {
    // A file without a column of highs keeps those already imported.
    const old = stored[row.player_id] ?? NO_HIGHS;
    const { high_pts = old.highPts, high_reb = old.highReb, high_ast = old.highAst } = row;
    return {
      id: row.player_id,
      firstName: row.first_name,
      lastName: row.last_name,
      position: row.position,
      jersey: row.jersey,
      teamId: row.team,
      onRoster: true,
      teamAsOf: at,
      namedByRoster: true,
      highPts: high_pts,
      highReb: high_reb,
      highAst: high_ast,
    };
  });
  const teamIds = uniq(rows.map(({ team }) => team));
  const listedIds = new Set(listed.map(({ id }) => id));
  const dropped = Object.values(stored)
    .filter(({ id, teamId }) => teamIds.includes(teamId) && !listedIds.has(id))
    .map((player) => ({ ...player, onRoster: false }));

  await savePlayers(write, [...listed, ...dropped], stored);
  const imports = teamIds.map((teamId) => ({ teamId, importedAt: at }));
  await upsert(db, 'rosterImports', ['teamId'], imports);
  await reviewCareerHighs(write, [...listedIds]);
  await linkUpdatesToPlayers(write);
}
