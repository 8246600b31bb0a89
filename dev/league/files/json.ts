import dayjs from 'dayjs';
import groupBy from 'lodash/groupBy';
import omit from 'lodash/omit';
import { leagueDate } from '@league/calendar';
import type { Box, LeagueFile, LeagueGame } from '../feed';
import { boxAfter } from '../scorebook';
import { tipOf } from '../timeline';

function jsonFile(name: string, content: object): LeagueFile {
  return { name: `${name}.json`, text: JSON.stringify(content) };
}

/** A game as scoreboards and schedules list it. */
function withoutPlayers(box: Box): object {
  const { awayTeam, homeTeam } = box;
  return { ...box, awayTeam: omit(awayTeam, 'players'), homeTeam: omit(homeTeam, 'players') };
}

/** The box score after a game's first `count` actions. After all of them, it is the game's own. */
export function boxAsOf({ box, actions }: LeagueGame, count: number): Box {
  return count < actions.length ? boxAfter(box, actions.slice(0, count)) : box;
}

/** A game's box score and, from the tip on, its play-by-play, after its first `count` actions. */
export function gameFiles(game: LeagueGame, count = game.actions.length): LeagueFile[] {
  const { gameId } = game.box;
  const box = jsonFile(`boxscore_${gameId}`, { game: boxAsOf(game, count) });
  if (count === 0) return [box];
  const actions = game.actions.slice(0, count);
  return [box, jsonFile(`playbyplay_${gameId}`, { game: { gameId, actions } })];
}

export function scoreboardFile(gameDate: string, boxes: readonly Box[]): LeagueFile {
  const scoreboard = { gameDate, games: boxes.map(withoutPlayers) };
  return jsonFile(`scoreboard_${gameDate}`, { scoreboard });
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

/** Lists the games as still to be played. */
export function scheduleFile(games: readonly LeagueGame[]): LeagueFile {
  const days = groupBy(games, (game) => leagueDate(tipOf(game)));
  const gameDates = Object.entries(days).map(([date, listed]) => ({
    gameDate: dayjs(date).format('MM/DD/YYYY [00:00:00]'),
    games: listed.map((game) => ({
      ...withoutPlayers(boxAsOf(game, 0)),
      gameDateEst: `${date}T00:00:00Z`,
      gameDateTimeUTC: game.box.gameTimeUTC,
    })),
  }));
  return jsonFile('schedule', { leagueSchedule: { gameDates } });
}
