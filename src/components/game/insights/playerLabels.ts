import type { Player } from '@league/model';
import { getDistinctName } from '@league/names';

/** Returns the surname of `playerId`, with enough of his first name to be unique in `teammates`. */
export function getPlayerLabel(playerId: number, teammates: readonly Player[]): string {
  const player = teammates.find(({ id }) => id === playerId);
  if (!player) return 'Unknown player';
  const namesakes = teammates.filter(({ lastName }) => lastName === player.lastName);
  return namesakes.length > 1 ? getDistinctName(player, namesakes) : player.lastName;
}
