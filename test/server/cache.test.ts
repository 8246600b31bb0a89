import { Cache, type Source } from '@server/http/cache';

/** A cache whose reads end when the test says so. */
function aCache(maxSize = 10) {
  const cache = new Cache<string>(maxSize, (value) => value.length);
  const reads: { resolve(value: string): void; reject(error: Error): void }[] = [];
  const get = (key: string, sources: Source[] = ['standings']) =>
    cache.get(
      key,
      sources,
      () => new Promise((resolve, reject) => reads.push({ resolve, reject })),
    );
  async function fill(key: string, value: string, sources?: Source[]) {
    const answer = get(key, sources);
    reads.at(-1)!.resolve(value);
    await answer;
  }
  return { cache, reads, get, fill };
}

it('shares one read among concurrent misses, and keeps its result', async () => {
  const { reads, get } = aCache();
  const answers = [get('a'), get('a')];
  reads[0].resolve('one');
  expect(await Promise.all(answers)).toEqual(['one', 'one']);
  expect(await get('a')).toBe('one');
  expect(reads).toHaveLength(1);
});

it('drops only the values made from what changed', async () => {
  const { cache, fill } = aCache();
  await fill('game', 'g', [7]);
  await fill('week', 'w', ['date:2027-01-11', 'date:2027-01-12']);
  await fill('other', 'o', [8, 'players']);
  cache.drop({ gameIds: [7], topics: ['date:2027-01-12'] });
  expect(['game', 'week', 'other'].filter((key) => cache.peek(key))).toEqual(['other']);
});

it.each([
  ['a change', (cache: Cache<string>) => cache.drop({ gameIds: [], topics: ['standings'] })],
  ['a clearing', (cache: Cache<string>) => cache.clear()],
])('neither shares nor keeps a read that raced %s', async (_, change) => {
  const { cache, reads, get, fill } = aCache();
  const early = get('a');
  change(cache);
  await fill('a', 'new');
  reads[0].resolve('old');
  expect(await early).toBe('old');
  expect(await get('a')).toBe('new');
});

it('does not keep a failure', async () => {
  const { reads, get, fill } = aCache();
  const answer = get('a');
  reads[0].reject(new Error('away'));
  await expect(answer).rejects.toThrow('away');
  await fill('a', 'back');
  expect(await get('a')).toBe('back');
});

it('makes room by forgetting the value unused for longest', async () => {
  const { cache, fill } = aCache(10);
  await fill('a', 'aaaa');
  await fill('b', 'bbbb');
  cache.peek('a');
  await fill('c', 'cccc');
  expect(['a', 'b', 'c'].filter((key) => cache.peek(key))).toEqual(['a', 'c']);
});
