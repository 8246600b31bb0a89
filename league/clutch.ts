import { isInLastMinutes, type GameTime } from './clock';
import { homeMargin, leader } from './game';
import type { Score, Side } from './model';

const CLUTCH_MINUTES = 5;
const CLUTCH_MARGIN = 5;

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
    const wasClose = Math.abs(homeMargin(before)) <= CLUTCH_MARGIN;
    const leading = leader(play);
    const swing = {
      scored,
      lateAndClose: scored && wasClose && isInLastMinutes(play, CLUTCH_MINUTES),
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
