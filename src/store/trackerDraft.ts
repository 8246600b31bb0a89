import { involvesAny } from '@league/game';
import { endOf } from '@league/tracker/followedGame';
import type { Stat } from '@league/tracker/stats';
import { targetSchema } from '@league/tracker/target';
import { entryOf } from './replies';
import { heldGames, scoreboard } from './scoreboard';
import type { Tracker } from './trackers';

export type TrackedPlayer = Pick<Tracker, 'playerId' | 'playerName' | 'teamId'>;

/** A tracker as the form holds it. */
export interface Draft {
  player: TrackedPlayer;
  stat: Stat;
  isProp: boolean;
  targetText: string;
}

export function newDraft(player: TrackedPlayer): Draft {
  return { player, stat: 'PTS', isProp: false, targetText: '' };
}

export function draftOf({ playerId, playerName, teamId, stat, isProp, target }: Tracker): Draft {
  return { player: { playerId, playerName, teamId }, stat, isProp, targetText: `${target ?? ''}` };
}

export function targetProblem({ isProp, targetText }: Draft): string | undefined {
  return isProp ? targetSchema.safeParse(targetText).error?.issues[0]?.message : undefined;
}

/** Games end on the server's clock, so a tracker's age is told on it too. */
function serverTime(): number {
  const { confirmedAt = 0, attemptedAt, failures } = entryOf(scoreboard);
  const inTouch = attemptedAt > 0 && failures === 0;
  return Math.max(confirmedAt, Date.now() + (inTouch ? confirmedAt - attemptedAt : 0));
}

/** Makes a new line from a draft that has no problem. No known final counts against it. */
export function trackerFrom(id: string, { player, stat, isProp, targetText }: Draft): Tracker {
  const finals = Object.values(heldGames().byId).filter(
    (game) => game.status === 'Final' && involvesAny(game, [player.teamId]),
  );
  const createdAt = new Date(Math.max(serverTime(), ...finals.map(endOf))).toISOString();
  const target = isProp ? targetSchema.parse(targetText) : undefined;
  return { id, ...player, stat, isProp, target, createdAt };
}
