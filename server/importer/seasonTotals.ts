import { sql, type RawBuilder, type SqlBool } from 'kysely';
import groupBy from 'lodash/groupBy';
import union from 'lodash/union';
import { SERIALS } from '@league/gameId';
import { COUNTED_STATS, type CountedStat } from '@league/season/averages';
import type { Database, GamesTable } from '@server/db/schema';
import { anyOf } from '@server/db/write/statements';
import type { GameDraft } from './gameDrafts';

type GameChange = GameDraft & { next: GamesTable | undefined };

function affectsTotals({ stored, next, affectedPlayerIds }: GameChange): boolean {
  const wasCounted = stored?.boxScoreAt?.final ?? false;
  const isCounted = next?.boxScoreAt?.final ?? false;
  if (wasCounted !== isCounted) return true;
  return isCounted && (affectedPlayerIds !== undefined || stored?.date !== next?.date);
}

function sumUnlessMissing(stat: CountedStat): RawBuilder<number | null> {
  const column = sql.ref(stat);
  return sql`case when count(${column}) = count(*) then sum(${column}) end`;
}

/** Includes the players whose lines were just deleted. */
async function findPlayerIds(db: Database, changes: GameChange[]): Promise<number[]> {
  const lines = await db
    .selectFrom('lines')
    .select('playerId')
    .distinct()
    .where('gameId', '=', anyOf(changes.map(({ id }) => id)))
    .execute();
  return union(
    lines.map(({ playerId }) => playerId),
    changes.flatMap(({ affectedPlayerIds }) => affectedPlayerIds ?? []),
  );
}

async function replaceTotals(db: Database, baseGameId: number, playerIds: number[]): Promise<void> {
  await db
    .deleteFrom('seasonTotals')
    .where('baseGameId', '=', baseGameId)
    .where('playerId', '=', anyOf(playerIds))
    .execute();

  const lastGameId = baseGameId + SERIALS - 1;
  const totals = db
    .selectFrom('lines')
    .innerJoin('games', 'games.id', 'gameId')
    .select(({ fn, lit }) => [
      lit(baseGameId).as('baseGameId'),
      'playerId',
      sql`(array_agg(team_id order by date desc, game_id desc))[1]`.as('lastTeamId'),
      fn.countAll().as('gamesPlayed'),
      fn.sum('deciseconds').as('deciseconds'),
      ...COUNTED_STATS.map((stat) => sumUnlessMissing(stat).as(stat)),
    ])
    .where('playerId', '=', anyOf(playerIds))
    // PostgreSQL does not carry a range across a join, so both tables get it.
    .where((eb) => eb.between('gameId', baseGameId, lastGameId))
    .where((eb) => eb.between('games.id', baseGameId, lastGameId))
    .where('played', '=', true)
    .where(sql<SqlBool>`(box_score_at -> 'final')::boolean`)
    .groupBy('playerId');
  await db
    .insertInto('seasonTotals')
    .columns([
      'baseGameId',
      'playerId',
      'lastTeamId',
      'gamesPlayed',
      'deciseconds',
      ...COUNTED_STATS,
    ])
    .expression(totals)
    .execute();
}

/** Sums again the seasons of the players in these games. The games and lines are already written. */
export async function refreshSeasonTotals(db: Database, changes: GameChange[]): Promise<void> {
  const changesByBaseId = groupBy(changes.filter(affectsTotals), ({ id }) => id - (id % SERIALS));
  for (const [baseGameId, seasonChanges] of Object.entries(changesByBaseId)) {
    await replaceTotals(db, Number(baseGameId), await findPlayerIds(db, seasonChanges));
  }
}
