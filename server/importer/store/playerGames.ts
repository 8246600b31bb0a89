import { createHash } from 'node:crypto';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';
import type { TeamPoints } from '@server/db/schema';
import { anyOf, upsert } from '@server/db/write/statements';
import type { GameLines } from '@server/feed/playerGames';
import type { SkippedRowCounts } from '@server/feed/readFeed';
import type { Evidence } from '../evidence';
import { createStoreResult, type FileImport, type StoreResult } from '../fileImport';
import { loadGameDrafts } from '../gameDrafts';
import { deriveGameState } from '../gameState';
import { recordSources } from '../itemSources';
import { saveGameDrafts } from '../saveGames';
import { isOlderThan } from '../sourceFile';

interface SummedGame extends GameLines {
  teamPoints: TeamPoints;
  digest: string;
}

function sumGame(game: GameLines): SummedGame {
  return {
    ...game,
    teamPoints: mapValues(groupBy(game.lines, 'teamId'), (lines) => sumBy(lines, 'pts')),
    digest: createHash('sha256').update(JSON.stringify(game)).digest('base64'),
  };
}

/** Omits the games for which a newer file has lines with the same points. */
async function selectCurrentGames(
  { db, file }: FileImport,
  games: SummedGame[],
): Promise<SummedGame[]> {
  const storedRows = await db
    .selectFrom('playerGames')
    .select(['gameId', 'teamPoints', 'fileTime'])
    .where('gameId', '=', anyOf(games.map(({ gameId }) => gameId)))
    .execute();
  const newerRows = storedRows.filter(({ fileTime }) => isOlderThan(file, Date.parse(fileTime)));
  const newerByGame = groupBy(newerRows, 'gameId');
  return games.filter(
    ({ gameId, teamPoints }) =>
      !newerByGame[gameId]?.some((row) => isEqual(row.teamPoints, teamPoints)),
  );
}

/** Why the rows of `game` are not its lines. Undefined if they are. */
function getSkipReason(game: SummedGame, evidence: Evidence): string | undefined {
  const { playerGames } = evidence;
  if (playerGames?.digest === game.digest) return undefined;
  if (isEqual(playerGames?.teamPoints, game.teamPoints)) return 'newer file imported';

  const state = deriveGameState(evidence);
  if (state?.status !== 'Final') return 'awaiting a result';
  const hasFinalBoxScore = !playerGames && state.boxScoreAt?.final;
  return hasFinalBoxScore ? 'final box score imported' : 'points differ from the score';
}

/** Stores every game's rows, including those that become its lines only after a later file. */
export async function storePlayerGames(write: FileImport, rows: GameLines[]): Promise<StoreResult> {
  const { db, file } = write;
  const games = rows.map(sumGame);
  const currentGames = await selectCurrentGames(write, games);
  const tableRows = currentGames.map(({ gameId, teamPoints, lines, digest }) => ({
    gameId,
    teamPoints: JSON.stringify(teamPoints),
    lines: JSON.stringify(lines),
    digest,
    fileTime: new Date(file.time).toISOString(),
  }));
  await upsert(db, 'playerGames', ['gameId', 'teamPoints'], tableRows);

  const gameIds = games.map(({ gameId }) => gameId);
  const drafts = await loadGameDrafts(db, gameIds);
  await saveGameDrafts(write, drafts);
  await recordSources(
    write,
    gameIds.map((id) => `game:${id}` as const),
  );

  const skippedRowCounts: SkippedRowCounts = {};
  for (const game of games) {
    const reason = getSkipReason(game, drafts.get(game.gameId)!.evidence);
    if (reason) skippedRowCounts[reason] = (skippedRowCounts[reason] ?? 0) + game.lines.length;
  }
  return { ...createStoreResult(games.length, currentGames.length), skippedRowCounts };
}
