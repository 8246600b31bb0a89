import findLast from 'lodash/findLast';
import { z } from 'zod';
import type { Play } from '@league/model';
import { getPeriodScores } from '@league/plays';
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

function getProgress(plays: Play[], latest: Action, ended: boolean): Progress {
  const lastPlay = findLast(plays, (play) => play.period <= latest.period);
  const { homeScore, awayScore } = lastPlay ?? NOT_STARTED;
  return {
    period: latest.period,
    final: ended && homeScore !== awayScore,
    secondsLeft: ended ? 0 : latest.clock,
    homeScore,
    awayScore,
    periodScores: getPeriodScores(plays, latest.period),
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
    const progress = last ? getProgress(plays, ended ? end : last, ended) : NOT_STARTED;
    const endedAt = progress.final ? (end?.timeActual ?? null) : null;
    return { gameId: game.gameId, plays, progress, endedAt };
  });
