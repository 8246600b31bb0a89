import compact from 'lodash/compact';

/** As in `A, B and C`. Hermes has no `Intl.ListFormat`. */
export function formatList(phrases: readonly string[]): string {
  return compact([phrases.slice(0, -1).join(', '), phrases.at(-1)]).join(' and ');
}
