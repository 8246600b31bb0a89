import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import map from 'lodash/map';
import uniq from 'lodash/uniq';
import { gameTypeOf } from '@league/gameId';
import type { Database, Tables } from '@server/db/schema';
import { touchGames } from '@server/db/write/gameChanges';
import { anyOf } from '@server/db/write/statements';
import type { Write } from '@server/db/write/transaction';
import type { GameDraft } from './gameDrafts';

const STATS = [
  { stat: 'PTS', value: 'pts', high: 'highPts' },
  { stat: 'REB', value: 'reb', high: 'highReb' },
  { stat: 'AST', value: 'ast', high: 'highAst' },
] as const;

function countsTowardCareer({ gameId, played }: { gameId: number; played: boolean }): boolean {
  const gameType = gameTypeOf(gameId);
  return played && gameType !== 'Preseason' && gameType !== 'AllStar';
}

/** An unmarked line within the imported highs is no career high, and prevents none. */
function isContender(eb: ExpressionBuilder<Tables, 'lines' | 'players'>): Expression<SqlBool> {
  return eb.or([
    ...STATS.map(({ value, high }) =>
      eb(high, 'is not', null).and(value, '>', eb.ref(high).$notNull()),
    ),
    eb(eb.fn('cardinality', ['careerHighs']), '>', 0),
  ]);
}

/**
 * Returns the players whose changed line is a contender or was deleted. It reads only the lines of
 * `drafts`, whereas a review reads whole careers.
 */
export async function findPlayersToReview(db: Database, drafts: GameDraft[]): Promise<number[]> {
  const changedDrafts = drafts.filter(({ affectedPlayerIds }) => affectedPlayerIds?.length);
  if (changedDrafts.length === 0) return [];
  const ordinaryLines = await db
    .selectFrom('lines')
    .innerJoin('players', 'players.id', 'playerId')
    .select(['gameId', 'playerId'])
    .where('gameId', '=', anyOf(map(changedDrafts, 'id')))
    .where((eb) => eb.not(isContender(eb)))
    .execute();
  const ordinaryLinesByGame = groupBy(ordinaryLines, 'gameId');
  return uniq(
    changedDrafts.flatMap(({ id, affectedPlayerIds }) =>
      difference(affectedPlayerIds, map(ordinaryLinesByGame[id], 'playerId')),
    ),
  );
}

/**
 * Marks these players' lines that beat an imported high and every earlier game. An old game or a
 * new high can take the mark from a later game, which then gets a new revision.
 */
export async function reviewCareerHighs(write: Write, playerIds: number[]): Promise<void> {
  if (playerIds.length === 0) return;
  const contenders = await write.db
    .selectFrom('players')
    .innerJoin('lines', 'lines.playerId', 'players.id')
    .innerJoin('games', 'games.id', 'lines.gameId')
    .select(['gameId', 'playerId', 'played', 'careerHighs'])
    .select(STATS.flatMap(({ value, high }) => [value, high]))
    .where('players.id', '=', anyOf(playerIds))
    .where('lines.playerId', '=', anyOf(playerIds))
    .where(isContender)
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
