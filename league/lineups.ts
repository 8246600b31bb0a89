import union from 'lodash/union';
import without from 'lodash/without';
import { elapsedSeconds } from './clock';
import type { PlayerGameLine } from './model';
import { getPointsScored, isSubstitution, type PlayAction } from './plays';

export type RosterEntry = Pick<PlayerGameLine, 'playerId' | 'teamId' | 'starter'>;

/** The game time between two substitutions of one team. */
export interface LineupSpan {
  /** Not always five: each player in or out is a play of its own, and starts a span. */
  playerIds: number[];
  startSeconds: number;
  endSeconds: number;
  plusMinus: number;
}

/** Returns the spans of `teamId` in order, given a game's plays from the tip, oldest first. */
export function getLineupSpans(
  teamId: number,
  roster: readonly RosterEntry[],
  plays: readonly PlayAction[],
): LineupSpan[] {
  const starterIds = roster
    .filter((entry) => entry.teamId === teamId && entry.starter)
    .map(({ playerId }) => playerId);
  let current: LineupSpan = { playerIds: starterIds, startSeconds: 0, endSeconds: 0, plusMinus: 0 };
  const spans = [current];
  // A free throw counts for the lineup at its foul. A technical can fall between the two.
  const spanAtFoul = { personal: current, technical: current };

  for (const play of plays) {
    const seconds = elapsedSeconds(play);
    current.endSeconds = seconds;

    const foulKind = play.subType === 'technical' ? 'technical' : 'personal';
    if (play.type === 'foul') spanAtFoul[foulKind] = current;
    const scoringSpan = play.type === 'freethrow' ? spanAtFoul[foulKind] : current;
    const points = getPointsScored(play);
    scoringSpan.plusMinus += play.teamId === teamId ? points : -points;

    if (isSubstitution(play) && play.teamId === teamId && play.playerId !== undefined) {
      const playerIds =
        play.subType === 'in'
          ? union(current.playerIds, [play.playerId])
          : without(current.playerIds, play.playerId);
      current = { playerIds, startSeconds: seconds, endSeconds: seconds, plusMinus: 0 };
      spans.push(current);
    }
  }
  return spans;
}
