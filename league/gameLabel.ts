import compact from 'lodash/compact';
import { gameTypeOf, parsePlayoffId } from './gameId';

const ROUND_NAMES = ['First Round', 'Semifinals', 'Finals', 'Finals'];

function formatPlayoffRound(gameId: number): string {
  const slot = parsePlayoffId(gameId);
  if (!slot) return 'Playoffs';
  return compact([slot.conference, ROUND_NAMES[slot.roundNumber - 1]]).join(' ');
}

function formatCupStage(cupStage: string): string {
  return cupStage.includes('Group') ? `Cup · ${cupStage}` : `Cup ${cupStage}`;
}

/** Cup games before the final have regular-season ids, so only `cupStage` identifies them. */
export function getGameLabel(gameId: number, cupStage?: string): string | undefined {
  switch (gameTypeOf(gameId)) {
    case 'Preseason':
      return 'Preseason';
    case 'AllStar':
      return 'All-Star';
    case 'PlayIn':
      return 'Play-In';
    case 'Playoffs':
      return formatPlayoffRound(gameId);
    case 'CupFinal':
      return 'Cup Final';
    default:
      return cupStage && formatCupStage(cupStage);
  }
}
