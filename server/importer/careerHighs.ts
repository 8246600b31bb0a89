import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import { gameTypeOf } from '@league/gameId';
import { touchGames } from '@server/db/write/gameChanges';
import { anyOf } from '@server/db/write/statements';
import type { Write } from '@server/db/write/transaction';

const STATS = [
  { stat: 'PTS', value: 'pts', high: 'highPts' },
  { stat: 'REB', value: 'reb', high: 'highReb' },
  { stat: 'AST', value: 'ast', high: 'highAst' },
] as const;

function countsTowardCareer({ gameId, played }: { gameId: number; played: boolean }): boolean {
  const gameType = gameTypeOf(gameId);
  return played && gameType !== 'Preseason' && gameType !== 'AllStar';
}

/**
 * Marks these players' lines that beat an imported high and every earlier game. An old game or a
 * new high can take the mark from a later game, which then gets a new revision.
 */
export async function reviewCareerHighs(write: Write, playerIds: number[]): Promise<void> {
  if (playerIds.length === 0) return;
  // A line within the imported highs neither is a career high nor stands in the way of one.
  const contenders = await write.db
    .selectFrom('players')
    .innerJoin('lines', 'lines.playerId', 'players.id')
    .innerJoin('games', 'games.id', 'lines.gameId')
    .select(['gameId', 'playerId', 'played', 'careerHighs'])
    .select(STATS.flatMap(({ value, high }) => [value, high]))
    .where('players.id', '=', anyOf(playerIds))
    .where('lines.playerId', '=', anyOf(playerIds))
    .where((eb) =>
      eb.or([
        ...STATS.map(({ value, high }) => eb(value, '>', eb.ref(high).$notNull())),
        eb(eb.fn('cardinality', ['careerHighs']), '>', 0),
      ]),
    )
    .orderBy('games.date')
    .orderBy('games.id')
    .execute();

  const changed = Object.values(groupBy(contenders, 'playerId')).flatMap((career) =>
    career.flatMap((line, index) => {
      const earlier = career.slice(0, index).filter(countsTowardCareer);
      const careerHighs = STATS.filter(({ value, high }) => {
        const toBeat = Math.max(line[high] ?? Infinity, ...earlier.map((game) => game[value]));
        return countsTowardCareer(line) && line[value] > toBeat;
      }).map(({ stat }) => stat);
      return isEqual(careerHighs, line.careerHighs) ? [] : { ...line, careerHighs };
    }),
  );

  for (const { gameId, playerId, careerHighs } of changed) {
    const lines = write.db.updateTable('lines').set({ careerHighs });
    await lines.where('gameId', '=', gameId).where('playerId', '=', playerId).execute();
  }
  const gameIds = changed.map(({ gameId }) => gameId);
  await touchGames(write, gameIds);
}
