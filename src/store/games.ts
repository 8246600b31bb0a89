import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import minBy from 'lodash/minBy';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import { z } from 'zod';
import { daysBetween, listDates } from '@league/calendar';
import { involvesAny } from '@league/game';
import { formatSeason, seasonOf } from '@league/gameId';
import { badgeSchema, gameSchema, instantSchema, type Badge, type Game } from '@league/model';
import { isNewer, MAX_DAYS, type Reply } from '@league/replies';
import { unlessSame } from './unlessSame';

export const gamesSchema = z.object({
  byId: z.record(z.string(), gameSchema),
  milestones: z.array(badgeSchema),
  /** The first of the `MAX_DAYS` league dates that have been loaded in full. */
  loadedFrom: z.iso.date().optional(),
  /** Games kept as they were, because the server now sends them in a form that cannot be read. */
  frozenIds: z.array(z.int()),
  /** Tombstones by game id: every version of the game up to this `updatedAt` is obsolete. */
  removedAt: z.record(z.string(), instantSchema).default({}),
  /** By league date, the `updatedAt` of the newest complete list of its games. */
  listedAt: z.record(z.string(), instantSchema).default({}),
});

export type Games = z.infer<typeof gamesSchema>;

export interface DateSpan {
  from: string;
  days: number;
}

export interface GamesUpdate extends Reply {
  games: Game[];
  /** All the milestones of these games, if the source knows them. */
  milestones?: Badge[];
  /** Set when these are all the games of some league dates. */
  span?: DateSpan;
  /** Set when some of the reply's games could not be read. */
  partial?: boolean;
  /** Set when these are all the games of one team's latest seasons, oldest first. */
  teamId?: number;
  removedGameIds?: number[];
}

export const NO_GAMES: Games = {
  byId: {},
  milestones: [],
  frozenIds: [],
  removedAt: {},
  listedAt: {},
};

export function isInSpan({ from, days }: DateSpan, date: string): boolean {
  const offset = daysBetween(from, date);
  return offset >= 0 && offset < days;
}

export function hasLoaded({ loadedFrom }: Games, date: string): boolean {
  return loadedFrom !== undefined && isInSpan({ from: loadedFrom, days: MAX_DAYS }, date);
}

/** Returns the latest season with a game on the loaded dates, as `2026-27`. */
export function getCurrentSeason(games: Games): string | undefined {
  const loadedGames = Object.values(games.byId).filter(({ date }) => hasLoaded(games, date));
  return max(loadedGames.map(({ id }) => formatSeason(seasonOf(id))));
}

/** The time up to which every loaded date has been listed in full. */
export function getListedAt({ loadedFrom, listedAt }: Games): string | undefined {
  if (!loadedFrom) return undefined;
  const dates = listDates(loadedFrom, MAX_DAYS);
  const listTimes = dates.flatMap((date) => listedAt[date] ?? []);
  return listTimes.length === dates.length ? minBy(listTimes, Date.parse) : undefined;
}

/** Whether `games` has evidence that this copy was removed. Absence alone is not evidence. */
export function isRemoved({ byId, removedAt, listedAt }: Games, copy: Game): boolean {
  if (copy.id in byId) return false;
  const [tombstoneTime, listTime] = [removedAt[copy.id], listedAt[copy.date]];
  if (tombstoneTime && !isNewer(copy, { updatedAt: tombstoneTime })) return true;
  return listTime !== undefined && isNewer({ updatedAt: listTime }, copy);
}

/** Oldest first. `cached` has the latest versions, and `season` supplies the other games. */
export function getTeamGames(cached: Games, teamId: number, season: readonly Game[]): Game[] {
  const games = unionBy(
    Object.values(cached.byId).filter((game) => involvesAny(game, [teamId])),
    season.filter((game) => !isRemoved(cached, game)),
    'id',
  );
  return sortBy(games, 'date', 'tipTime');
}

