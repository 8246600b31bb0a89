import { formatWallTime } from '@/format/time';
import { HOUR, MINUTE } from '@league/calendar';
import { isInPlay } from '@league/game';
import type { Game } from '@league/model';
import { isSeenInPlay, isSeenNow, type Facts } from '../facts';
import { timeOfDay } from '../wallClock';
import { aboutGame, HORIZON, perGame } from './cue';

/** No game is over sooner than this after its listed tip. */
const SHORTEST_GAME = 2 * HOUR;

function wording(game: Game, tip: number, at: number, facts: Facts): string {
  const { now, clock } = facts;
  if (at === now && isSeenInPlay(game, facts)) return 'The game is under way';
  const time = formatWallTime(timeOfDay(tip, clock.zone), clock);
  return at <= tip || (at === now && isSeenNow(game, facts))
    ? `Scheduled to tip at ${time}`
    : `Should be under way · was scheduled to tip at ${time}`;
}

/** After the tip, only the server can say that the game is neither over nor called off. */
function lastChance(game: Game, tip: number, facts: Facts): number {
  if (isSeenInPlay(game, facts)) return Infinity;
  return isSeenNow(game, facts) ? tip + SHORTEST_GAME : tip;
}

export const startRule = perGame((game, facts) => {
  const { now, prefs } = facts;
  if (game.status === 'Final' || game.status === 'Postponed') return undefined;
  if (!game.tipTime || game.ifNecessary) return undefined;
  const tip = Date.parse(game.tipTime);
  if (tip > now + HORIZON) return undefined;
  return {
    // With its date, so that a game put off to another day starts afresh.
    id: `start:${game.id}:${game.date}`,
    type: 'start',
    happensAt: isInPlay(game) ? Math.min(tip, now) : tip,
    lead: prefs.startLeadMinutes * MINUTE,
    lapsesAt: lastChance(game, tip, facts),
    keepsUntil: tip + SHORTEST_GAME,
    body: (at) => wording(game, tip, at, facts),
    ...aboutGame(game),
  };
});
