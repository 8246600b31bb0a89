import type { AlertEvent, EventOfKind, UnfinishedStatus } from '@/store/alertEvent';
import type { Ledger, PastAlert } from '@/store/ledger';
import { MINUTE } from '@league/calendar';
import { isInPlay, leader } from '@league/game';
import type { Game, Score } from '@league/model';
import { getSentAlert, updateHistory } from '../history';
import { isConfirmedInPlay, toDeviceTime, type PlannerInput } from '../plannerInput';
import { createResultEvent, defineGameRule, getGameFields } from './candidate';
import { getEndAlertIds } from './end';
import { getStartId } from './start';

const MAX_IGNORED_TIP_CHANGE = 30 * MINUTE;
/** A change of up to one basket is a scorer's correction, and not a sign that play went on. */
const MAX_IGNORED_POINTS_CHANGE = 3;

/** Cached games can be older than a sent alert, so only the server's data starts a correction. */
function canCorrect(id: string, { syncedAt }: PlannerInput, ledger: Ledger): boolean {
  return syncedAt !== undefined || id in ledger.pending;
}

export const tipCorrectionRule = defineGameRule('start', (game, input, ledger) => {
  if (game.status !== 'Scheduled' || !game.tipTime) return undefined;
  const sentEvent = getSentAlert(ledger, getStartId(game))?.event;
  if (sentEvent?.kind !== 'start') return undefined;

  const id = `${getStartId(game)}:correction`;
  const tipAt = Date.parse(game.tipTime);
  const hasMoved = Math.abs(tipAt - sentEvent.tipAt) > MAX_IGNORED_TIP_CHANGE;
  if (!hasMoved || !canCorrect(id, input, ledger)) return undefined;
  return {
    id,
    occursAt: toDeviceTime(game.updatedAt, input),
    expiresAt: tipAt,
    holdUntil: tipAt,
    getEvent: () => ({ kind: 'tipMoved', tipAt, ...getGameFields(game) }),
  };
});

function isDifferentResult(sent: Score, actual: Score): boolean {
  const pointsChange = actual.homeScore + actual.awayScore - sent.homeScore - sent.awayScore;
  return leader(sent) !== leader(actual) || Math.abs(pointsChange) > MAX_IGNORED_POINTS_CHANGE;
}

function getUnfinishedStatus(game: Game, now: number): UnfinishedStatus | undefined {
  if (isInPlay(game)) return 'Live';
  if (game.status === 'Postponed') return game.statusNote ?? 'Postponed';
  // A past game is also Scheduled while a database is rebuilt, which is no withdrawal.
  return game.tipTime && Date.parse(game.tipTime) > now ? 'Scheduled' : undefined;
}

function findResultCorrection(sent: AlertEvent, game: Game, now: number): AlertEvent | undefined {
  if (game.status === 'Final') {
    const isWrong = sent.kind === 'result' && isDifferentResult(sent, game);
    return isWrong ? createResultEvent(game, { isCorrection: true }) : undefined;
  }
  const status = getUnfinishedStatus(game, now);
  return status && { kind: 'resultWithdrawn', status, ...getGameFields(game) };
}

export const resultCorrectionRule = defineGameRule('end', (game, input, ledger) => {
  const { original, correction: id } = getEndAlertIds(game);
  const sentEvent = getSentAlert(ledger, original)?.event;
  if (!sentEvent || sentEvent.kind === 'reminder') return undefined;

  const event = findResultCorrection(sentEvent, game, input.now);
  if (!event || !canCorrect(id, input, ledger)) return undefined;
  const occursAt = toDeviceTime(game.updatedAt, input);
  return { id, occursAt, holdUntil: Infinity, getEvent: () => event };
});

function findActualStatus(
  reminder: EventOfKind<'reminder'>,
  input: PlannerInput,
): UnfinishedStatus | undefined {
  const game = input.games.byId[reminder.gameId];
  if (!game) return reminder.gameId in input.games.removedAt ? 'Removed' : undefined;
  if (game.status === 'Postponed') return game.statusNote ?? 'Postponed';
  if (game.date !== reminder.date) return 'Postponed';
  return isConfirmedInPlay(game, input) ? 'Live' : undefined;
}

/** Sets `actualStatus` on each past reminder whose game turns out not to be over. */
export function annotateWrongReminders(ledger: Ledger, input: PlannerInput): Ledger {
  if (input.syncedAt === undefined) return ledger;
  const annotatedAlerts = Object.values(ledger.history).flatMap((alert): PastAlert[] => {
    if (alert.event.kind !== 'reminder') return [];
    const actualStatus = findActualStatus(alert.event, input);
    return actualStatus ? [{ ...alert, event: { ...alert.event, actualStatus } }] : [];
  });
  return updateHistory(ledger, annotatedAlerts);
}
