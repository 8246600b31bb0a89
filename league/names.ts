import deburr from 'lodash/deburr';
import type { Player } from './model';

type Named = Pick<Player, 'firstName' | 'lastName'>;

export function fullName({ firstName, lastName }: Named): string {
  return `${firstName} ${lastName}`.trim();
}

export function shortName({ firstName, lastName }: Named): string {
  return firstName ? `${firstName[0]}. ${lastName}` : lastName;
}

/** Drops case, accents and punctuation, so `Đurišić` meets `durisic` and `O'Neale` meets `oneale`. */
export function foldName(text: string): string {
  return deburr(text.normalize('NFD'))
    .toLowerCase()
    .replace(/[\s-]+/g, ' ')
    .replace(/[^\p{L}\p{N} ]/gu, '')
    .trim();
}
