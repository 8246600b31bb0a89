import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import type { LeagueApi } from '@/services/LeagueApi';
import { hasTippedOff } from '@league/game';
import type { Game } from '@league/model';
import { gameResource } from './gameDetail';
import { entryOf, refresh, useReplies, type Entry, type Replies } from './replies';
import { scoreboard } from './scoreboard';
import { gameOf } from './trackerReading';
import type { Tracker } from './trackers';

/** Each game once, however many trackers follow it. */
export function trackedGames(trackers: Tracker[], replies = useReplies.getState()): Game[] {
  return uniq(compact(trackers.map((tracker) => gameOf(tracker, replies))));
}

/** The scoreboard and those of these games' box scores whose last request failed. */
export function failingEntries(games: Game[], replies: Replies): Entry<unknown>[] {
  const boxes = games.filter(hasTippedOff).map(({ id }) => entryOf(gameResource(id), replies));
  return [entryOf(scoreboard, replies), ...boxes].filter(({ failures }) => failures > 0);
}

export async function refreshTracked(api: LeagueApi, trackers: Tracker[]): Promise<void> {
  await refresh(api, scoreboard);
  const started = trackedGames(trackers).filter(hasTippedOff);
  await Promise.all(started.map(({ id }) => refresh(api, gameResource(id))));
}
