import { ReadFailed } from '@server/db/read/snapshot';
import { Cache, type CacheRequest } from '@server/http/cache';

/** A cache whose loads settle when the test says so. */
function createCache(maxSegmentSize = 10) {
  const cache = new Cache<string>(maxSegmentSize, (value) => value.length);
  const loads: { resolve(value: string): void; reject(error: Error): void }[] = [];
  const get = (key: string, request: Partial<CacheRequest> = {}) =>
    cache.getOrLoad(
      { key, sources: ['standings'], priority: 'live', ...request },
      () => new Promise((resolve, reject) => loads.push({ resolve, reject })),
    );
  async function fill(key: string, value: string, request?: Partial<CacheRequest>) {
    const result = get(key, request);
    loads.at(-1)!.resolve(value);
    await result;
  }
  const selectFreshKeys = (...keys: string[]) => keys.filter((key) => cache.getFresh(key));
  return { cache, loads, get, fill, selectFreshKeys };
}

it('shares one load among concurrent misses', async () => {
  const { loads, get } = createCache();
  const results = [get('a'), get('a')];
  loads[0].resolve('one');
  expect(await Promise.all(results)).toEqual(['one', 'one']);
  expect(loads).toHaveLength(1);
});

it('does not load a fresh value again', async () => {
  const { loads, get, fill } = createCache();
  await fill('a', 'one');
  expect(await get('a')).toBe('one');
  expect(loads).toHaveLength(1);
});

it('invalidates only the values made from what changed', async () => {
  const { cache, fill, selectFreshKeys } = createCache();
  await fill('game', 'g', { sources: [7] });
  await fill('week', 'w', {
    sources: ['date:2027-01-11', 'date:2027-01-12'],
    priority: 'background',
  });
  await fill('other', 'o', { sources: [8, 'players'] });
  cache.invalidate({ gameIds: [7], topics: ['date:2027-01-12'] });
  expect(selectFreshKeys('game', 'week', 'other')).toEqual(['other']);
});

it.each([
  ['a change', (cache) => cache.invalidate({ gameIds: [], topics: ['standings'] })],
  ['a full invalidation', (cache) => cache.invalidate()],
  ['clear()', (cache) => cache.clear()],
])('neither shares nor stores a load that raced %s', async (_, invalidate) => {
  const { cache, loads, get, fill } = createCache();
  const early = get('a');
  invalidate(cache);
  await fill('a', 'new');
  loads[0].resolve('old');
  expect(await early).toBe('old');
  expect(await get('a')).toBe('new');
});

it('does not store a failure', async () => {
  const { loads, get, fill } = createCache();
  const result = get('a');
  loads[0].reject(new ReadFailed('unreachable'));
  await expect(result).rejects.toThrow('unreachable');
  await fill('a', 'one');
  expect(await get('a')).toBe('one');
});

describe('a stale value', () => {
  async function startReload() {
    const { fill, ...rest } = createCache();
    await fill('a', 'old');
    rest.cache.invalidate();
    return { ...rest, result: rest.get('a') };
  }

  it('is returned when the read fails', async () => {
    const { loads, result } = await startReload();
    loads[1].reject(new ReadFailed());
    expect(await result).toBe('old');
  });

  it('stays stale after a failed read', async () => {
    const { cache, loads, result } = await startReload();
    loads[1].reject(new ReadFailed());
    await result;
    expect(cache.getFresh('a')).toBeUndefined();
  });

  it('does not hide an error other than ReadFailed', async () => {
    const { loads, result } = await startReload();
    loads[1].reject(new TypeError('bug'));
    await expect(result).rejects.toThrow('bug');
  });

  it('is not returned if the cache was cleared during the read', async () => {
    const { cache, loads, result } = await startReload();
    cache.clear();
    loads[1].reject(new ReadFailed());
    await expect(result).rejects.toThrow(ReadFailed);
  });
});

it('evicts the least recently used value', async () => {
  const { cache, fill, selectFreshKeys } = createCache(10);
  await fill('a', 'aaaa');
  await fill('b', 'bbbb');
  cache.getFresh('a');
  await fill('c', 'cccc');
  expect(selectFreshKeys('a', 'b', 'c')).toEqual(['a', 'c']);
});

it('never evicts a live value for a background one', async () => {
  const { fill, selectFreshKeys } = createCache(4);
  await fill('a', 'aaaa');
  await fill('b', 'bbbb', { priority: 'background' });
  await fill('c', 'cccc', { priority: 'background' });
  expect(selectFreshKeys('a', 'b', 'c')).toEqual(['a', 'c']);
});

it('replaces a value whose priority has changed', async () => {
  const { cache, fill } = createCache();
  await fill('a', 'old');
  cache.invalidate();
  await fill('a', 'new', { priority: 'background' });
  expect(cache.getFresh('a')).toBe('new');
});
