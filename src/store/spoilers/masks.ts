import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import type { TeamDetail } from '@/services/LeagueApi';
import { hasScore } from '@league/game';
import type { Game } from '@league/model';
import type { PreviewReply, StandingsReply } from '@league/replies';
import { hasTippedRecently, maskGame } from '@league/spoilers/cover';
import type { GameDetail } from '../gameDetail';
import type { Games } from '../games';
import type { Replies } from '../replies';
import { getServerTime } from '../serverClock';
import { isCovered, NO_COVER, type Cover } from './cover';

// Both caches keep the identity of unchanged data, so that screens do not re-render.
const maskedGames = new WeakMap<Game, Game>();
const maskedData = new WeakMap<object, { cover: Cover; data: unknown }>();

/** A team's season has old games that the scoreboard, and so `cover`, does not. */
function isGameCovered(game: Game, cover: Cover): boolean {
  const isKnown = game.id in cover.isCoveredByGameId;
  return isCovered(cover, game.id) && (isKnown || hasTippedRecently(game, getServerTime()));
}

function getVisibleGame(game: Game, cover: Cover): Game {
  if (!hasScore(game) || !isGameCovered(game, cover)) return game;
  const masked = maskedGames.get(game) ?? maskGame(game);
  maskedGames.set(game, masked);
  return masked;
}

function getVisibleGames(games: readonly Game[], cover: Cover): Game[] {
  return games
    .filter(({ id }) => !cover.concealedGameIds.includes(id))
    .map((game) => getVisibleGame(game, cover));
}

function maskScoreboard(games: Games, cover: Cover): Games {
  return {
    ...games,
    byId: keyBy(getVisibleGames(Object.values(games.byId), cover), 'id'),
    milestones: games.milestones.filter(({ gameId }) => !isCovered(cover, gameId)),
  };
}

function maskGameDetail(detail: GameDetail, cover: Cover): GameDetail {
  if (!isGameCovered(detail.game, cover)) return detail;
  const game = getVisibleGame(detail.game, cover);
  return { updatedAt: detail.updatedAt, game, players: [], lines: [], badges: [], plays: [] };
}

function maskPreview(preview: PreviewReply, cover: Cover): PreviewReply {
  return { ...preview, game: getVisibleGame(preview.game, cover) };
}

function maskTeam(team: TeamDetail, cover: Cover): TeamDetail {
  return { ...team, games: getVisibleGames(team.games, cover) };
}

/** One result can move every team's rank, so only the other teams' own records remain. */
function maskStandings(reply: StandingsReply, { coveredTeamIds }: Cover): StandingsReply {
  if (coveredTeamIds.length === 0 || reply.standings.length === 0) return reply;
  const standings = reply.standings
    .filter(({ teamId }) => !coveredTeamIds.includes(teamId))
    .map((row) => ({ ...row, confRank: 0, divRank: 0, gamesBack: 0, divGamesBack: 0 }));
  return { ...reply, isCovered: true, standings };
}

/** By the first segment of a resource's key. A resource with no mask gives screens no data. */
const MASKS: Partial<Record<string, (data: never, cover: Cover) => unknown>> = {
  games: maskScoreboard,
  game: maskGameDetail,
  preview: maskPreview,
  team: maskTeam,
  standings: maskStandings,
  updates: (reply) => reply,
  players: (reply) => reply,
};

function maskData(key: string, data: object, cover: Cover): unknown {
  const cached = maskedData.get(data);
  if (cached?.cover === cover) return cached.data;
  const [kind = ''] = key.split('/');
  const masked = MASKS[kind]?.(data as never, cover);
  maskedData.set(data, { cover, data: masked });
  return masked;
}

/** Returns `replies` in the same shape, without anything that `cover` hides. */
export function maskReplies(replies: Replies, cover: Cover): Replies {
  if (cover === NO_COVER) return replies;
  const entries = mapValues(replies.entries, (entry, key) =>
    entry?.data ? { ...entry, data: maskData(key, entry.data, cover) } : entry,
  );
  return { ...replies, entries };
}
