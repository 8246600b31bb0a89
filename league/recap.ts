import findLastIndex from 'lodash/findLastIndex';
import maxBy from 'lodash/maxBy';
import { isBoxScoreFinal } from './boxScoreTime';
import { clockSeconds, isInLastMinutes } from './clock';
import { flowOf } from './flow';
import { getOtherSide, homeMargin, leader, winner } from './game';
import { gameScore } from './gameScore';
import type { Game, Play, PlayerGameLine, Side } from './model';
import { endsAtScore } from './plays';
import type { GameReply } from './replies';

const MIN_COMEBACK_POINTS = 10;
/** A win by this much counts as a comeback only from a deficit as large. */
const BLOWOUT_POINTS = 20;
const LATE_MINUTES = 5;
/** One shot clock. */
const MAX_GAME_WINNER_SECONDS = 24;

/** The facts of a finished game. Each is absent unless it is both known and worth telling. */
export interface Recap {
  winner: Side;
  /** The winner's largest deficit. */
  comebackPoints?: number;
  neverTrailed: boolean;
  /** The late score that put the winner ahead for good. */
  goAheadPlay?: Play;
  /** The highest game score of either team. */
  bestLine?: PlayerGameLine;
  bestWinningLine?: PlayerGameLine;
}

function findLateGoAheadPlay(game: Game, plays: readonly Play[]): Play | undefined {
  const side = winner(game);
  if (!side || !endsAtScore(plays, game)) return undefined;
  const play = plays[findLastIndex(plays, (each) => leader(each) !== side) + 1];
  return play && isInLastMinutes(play, LATE_MINUTES) ? play : undefined;
}

export function isGameWinner(goAheadPlay: Play): boolean {
  return clockSeconds(goAheadPlay.clock) <= MAX_GAME_WINNER_SECONDS;
}

export function findGameWinner(game: Game, plays: readonly Play[]): Play | undefined {
  const play = findLateGoAheadPlay(game, plays);
  return play && isGameWinner(play) ? play : undefined;
}

/** Returns undefined unless `game` is Final. */
export function getRecap(
  game: Game,
  detail: Pick<GameReply, 'game' | 'boxScoreAt' | 'lines' | 'plays'>,
): Recap | undefined {
  const side = winner(game);
  if (!side) return undefined;

  const { lines, plays } = detail;
  const deficit = Math.abs(flowOf(plays).largestLeads[getOtherSide(side)]?.margin ?? 0);
  const isBlowout = Math.abs(homeMargin(game)) >= BLOWOUT_POINTS;
  const isComeback = deficit >= (isBlowout ? BLOWOUT_POINTS : MIN_COMEBACK_POINTS);
  const hasAllPlays = endsAtScore(plays, game);
  const finalLines = isBoxScoreFinal(detail, game) ? lines.filter(({ played }) => played) : [];
  const winningLines = finalLines.filter(({ teamId }) => teamId === game[`${side}TeamId`]);
  return {
    winner: side,
    comebackPoints: hasAllPlays && isComeback ? deficit : undefined,
    neverTrailed: hasAllPlays && deficit === 0,
    goAheadPlay: findLateGoAheadPlay(game, plays),
    bestLine: maxBy(finalLines, gameScore),
    bestWinningLine: maxBy(winningLines, gameScore),
  };
}
