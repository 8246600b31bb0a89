import { clockSeconds } from '@league/clock';
import { isLateAndClose } from '@league/clutch';
import { hasChangedRecently, toDeviceTime } from '../plannerInput';
import { defineGameRule, getScoreFields } from './candidate';

export const closeRule = defineGameRule('close', (game, input) => {
  const limits = { margin: input.prefs.closeMargin, minutes: input.prefs.closeMinutes };
  const isClose =
    game.status === 'Live' && clockSeconds(game.clock) > 0 && isLateAndClose(game, game, limits);
  if (!isClose || !hasChangedRecently(game, input)) return undefined;
  return {
    id: `close:${game.id}`,
    occursAt: toDeviceTime(game.updatedAt, input),
    getEvent: () => ({ kind: 'close', clock: game.clock, ...getScoreFields(game) }),
  };
});
