import type { EventOfKind } from '@/store/alertEvent';
import { HOUR, MINUTE } from '@league/calendar';
import { isInPlay } from '@league/game';
import type { Game } from '@league/model';
import { isConfirmed, isConfirmedInPlay, type PlannerInput } from '../plannerInput';
import { defineGameRule, getGameFields, getSeriesFields, PLANNING_HORIZON } from './candidate';

/** No game is over sooner than this after its listed tip. */
const MIN_GAME_DURATION = 2 * HOUR;

/** Includes the date, so that a game that is moved to another day gets a new alert. */
export function getStartId(game: Game): string {
  return `start:${game.id}:${game.date}`;
}

function getState(
  game: Game,
  tipAt: number,
  deliveryTime: number,
  input: PlannerInput,
): EventOfKind<'start'>['state'] {
  if (deliveryTime === input.now && isConfirmed(game, input)) {
    return isConfirmedInPlay(game, input) ? 'live' : 'scheduled';
  }
  return deliveryTime <= tipAt ? 'scheduled' : 'presumedLive';
}

/** After the tip, only the server can say that the game is neither over nor postponed. */
function getExpiry(game: Game, tipAt: number, input: PlannerInput): number {
  if (isConfirmedInPlay(game, input)) return Infinity;
  return isConfirmed(game, input) ? tipAt + MIN_GAME_DURATION : tipAt;
}

export const startRule = defineGameRule('start', (game, input) => {
  const { now, prefs } = input;
  if (game.status === 'Final' || game.status === 'Postponed') return undefined;
  if (!game.tipTime || game.ifNecessary) return undefined;
  const tipAt = Date.parse(game.tipTime);
  if (tipAt > now + PLANNING_HORIZON) return undefined;
  const occursAt = isInPlay(game) ? Math.min(tipAt, now) : tipAt;
  return {
    id: getStartId(game),
    occursAt,
    dueAt: occursAt - prefs.startLeadMinutes * MINUTE,
    expiresAt: getExpiry(game, tipAt, input),
    holdUntil: tipAt + MIN_GAME_DURATION,
    getEvent: (deliveryTime) => ({
      kind: 'start',
      tipAt,
      state: getState(game, tipAt, deliveryTime, input),
      ...getGameFields(game),
      ...getSeriesFields(game),
    }),
  };
});
