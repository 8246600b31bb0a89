import { ALERT_TYPES } from '@/services/PushGateway';
import type { Ledger } from '@/store/ledger';
import type { Facts } from './facts';
import type { Cue } from './rules/cue';

// A topic is anything that the fan can turn on: a type, a team, a player, or notifications at all.

type Since = Ledger['since'];

const PERMISSION = 'permission';
const team = (id: number): string => `team:${id}`;
const player = (id: number): string => `player:${id}`;

/** Starts the topics that are new, and forgets those that the fan has turned off. */
export function updateTopics(since: Since, facts: Facts): Since {
  const { prefs, favourites, trackedPlayers, permitted, now } = facts;
  const topics = [
    ...ALERT_TYPES.filter((type) => prefs.alerts[type]),
    ...favourites.map(team),
    ...trackedPlayers.map(player),
    ...(permitted ? [PERMISSION] : []),
  ];
  // A start left in the future by a clock that was set back would silence its topic.
  return Object.fromEntries(topics.map((topic) => [topic, Math.min(since[topic] ?? now, now)]));
}

/** Since when the fan has wanted alerts like this one: `Infinity` if they do not. */
export function wantedSince({ type, teamIds, playerId }: Cue, since: Since): number {
  const subjects = [...teamIds.map(team), ...(playerId === undefined ? [] : [player(playerId)])];
  const followed = Math.min(...subjects.map((topic) => since[topic] ?? Infinity));
  return Math.max(followed, since[type] ?? Infinity, since[PERMISSION] ?? 0);
}

export function wasPermitted({ since }: Ledger): boolean {
  return PERMISSION in since;
}
