import Fuse from 'fuse.js';
import memoize from 'lodash/memoize';
import min from 'lodash/min';
import sumBy from 'lodash/sumBy';
import union from 'lodash/union';
import type { Team, Update } from './model';
import { foldName } from './names';
import { fullTeamName, teamById, TEAMS } from './teams';

/** One slip in a shorter query makes it almost any word. */
const SHORTEST_FUZZY_QUERY = 4;

/** Up to one slip in three letters, with a match at the start of a word preferred. */
const FUZZINESS = { threshold: 0.34, includeScore: true, shouldSort: false };

export interface Found<T> {
  /** In their original order. */
  items: readonly T[];
  /** Whether these are only the nearest, because nothing matched exactly. */
  fuzzy: boolean;
}

export type Search<T> = (query: string) => Found<T>;

/** How far each item that a term reaches is from it. An exact match is 0. */
type Distances<T> = Map<T, number>;

function termsOf(text: string): string[] {
  return foldName(text).split(' ').filter(Boolean);
}

/** Punctuation may be typed as it is, as a space or not at all: `o'neale`, `o neale`, `oneale`. */
function spellingsOf(word: string): string[] {
  const parts = word.split(/\p{P}/u).map(foldName);
  return union([parts.join('')], parts, termsOf(word)).filter(Boolean);
}

function indexByWord<T>(items: readonly T[], textOf: (item: T) => string): Map<string, Set<T>> {
  const spell = memoize(spellingsOf);
  const index = new Map<string, Set<T>>();
  for (const item of items) {
    for (const word of textOf(item).split(/\s+/).flatMap(spell)) {
      index.set(word, (index.get(word) ?? new Set<T>()).add(item));
    }
  }
  return index;
}

/**
 * Finds the items in which each typed term begins a word, whatever its case, accents and
 * punctuation. Fuse reads the distinct words and not the items, so a long list stays quick.
 */
export function searchOf<T>(items: readonly T[], textOf: (item: T) => string): Search<T> {
  const index = indexByWord(items, textOf);
  const words = [...index.keys()];
  const fuse = new Fuse(words, FUZZINESS);

  function reach(matches: { item: string; score?: number }[]): Distances<T> {
    const distances: Distances<T> = new Map();
    for (const { item: word, score = 0 } of matches) {
      for (const item of index.get(word) ?? []) {
        distances.set(item, Math.min(score, distances.get(item) ?? score));
      }
    }
    return distances;
  }

  const exactly = (term: string): Distances<T> =>
    reach(words.filter((word) => word.startsWith(term)).map((item) => ({ item })));
  const nearly = memoize((term: string) => reach(fuse.search(term)));

  function nearest(terms: Distances<T>[]): T[] {
    const totals = items.map((item) => sumBy(terms, (term) => term.get(item) ?? Infinity));
    const least = min(totals);
    return least === Infinity ? [] : items.filter((_, place) => totals[place] === least);
  }

  return (query) => {
    const terms = termsOf(query);
    const exact = nearest(terms.map(exactly));
    const fuzzy = exact.length === 0 && terms.join('').length >= SHORTEST_FUZZY_QUERY;
    return { items: fuzzy ? nearest(terms.map(nearly)) : exact, fuzzy };
  };
}

function teamText(team: Team | undefined): string {
  return team ? `${fullTeamName(team)} ${team.abbreviation}` : '';
}

export const searchTeams: Search<Team> = searchOf(TEAMS, teamText);

export function updateSearchOf(updates: readonly Update[]): Search<Update> {
  return searchOf(
    updates,
    ({ playerName = '', teamId, headline }) =>
      `${playerName} ${teamText(teamById(teamId))} ${headline}`,
  );
}
