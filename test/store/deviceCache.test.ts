import { array, assert, asyncProperty, constantFrom, record } from 'fast-check';
import sum from 'lodash/sum';
import {
  buildValue,
  countBytes,
  launchCache,
  listCachedKeys,
  readStoredEntries,
  storage,
} from './cacheHarness';

const rejectCall = () => Promise.reject(new Error('Storage unavailable'));

let cache;

beforeEach(async () => {
  await storage.clear();
  cache = launchCache();
});

describe('a full cache', () => {
  const GAME = buildValue(800_000);

  beforeEach(async () => {
    for (const id of [3, 2, 1]) await cache.writeAndFlush(`game/${id}`, GAME);
  });

  test('evicts the least recently written game after a restart', async () => {
    await launchCache().writeAndFlush('game/4', GAME);
    expect(await listCachedKeys()).toEqual(['game/1', 'game/2', 'game/4']);
  });

  test.each(['readCache', 'writeCache'])('counts %s as a use after a restart', async (method) => {
    await cache[method]('game/3', GAME);
    await cache.flushCache();
    await launchCache().writeAndFlush('game/4', GAME);
    expect(await listCachedKeys()).toEqual(['game/1', 'game/3', 'game/4']);
  });

  test('evicts games before an older list', async () => {
    await cache.writeAndFlush('standings', 'table');
    for (const id of [4, 5, 6, 7]) await cache.writeAndFlush(`game/${id}`, GAME);
    expect(await listCachedKeys()).toEqual(['game/5', 'game/6', 'game/7', 'standings']);
  });

  test('never evicts the scores', async () => {
    await cache.writeAndFlush('games', buildValue(1_500_000));
    await cache.writeAndFlush('updates', buildValue(1_500_000));
    expect(await listCachedKeys()).toEqual(['game/1', 'games']);
  });

  test('evicts a newer list before the players', async () => {
    await cache.writeAndFlush('players', buildValue(100_000));
    await cache.writeAndFlush('updates', buildValue(1_500_000));
    await cache.writeAndFlush('games', buildValue(1_500_000));
    expect(await listCachedKeys()).toEqual(['games', 'players']);
  });

  test('accepts a new game when its recency order is corrupt', async () => {
    await storage.setItem('cache:recency', '["game/');
    await launchCache().writeAndFlush('game/4', GAME);
    expect(await listCachedKeys()).toContain('game/4');
    expect(await listCachedKeys()).toHaveLength(3);
  });
});

test('the cache stays under 3 MB after 200 games of multi-byte text', async () => {
  for (let id = 0; id < 200; id++) cache.writeCache(`game/${id}`, 'é'.repeat(105_000));
  await cache.flushCache();
  expect(countBytes(await readStoredEntries())).toBeLessThan(3_000_000);
  expect(await launchCache().readCache('game/199')).toHaveLength(105_000);
});

describe('scores over 1 MB', () => {
  describe.each([
    ['ASCII', 'x'.repeat(1_200_000)],
    ['three-byte characters', '€'.repeat(700_000)],
    ['surrogate pairs', '🏀'.repeat(300_000)],
    ['surrogate pairs at the other offset', `x${'🏀'.repeat(300_000)}`],
  ])('of %s', (_description, scores) => {
    beforeEach(() => cache.writeAndFlush('games', scores));

    test('are read back after a restart', async () => {
      expect((await launchCache().readCache('games')) === scores).toBe(true);
    });

    test('are stored as valid UTF-8 values of up to 1 MB', async () => {
      const chunks = (await readStoredEntries()).map(([, text]) => Buffer.from(text));
      expect(Math.max(...chunks.map(({ length }) => length))).toBeLessThanOrEqual(1_000_000);
      expect(Buffer.concat(chunks).includes('\uFFFD')).toBe(false);
    });
  });

  test('can be replaced by a small value', async () => {
    await cache.writeAndFlush('games', buildValue(1_200_000));
    await launchCache().writeAndFlush('games', 'small');
    expect(await launchCache().readCache('games')).toBe('small');
  });

  test('are a miss after a kill between two chunks', async () => {
    await cache.writeAndFlush('games', buildValue(1_200_000, 'old'));
    await new Promise((onKill) => {
      storage.multiSet.mockImplementationOnce(async ([firstChunk]) => {
        onKill(await storage.multiSet([firstChunk]));
        return new Promise(() => {});
      });
      void cache.writeAndFlush('games', buildValue(1_200_000, 'new'));
    });
    expect(await launchCache().readCache('games')).toBeNull();
  });
});

