import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import sumBy from 'lodash/sumBy';
import { periodSeconds, REGULATION_PERIODS } from '@league/clock';
import type { Database, PlayerGamesLine, TeamPoints } from '@server/db/schema';
import { anyOf } from '@server/db/write/statements';
import type { BoxLine } from '@server/feed/boxScore';
import type { Evidence, PlayerGamesSource } from './evidence';
import type { GameDraft } from './gameDrafts';
import { deriveGameState } from './gameState';
import { deleteLines, getStatsChangedAt, replaceLines, type LinesReplacement } from './lines';
import { estimateTipTime } from './teamHistory';

const PLAYERS_ON_COURT = 10;

/** By game id. */
type Sources = Map<number, PlayerGamesSource | undefined>;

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

/** A result does not say whether its game had overtime, but pace depends on it. */
function countPeriods(lines: PlayerGamesLine[]): number {
  const gameSeconds = sumBy(lines, 'deciseconds') / 10 / PLAYERS_ON_COURT;
  const overtimeSeconds = Math.max(0, gameSeconds - REGULATION_PERIODS * periodSeconds(1));
  return REGULATION_PERIODS + Math.round(overtimeSeconds / periodSeconds(REGULATION_PERIODS + 1));
}

/** Replaces each game's lines, and any unfinished box score, with the lines of its source. */
async function copyLines(db: Database, drafts: GameDraft[], sources: Sources): Promise<void> {
  if (drafts.length === 0) return;
  const gameIds = drafts.map(({ id }) => id);
  const rows = await db
    .selectFrom('playerGames')
    .selectAll()
    .where('gameId', '=', anyOf(gameIds))
    .where('digest', '=', anyOf(gameIds.map((id) => sources.get(id)!.digest)))
    .execute();
  const rowsByGame = keyBy(rows, 'gameId');

  const replacements: LinesReplacement[] = [];
  for (const draft of drafts) {
    const { teamPoints, digest, lines, fileTime } = rowsByGame[draft.id]!;
    const playerGames = { teamPoints, digest, periodCount: countPeriods(lines) };
    draft.evidence = {
      ...draft.evidence,
      lines: undefined,
      preGameBoxScore: undefined,
      playerGames,
    };

    const tipTime = estimateTipTime(deriveGameState(draft.evidence)!);
    const statsChangedAt = getStatsChangedAt(Date.parse(fileTime), tipTime);
    replacements.push({
      draft,
      lines: createBoxLines(draft.id, lines),
      isFinal: true,
      statsChangedAt,
    });
  }
  await replaceLines(db, replacements);
  await db.deleteFrom('boxScores').where('gameId', '=', anyOf(gameIds)).execute();
}

/** Returns the stored player games that each game can use. */
async function findSources(db: Database, drafts: GameDraft[]): Promise<Sources> {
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
      return [id, row];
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
    const source = sources.get(draft.id);
    if (source?.digest === draft.evidence.playerGames?.digest) continue;

    if (source) {
      draftsToFill.push(draft);
    } else {
      draft.evidence = { ...draft.evidence, playerGames: undefined };
      const isReplacedByBoxScore = draft.evidence.lines !== undefined;
      if (!isReplacedByBoxScore) await deleteLines(db, draft);
    }
  }
  await copyLines(db, draftsToFill, sources);
}
