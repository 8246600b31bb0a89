import type { LeagueApi } from '@/services/LeagueApi';
import { useDevice } from '@/store/device';
import { hasPremium } from '@/store/entitlement';
import { gameResource } from '@/store/gameDetail';
import { usePrefs } from '@/store/prefs';
import { subscribeToResource, type Subscription } from '@/store/query/subscriptions';
import { mergeReply, restoreResource, useReplies } from '@/store/replies';
import { playersResource } from '@/store/resources';
import { getCachedGames } from '@/store/scoreboard';
import { getServerTime } from '@/store/serverClock';
import { selectTrackedGames } from '@/store/trackedGames';
import { readTracker } from '@/store/trackerReading';
import { useTrackers, type Tracker } from '@/store/trackers';
import { HOUR } from '@league/calendar';
import { getEarliestEndTime } from '@league/endTime';
import { isInPlay } from '@league/game';
import type { Game } from '@league/model';
import type { TrackerTarget } from './plannerInput';

/** How long after a game's end its box score is still requested for "Target reached". */
const MAX_FINAL_AGE = HOUR;

type TrackerWithTarget = Tracker & { target: number };

function listAlertingTrackers(): TrackerWithTarget[] {
  if (!usePrefs.getState().alerts.target || !hasPremium()) return [];
  const { trackers } = useTrackers.getState();
  return trackers.filter((tracker): tracker is TrackerWithTarget => tracker.target !== undefined);
}

export function readTargets(): TrackerTarget[] {
  return listAlertingTrackers().map((tracker) => {
    const { playerId, playerName, stat, target } = tracker;
    const { teamId, matchup, progress } = readTracker(tracker, useReplies.getState());
    const isHit = matchup && progress?.outcome === 'Hit';
    const hit = isHit ? { gameId: matchup.id, value: progress.value } : undefined;
    return { playerId, playerName, teamId, stat, target, hit };
  });
}

function isCurrent(game: Game): boolean {
  if (isInPlay(game)) return true;
  return game.status === 'Final' && getServerTime() - getEarliestEndTime(game) < MAX_FINAL_AGE;
}

function listTargetGameIds(): number[] {
  return selectTrackedGames(listAlertingTrackers())
    .filter(isCurrent)
    .map(({ id }) => id);
}

/** Keeps the box scores that targets depend on current while the app is in the foreground. */
export class TargetGameSubscriptions {
  private readonly subscriptionsByGameId = new Map<number, Subscription>();

  constructor(private readonly api: LeagueApi) {}

  update(): void {
    this.setGameIds(useDevice.getState().foreground ? listTargetGameIds() : []);
  }

  close(): void {
    this.setGameIds([]);
  }

  private setGameIds(gameIds: number[]): void {
    for (const [id, subscription] of this.subscriptionsByGameId) {
      if (gameIds.includes(id)) continue;
      subscription.unsubscribe();
      this.subscriptionsByGameId.delete(id);
    }
    for (const id of gameIds) {
      if (this.subscriptionsByGameId.has(id)) continue;
      this.subscriptionsByGameId.set(id, subscribeToResource(this.api, gameResource(id)));
    }
  }
}

/**
 * Loads the box scores that targets depend on, for the background task. It requests every current
 * game, so that the server cannot tell which of them has a tracked player.
 */
export async function fetchTargetGames(api: LeagueApi): Promise<void> {
  if (listAlertingTrackers().length === 0) return;
  // A traded player's team is known only from the player list.
  await restoreResource(playersResource);
  const targetGameIds = listTargetGameIds();
  if (targetGameIds.length === 0) return;

  const currentGames = Object.values(getCachedGames().byId).filter(isCurrent);
  await Promise.allSettled(
    currentGames.map(async ({ id }) => {
      const { body } = await api.getGame(id);
      if (!body || !targetGameIds.includes(id)) return;
      await restoreResource(gameResource(id));
      mergeReply(gameResource(id), body);
    }),
  );
}
