import { getFoulStatus } from '../fouls';
import type { Game, PlayerGameLine } from '../model';
import type { GameReply } from '../replies';
import { isCourtStateCurrent } from '../situation';

export type PlayerStatus =
  { kind: 'OnCourt' | 'OnBench' | 'FouledOut' } | { kind: 'Inactive'; reason: string };

type BoxScoreSource = Pick<GameReply, 'game' | 'boxScoreAt'>;

/** `Inactive` and `FouledOut` hold for the rest of the game, so they need no current box score. */
export function getPlayerStatus(
  { inactiveReason, pf = 0, onCourt }: PlayerGameLine,
  detail: BoxScoreSource,
  game: Game,
): PlayerStatus | undefined {
  if (inactiveReason !== undefined) return { kind: 'Inactive', reason: inactiveReason };
  if (getFoulStatus(pf, game.period) === 'FouledOut') return { kind: 'FouledOut' };
  if (onCourt === undefined || !isCourtStateCurrent(detail, game)) return undefined;
  return { kind: onCourt ? 'OnCourt' : 'OnBench' };
}
