import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import type { Database, PlayerGamesLine, TeamPoints } from '@server/db/schema';
import { anyOf } from '@server/db/write/statements';
import type { BoxLine } from '@server/feed/boxScore';
import type { Evidence } from './evidence';
import type { GameDraft } from './gameDrafts';
import { deriveGameState } from './gameState';
import { deleteLines, getStatsChangedAt, replaceLines } from './lines';
import { estimateTipTime } from './teamHistory';

/** The points that player games must add up to. Undefined unless a Final lacks a final box score. */
function getRequiredPoints(evidence: Evidence): TeamPoints | undefined {
  const game = deriveGameState({ ...evidence, playerGames: undefined });
  if (game?.status !== 'Final' || game.boxScoreAt?.final) return undefined;
  return { [game.awayTeamId]: game.awayScore, [game.homeTeamId]: game.homeScore };
}

/** Whether the game's lines are from player games, and `evidence` still allows them. */
export function keepsPlayerGames(evidence: Evidence): boolean {
  const { playerGames } = evidence;
  return playerGames !== undefined && isEqual(playerGames.teamPoints, getRequiredPoints(evidence));
}

function createBoxLines(gameId: number, lines: PlayerGamesLine[]): BoxLine[] {
  return lines.map((line, boxOrder) => ({
    ...line,
    gameId,
    boxOrder,
    position: '',
    jersey: '',
    starter: false,
    onCourt: null,
    inactiveReason: null,
    fromPlayerGames: true,
  }));
}

/** Replaces each game's lines, and any unfinished box score, with its `evidence.playerGames`. */
async function copyLines(db: Database, drafts: GameDraft[]): Promise<void> {
  if (drafts.length === 0) return;
  const gameIds = drafts.map(({ id }) => id);
  const rows = await db
    .selectFrom('playerGames')
    .select(['gameId', 'lines', 'fileTime'])
    .where('gameId', '=', anyOf(gameIds))
    .where('digest', '=', anyOf(drafts.map(({ evidence }) => evidence.playerGames!.digest)))
    .execute();
  const rowsByGame = keyBy(rows, 'gameId');

  const replacements = drafts.map((draft) => {
    const { lines, fileTime } = rowsByGame[draft.id]!;
    const tipTime = estimateTipTime(deriveGameState(draft.evidence)!);
    const statsChangedAt = getStatsChangedAt(Date.parse(fileTime), tipTime);
    return { draft, lines: createBoxLines(draft.id, lines), isFinal: true, statsChangedAt };
  });
  await replaceLines(db, replacements);
  await db.deleteFrom('boxScores').where('gameId', '=', anyOf(gameIds)).execute();
}

/** Returns the stored player games that each game can use, by game id. */
async function findSources(
  db: Database,
  drafts: GameDraft[],
): Promise<Map<number, Evidence['playerGames']>> {
  const games = drafts
    .map(({ id, evidence }) => ({ id, requiredPoints: getRequiredPoints(evidence) }))
    .filter(({ requiredPoints }) => requiredPoints);
  if (games.length === 0) return new Map();

  const rows = await db
    .selectFrom('playerGames')
    .select(['gameId', 'teamPoints', 'digest'])
    .where('gameId', '=', anyOf(games.map(({ id }) => id)))
    .execute();
  const rowsByGame = groupBy(rows, 'gameId');
  return new Map(
    games.map(({ id, requiredPoints }) => {
      const row = rowsByGame[id]?.find(({ teamPoints }) => isEqual(teamPoints, requiredPoints));
      return [id, row && { teamPoints: row.teamPoints, digest: row.digest }];
    }),
  );
}

/**
 * Gives each game the lines of the stored player games that it can use, and deletes those that it
 * no longer can. It runs on every change to a game, so the order of the files does not matter.
 */
export async function applyPlayerGames(db: Database, drafts: GameDraft[]): Promise<void> {
  const sources = await findSources(db, drafts);
  const draftsToFill: GameDraft[] = [];
  for (const draft of drafts) {
    const playerGames = sources.get(draft.id);
    if (playerGames?.digest === draft.evidence.playerGames?.digest) continue;

    if (playerGames) {
      const { lines, preGameBoxScore, ...evidence } = draft.evidence;
      draft.evidence = { ...evidence, playerGames };
      draftsToFill.push(draft);
    } else {
      draft.evidence = { ...draft.evidence, playerGames: undefined };
      const isReplacedByBoxScore = draft.evidence.lines !== undefined;
      if (!isReplacedByBoxScore) await deleteLines(db, draft);
    }
  }
  await copyLines(db, draftsToFill);
}
