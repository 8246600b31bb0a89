import { clockSeconds, isInLastMinutes, type GameTime } from './clock';
import { homeMargin, leader } from './game';
import type { Game, Score, Side } from './model';

interface ClutchLimits {
  margin: number;
  minutes: number;
}

export const CLUTCH_LIMITS = { margin: 5, minutes: 5 } as const;

/** Whether `score` is within `margin` points in the last `minutes` of Q4 or an overtime. */
export function isLateAndClose(
  time: GameTime,
  score: Score,
  { margin, minutes }: ClutchLimits = CLUTCH_LIMITS,
): boolean {
  return isInLastMinutes(time, minutes) && Math.abs(homeMargin(score)) <= margin;
}

/** Whether `game` is late, close and undecided. At 0:00 only a tie is undecided. */
export function isInClutchTime(game: Game): boolean {
  const isUndecided = clockSeconds(game.clock) > 0 || leader(game) === null;
  return game.status === 'Live' && isUndecided && isLateAndClose(game, game);
}

/** What one play did to the contest. */
export interface Swing {
  scored: boolean;
  lateAndClose: boolean;
  tie: boolean;
  leadChange: boolean;
}

/** The swing of each play, given a game's plays from the tip, oldest first. */
export function swingsOf(plays: readonly (GameTime & Score)[]): Swing[] {
  let before: Score = { homeScore: 0, awayScore: 0 };
  let lastLeader: Side | null = null;

  return plays.map((play) => {
    const scored = play.homeScore > before.homeScore || play.awayScore > before.awayScore;
    const leading = leader(play);
    const swing = {
      scored,
      lateAndClose: scored && isLateAndClose(play, before),
      tie: scored && leading === null,
      leadChange: scored && leading !== null && lastLeader !== null && leading !== lastLeader,
    };
    before = play;
    lastLeader = leading ?? lastLeader;
    return swing;
  });
}

export function isClutch({ lateAndClose, tie, leadChange }: Swing): boolean {
  return lateAndClose || tie || leadChange;
}
