import type { AlertEvent } from '@/store/alertEvent';
import type { Ledger, PendingAlert } from '@/store/ledger';
import { MINUTE } from '@league/calendar';
import { getLatestEndTime, MAX_GAME_DURATION } from '@league/endTime';
import { isInPlay } from '@league/game';
import type { Game } from '@league/model';
import { getSentAlert } from '../history';
import { isConfirmedInPlay, toDeviceTime, type PlannerInput } from '../plannerInput';
import { QUARTER_HOUR, roundDown } from '../wallClock';
import {
  createResultEvent,
  defineGameRule,
  getGameFields,
  PLANNING_HORIZON,
  type GameCandidate,
} from './candidate';

// A closed app cannot see a game end. So a reminder with no score is scheduled under the end alert's
// id, and the result replaces it if the app sees the Final first.

/** How far ahead the reminder stays while the game is confirmed to be in play. */
const MIN_REMINDER_DELAY = 45 * MINUTE;

interface EndAlertIds {
  original: string;
  correction: string;
  /** For the real end of a game whose result was withdrawn by `correction`. */
  resumed: string;
}

export function getEndAlertIds({ id }: Game): EndAlertIds {
  return {
    original: `end:${id}`,
    correction: `end:${id}:correction`,
    resumed: `end:${id}:resumed`,
  };
}

function getCurrentId(game: Game, ledger: Ledger): string {
  const { original, correction, resumed } = getEndAlertIds(game);
  const wasWithdrawn = getSentAlert(ledger, correction)?.event.kind === 'resultWithdrawn';
  return wasWithdrawn || resumed in ledger.history ? resumed : original;
}

/** With no `endedAt`, an awaited result counts from its report, so that it is not dropped as old. */
function getEndTime(game: Game, input: PlannerInput, isAwaited: boolean): number | undefined {
  if (isAwaited && !game.endedAt) return toDeviceTime(game.updatedAt, input);
  const endTime = getLatestEndTime(game);
  return endTime === undefined ? undefined : toDeviceTime(new Date(endTime).toISOString(), input);
}

/** Zero if there is no tip time and the game has not been seen in play. */
function getExpectedEndTime(game: Game, input: PlannerInput, pending?: PendingAlert): number {
  const endByTip = game.tipTime ? Date.parse(game.tipTime) + MAX_GAME_DURATION : 0;
  if (isConfirmedInPlay(game, input)) {
    // It moves a quarter of an hour at a time, so that not every basket reschedules it.
    const earliestEnd = roundDown(input.now + MIN_REMINDER_DELAY, QUARTER_HOUR) + QUARTER_HOUR;
    return Math.max(endByTip, earliestEnd);
  }
  return isInPlay(game) && pending?.event.kind === 'reminder'
    ? Math.max(endByTip, pending.event.expectedEndAt)
    : endByTip;
}

function findResult(
  id: string,
  game: Game,
  input: PlannerInput,
  ledger: Ledger,
): GameCandidate | undefined {
  const sentEvent = getSentAlert(ledger, id)?.event;
  const wasReminderWrong = sentEvent?.kind === 'reminder' && sentEvent.actualStatus !== undefined;
  const occursAt = getEndTime(game, input, id in ledger.pending || wasReminderWrong);
  if (occursAt === undefined) return undefined;
  return {
    id,
    occursAt,
    holdUntil: Infinity,
    replacesSentAlert: wasReminderWrong,
    getEvent: () => createResultEvent(game, { isCorrection: false }),
  };
}

function findReminder(
  id: string,
  game: Game,
  input: PlannerInput,
  ledger: Ledger,
): GameCandidate | undefined {
  const expectedEndAt = getExpectedEndTime(game, input, ledger.pending[id]);
  const horizon = input.now + PLANNING_HORIZON + MAX_GAME_DURATION;
  if (expectedEndAt === 0 || expectedEndAt > horizon) return undefined;
  const { date } = game;
  const sentEvent = getSentAlert(ledger, id)?.event;
  return {
    id,
    occursAt: expectedEndAt,
    expiresAt: expectedEndAt,
    holdUntil: Infinity,
    replacesSentAlert: sentEvent?.kind === 'reminder' && sentEvent.date !== date,
    getEvent: (): AlertEvent => ({ kind: 'reminder', date, expectedEndAt, ...getGameFields(game) }),
  };
}

export const endRule = defineGameRule('end', (game, input, ledger) => {
  if (game.status === 'Postponed' || game.ifNecessary) return undefined;
  const findCandidate = game.status === 'Final' ? findResult : findReminder;
  return findCandidate(getCurrentId(game, ledger), game, input, ledger);
});
