import { getBoxScoreTime, getTrailingTime } from '../boxScoreTime';
import { clockSeconds } from '../clock';
import { getFoulStatus } from '../fouls';
import type { Game, PlayerGameLine } from '../model';
import type { GameReply } from '../replies';

export type PlayerStatus =
  { kind: 'OnCourt' | 'OnBench' | 'FouledOut' } | { kind: 'Inactive'; reason: string };

type BoxScoreSource = Pick<GameReply, 'game' | 'boxScoreAt'>;

/** In a break, `onCourt` still marks the players who ended the last period. */
function isLineupCurrent(detail: BoxScoreSource, game: Game): boolean {
  return (
    game.status === 'Live' &&
    clockSeconds(game.clock) > 0 &&
    clockSeconds(getBoxScoreTime(detail).clock) > 0 &&
    getTrailingTime(detail, game) === undefined
  );
}

/** `Inactive` and `FouledOut` hold for the rest of the game, so they need no current box score. */
export function getPlayerStatus(
  { inactiveReason, pf = 0, onCourt }: PlayerGameLine,
  detail: BoxScoreSource,
  game: Game,
): PlayerStatus | undefined {
  if (inactiveReason !== undefined) return { kind: 'Inactive', reason: inactiveReason };
  if (getFoulStatus(pf, game.period) === 'FouledOut') return { kind: 'FouledOut' };
  if (onCourt === undefined || !isLineupCurrent(detail, game)) return undefined;
  return { kind: onCourt ? 'OnCourt' : 'OnBench' };
}