describe('an older copy', () => {
  beforeEach(() => cache.writeAndFlush('updates', 'old'));

  test('is removed if the new value exceeds the whole cache', async () => {
    await cache.writeAndFlush('updates', buildValue(3_000_000));
    expect(await launchCache().readCache('updates')).toBeNull();
  });

  test('is removed if writing the new value fails', async () => {
    await storage.multiSet.withImplementation(rejectCall, () =>
      cache.writeAndFlush('updates', 'new'),
    );
    expect(await launchCache().readCache('updates')).toBeNull();
  });

  test('is hidden while storage can be neither read nor changed', async () => {
    await storage.getAllKeys.withImplementation(rejectCall, () =>
      cache.writeAndFlush('updates', 'new'),
    );
    expect(await cache.readCache('updates')).toBe('new');
  });
});

test('on a full device, other entries are evicted to store the scores', async () => {
  await cache.writeAndFlush('game/1', 'plays');
  storage.multiSet.mockImplementationOnce(rejectCall);
  await cache.writeAndFlush('games', 'scores');
  expect(await listCachedKeys()).toEqual(['games']);
});

describe.each(['getAllKeys', 'multiGet', 'getItem'])('a failed %s', (method) => {
  beforeEach(async () => {
    await cache.writeAndFlush('games', 'old');
    cache = launchCache();
    jest.clearAllMocks();
    await storage[method].withImplementation(rejectCall, async () => {
      await cache.readCache('games');
      await cache.writeAndFlush('games', 'newer');
    });
  });

  test('leads to no write', () => {
    expect(storage.multiSet).not.toHaveBeenCalled();
    expect(storage.multiRemove).not.toHaveBeenCalled();
  });

  test('leaves the value for the next flush', async () => {
    await cache.flushCache();
    expect(await launchCache().readCache('games')).toBe('newer');
  });
});

test('a corrupt value is a miss', async () => {
  await storage.setItem('cache:1:games', '<html>');
  expect(await cache.readCache('games')).toBeNull();
});

describe('clearCache', () => {
  test("leaves only the fan's data", async () => {
    await storage.setItem('fan:prefs', '{}');
    await cache.writeAndFlush('games', buildValue(1_200_000));
    cache.writeCache('games', 'pending');
    await cache.clearCache();
    await cache.flushCache();
    expect(await storage.getAllKeys()).toEqual(['fan:prefs']);
  });

  test('applies to a read that starts before it has finished', async () => {
    await cache.writeAndFlush('games', 'old');
    void cache.clearCache();
    expect(await cache.readCache('games')).toBeNull();
  });

  test('keeps a value that is written before it has finished', async () => {
    cache.writeCache('games', 'old');
    void cache.clearCache();
    await cache.writeAndFlush('games', 'new');
    expect(await launchCache().readCache('games')).toBe('new');
  });
});

test('any reads, writes and restarts match an LRU model within the size limits', async () => {
  const step = record({
    action: constantFrom('write', 'write', 'read', 'restart'),
    key: constantFrom('game/1', 'game/2', 'game/3', 'game/10', 'team/1', 'team/2'),
    byteCount: constantFrom(100, 400_000, 700_000, 1_000_000, 1_000_001, 2_600_000),
  });

  async function checkSteps(steps) {
    await storage.clear();
    cache = launchCache();
    // Values by key, least recently used first.
    const model = new Map();
    const getModelBytes = () => sum([...model.values()].map(({ length }) => length + 2));

    for (const [index, { action, key, byteCount }] of steps.entries()) {
      if (action === 'restart') {
        await cache.flushCache();
        cache = launchCache();
      } else if (action === 'read') {
        const expected = model.get(key) ?? null;
        // Compared as a boolean, so that a failure does not print megabytes.
        expect((await cache.readCache(key)) === expected).toBe(true);
        model.delete(key);
        if (expected) model.set(key, expected);
      } else {
        const value = buildValue(byteCount, index);
        await cache.writeAndFlush(key, value);
        model.delete(key);
        if (byteCount <= 2_500_000) model.set(key, value);
        while (getModelBytes() > 2_500_000) model.delete([...model.keys()][0]);
      }

      const entries = await readStoredEntries();
      expect(await listCachedKeys()).toEqual([...model.keys()].sort());
      expect(countBytes(entries)).toBeLessThan(3_000_000);
      expect(entries.every(([, text]) => text.length <= 1_000_000)).toBe(true);
    }
    await cache.flushCache();
  }

  await assert(asyncProperty(array(step, { minLength: 20, maxLength: 30 }), checkSteps), {
    seed: 2500,
    numRuns: 10,
  });
});
