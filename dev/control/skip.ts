import type { LeagueGame } from '../league/feed';
import type { Broadcast } from '../league/liveLeague';
import { actionsUntil, type Moment } from '../league/moments';
import { isSimulated, type Twist } from '../league/simulator/plan';
import { retake } from '../league/simulator/simulateGame';
import { cued, listedAt, tipOf } from '../league/timeline';

/**
 * Jumps ahead, so that a moment happens now and the game goes on from it. A twist rewrites what is
 * still to come of a simulated game that would not get there. Tells whether the moment was reached.
 */
export function skipTo(
  broadcast: Broadcast,
  moment: Moment,
  now: number,
  twist?: Pick<Twist, 'close' | 'hotHand'>,
): boolean {
  const { game: planned, actionCount: from } = broadcast;
  const reaches = (game: LeagueGame): boolean => !!actionsUntil(game, moment, from);
  const needsTwist = twist && isSimulated(planned) && !reaches(planned);
  const game = needsTwist ? retake(planned.plan, { ...twist, from }, reaches) : planned;
  const count = game && actionsUntil(game, moment, from);
  if (!count) return false;
  broadcast.game = listedAt(cued(game, count, now), from === 0 ? now : tipOf(planned));
  return true;
}
