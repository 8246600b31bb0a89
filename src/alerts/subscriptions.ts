import min from 'lodash/min';
import type { TeamAlertType } from '@/services/PushGateway';
import { getEnabledTypes } from '@/store/alertChoices';
import type { Ledger } from '@/store/ledger';
import { MINUTE } from '@league/calendar';
import type { PlannerInput, TrackerTarget } from './plannerInput';

// A subscription is one alert type for one team, player or target. It covers only later events.

/** A subscription that is renewed within this time keeps its start, and so its held alerts. */
const GRACE_PERIOD = MINUTE;

export function getTeamKey(type: TeamAlertType, teamId: number): string {
  return `${type}:team:${teamId}`;
}

export function getPlayerKey(playerId: number): string {
  return `milestone:player:${playerId}`;
}

export function getTargetKey({ playerId, stat, target }: TrackerTarget): string {
  return `target:${playerId}:${stat}:${target}`;
}

function listActiveKeys(input: PlannerInput): string[] {
  const { prefs, favouriteIds, trackedPlayerIds, targets } = input;
  return [
    ...favouriteIds.flatMap((teamId) =>
      getEnabledTypes(prefs, teamId).map((type) => getTeamKey(type, teamId)),
    ),
    ...(prefs.alerts.milestone ? trackedPlayerIds.map(getPlayerKey) : []),
    ...targets.map(getTargetKey),
  ];
}

/** Starts and ends subscriptions to match the fan's choices. */
export function updateSubscriptions(ledger: Ledger, input: PlannerInput): Ledger {
  const { now, isPermitted } = input;
  // After the clock is set back, a start in the future would block every alert.
  const getStart = (previousStart = now): number => Math.min(previousStart, now);

  const subscriptions: Ledger['subscriptions'] = {};
  for (const [key, { startedAt, endedAt = now }] of Object.entries(ledger.subscriptions)) {
    if (Math.abs(now - endedAt) <= GRACE_PERIOD) subscriptions[key] = { startedAt, endedAt };
  }
  for (const key of listActiveKeys(input)) {
    subscriptions[key] = { startedAt: getStart(subscriptions[key]?.startedAt) };
  }
  const permittedAt = isPermitted ? getStart(ledger.permittedAt) : undefined;
  return { ...ledger, subscriptions, permittedAt };
}

/** The time after which events under any of `keys` alert, or undefined if none is active. */
export function getSubscriptionStart(keys: string[], ledger: Ledger): number | undefined {
  const activeSubscriptions = keys
    .flatMap((key) => ledger.subscriptions[key] ?? [])
    .filter(({ endedAt }) => endedAt === undefined);
  const start = min(activeSubscriptions.map(({ startedAt }) => startedAt));
  return start === undefined ? undefined : Math.max(start, ledger.permittedAt ?? 0);
}
