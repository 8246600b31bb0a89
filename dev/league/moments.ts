import { clockSeconds, elapsedSeconds, isInLastMinutes } from '@league/clock';
import type { Action, LeagueGame } from './feed';
import { Scorebook } from './scorebook';

const ONE_POSSESSION = 3;

/** Something to wait for in a game, judged after each action. */
export type Moment = (book: Scorebook, action: Action) => boolean;

export const halftime: Moment = (_, { period, subType }) => period === 2 && subType === 'end';

export const finalBuzzer: Moment = (_, { actionType }) => actionType === 'game';

export function minutesPlayed(minutes: number): Moment {
  return ({ time }) => elapsedSeconds(time) >= minutes * 60;
}

export function closeWithin(minutesLeft: number): Moment {
  return ({ time, score }) =>
    isInLastMinutes(time, minutesLeft) &&
    clockSeconds(time.clock) > 0 &&
    Math.abs(score.home - score.away) <= ONE_POSSESSION;
}

export function pointsReached(personId: number, points: number): Moment {
  return (book) => book.getCounts(personId).pts >= points;
}

/** How many actions it takes to reach a moment that comes after the first `from`, if one does. */
export function actionsUntil(game: LeagueGame, moment: Moment, from = 0): number | undefined {
  const book = new Scorebook(game.box);
  const index = game.actions.findIndex((action, at) => {
    book.record(action);
    return at >= from && moment(book, action);
  });
  return index < 0 ? undefined : index + 1;
}
