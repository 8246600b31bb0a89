import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { clearCache, flushCache, readCache, writeCache } from '@/store/deviceCache';
import { savedStore, useSaveStatus } from '@/store/savedStore';

const storage = jest.mocked(AsyncStorage);
const status = () => useSaveStatus.getState().teams;

async function relaunch() {
  useSaveStatus.setState({}, true);
  const schema = z.object({ ids: z.array(z.int()) });
  const store = savedStore({ name: 'teams', version: 1, schema, initial: { ids: [] } });
  await store.load();
  return store;
}

beforeEach(async () => {
  await clearCache();
  await storage.clear();
  await (await relaunch()).save({ ids: [7] });
});
afterAll(clearCache);

describe("the fan's own data", () => {
  test('survives a restart', async () => {
    expect((await relaunch()).getState()).toEqual({ ids: [7] });
  });

  test.each(['{"version":1,"sta', '{"version":1,"state":{"ids":"x"}}', ''])(
    'survives a value corrupted to %j',
    async (text) => {
      await storage.setItem('fan:teams', text);
      expect((await relaunch()).getState()).toEqual({ ids: [7] });
    },
  );

  test('has a corrupt copy repaired on load', async () => {
    const expected = await storage.getItem('fan:teams');
    await storage.setItem('fan:teams', 'corrupt');
    await relaunch();
    expect(await storage.getItem('fan:teams')).toBe(expected);
  });

  test('is never written after a failed read, and is read on the next try', async () => {
    storage.multiGet.mockRejectedValueOnce(new Error('locked'));
    const store = await relaunch();
    expect(await store.save({ ids: [1] })).toBe(false);
    expect(status()).toBe('unreadable');

    await store.load();
    expect(store.getState()).toEqual({ ids: [7] });
  });

  test('is left as it is when a later release wrote it', async () => {
    const later = '{"version":2,"state":{"ids":[9]}}';
    await storage.multiSet([
      ['fan:teams', later],
      ['fan:teams:spare', later],
    ]);
    await (await relaunch()).save({ ids: [1] });
    expect(await storage.getItem('fan:teams')).toBe(later);
  });

  test("takes the cache's room on a full device", async () => {
    const store = await relaunch();
    writeCache('game/1', 'plays');
    await flushCache();
    storage.multiSet.mockRejectedValueOnce(new Error('full'));

    expect(await store.save({ ids: [7, 8] })).toBe(true);
    expect(await readCache('game/1')).toBeNull();
    expect((await relaunch()).getState()).toEqual({ ids: [7, 8] });
  });

  test('reports a write that still fails, and makes it on the next try', async () => {
    const store = await relaunch();
    storage.multiSet
      .mockRejectedValueOnce(new Error('full'))
      .mockRejectedValueOnce(new Error('full'));
    await store.save({ ids: [7, 8] });
    expect(status()).toBe('unsaved');

    await store.load();
    expect((await relaunch()).getState()).toEqual({ ids: [7, 8] });
  });
});

describe('the cache', () => {
  test('stays under 3 MB by dropping the oldest games, not the lists', async () => {
    writeCache('standings', 'table');
    for (let id = 0; id < 200; id++) writeCache(`game/${id}`, 'é'.repeat(60_000));
    await flushCache();

    const stored = await storage.multiGet(await storage.getAllKeys());
    expect(Buffer.byteLength(stored.flat().join(''))).toBeLessThan(3_000_000);
    expect(await readCache('standings')).toBe('table');
    expect(await readCache('game/199')).toHaveLength(60_000);
    expect(await readCache('game/0')).toBeNull();
  });

  test('holds no value over 1 MB', async () => {
    writeCache('updates', 'x'.repeat(1_000_001));
    await flushCache();
    expect(await readCache('updates')).toBeNull();
  });

  test('reads a corrupt value as a miss', async () => {
    await storage.setItem('cache:1:games', '<html>');
    expect(await readCache('games')).toBeNull();
  });
});
