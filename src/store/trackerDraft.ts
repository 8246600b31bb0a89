import { involvesAny } from '@league/game';
import { endOf } from '@league/tracker/followedGame';
import type { Stat } from '@league/tracker/stats';
import { targetSchema } from '@league/tracker/target';
import { getCachedGames } from './scoreboard';
import { getServerTime } from './serverClock';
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

/** Makes a new line from a draft that has no problem. No known final counts against it. */
export function trackerFrom(id: string, { player, stat, isProp, targetText }: Draft): Tracker {
  const finals = Object.values(getCachedGames().byId).filter(
    (game) => game.status === 'Final' && involvesAny(game, [player.teamId]),
  );
  // Games end on the server's clock, so `createdAt` uses it too.
  const createdAt = new Date(Math.max(getServerTime(), ...finals.map(endOf))).toISOString();
  const target = isProp ? targetSchema.parse(targetText) : undefined;
  return { id, ...player, stat, isProp, target, createdAt };
}
