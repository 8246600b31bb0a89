import findLast from 'lodash/findLast';
import range from 'lodash/range';
import { z } from 'zod';
import type { Play, Side } from '@league/model';
import { convertActions, leagueAction, type Action } from './actions';
import { gameId, listOf } from './fields';
import { NOT_STARTED, type Progress } from './gameReport';

export interface PlayByPlay {
  gameId: number;
  plays: Play[];
  progress: Progress;
  /** The time of the game-end action. */
  endedAt: string | null;
}

function progressOf(plays: Play[], latest: Action, ended: boolean): Progress {
  const scoreAfter = (periods: number, side: Side): number =>
    findLast(plays, (play) => play.period <= periods)?.[`${side}Score`] ?? 0;
  const byPeriod = (side: Side): number[] =>
    range(latest.period).map((n) => Math.max(0, scoreAfter(n + 1, side) - scoreAfter(n, side)));
  const homeScore = scoreAfter(latest.period, 'home');
  const awayScore = scoreAfter(latest.period, 'away');
  return {
    period: latest.period,
    final: ended && homeScore !== awayScore,
    secondsLeft: ended ? 0 : latest.clock,
    homeScore,
    awayScore,
    periodScores: { home: byPeriod('home'), away: byPeriod('away') },
  };
}

export const playByPlayFile = z
  .object({ game: z.object({ gameId, actions: listOf(leagueAction, 5000) }) })
  .transform(({ game }): PlayByPlay => {
    const plays = convertActions(game.gameId, game.actions);
    const end = findLast(game.actions, { actionType: 'game', subType: 'end' });
    const last = game.actions.at(-1);
    // A game ended by mistake at a tie goes on into overtime.
    const ended = end !== undefined && end.period >= (last?.period ?? 0);
    const progress = last ? progressOf(plays, ended ? end : last, ended) : NOT_STARTED;
    const endedAt = progress.final ? (end?.timeActual ?? null) : null;
    return { gameId: game.gameId, plays, progress, endedAt };
  });
