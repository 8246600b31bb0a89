import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { clearCache, flushCache, readCache, writeCache } from '@/store/deviceCache';
import { savedStore, useSaveStatus } from '@/store/savedStore';

const storage = jest.mocked(AsyncStorage);
const getStatus = () => useSaveStatus.getState().teams;

async function restartStore() {
  useSaveStatus.setState({}, true);
  const schema = z.object({ ids: z.array(z.int()) });
  const store = savedStore({ name: 'teams', version: 1, schema, initial: { ids: [] } });
  await store.load();
  return store;
}

beforeEach(async () => {
  await clearCache();
  await storage.clear();
  await (await restartStore()).save({ ids: [7] });
});
afterAll(clearCache);

describe("the fan's own data", () => {
  test('survives a restart', async () => {
    expect((await restartStore()).getState()).toEqual({ ids: [7] });
  });

  test.each(['{"version":1,"sta', '{"version":1,"state":{"ids":"x"}}', ''])(
    'survives a value corrupted to %j',
    async (text) => {
      await storage.setItem('fan:teams', text);
      expect((await restartStore()).getState()).toEqual({ ids: [7] });
    },
  );

  test('has a corrupt copy repaired on load', async () => {
    const expected = await storage.getItem('fan:teams');
    await storage.setItem('fan:teams', 'corrupt');
    await restartStore();
    expect(await storage.getItem('fan:teams')).toBe(expected);
  });

  test('is never written after a failed read, and is read on the next try', async () => {
    storage.multiGet.mockRejectedValueOnce(new Error('locked'));
    const store = await restartStore();
    expect(await store.save({ ids: [1] })).toBe(false);
    expect(getStatus()).toBe('unreadable');

    await store.load();
    expect(store.getState()).toEqual({ ids: [7] });
  });

  test('is left as it is when a later release wrote it', async () => {
    const newerText = '{"version":2,"state":{"ids":[9]}}';
    await storage.multiSet([
      ['fan:teams', newerText],
      ['fan:teams:spare', newerText],
    ]);
    await (await restartStore()).save({ ids: [1] });
    expect(await storage.getItem('fan:teams')).toBe(newerText);
  });

  test('evicts the cache on a full device', async () => {
    const store = await restartStore();
    writeCache('game/1', 'plays');
    await flushCache();
    storage.multiSet.mockRejectedValueOnce(new Error('full'));

    expect(await store.save({ ids: [7, 8] })).toBe(true);
    expect(await readCache('game/1')).toBeNull();
    expect((await restartStore()).getState()).toEqual({ ids: [7, 8] });
  });

  test('reports a write that still fails, and makes it on the next try', async () => {
    const store = await restartStore();
    storage.multiSet
      .mockRejectedValueOnce(new Error('full'))
      .mockRejectedValueOnce(new Error('full'));
    await store.save({ ids: [7, 8] });
    expect(getStatus()).toBe('unsaved');

    await store.load();
    expect((await restartStore()).getState()).toEqual({ ids: [7, 8] });
  });
});
