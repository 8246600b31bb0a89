import mapValues from 'lodash/mapValues';
import partition from 'lodash/partition';
import type { LeadersReply, PlayerReply, PlayoffsReply } from '@league/replies';
import { revealsCoveredResult } from '@league/spoilers/cover';
import type { Cover } from './cover';
import { getVisibleGame, getVisibleGames, isGameCovered } from './visibleGames';

/** Omits the covered games from the log and, if there are any, all averages. */
export function maskPlayer(reply: PlayerReply, cover: Cover): PlayerReply {
  const games = reply.games
    .filter(({ game }) => !isGameCovered(game, cover))
    .map((entry) => ({ ...entry, game: getVisibleGame(entry.game, cover) }));
  if (games.length === reply.games.length) return { ...reply, games };
  return { ...reply, isCovered: true, seasons: [], games };
}

export function maskLeaders(reply: LeadersReply, { coveredTeamIds }: Cover): LeadersReply {
  if (coveredTeamIds.length === 0 || reply.leaders.pts.length === 0) return reply;
  return { ...reply, isCovered: true, leaders: mapValues(reply.leaders, () => []) };
}

/** Keeps only each series' teams and the games that Scores would list. */
export function maskPlayoffs(reply: PlayoffsReply, cover: Cover): PlayoffsReply {
  const [coveredGames, openGames] = partition(
    [...reply.playIn.map(({ game }) => game), ...reply.series.flatMap(({ games }) => games)],
    (game) => isGameCovered(game, cover),
  );
  if (coveredGames.length === 0) return reply;

  const series = reply.series.map(({ teams, games, ...fields }) => {
    // `cover` conceals only the games that the scoreboard has.
    const listedGames = games.filter(
      (game) =>
        game.id in cover.isCoveredByGameId || !revealsCoveredResult(game, coveredGames, openGames),
    );
    return {
      ...fields,
      teams: teams.map((team) => ({ ...team, wins: 0 })),
      games: getVisibleGames(listedGames, cover),
    };
  });
  const listedSeries = series.filter(({ games }) => games.length > 0);
  return { ...reply, isCovered: true, playIn: [], series: listedSeries };
}
