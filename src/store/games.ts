import groupBy from 'lodash/groupBy';
import pickBy from 'lodash/pickBy';
import { z } from 'zod';
import { daysBetween } from '@league/calendar';
import { badgeSchema, gameSchema, type Badge, type Game } from '@league/model';
import { isNewer, MAX_DAYS, type Reply } from '@league/replies';
import { unlessSame } from './unlessSame';

export const gamesSchema = z.object({
  byId: z.record(z.string(), gameSchema),
  milestones: z.array(badgeSchema),
  /** The first of the `MAX_DAYS` league dates that have been loaded in full. */
  loadedFrom: z.iso.date().optional(),
  /** Games kept as they were, because the server now sends them in a form that cannot be read. */
  frozenIds: z.array(z.int()),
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
  /** Set when some of the span's games could not be read. */
  partial?: boolean;
}

export const NO_GAMES: Games = { byId: {}, milestones: [], frozenIds: [] };

export function spanHolds({ from, days }: DateSpan, date: string): boolean {
  const offset = daysBetween(from, date);
  return offset >= 0 && offset < days;
}

/** The one merge of polls and stream messages. What did not change keeps its identity. */
export function mergeGames(held: Games, news: GamesNews): Games {
  const { span } = news;
  const loadedFrom = span?.days === MAX_DAYS ? span.from : held.loadedFrom;
  const dayChanged = held.loadedFrom !== undefined && loadedFrom !== held.loadedFrom;
  const listed = new Set(news.games.map(({ id }) => id));

  function stays(game: Game): boolean {
    if (!span || listed.has(game.id)) return true;
    return spanHolds(span, game.date) ? news.partial || isNewer(game, news) : !dayChanged;
  }

  const byId = pickBy(held.byId, stays);
  const milestonesOf = groupBy(held.milestones, 'gameId');
  const reported = groupBy(news.milestones, 'gameId');
  for (const game of news.games) {
    const known = byId[game.id];
    if (known && isNewer(known, game)) continue;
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
  });
}
