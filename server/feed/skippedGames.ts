import { gameTypeOf } from '@league/gameId';
import { gameIdCell, isBlankOrZero, parseTeamId, plainDigits } from './cells';
import type { SkipReason } from './csvFormat';
import { isOtherLeagueGameId } from './otherLeagues';

interface GameCells {
  gameId?: string;
  teams: (string | undefined)[];
  scores?: (string | undefined)[];
  isUnfinished?: boolean;
}

/** Why a row about a game is skipped. Undefined if it is imported, or must fail validation. */
export function getGameSkipReason({
  gameId = '',
  teams,
  scores,
  isUnfinished,
}: GameCells): SkipReason | undefined {
  if (isOtherLeagueGameId(plainDigits(gameId))) return 'other league';
  const parsedId = gameIdCell.safeParse(gameId);
  if (!parsedId.success) return undefined;
  if (scores?.every(isBlankOrZero)) return 'unplayed game';
  if (isUnfinished) return 'unfinished game';

  // Only exhibitions have other teams. In any other game, an unknown team is a typo.
  const gameType = gameTypeOf(parsedId.data);
  if (gameType !== 'Preseason' && gameType !== 'AllStar') return undefined;
  if (!teams.some((team) => team && !parseTeamId(team))) return undefined;
  return gameType === 'AllStar' ? 'All-Star game' : 'guest club';
}
