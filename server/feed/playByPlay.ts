import findLast from 'lodash/findLast';
import range from 'lodash/range';
import upperFirst from 'lodash/upperFirst';
import { z } from 'zod';
import { formatClock } from '@league/clock';
import { isClutch, swingsOf } from '@league/clutch';
import type { Play, Side } from '@league/model';
import { duration, gameId, id, instant, listOf, period, shortText, textUpTo } from './fields';
import { NOT_STARTED, type Progress } from './gameReport';

export interface PlayByPlay {
  gameId: number;
  plays: Play[];
  progress: Progress;
  /** The time of the game-end action. */
  endedAt: string | null;
}

const score = z.string().regex(/^\d{1,3}$/, 'is not a score');

const leagueAction = z.object({
  orderNumber: z.int().nonnegative(),
  period: period.min(1),
  clock: duration,
  timeActual: z.string().nullish(),
  teamId: id.nullish(),
  actionType: shortText,
  subType: shortText.nullish(),
  shotResult: z.string().nullish(),
  description: textUpTo(1000).nullish(),
  scoreHome: score,
  scoreAway: score,
});

type Action = z.output<typeof leagueAction>;

function textOf({ description, actionType, subType }: Action): string {
  return description || upperFirst(`${actionType} ${subType ?? ''}`.trim());
}

function playsOf(game: number, actions: Action[]): Play[] {
  let homeScore = 0;
  let awayScore = 0;
  const plays = actions.map((action): Omit<Play, 'isClutch'> => {
    // Other rows sometimes carry a score from earlier in the game.
    if (action.shotResult === 'Made') {
      homeScore = Number(action.scoreHome);
      awayScore = Number(action.scoreAway);
    }
    return {
      gameId: game,
      seq: action.orderNumber,
      period: action.period,
      clock: formatClock(action.clock),
      text: textOf(action),
      homeScore,
      awayScore,
      ...(action.teamId ? { teamId: action.teamId } : {}),
    };
  });
  const clutch = swingsOf(plays).map(isClutch);
  return plays.map((play, index) => ({ ...play, isClutch: clutch[index] ?? false }));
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
    const plays = playsOf(game.gameId, game.actions);
    const end = findLast(game.actions, { actionType: 'game', subType: 'end' });
    const last = game.actions.at(-1);
    // A game ended by mistake at a tie goes on into overtime.
    const ended = end !== undefined && end.period >= (last?.period ?? 0);
    const progress = last ? progressOf(plays, ended ? end : last, ended) : NOT_STARTED;
    const endedAt = progress.final ? (instant.safeParse(end?.timeActual).data ?? null) : null;
    return { gameId: game.gameId, plays, progress, endedAt };
  });
