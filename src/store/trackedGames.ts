import compact from 'lodash/compact';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import type { LeagueApi } from '@/services/LeagueApi';
import { hasTippedOff, involvesAny } from '@league/game';
import type { Game } from '@league/model';
import { gameResource } from './gameDetail';
import { refreshResource, refreshResources } from './query/requests';
import { useReplies, type Replies } from './replies';
import { getCachedGames, scoreboard } from './scoreboard';
import { gameOf, getCurrentTeamId } from './trackerReading';
import type { Tracker } from './trackers';

function selectTeamGames(teamIds: number[], replies: Replies): Game[] {
  return Object.values(getCachedGames(replies).byId).filter((game) => involvesAny(game, teamIds));
}

/** The distinct games whose box scores `trackers` read. */
export function selectTrackedGames(trackers: Tracker[], replies = useReplies.getState()): Game[] {
  return uniq(compact(trackers.map((tracker) => gameOf(tracker, replies)))).filter(hasTippedOff);
}

/** The other games of the tracked players' teams, so that a tracker detects the next tip. */
export function selectGamesToPoll(trackers: Tracker[], replies: Replies): Game[] {
  const teamIds = trackers.map((tracker) => getCurrentTeamId(tracker, replies));
  return difference(selectTeamGames(teamIds, replies), selectTrackedGames(trackers, replies));
}

/** The games whose box scores can show on which side of a player's trade they fell. */
export function selectTradeGameIds(trackers: Tracker[], replies: Replies): number[] {
  const teamIds = trackers.flatMap((tracker) => {
    const currentTeamId = getCurrentTeamId(tracker, replies);
    return currentTeamId === tracker.teamId ? [] : [currentTeamId, tracker.teamId];
  });
  return selectTeamGames(teamIds, replies)
    .filter(hasTippedOff)
    .map(({ id }) => id);
}

export async function refreshTrackedGames(api: LeagueApi, trackers: Tracker[]): Promise<void> {
  await refreshResource(api, scoreboard);
  const boxScores = selectTrackedGames(trackers).map(({ id }) => gameResource(id));
  await refreshResources(api, boxScores);
}
