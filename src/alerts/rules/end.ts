import type { Ledger } from '@/store/ledger';
import { HOUR, MINUTE } from '@league/calendar';
import { isOvertime } from '@league/clock';
import { isInPlay } from '@league/game';
import type { Game } from '@league/model';
import { happenedAt, isSeenInPlay, type Facts } from '../facts';
import { QUARTER_HOUR, roundDown } from '../wallClock';
import { aboutGame, HORIZON, perGame, scoreline, type Cue } from './cue';

// A closed app cannot see a game end. So a reminder with no score waits under the end alert's id,
// and the result takes its place if the app sees it first.

const LONG_GAME = 3 * HOUR;
const LONGEST_FINISH = 45 * MINUTE;

type Ending = Pick<Cue, 'happensAt' | 'lapsesAt' | 'reminder' | 'body'>;

const endId = (game: Game): string => `end:${game.id}`;

function result(game: Game, facts: Facts): Ending | undefined {
  if (!game.endedAt) return undefined;
  return {
    happensAt: happenedAt(game.endedAt, facts),
    body: () =>
      facts.prefs.showScores
        ? `${isOvertime(game.period) ? 'Final OT' : 'Final'} · ${scoreline(game)}`
        : 'Final · see the result',
  };
}

function shouldBeOverAt(game: Game, facts: Facts, ledger: Ledger): number {
  const byItsTip = game.tipTime ? Date.parse(game.tipTime) + LONG_GAME : 0;
  if (!isInPlay(game)) return byItsTip;
  // It moves a quarter of an hour at a time, so that not every basket schedules it anew.
  const bySight = isSeenInPlay(game, facts)
    ? roundDown(facts.now + LONGEST_FINISH, QUARTER_HOUR) + QUARTER_HOUR
    : (ledger.pending[endId(game)]?.reminder?.dueAt ?? 0);
  return Math.max(byItsTip, bySight);
}

function reminder(game: Game, facts: Facts, ledger: Ledger): Ending | undefined {
  const dueAt = shouldBeOverAt(game, facts, ledger);
  if (dueAt === 0 || dueAt > facts.now + HORIZON + LONG_GAME) return undefined;
  return {
    happensAt: dueAt,
    lapsesAt: dueAt,
    reminder: { date: game.date, dueAt },
    body: () => 'Should be over · see the result',
  };
}

export const endRule = perGame((game, facts, ledger) => {
  if (game.status === 'Postponed' || game.ifNecessary) return undefined;
  const ending = game.status === 'Final' ? result(game, facts) : reminder(game, facts, ledger);
  return (
    ending && { id: endId(game), type: 'end', keepsUntil: Infinity, ...ending, ...aboutGame(game) }
  );
});

/** Marks each reminder that went out for a game that is now seen still in play. */
export function markPremature(ledger: Ledger, facts: Facts): Ledger {
  let { sent } = ledger;
  for (const game of Object.values(facts.games.byId).filter((each) => isSeenInPlay(each, facts))) {
    const alert = sent[endId(game)];
    if (alert?.reminder && !alert.premature) {
      sent = { ...sent, [alert.id]: { ...alert, premature: true } };
    }
  }
  return { ...ledger, sent };
}

/** A reminder that proved wrong does not use up the end alert, and is not repeated either. */
export function correctsReminder(cue: Cue, { sent }: Ledger): boolean {
  const earlier = sent[cue.id];
  if (!earlier?.reminder) return false;
  const putOff = earlier.reminder.date !== cue.game?.date;
  return putOff || (earlier.premature === true && !cue.reminder);
}
