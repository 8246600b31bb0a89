import { MINUTE } from '@league/calendar';
import { getNecessity, getSeriesGameIds } from '@league/series';
import type { LeagueFile, LeagueGame } from './feed';
import type { InjuryRow } from './files/csv';
import { gameFiles, postponementFile, type PostponementText } from './files/json';
import { actionsBy, tipOf } from './timeline';

/** Teams must name their starters this long before the listed tip. */
export const PREGAME_LEAD_MS = 30 * MINUTE;

/** A game that is known to the end, and published action by action as its time comes. */
export interface Broadcast {
  game: LeagueGame;
  /** How many of its actions are published. */
  actionCount: number;
  hasBoxScore: boolean;
  postponed: boolean;
}

export interface LiveLeague {
  broadcasts: Broadcast[];
  /** How long before each listed tip the pre-game box score is published. */
  pregameLeadMs: number;
  injuries: InjuryRow[];
  /** Files that wait for the importer, oldest first. */
  outbox: LeagueFile[];
}

export function createBroadcast(game: LeagueGame): Broadcast {
  return { game, actionCount: 0, hasBoxScore: false, postponed: false };
}

/** Whether the game has anything left to play. */
function isOpen({ game, actionCount, postponed }: Broadcast): boolean {
  return !postponed && actionCount < game.actions.length;
}

/** Whether the game is outside the playoffs, or the published results of its series require it. */
function isCertain({ box }: LeagueGame, broadcasts: readonly Broadcast[]): boolean {
  const seriesIds = getSeriesGameIds(Number(box.gameId));
  if (seriesIds.length === 0) return true;
  const finals = broadcasts
    .filter(({ game, actionCount }) => actionCount === game.actions.length)
    .map(({ game }) => game.box)
    .filter(({ gameId }) => seriesIds.includes(Number(gameId)))
    .map(({ awayTeam, homeTeam }) => ({
      status: 'Final' as const,
      awayTeamId: awayTeam.teamId,
      homeTeamId: homeTeam.teamId,
      awayScore: awayTeam.score,
      homeScore: homeTeam.score,
    }));
  return getNecessity(Number(box.gameId), finals) === 'certain';
}

export function isPlayable(broadcast: Broadcast, { broadcasts }: LiveLeague): boolean {
  return isOpen(broadcast) && isCertain(broadcast.game, broadcasts);
}

/** Queues the files of every game that has a new box score at `now`. */
export function advance(league: LiveLeague, now: number): void {
  const { broadcasts, pregameLeadMs, outbox } = league;
  for (const broadcast of broadcasts) {
    if (!isPlayable(broadcast, league)) continue;
    const dueCount = actionsBy(broadcast.game, now);
    const isPregameBoxDue = !broadcast.hasBoxScore && now >= tipOf(broadcast.game) - pregameLeadMs;
    if (dueCount > broadcast.actionCount || isPregameBoxDue) {
      broadcast.actionCount = dueCount;
      broadcast.hasBoxScore = true;
      outbox.push(...gameFiles(broadcast.game, dueCount));
    }
  }
}

export function postpone(
  { outbox }: LiveLeague,
  broadcast: Broadcast,
  statusText: PostponementText = 'PPD',
): void {
  broadcast.postponed = true;
  outbox.push(postponementFile(broadcast.game, broadcast.actionCount, statusText));
}
