import Fuse from 'fuse.js';
import memoize from 'lodash/memoize';
import min from 'lodash/min';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import union from 'lodash/union';
import { foldName } from './names';

/** One typo in a shorter query matches almost any word. */
const MIN_FUSE_QUERY_LENGTH = 4;

/** Up to one typo in three letters, with a match at the start of a word preferred. */
const FUSE_OPTIONS = { threshold: 0.34, includeScore: true, shouldSort: false };

/** Fuse counts a transposition as two typos. This ranks it above any inexact match of Fuse's. */
const TRANSPOSITION_DISTANCE = 0.005;

export interface SearchResult<T> {
  /** In their original order. */
  items: readonly T[];
  /** True if nothing matched exactly and `items` has the nearest matches. False if it is empty. */
  fuzzy: boolean;
}

export type Search<T> = (query: string) => SearchResult<T>;

interface WordMatch {
  word: string;
  /** 0 if the term is a prefix of `word`. */
  distance: number;
}

function splitTerms(text: string): string[] {
  return foldName(text).split(' ').filter(Boolean);
}

/** Punctuation may be typed as it is, as a space or not at all: `o'neale`, `o neale`, `oneale`. */
function listSpellings(word: string): string[] {
  const parts = word.split(/\p{P}/u).map(foldName);
  return union([parts.join('')], parts, splitTerms(word)).filter(Boolean);
}

/** Returns `term` with each pair of adjacent letters swapped. */
function listTranspositions(term: string): string[] {
  return times(
    term.length - 1,
    (index) => term.slice(0, index) + term[index + 1] + term[index] + term.slice(index + 2),
  );
}

function indexByWord<T>(items: readonly T[], getText: (item: T) => string): Map<string, Set<T>> {
  const getSpellings = memoize(listSpellings);
  const itemsByWord = new Map<string, Set<T>>();
  for (const item of items) {
    for (const word of getText(item).split(/\s+/).flatMap(getSpellings)) {
      itemsByWord.set(word, (itemsByWord.get(word) ?? new Set<T>()).add(item));
    }
  }
  return itemsByWord;
}

/**
 * Finds the items in which each term of a query begins a word, whatever its case, accents and
 * punctuation. With no such item it tries transpositions, and then any typo. Fuse reads the
 * distinct words and not the items, so a long list stays fast.
 */
export function createSearch<T>(items: readonly T[], getText: (item: T) => string): Search<T> {
  const itemsByWord = indexByWord(items, getText);
  const words = [...itemsByWord.keys()];
  const fuse = new Fuse(words, FUSE_OPTIONS);

  function matchPrefix(prefix: string, distance: number): WordMatch[] {
    return words.filter((word) => word.startsWith(prefix)).map((word) => ({ word, distance }));
  }

  function matchWithTransposition(term: string): WordMatch[] {
    return [
      ...matchPrefix(term, 0),
      ...listTranspositions(term).flatMap((prefix) => matchPrefix(prefix, TRANSPOSITION_DISTANCE)),
    ];
  }

  const matchWithAnyTypo = memoize((term: string): WordMatch[] => [
    ...matchWithTransposition(term),
    ...fuse.search(term).map(({ item, score = 0 }) => ({ word: item, distance: score })),
  ]);

  function getDistanceByItem(matches: WordMatch[]): Map<T, number> {
    const distances = new Map<T, number>();
    for (const { word, distance } of matches) {
      for (const item of itemsByWord.get(word) ?? []) {
        distances.set(item, Math.min(distance, distances.get(item) ?? Infinity));
      }
    }
    return distances;
  }

  /** Of the items that match every term, returns those with the lowest total distance. */
  function selectNearestItems(matchesByTerm: WordMatch[][]): T[] {
    const distancesByTerm = matchesByTerm.map(getDistanceByItem);
    const totals = items.map((item) =>
      sumBy(distancesByTerm, (distances) => distances.get(item) ?? Infinity),
    );
    const minTotal = min(totals);
    return minTotal === Infinity ? [] : items.filter((_, index) => totals[index] === minTotal);
  }

  return (query) => {
    const terms = splitTerms(query);
    const exactItems = selectNearestItems(terms.map((term) => matchPrefix(term, 0)));
    if (exactItems.length > 0) return { items: exactItems, fuzzy: false };

    const transposedItems = selectNearestItems(terms.map(matchWithTransposition));
    if (transposedItems.length > 0) return { items: transposedItems, fuzzy: true };

    if (terms.join('').length < MIN_FUSE_QUERY_LENGTH) return { items: [], fuzzy: false };
    const nearItems = selectNearestItems(terms.map(matchWithAnyTypo));
    return { items: nearItems, fuzzy: nearItems.length > 0 };
  };
}
