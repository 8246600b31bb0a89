import deburr from 'lodash/deburr';
import type { Player } from './model';

type Named = Pick<Player, 'firstName' | 'lastName'>;

export function fullName({ firstName, lastName }: Named): string {
  return `${firstName} ${lastName}`.trim();
}

export function shortName({ firstName, lastName }: Named): string {
  return firstName ? `${firstName[0]}. ${lastName}` : lastName;
}

/** Returns the short name, or the full name if another of `teammates` has the same short name. */
export function getDistinctName(player: Named, teammates: readonly Named[]): string {
  const namesakeCount = teammates.filter((each) => shortName(each) === shortName(player)).length;
  return namesakeCount > 1 ? fullName(player) : shortName(player);
}

/** Drops case, accents and punctuation, so `Đurišić` meets `durisic` and `O'Neale` meets `oneale`. */
export function foldName(text: string): string {
  return deburr(text.normalize('NFD'))
    .toLowerCase()
    .replace(/[\s-]+/g, ' ')
    .replace(/[^\p{L}\p{N} ]/gu, '')
    .trim();
}
