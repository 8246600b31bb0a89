import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSaveStatus } from '@/store/savedStore';
import { saveTracker, useTrackers } from '@/store/trackers';
import { aTracker } from '@test/fixtures/fan';
import { waitUntil } from '@test/support/waitUntil';

const STORED = aTracker({ id: 'stored', target: 8.5 });
const ADDED = aTracker({ id: 'added' });

async function reloadTrackers() {
  useSaveStatus.setState({}, true);
  useTrackers.setState({ trackers: [] });
  await useTrackers.load();
  return useTrackers.getState().trackers;
}

function addTrackerOnFullDevice() {
  return jest.mocked(AsyncStorage.multiSet).withImplementation(
    () => Promise.reject(new Error('ENOSPC: no space left on device')),
    async () => {
      saveTracker(ADDED);
      await waitUntil(() => expect(useSaveStatus.getState().trackers).toBe('unsaved'));
    },
  );
}

beforeEach(async () => {
  await useTrackers.reset();
  await useTrackers.save({ trackers: [STORED] });
});

test.each(['fan:trackers', 'fan:trackers:spare'])('trackers survive a corrupt %s', async (key) => {
  await AsyncStorage.setItem(key, '{"version":1,"sta');
  expect(await reloadTrackers()).toEqual([STORED]);
});

test('a failed write leaves the stored trackers intact', async () => {
  await addTrackerOnFullDevice();
  expect(await reloadTrackers()).toEqual([STORED]);
});

test('a tracker added on a full device is stored by the next load', async () => {
  await addTrackerOnFullDevice();
  await useTrackers.load();
  expect(await reloadTrackers()).toEqual([STORED, ADDED]);
});
