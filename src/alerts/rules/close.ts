import { isInLastMinutes, periodName } from '@league/clock';
import { homeMargin } from '@league/game';
import { happenedAt, hasJustChanged } from '../facts';
import { aboutGame, perGame, scoreline } from './cue';

export const closeRule = perGame((game, facts) => {
  const { closeMargin, closeMinutes, showScores } = facts.prefs;
  const isClose =
    game.status === 'Live' &&
    isInLastMinutes(game, closeMinutes) &&
    Math.abs(homeMargin(game)) <= closeMargin;
  if (!isClose || !hasJustChanged(game, facts)) return undefined;
  return {
    id: `close:${game.id}`,
    type: 'close',
    happensAt: happenedAt(game.updatedAt, facts),
    ongoing: true,
    body: () =>
      showScores
        ? `Close game · ${scoreline(game)} · ${game.clock} left in ${periodName(game.period)}`
        : 'Close game in the last minutes',
    ...aboutGame(game),
  };
});
