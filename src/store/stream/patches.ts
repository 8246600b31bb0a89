import isEqual from 'lodash/isEqual';
import { involvesAny } from '@league/game';
import type { Game } from '@league/model';
import { expandDetailPatch, type DetailPatch } from '@league/stream/detailPatch';
import { applyGamePatch, type GamePatch } from '@league/stream/gamePatch';
import type { LeagueMessage } from '@league/stream/messages';
import { applyUpdatesPatch, type UpdatesPatch } from '@league/stream/updatesPatch';
import { gameResource, needsWholeReply } from '../gameDetail';
import { hasLoaded, isInSpan } from '../games';
import { getPreviewResource } from '../preview';
import { findOpenGameIds, findOpenIds, isFetching } from '../query/client';
import { invalidateResource } from '../query/invalidation';
import { getEntry, mergeReply, type Resource } from '../replies';
import { teamResource, updatesResource } from '../resources';
import { getCachedGames, getScoreboardSpan, scoreboard } from '../scoreboard';

/** `tryMerge` returns false if its base is missing, which a request in flight may still bring. */
function mergeOrRefetch(resource: Resource, tryMerge: () => boolean): void {
  void invalidateResource(resource, { unless: tryMerge });
}

function isScoreboardDate(date: string): boolean {
  return hasLoaded(getCachedGames(), date) || isInSpan(getScoreboardSpan(), date);
}

function shouldStoreGame(game: Game): boolean {
  return (
    game.id in getCachedGames().byId ||
    isScoreboardDate(game.date) ||
    involvesAny(game, findOpenIds('team')) ||
    findOpenGameIds().includes(game.id)
  );
}

function tryMergeGamePatch(patch: GamePatch): boolean {
  const cached = getEntry(scoreboard).data;
  if (!cached) return false;
  const [id, , fields] = patch;
  const cachedGame = cached.byId[id];
  const cachedMilestones = cached.milestones.filter(({ gameId }) => gameId === id);
  const base = cachedGame && { game: cachedGame, milestones: cachedMilestones };

  const summary = applyGamePatch(base, patch);
  if (!summary) return false;
  // A team's reply can bring a revision first, but without its milestones.
  if (summary === base) return !fields.milestones || isEqual(fields.milestones, cachedMilestones);

  const { game, milestones } = summary;
  if (shouldStoreGame(game)) {
    mergeReply(scoreboard, { updatedAt: game.updatedAt, games: [game], milestones });
  }
  return true;
}

export function handleGamePatch(patch: GamePatch): void {
  const [id, , , maxAge] = patch;

  function mergeInto(list: Resource, includesGame: (cached: Game | undefined) => boolean): void {
    mergeOrRefetch(list, () => {
      if (tryMergeGamePatch(patch)) return true;
      // A partial patch is sent for every game, including those that `list` has no reason to have.
      return maxAge !== undefined && !isFetching(list) && !includesGame(getCachedGames().byId[id]);
    });
  }

  mergeInto(scoreboard, (cached) => cached !== undefined && isScoreboardDate(cached.date));
  for (const teamId of findOpenIds('team')) {
    const team = teamResource(teamId);
    mergeInto(team, (cached) => {
      const game = cached ?? getEntry(team).data?.games.find((each) => each.id === id);
      return game !== undefined && involvesAny(game, [teamId]);
    });
  }
}

export function handleRemoval({ gameIds, updatedAt }: NonNullable<LeagueMessage['removed']>): void {
  mergeOrRefetch(scoreboard, () => {
    if (!getEntry(scoreboard).data) return false;
    mergeReply(scoreboard, { updatedAt, games: [], removedGameIds: gameIds });
    return true;
  });
}

export function handleUpdatesPatch(patch: UpdatesPatch): void {
  mergeOrRefetch(updatesResource, () => {
    const cached = getEntry(updatesResource).data;
    const reply = cached && applyUpdatesPatch(cached, patch);
    if (reply) mergeReply(updatesResource, reply);
    return reply !== undefined;
  });
}

export function handleDetailPatch(patch: DetailPatch): void {
  const resource = gameResource(patch.id);
  mergeOrRefetch(resource, () => {
    const cached = getEntry(resource).data;
    if (!cached || needsWholeReply(patch.id)) return false;
    if (patch.revision <= cached.game.revision) return true;
    const reply = expandDetailPatch(cached, patch);
    if (reply) mergeReply(resource, reply);
    return reply !== undefined;
  });
}

/** A preview changes only a few times, so it is requested again instead of patched. */
export function invalidatePreview({ id, revision }: DetailPatch): void {
  const resource = getPreviewResource(id);
  const isCurrent = (): boolean => (getEntry(resource).data?.game.revision ?? 0) >= revision;
  void invalidateResource(resource, { unless: isCurrent });
}
