import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import { HOUR } from '../calendar';
import { estimateTipTime, getEarliestEndTime } from '../endTime';
import { hasTippedOff, involvesAny, isInPlay } from '../game';
import type { Game } from '../model';

/** A game still listed as Scheduled this long after its tip was never reported on. */
const OVERDUE = 12 * HOUR;
/** A player's page shows a Final for this long after its end, and then the next game. */
const RECENT_FINAL_AGE = 12 * HOUR;

export interface Following {
  /** The player's team now. */
  teamId: number;
  /** His team when the tracker was made. */
  firstTeamId: number;
  madeAt: number;
  /** Whether a game's box score names him, if it is known. */
  isListed(gameId: number): boolean | undefined;
}

function isHis(game: Game, { teamId, firstTeamId, isListed }: Following): boolean {
  if (!involvesAny(game, [teamId, firstTeamId])) return false;
  if (teamId === firstTeamId) return true;
  // He was traded, and only a box score can tell on which side of the trade a final fell.
  return isListed(game.id) ?? (game.status === 'Final' || involvesAny(game, [teamId]));
}

/** His game in play; else his latest final, if it ended after the tracker was made; else his next. */
export function followedGame(games: Game[], following: Following, now: number): Game | undefined {
  const playerGames = games.filter((game) => isHis(game, following));
  // Tip time sorts before status, so a game stuck at Live does not hide later games.
  const latest = sortBy(playerGames.filter(hasTippedOff), estimateTipTime, isInPlay).at(-1);
  if (latest && (isInPlay(latest) || getEarliestEndTime(latest) > following.madeAt)) return latest;
  const upcoming = playerGames.filter(
    (game) => game.status === 'Scheduled' && estimateTipTime(game) > now - OVERDUE,
  );
  return minBy(upcoming, estimateTipTime);
}

/** The game that a player's page shows: that of a tracker made `RECENT_FINAL_AGE` ago. */
export function getCurrentGame(games: Game[], teamId: number, now: number): Game | undefined {
  const madeAt = now - RECENT_FINAL_AGE;
  return followedGame(
    games,
    { teamId, firstTeamId: teamId, madeAt, isListed: () => undefined },
    now,
  );
}
