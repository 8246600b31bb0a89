import type { LeagueGame } from '../league/feed';
import type { Broadcast } from '../league/liveLeague';
import { actionsUntil, type Moment } from '../league/moments';
import { isSimulated, type SimulationOverride } from '../league/simulator/plan';
import { simulateUntil } from '../league/simulator/simulateGame';
import { cued, listedAt, tipOf } from '../league/timeline';

/**
 * Shifts the game so that `moment` happens at `now`. If a simulated game would not reach `moment`,
 * its unpublished actions are simulated again with `override`. Returns whether it was reached.
 */
export function skipTo(
  broadcast: Broadcast,
  moment: Moment,
  now: number,
  override?: Pick<SimulationOverride, 'close' | 'hotHandId'>,
): boolean {
  const { game: planned, actionCount: fromIndex } = broadcast;
  const reachesMoment = (game: LeagueGame): boolean => !!actionsUntil(game, moment, fromIndex);
  const needsOverride = override && isSimulated(planned) && !reachesMoment(planned);
  const game = needsOverride
    ? simulateUntil(planned.plan, { ...override, fromIndex }, reachesMoment)
    : planned;
  const count = game && actionsUntil(game, moment, fromIndex);
  if (!count) return false;
  broadcast.game = listedAt(cued(game, count, now), fromIndex === 0 ? now : tipOf(planned));
  return true;
}
