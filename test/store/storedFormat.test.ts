import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { savedStore, useSaveStatus } from '@/store/savedStore';
import { secureRecord } from '@/store/secureRecord';
import { defineMigration } from '@/store/storedFormat';
import { BOS, LAL, NYK, teamId } from '@test/fixtures/model';

const storage = jest.mocked(AsyncStorage);

const FORMAT = {
  version: 3,
  schema: z.object({ teams: z.array(z.object({ id: z.int().positive(), alerts: z.boolean() })) }),
  migrations: {
    1: defineMigration(z.object({ codes: z.string() }), ({ codes }) => ({
      ids: codes.split(',').map(teamId),
    })),
    2: defineMigration(z.object({ ids: z.array(z.int()).max(2) }), ({ ids }) => ({
      teams: ids.map((id) => ({ id, alerts: true })),
    })),
  },
};

const serialize = (version, state) => JSON.stringify({ version, state });

const STATE = { teams: [BOS, NYK].map((id) => ({ id, alerts: true })) };
const EDITED_STATE = { teams: [{ id: LAL, alerts: false }] };
const VERSION_1 = serialize(1, { codes: 'BOS,NYK' });
const VERSION_2 = serialize(2, { ids: [BOS, NYK] });
const VERSION_3 = serialize(3, STATE);
const VERSION_4 = serialize(4, STATE);

async function launchSavedStore(format = FORMAT) {
  useSaveStatus.setState({}, true);
  const store = savedStore({ ...format, name: 'teams', initial: { teams: [] } });
  await store.load();
  return { state: store.isLoaded() ? store.getState() : undefined, save: store.save };
}

async function launchSecureRecord(format = FORMAT) {
  const record = secureRecord('teams', format.schema, format);
  const state = await record.read();
  // As `loadEntitlement` does.
  if (state) await record.write(state);
  return { state, save: record.write };
}

/** Runs `action` until it has stored one value, after which its write never settles. */
async function killAfterFirstCopy(action, transformText = (text) => text) {
  await new Promise((onKill) => {
    storage.multiSet.mockImplementationOnce(async ([[key, text]]) => {
      onKill(await storage.setItem(key, transformText(text)));
      return new Promise(() => {});
    });
    void action();
  });
}

beforeEach(() => storage.clear());

describe.each([
  ['savedStore', launchSavedStore, ['fan:teams', 'fan:teams:spare']],
  ['secureRecord', launchSecureRecord, ['secure:teams', 'secure:teams.spare']],
])('%s', (_name, launch, keys) => {
  const readCopies = async () => (await storage.multiGet(keys)).map(([, text]) => text);
  const writeCopies = (texts) => storage.multiSet(texts.map((text, index) => [keys[index], text]));

  describe.each([
    ['version 1', [VERSION_1, VERSION_1]],
    ['version 2', [VERSION_2, VERSION_2]],
    ['version 1 with no spare', [VERSION_1, null]],
    ['version 1 with a truncated first copy', [VERSION_1.slice(0, 20), VERSION_1]],
    ['version 1 with an invalid first copy', [serialize(1, { codes: 7 }), VERSION_1]],
    ['version 3 with an outdated spare', [VERSION_3, serialize(1, { codes: 'LAL' })]],
  ])('over %s', (_description, texts) => {
    beforeEach(() => writeCopies(texts));

    test('loads the migrated state', async () => {
      expect((await launch()).state).toEqual(STATE);
    });

    test('rewrites both copies in the current version', async () => {
      await launch();
      expect(await readCopies()).toEqual([VERSION_3, VERSION_3]);
    });

    test('survives a kill between the two copies', async () => {
      await killAfterFirstCopy(launch);
      expect((await launch()).state).toEqual(STATE);
    });

    test('survives a kill that truncates the copy being written', async () => {
      await killAfterFirstCopy(launch, (text) => text.slice(0, 20));
      expect((await launch()).state).toEqual(STATE);
    });
  });

  describe.each([
    ['a migration that throws', [serialize(1, { codes: 'XYZ' }), null]],
    ['an invalid intermediate result', [serialize(1, { codes: 'BOS,NYK,LAL' }), null]],
    ['an invalid final result', [serialize(2, { ids: [-1] }), null]],
    ['a failed migration with an older spare', [serialize(2, { ids: [-1] }), VERSION_1]],
    ['a newer version', [VERSION_4, VERSION_4]],
    ['a newer version in the first copy', [VERSION_4, VERSION_3]],
    ['a newer version in the spare', [VERSION_3, VERSION_4]],
  ])('after %s', (_description, texts) => {
    beforeEach(() => writeCopies(texts));

    test('is unreadable', async () => {
      expect((await launch()).state).toBeUndefined();
    });

    test('overwrites neither copy', async () => {
      await (await launch()).save(EDITED_STATE);
      expect(await readCopies()).toEqual(texts);
    });
  });

  test('is unreadable if a migration step is missing', async () => {
    await writeCopies([VERSION_1, VERSION_1]);
    expect((await launch({ ...FORMAT, version: 4 })).state).toBeUndefined();
  });

  test('writes nothing when both copies are current', async () => {
    await writeCopies([VERSION_3, VERSION_3]);
    storage.multiSet.mockClear();
    await launch();
    expect(storage.multiSet).not.toHaveBeenCalled();
  });

  test('keeps an edit after a kill between the two copies', async () => {
    await writeCopies([VERSION_1, VERSION_1]);
    const { save } = await launch();
    await killAfterFirstCopy(() => save(EDITED_STATE));
    expect((await launch()).state).toEqual(EDITED_STATE);
  });

  test('keeps the later of two concurrent edits', async () => {
    await writeCopies([VERSION_3, VERSION_3]);
    const { save } = await launch();
    await Promise.all([save(EDITED_STATE), save(STATE)]);
    expect(await readCopies()).toEqual([VERSION_3, VERSION_3]);
  });

  test('loads the migrated state when it cannot be written back', async () => {
    await writeCopies([VERSION_1, VERSION_1]);
    await storage.multiSet.withImplementation(
      () => Promise.reject(new Error('ENOSPC: no space left on device')),
      async () => expect((await launch()).state).toEqual(STATE),
    );
    expect(await readCopies()).toEqual([VERSION_1, VERSION_1]);
  });
});
