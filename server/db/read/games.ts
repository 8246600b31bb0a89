import { sql, type SqlBool } from 'kysely';
import { MILESTONES } from '@league/badges';
import type { Badge } from '@league/model';
import type { GamesReply } from '@league/replies';
import { dateTopic } from '../changes';
import type { GamesTable } from '../schema';
import { anyOf } from '../write/statements';
import { toBadges, toGame } from './rows';
import type { Snapshot } from './snapshot';
import { readVersion, type Version } from './version';

async function readMilestones(snapshot: Snapshot, gameIds: number[]): Promise<Badge[]> {
  if (gameIds.length === 0) return [];
  const lines = await snapshot
    .selectFrom('lines')
    .selectAll()
    .where('gameId', '=', anyOf(gameIds))
    .where((eb) =>
      eb.or([
        sql<SqlBool>`career_highs <> '{}'`,
        ...MILESTONES.map(({ column, bigNight }) => eb(column, '>=', bigNight)),
      ]),
    )
    .orderBy('gameId')
    .orderBy('boxOrder')
    .execute();
  return lines.flatMap(toBadges).filter(({ kind }) => kind === 'Milestone');
}

export async function buildGamesReply(
  snapshot: Snapshot,
  rows: GamesTable[],
  version: Version,
): Promise<GamesReply> {
  const gameIds = rows.map(({ id }) => id);
  const milestones = await readMilestones(snapshot, gameIds);
  return { ...version, games: rows.map(toGame), milestones };
}

export async function readGames(snapshot: Snapshot, dates: string[]): Promise<GamesReply> {
  const rows = await snapshot
    .selectFrom('games')
    .selectAll()
    .where('date', 'in', dates)
    .orderBy('date')
    .orderBy('tipTime')
    .orderBy('id')
    .execute();
  return buildGamesReply(snapshot, rows, await readVersion(snapshot, dates.map(dateTopic)));
}
