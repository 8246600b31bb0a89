import compact from 'lodash/compact';
import keyBy from 'lodash/keyBy';
import { formatGameId } from '@league/gameId';
import { teamById } from '@league/teams';
import { anyOf } from '@server/db/write/statements';
import { BadFile } from '@server/feed/badFile';
import type { ResultRow } from '@server/feed/results';
import type { Evidence, Result } from '../evidence';
import type { FileImport, StoreResult } from '../fileImport';
import { rejectFutureRows } from '../futureDates';
import { updateGames } from '../games';
import { hasSameTeams, isResultOverruled } from '../gameState';
import { isOlderThan } from '../sourceFile';

interface GameResult extends Result {
  gameId: number;
  row: number;
}

const getTeamCode = (teamId: number): string => teamById(teamId)?.abbreviation ?? 'a guest';

function swapSides(result: GameResult): GameResult {
  return {
    ...result,
    homeTeamId: result.awayTeamId,
    awayTeamId: result.homeTeamId,
    homeScore: result.awayScore,
    awayScore: result.homeScore,
  };
}

/** A row with no known home team takes it from the stored game, or is omitted if there is none. */
async function createResults({ db, file }: FileImport, rows: ResultRow[]): Promise<GameResult[]> {
  const neutralSiteIds = rows.filter((row) => row.isHomeUnknown).map((row) => row.game_id);
  const query = db
    .selectFrom('games')
    .select(['id', 'homeTeamId'])
    .where('id', '=', anyOf(neutralSiteIds));
  const storedGames = keyBy(await query.execute(), 'id');

  return rows.flatMap((row) => {
    const result = {
      gameId: row.game_id,
      row: row.row,
      date: row.date,
      homeTeamId: row.home,
      awayTeamId: row.away,
      homeScore: row.home_score,
      awayScore: row.away_score,
      fileTime: file.time,
    };
    if (!row.isHomeUnknown) return result;
    const stored = storedGames[row.game_id];
    if (!stored) return [];
    return stored.homeTeamId === row.away ? swapSides(result) : result;
  });
}

/** Guards against a mistyped id. The same teams the other way round are a relocated game. */
function rejectOtherTeams(result: GameResult, { reports, postponement }: Evidence): void {
  const listings = compact([...reports, postponement]).map(({ listing }) => listing);
  const isListed = listings.some(
    (listing) => hasSameTeams(listing, result) || hasSameTeams(listing, swapSides(result)),
  );
  if (!listings[0] || isListed) return;
  const teams = `${getTeamCode(listings[0].awayTeamId)} at ${getTeamCode(listings[0].homeTeamId)}`;
  throw new BadFile(`the league lists game ${formatGameId(result.gameId)} as ${teams}`, result.row);
}

export async function storeResults(write: FileImport, rows: ResultRow[]): Promise<StoreResult> {
  rejectFutureRows(write.file, rows, ({ date }) => date);
  const results = await createResults(write, rows);

  const storeResult = await updateGames(write, results, ({ evidence }, gameResult) => {
    rejectOtherTeams(gameResult, evidence);
    const { gameId, row, ...result } = gameResult;
    const isReplaced = evidence.result && isOlderThan(write.file, evidence.result.fileTime);
    return isReplaced || isResultOverruled(result, evidence) ? undefined : { ...evidence, result };
  });

  // Such a game comes from team games, which have a row for each team.
  const skippedCount = 2 * (rows.length - results.length);
  if (skippedCount === 0) return storeResult;
  return { ...storeResult, skippedRowCounts: { 'no known home team': skippedCount } };
}
