import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import type { LeagueApi } from '@/services/LeagueApi';
import { hasTippedOff, involvesAny } from '@league/game';
import type { Game } from '@league/model';
import { gameResource } from './gameDetail';
import { entryOf, refresh, useReplies, type Entry, type Replies } from './replies';
import { heldGames, scoreboard } from './scoreboard';
import { gameOf, getCurrentTeamId } from './trackerReading';
import type { Tracker } from './trackers';

/** The distinct games whose box scores `trackers` read. */
export function selectTrackedGames(trackers: Tracker[], replies = useReplies.getState()): Game[] {
  return uniq(compact(trackers.map((tracker) => gameOf(tracker, replies)))).filter(hasTippedOff);
}

/** All games of the tracked players' teams, so that a tracker on a final detects the next tip. */
export function selectGamesToPoll(trackers: Tracker[], replies: Replies): Game[] {
  const teamIds = trackers.map((tracker) => getCurrentTeamId(tracker, replies));
  return Object.values(heldGames(replies).byId).filter((game) => involvesAny(game, teamIds));
}

/** The entries, among the scoreboard and the box scores of `games`, whose last request failed. */
export function selectFailedEntries(games: Game[], replies: Replies): Entry<unknown>[] {
  const boxScores = games.map(({ id }) => entryOf(gameResource(id), replies));
  return [entryOf(scoreboard, replies), ...boxScores].filter(({ failures }) => failures > 0);
}

export async function refreshTrackedGames(api: LeagueApi, trackers: Tracker[]): Promise<void> {
  await refresh(api, scoreboard);
  await Promise.all(selectTrackedGames(trackers).map(({ id }) => refresh(api, gameResource(id))));
}
