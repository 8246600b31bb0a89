import { leagueDate } from '@league/calendar';
import type { LeagueGame, ScoreSheet } from './feed';

/** How many of a game's actions have happened by an instant. */
export function actionsBy({ actions }: LeagueGame, instant: number): number {
  const next = actions.findIndex(({ timeActual }) => Date.parse(timeActual) > instant);
  return next < 0 ? actions.length : next;
}

export function tipOf({ box }: LeagueGame): number {
  return Date.parse(box.gameTimeUTC);
}

/** The fields that tell when a game is listed to tip. */
export function listing(
  { awayTeam, homeTeam }: Pick<ScoreSheet, 'awayTeam' | 'homeTeam'>,
  tip: number,
): Pick<ScoreSheet, 'gameCode' | 'gameTimeUTC'> {
  const day = leagueDate(tip).replaceAll('-', '');
  return {
    gameCode: `${day}/${awayTeam.teamTricode}${homeTeam.teamTricode}`,
    gameTimeUTC: new Date(tip).toISOString(),
  };
}

export function listedAt<G extends LeagueGame>(game: G, tip: number): G {
  return { ...game, box: { ...game.box, ...listing(game.box, tip) } };
}

export function retimed<G extends LeagueGame>(game: G, move: (instant: number) => number): G {
  const actions = game.actions.map((action) => ({
    ...action,
    timeActual: new Date(move(Date.parse(action.timeActual))).toISOString(),
  }));
  return { ...game, actions };
}

/** Moves a game's actions in time, so that its first `count` have just happened at an instant. */
export function cued<G extends LeagueGame>(game: G, count: number, instant: number): G {
  // Recorded times are not quite in order, so the latest is not always the last.
  const times = game.actions.slice(0, count).map(({ timeActual }) => Date.parse(timeActual));
  const shift = instant - Math.max(...times);
  return retimed(game, (time) => time + shift);
}
