import dayjs from 'dayjs';
import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';
import { leagueDate } from '@league/calendar';
import { buildBox, PREGAME_STATUS } from '../boxScore';
import type { Box, LeagueFile, LeagueGame } from '../feed';
import { tipOf } from '../timeline';

const TEAM_NAME_FIELDS = ['teamId', 'teamName', 'teamCity', 'teamTricode'];
const SCOREBOARD_TEAM_FIELDS = [
  ...TEAM_NAME_FIELDS,
  'score',
  'inBonus',
  'timeoutsRemaining',
  'periods',
];
const SCOREBOARD_GAME_FIELDS = [
  'gameId',
  'gameCode',
  'gameStatus',
  'gameStatusText',
  'period',
  'gameClock',
  'gameTimeUTC',
];

function createJsonFile(name: string, content: object): LeagueFile {
  return { name: `${name}.json`, text: JSON.stringify(content) };
}

/** The box score after a game's first `count` actions. After all of them, it is the game's own. */
export function boxAsOf({ box, actions }: LeagueGame, count: number): Box {
  return count < actions.length ? buildBox(box, actions.slice(0, count)) : box;
}

/** A game's box score and, from the tip on, its play-by-play, after its first `count` actions. */
export function gameFiles(game: LeagueGame, count = game.actions.length): LeagueFile[] {
  const { gameId } = game.box;
  const box = createJsonFile(`boxscore_${gameId}`, { game: boxAsOf(game, count) });
  if (count === 0) return [box];
  const actions = game.actions.slice(0, count);
  return [box, createJsonFile(`playbyplay_${gameId}`, { game: { gameId, actions } })];
}

export function buildScoreboardGame(box: Box): { homeTeam: object; awayTeam: object } {
  return {
    ...pick(box, SCOREBOARD_GAME_FIELDS),
    homeTeam: pick(box.homeTeam, SCOREBOARD_TEAM_FIELDS),
    awayTeam: pick(box.awayTeam, SCOREBOARD_TEAM_FIELDS),
  };
}

export function scoreboardFile(gameDate: string, boxes: readonly Box[]): LeagueFile {
  const scoreboard = { gameDate, games: boxes.map(buildScoreboardGame) };
  return createJsonFile(`scoreboard_${gameDate}`, { scoreboard });
}

export type PostponementText = 'PPD' | 'Cancelled';

/** Stops a game after its first `count` actions. `PPD` on a started game suspends it. */
export function postponementFile(
  game: LeagueGame,
  count: number,
  gameStatusText: PostponementText,
): LeagueFile {
  const box = { ...boxAsOf(game, count), gameStatusText };
  return {
    ...scoreboardFile(leagueDate(tipOf(game)), [box]),
    name: `postponed_${box.gameId}.json`,
  };
}

function buildScheduleGame(game: LeagueGame): object {
  const { box } = game;
  const { gameLabel = '', gameSubLabel = '', nationalTvChannel } = game.scheduleDetails ?? {};
  const broadcaster = {
    broadcasterScope: 'natl',
    broadcasterMedia: 'tv',
    broadcasterDisplay: nationalTvChannel,
    broadcasterAbbreviation: nationalTvChannel,
  };
  return {
    gameId: box.gameId,
    gameCode: box.gameCode,
    ...PREGAME_STATUS,
    gameDateEst: `${leagueDate(tipOf(game))}T00:00:00Z`,
    gameDateTimeUTC: box.gameTimeUTC,
    gameLabel,
    gameSubLabel,
    ...pick(box.arena, 'arenaName', 'arenaState', 'arenaCity'),
    broadcasters: { nationalTvBroadcasters: nationalTvChannel ? [broadcaster] : [] },
    homeTeam: { ...pick(box.homeTeam, TEAM_NAME_FIELDS), score: 0 },
    awayTeam: { ...pick(box.awayTeam, TEAM_NAME_FIELDS), score: 0 },
  };
}

/** Lists the games as still to be played. */
export function scheduleFile(games: readonly LeagueGame[]): LeagueFile {
  const days = groupBy(games, (game) => leagueDate(tipOf(game)));
  const gameDates = Object.entries(days).map(([date, listed]) => ({
    gameDate: dayjs(date).format('MM/DD/YYYY [00:00:00]'),
    games: listed.map(buildScheduleGame),
  }));
  return createJsonFile('schedule', { leagueSchedule: { gameDates } });
}
