import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import type { Ledger, PendingAlert } from '@/store/ledger';
import { HOUR } from '@league/calendar';
import { isAlertTypeHidden } from './hiddenAlerts';
import { getSentAlert, toPastAlert, updateHistory } from './history';
import { collectCopies, mergeCopies } from './ledgerCopies';
import type { PlannerInput } from './plannerInput';
import { afterQuiet, isQuiet } from './quietHours';
import type { AlertCandidate, Rule } from './rules/candidate';
import { closeRule } from './rules/close';
import {
  annotateWrongReminders,
  resultCorrectionRule,
  tipCorrectionRule,
} from './rules/corrections';
import { endRule } from './rules/end';
import { injuryRule } from './rules/injury';
import { milestoneRule } from './rules/milestone';
import { startRule } from './rules/start';
import { targetRule } from './rules/target';
import { getSubscriptionStart, updateSubscriptions } from './subscriptions';

/** In order of priority among the alerts of one instant. */
const RULES: Rule[] = [
  closeRule,
  resultCorrectionRule,
  endRule,
  tipCorrectionRule,
  startRule,
  targetRule,
  milestoneRule,
  injuryRule,
];

/** An alert that is not already scheduled expires this long after it was due. */
const MAX_ALERT_AGE = 12 * HOUR;

/** A delivery time. `drop` is recorded; `skip` is evaluated again on the next pass. */
type Decision = number | 'drop' | 'skip';

/** A pending reminder is not the same alert as the result that shares its id. */
function isAlreadyPlanned(candidate: AlertCandidate, { pending }: Ledger): boolean {
  const alert = pending[candidate.id];
  if (!alert) return false;
  return alert.event.kind !== 'reminder' || candidate.getEvent(alert.at).kind === 'reminder';
}

function isExpired(candidate: AlertCandidate, { pending }: Ledger, now: number): boolean {
  const { id, occursAt, dueAt = occursAt, expiresAt = Infinity } = candidate;
  const isScheduled = (pending[id]?.at ?? 0) > now;
  return !isScheduled && now > Math.min(expiresAt, dueAt + MAX_ALERT_AGE);
}

function decideDelivery(candidate: AlertCandidate, input: PlannerInput, ledger: Ledger): Decision {
  const { id, type, game, occursAt, dueAt = occursAt, holdUntil = 0 } = candidate;
  const { now, prefs, clock } = input;
  // Only past events are dropped: a future one can still move, and so can the fan's choices.
  const hasOccurred = occursAt <= now;
  const refusal = hasOccurred ? 'drop' : 'skip';

  if (isExpired(candidate, ledger, now)) return 'skip';
  if (hasOccurred && id in ledger.dropped) return 'skip';
  if (getSentAlert(ledger, id) && !candidate.replacesSentAlert) return 'skip';

  const subscribedAt = getSubscriptionStart(candidate.subscriptionKeys, ledger);
  if (subscribedAt === undefined) return 'skip';
  const isBacklog = occursAt <= subscribedAt && !isAlreadyPlanned(candidate, ledger);
  const isMuted = game !== undefined && prefs.mutedGameIds.includes(game.id);
  const isHidden = game !== undefined && isAlertTypeHidden(type, game.id, input.cover);
  // A game that stays close alerts at its next update.
  if (isBacklog || isMuted || isHidden) return type === 'close' ? 'skip' : refusal;

  const earliestTime = Math.max(dueAt, now);
  const deliveryTime = afterQuiet(earliestTime, prefs, clock.zone);
  const isDeferred = deliveryTime > earliestTime || isQuiet(dueAt, prefs, clock.zone);
  return isDeferred && deliveryTime >= holdUntil ? refusal : deliveryTime;
}

function createAlert(candidate: AlertCandidate, at: number, input: PlannerInput): PendingAlert {
  const { id, type, teamIds, occursAt, dueAt = occursAt } = candidate;
  const teamId = teamIds.find((each) => input.favouriteIds.includes(each)) ?? teamIds[0];
  const isHeld = dueAt <= input.now && at > input.now;
  return { id, type, event: candidate.getEvent(at), at, teamId, isHeld };
}

/** Start alerts and reminders are predictions, so only those that were listed as held count. */
function findMissedAlerts(before: Ledger, after: Ledger, now: number): PendingAlert[] {
  return Object.values(before.pending)
    .filter(({ id, at }) => at <= now && !(id in after.pending))
    .filter(({ isHeld, event }) => isHeld || (event.kind !== 'start' && event.kind !== 'reminder'));
}

/**
 * Returns the ledger with every alert that should exist in `pending`, soonest first. Those to be
 * sent at once have `at` equal to `now`. A pending alert in `previous` whose time has passed was not
 * delivered: it is planned again, or else recorded as missed.
 */
export function planAlerts(storeInput: PlannerInput, previous: Ledger): Ledger {
  const input = mergeCopies(storeInput, previous);
  const ledger = annotateWrongReminders(updateSubscriptions(previous, input), input);

  const plannedCandidates: AlertCandidate[] = [];
  const alerts: PendingAlert[] = [];
  const dropped = { ...ledger.dropped };
  for (const candidate of RULES.flatMap((rule) => rule(input, ledger))) {
    const decision = decideDelivery(candidate, input, ledger);
    if (decision === 'drop') {
      dropped[candidate.id] = input.now;
    } else if (decision !== 'skip') {
      delete dropped[candidate.id];
      plannedCandidates.push(candidate);
      alerts.push(createAlert(candidate, decision, input));
    }
  }

  const planned = {
    ...ledger,
    pending: keyBy(sortBy(alerts, 'at'), 'id'),
    dropped,
    copies: collectCopies(plannedCandidates, ledger.copies, input.generation),
  };
  const missedAlerts = findMissedAlerts(ledger, planned, input.now);
  return updateHistory(
    planned,
    missedAlerts.map((alert) => toPastAlert(alert, 'missed')),
  );
}
