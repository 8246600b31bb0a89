import range from 'lodash/range';
import { DAY, HOUR, MINUTE, SECOND } from '@league/calendar';
import { buildValue, countBytes, launchCache, storage } from './cacheHarness';

let cache;

async function writeValue(key, byteCount, label) {
  cache.writeCache(key, buildValue(byteCount, label));
  await jest.advanceTimersByTimeAsync(0);
}

const parseLabel = (value) => value?.split('.', 1)[0];
const readLabelAfterKill = async (key) => parseLabel(await launchCache().readCache(key));

beforeEach(async () => {
  jest.useFakeTimers();
  await storage.clear();
  storage.multiSet.mockClear();
  cache = launchCache();
});
afterEach(() => jest.useRealTimers());

describe('an open game', () => {
  beforeEach(async () => {
    await writeValue('game/1', 130_000, 'first');
    await writeValue('game/1', 130_000, 'second');
  });

  test('has only its first value written at once', async () => {
    expect(await readLabelAfterKill('game/1')).toBe('first');
  });

  test('is read back with its pending value', async () => {
    expect(parseLabel(await cache.readCache('game/1'))).toBe('second');
  });

  test('has its pending value written by flushCache', async () => {
    await cache.flushCache();
    expect(await readLabelAfterKill('game/1')).toBe('second');
  });

  test('has its pending value written by a later poll of another key', async () => {
    jest.advanceTimersByTime(30 * MINUTE);
    await writeValue('games', 80_000, 'scores');
    expect(await readLabelAfterKill('game/1')).toBe('second');
  });

  test('is still written after the clock is set back', async () => {
    jest.setSystemTime(Date.now() - DAY);
    jest.advanceTimersByTime(15 * MINUTE);
    await writeValue('game/1', 130_000, 'third');
    expect(await readLabelAfterKill('game/1')).toBe('third');
  });

  test('is written early once 20 other values are pending', async () => {
    for (const id of range(2, 22)) {
      await writeValue(`game/${id}`, 50_000, 'first');
      await writeValue(`game/${id}`, 50_000, 'second');
    }
    expect(await readLabelAfterKill('game/1')).toBe('second');
  });

  test('leaves no timer running', () => {
    expect(jest.getTimerCount()).toBe(0);
  });

  test('is not throttled by a write of the value that storage already holds', async () => {
    cache = launchCache();
    await writeValue('game/1', 130_000, 'first');
    await writeValue('game/1', 130_000, 'refreshed');
    expect(await readLabelAfterKill('game/1')).toBe('refreshed');
  });
});

test('the first box score of a game opened before the tip is written at once', async () => {
  await writeValue('games', 80_000, 'scores');
  await writeValue('game/1', 80, 'not found');
  jest.advanceTimersByTime(15 * SECOND);
  await writeValue('game/1', 20_000, 'box score');
  expect(await readLabelAfterKill('game/1')).toBe('box score');
});

describe('an hour from a first launch', () => {
  /** Scores and games change every 5 s, and the other lists every minute. */
  async function runHour(gameCount) {
    await writeValue('players', 60_000, 0);
    for (const elapsedMs of range(0, HOUR, 5 * SECOND)) {
      await writeValue('games', 80_000, elapsedMs);
      if (elapsedMs % MINUTE === 0) {
        await writeValue('updates', 250_000, elapsedMs);
        await writeValue('standings', 5000, elapsedMs);
      }
      const gameBytes = 120_000 + (88_000 * elapsedMs) / HOUR;
      for (const id of range(gameCount)) await writeValue(`game/${id}`, gameBytes, elapsedMs);
      jest.advanceTimersByTime(5 * SECOND);
    }
  }

  const countWrittenBytes = () =>
    countBytes(storage.multiSet.mock.calls.flatMap(([entries]) => entries));

  test.each([0, 1, 3, 5, 8])('with %d live games writes under 2 MB', async (gameCount) => {
    await runHour(gameCount);
    expect(countWrittenBytes()).toBeLessThan(2_000_000);
  });

  test.each([0, 1, 3])(
    'with %d live games and a final flush writes under 2 MB',
    async (gameCount) => {
      await runHour(gameCount);
      await cache.flushCache();
      expect(countWrittenBytes()).toBeLessThan(2_000_000);
    },
  );
});
