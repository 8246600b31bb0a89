import isEqual from 'lodash/isEqual';

/** Keeps the identity of what did not change, so that it is not drawn again. */
export function unlessSame<T>(cached: T | undefined, fresh: T): T {
  return cached !== undefined && isEqual(cached, fresh) ? cached : fresh;
}
