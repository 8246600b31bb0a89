import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import type { TeamDetail } from '@/services/LeagueApi';
import { isPostseason } from '@league/gameId';
import type { PreviewReply, StandingsReply, UpdatesReply } from '@league/replies';
import type { GameDetail } from '../gameDetail';
import type { Games } from '../games';
import type { Replies } from '../replies';
import { isCovered, NO_COVER, type Cover } from './cover';
import { maskLeaders, maskPlayer, maskPlayoffs } from './seasonMasks';
import { getVisibleGame, getVisibleGames, isGameCovered } from './visibleGames';

// Keeps the identity of unchanged data, so that screens do not re-render.
const maskedData = new WeakMap<object, { cover: Cover; data: unknown }>();

function maskScoreboard(games: Games, cover: Cover): Games {
  return {
    ...games,
    byId: keyBy(getVisibleGames(Object.values(games.byId), cover), 'id'),
    milestones: games.milestones.filter(({ gameId }) => !isCovered(cover, gameId)),
  };
}

function maskGameDetail(detail: GameDetail, cover: Cover): GameDetail {
  const game = getVisibleGame(detail.game, cover);
  if (!isGameCovered(detail.game, cover))
    return game === detail.game ? detail : { ...detail, game };
  return { updatedAt: detail.updatedAt, game, players: [], lines: [], badges: [], plays: [] };
}

function maskPreview(preview: PreviewReply, cover: Cover): PreviewReply {
  return { ...preview, game: getVisibleGame(preview.game, cover) };
}

/** The roster's averages can include any team's game, because of trades. */
function maskTeam(team: TeamDetail, cover: Cover): TeamDetail {
  const masked = { ...team, games: getVisibleGames(team.games, cover) };
  if (!team.averages || cover.coveredTeamIds.length === 0) return masked;
  return { ...masked, isCovered: true, averages: undefined };
}

/** One result can move every team's rank, so only the other teams' own records remain. */
function maskStandings(reply: StandingsReply, { coveredTeamIds }: Cover): StandingsReply {
  if (coveredTeamIds.length === 0 || reply.standings.length === 0) return reply;
  const standings = reply.standings
    .filter(({ teamId }) => !coveredTeamIds.includes(teamId))
    .map((row) => ({ ...row, confRank: 0, divRank: 0, gamesBack: 0, divGamesBack: 0 }));
  return { ...reply, isCovered: true, standings };
}

/** A derived update shows that its game exists. */
function maskUpdates(reply: UpdatesReply, cover: Cover): UpdatesReply {
  const isConcealed = (gameId: number): boolean =>
    cover.concealedGameIds.includes(gameId) || (cover.mayLackGames && isPostseason(gameId));
  const updates = reply.updates.filter(
    ({ gameId }) => gameId === undefined || !isConcealed(gameId),
  );
  return updates.length === reply.updates.length ? reply : { ...reply, updates };
}

/** By the first segment of a resource's key. A resource with no mask gives screens no data. */
const MASKS: Partial<Record<string, (data: never, cover: Cover) => unknown>> = {
  games: maskScoreboard,
  game: maskGameDetail,
  preview: maskPreview,
  team: maskTeam,
  standings: maskStandings,
  player: maskPlayer,
  leaders: maskLeaders,
  playoffs: maskPlayoffs,
  updates: maskUpdates,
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
