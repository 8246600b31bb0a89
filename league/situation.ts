import { getBoxScoreTime, getTrailingTime } from './boxScoreTime';
import { clockSeconds } from './clock';
import { getOtherSide, getTeamSide, isInPlay } from './game';
import { runsOf, type Run } from './insights';
import type { Game, Play, Side } from './model';
import { endsAtScore } from './plays';
import type { GameReply } from './replies';

type SituationSource = Pick<GameReply, 'game' | 'boxScoreAt' | 'situation' | 'plays'>;

export interface Situation {
  hasBall: boolean;
  inBonus: boolean;
  timeoutsLeft: number | undefined;
}

/** False during a break between periods. */
function isPeriodUnderWay({ status, clock }: Game): boolean {
  return status === 'Live' && clockSeconds(clock) > 0;
}

/** Whether the box score's `onCourt` and `inBonus` hold for `game`, which can be newer. */
export function isCourtStateCurrent(
  detail: Pick<GameReply, 'game' | 'boxScoreAt'>,
  game: Game,
): boolean {
  const { period, clock } = getBoxScoreTime(detail);
  const isInSamePeriod = period === game.period && clockSeconds(clock) > 0;
  return isPeriodUnderWay(game) && isInSamePeriod && !getTrailingTime(detail, game);
}

function getSideWithBall(game: Game, plays: readonly Play[]): Side | undefined {
  const lastPlay = plays.at(-1);
  const isCurrent = lastPlay?.period === game.period && endsAtScore(plays, game);
  if (!isCurrent || !isPeriodUnderWay(game)) return undefined;
  return getTeamSide(game, lastPlay.possessionTeamId);
}

/** Leaves out whatever comes from a file that trails `game`. */
export function getSituation(game: Game, detail: SituationSource, side: Side): Situation {
  const isCurrent = isInPlay(game) && !getTrailingTime(detail, game);
  const team = isCurrent ? detail.situation?.[side] : undefined;
  return {
    hasBall: getSideWithBall(game, detail.plays) === side,
    inBonus: team?.inBonus === true && isCourtStateCurrent(detail, game),
    timeoutsLeft: team?.timeoutsLeft,
  };
}

/** Returns the run that the other team has not answered yet. */
export function findCurrentRun(game: Game, plays: readonly Play[]): Run | undefined {
  const run = runsOf(plays).at(-1);
  if (!run) return undefined;
  const opponentScore = `${getOtherSide(run.side)}Score` as const;
  return game[opponentScore] === run.before[opponentScore] ? run : undefined;
}