/** Whether `update` would list `game` if the server still had it as it is. */
function isInScope({ span, partial, teamId, games }: GamesUpdate, game: Game): boolean {
  if (partial) return false;
  if (span) return isInSpan(span, game.date);
  if (teamId === undefined || !involvesAny(game, [teamId])) return false;
  const [oldest] = games;
  return !oldest || seasonOf(game.id) >= seasonOf(oldest.id);
}

function findTombstones(
  cached: Games,
  update: GamesUpdate,
  listedIds: Set<number>,
): Games['removedAt'] {
  const tombstones: Games['removedAt'] = {};
  for (const game of Object.values(cached.byId)) {
    const isMissing = !listedIds.has(game.id) && isInScope(update, game) && isNewer(update, game);
    // It may only have moved out of the list's scope, so later versions stay valid.
    if (isMissing) tombstones[game.id] = game.updatedAt;
  }
  for (const id of update.removedGameIds ?? []) {
    const game = cached.byId[id];
    if (!game || !isNewer(game, update)) tombstones[id] = update.updatedAt;
  }
  return tombstones;
}

function updateListedAt({ listedAt }: Games, update: GamesUpdate): Games['listedAt'] {
  const { span, partial } = update;
  if (!span || partial) return listedAt;
  const updated = { ...listedAt };
  for (const date of listDates(span.from, span.days)) {
    const updatedAt = listedAt[date];
    if (!updatedAt || isNewer(update, { updatedAt })) updated[date] = update.updatedAt;
  }
  return updated;
}

/** The one merge of polls and stream messages. What did not change keeps its identity. */
export function mergeGames(cached: Games, update: GamesUpdate): Games {
  const { span } = update;
  const loadedFrom = span?.days === MAX_DAYS ? span.from : cached.loadedFrom;
  const dayChanged = cached.loadedFrom !== undefined && loadedFrom !== cached.loadedFrom;
  const listed = new Set(update.games.map(({ id }) => id));
  const isRetained = (date: string): boolean => !span || !dayChanged || isInSpan(span, date);

  const removedAt = { ...cached.removedAt, ...findTombstones(cached, update, listed) };
  const byId = pickBy(
    cached.byId,
    ({ id, date }) => !(id in removedAt) && (listed.has(id) || isRetained(date)),
  );
  const milestonesOf = groupBy(cached.milestones, 'gameId');
  const reported = groupBy(update.milestones, 'gameId');
  for (const game of update.games) {
    const known = byId[game.id];
    if (known ? isNewer(known, game) : isRemoved(cached, game)) continue;
    delete removedAt[game.id];
    // An equal revision can add fields that an earlier release of the app did not store.
    byId[game.id] = unlessSame(known, game);
    if (update.milestones) milestonesOf[game.id] = reported[game.id] ?? [];
  }

  const milestones = Object.keys(byId).flatMap((id) => milestonesOf[id] ?? []);
  const frozenIds = Object.values(byId)
    .filter(({ id }) => !listed.has(id))
    .filter(
      ({ id, date }) =>
        cached.frozenIds.includes(id) || (update.partial && span && isInSpan(span, date)),
    )
    .map(({ id }) => id);

  return unlessSame(cached, {
    byId: unlessSame(cached.byId, byId),
    milestones: unlessSame(cached.milestones, milestones),
    loadedFrom,
    frozenIds,
    removedAt,
    listedAt: pickBy(updateListedAt(cached, update), (_updatedAt, date) => isRetained(date)),
  });
}

/** Drops the unused games outside the loaded dates. Returns `cached` if there are none. */
export function discardDistantGames(cached: Games, isUsed: (game: Game) => boolean): Games {
  const byId = pickBy(cached.byId, (game) => hasLoaded(cached, game.date) || isUsed(game));
  const milestones = cached.milestones.filter(({ gameId }) => gameId in byId);
  return unlessSame(cached, { ...cached, byId, milestones });
}
