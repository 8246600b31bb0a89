import { clockSeconds, isInLastMinutes } from '@league/clock';
import { homeMargin } from '@league/game';
import { hasChangedRecently, toDeviceTime } from '../plannerInput';
import { defineGameRule, getScoreFields } from './candidate';

export const closeRule = defineGameRule('close', (game, input) => {
  const { closeMargin, closeMinutes } = input.prefs;
  const isClose =
    game.status === 'Live' &&
    isInLastMinutes(game, closeMinutes) &&
    clockSeconds(game.clock) > 0 &&
    Math.abs(homeMargin(game)) <= closeMargin;
  if (!isClose || !hasChangedRecently(game, input)) return undefined;
  return {
    id: `close:${game.id}`,
    occursAt: toDeviceTime(game.updatedAt, input),
    getEvent: () => ({ kind: 'close', clock: game.clock, ...getScoreFields(game) }),
  };
});
