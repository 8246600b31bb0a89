import groupBy from 'lodash/groupBy';
import pickBy from 'lodash/pickBy';
import times from 'lodash/times';
import { z } from 'zod';
import { addDays, daysBetween } from '@league/calendar';
import { involvesAny } from '@league/game';
import { badgeSchema, gameSchema, instantSchema, type Badge, type Game } from '@league/model';
import { isNewer, MAX_DAYS, type Reply } from '@league/replies';
import { MAX_TEAM_GAMES } from '@league/teamSchedule';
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

export interface GamesNews extends Reply {
  games: Game[];
  /** All the milestones of these games, if the source knows them. */
  milestones?: Badge[];
  /** Set when these are all the games of some league dates. */
  span?: DateSpan;
  /** Set when some of the reply's games could not be read. */
  partial?: boolean;
  /** Set when these are one team's latest games, oldest first. */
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

export function spanHolds({ from, days }: DateSpan, date: string): boolean {
  const offset = daysBetween(from, date);
  return offset >= 0 && offset < days;
}

/** Whether `games` has evidence that this copy was removed. Absence alone is not evidence. */
export function isRemoved({ byId, removedAt, listedAt }: Games, copy: Game): boolean {
  if (copy.id in byId) return false;
  const [tombstoneTime, listTime] = [removedAt[copy.id], listedAt[copy.date]];
  if (tombstoneTime && !isNewer(copy, { updatedAt: tombstoneTime })) return true;
  return listTime !== undefined && isNewer({ updatedAt: listTime }, copy);
}

/** Whether `news` would list `game` if the server still had it as it is. */
function isInScope({ span, partial, teamId, games }: GamesNews, game: Game): boolean {
  if (partial) return false;
  if (span) return spanHolds(span, game.date);
  if (teamId === undefined || !involvesAny(game, [teamId])) return false;
  return games.length < MAX_TEAM_GAMES || game.date > games[0]!.date;
}

function findTombstones(
  cached: Games,
  news: GamesNews,
  listedIds: Set<number>,
): Games['removedAt'] {
  const tombstones: Games['removedAt'] = {};
  for (const game of Object.values(cached.byId)) {
    const isMissing = !listedIds.has(game.id) && isInScope(news, game) && isNewer(news, game);
    // It may only have moved out of the list's scope, so later versions stay valid.
    if (isMissing) tombstones[game.id] = game.updatedAt;
  }
  for (const id of news.removedGameIds ?? []) {
    const game = cached.byId[id];
    if (!game || !isNewer(game, news)) tombstones[id] = news.updatedAt;
  }
  return tombstones;
}

function updateListedAt({ listedAt }: Games, news: GamesNews): Games['listedAt'] {
  const { span, partial } = news;
  if (!span || partial) return listedAt;
  const updated = { ...listedAt };
  for (const date of times(span.days, (offset) => addDays(span.from, offset))) {
    const updatedAt = listedAt[date];
    if (!updatedAt || isNewer(news, { updatedAt })) updated[date] = news.updatedAt;
  }
  return updated;
}

/** The one merge of polls and stream messages. What did not change keeps its identity. */
export function mergeGames(held: Games, news: GamesNews): Games {
  const { span } = news;
  const loadedFrom = span?.days === MAX_DAYS ? span.from : held.loadedFrom;
  const dayChanged = held.loadedFrom !== undefined && loadedFrom !== held.loadedFrom;
  const listed = new Set(news.games.map(({ id }) => id));
  const isRetained = (date: string): boolean => !span || !dayChanged || spanHolds(span, date);

  const removedAt = { ...held.removedAt, ...findTombstones(held, news, listed) };
  const byId = pickBy(
    held.byId,
    ({ id, date }) => !(id in removedAt) && (listed.has(id) || isRetained(date)),
  );
  const milestonesOf = groupBy(held.milestones, 'gameId');
  const reported = groupBy(news.milestones, 'gameId');
  for (const game of news.games) {
    const known = byId[game.id];
    if (known ? isNewer(known, game) : isRemoved(held, game)) continue;
    delete removedAt[game.id];
    if (!known || isNewer(game, known)) byId[game.id] = game;
    if (news.milestones) milestonesOf[game.id] = reported[game.id] ?? [];
  }

  const milestones = Object.keys(byId).flatMap((id) => milestonesOf[id] ?? []);
  const frozenIds = Object.values(byId)
    .filter(({ id }) => !listed.has(id))
    .filter(
      ({ id, date }) =>
        held.frozenIds.includes(id) || (news.partial && span && spanHolds(span, date)),
    )
    .map(({ id }) => id);

  return unlessSame(held, {
    byId: unlessSame(held.byId, byId),
    milestones: unlessSame(held.milestones, milestones),
    loadedFrom,
    frozenIds,
    removedAt,
    listedAt: pickBy(updateListedAt(held, news), (_updatedAt, date) => isRetained(date)),
  });
}
