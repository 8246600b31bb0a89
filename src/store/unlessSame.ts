import isEqual from 'lodash/isEqual';

/** Keeps the identity of what did not change, so that it is not drawn again. */
export function unlessSame<T>(held: T | undefined, fresh: T): T {
  return held !== undefined && isEqual(held, fresh) ? held : fresh;
}
