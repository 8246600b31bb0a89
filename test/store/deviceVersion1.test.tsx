import AsyncStorage from '@react-native-async-storage/async-storage';
import mapValues from 'lodash/mapValues';
import { clearCache } from '@/store/deviceCache';
import { useEntitlement } from '@/store/entitlement';
import { loadFanData } from '@/store/fanData';
import { useFavourites } from '@/store/favourites';
import { gameResource } from '@/store/gameDetail';
import { useLedger } from '@/store/ledger';
import { useOnboarding } from '@/store/onboarding';
import { usePrefs } from '@/store/prefs';
import { getEntry, restoreResource } from '@/store/replies';
import {
  playersResource,
  standingsResource,
  teamResource,
  updatesResource,
} from '@/store/resources';
import { scoreboard } from '@/store/scoreboard';
import { useTrackers } from '@/store/trackers';
import { BOS, GAME_ID } from '@test/fixtures/model';
import { fillKeychain } from '@test/standIns/keychain';
import { asyncStorage, secureStore } from './deviceVersion1.json';

// The sample is a device's storage in format version 1. Never edit it: add a migration instead.

const serializeValues = (storage) =>
  Object.entries(storage).map(([key, value]) => [key, JSON.stringify(value)]);

beforeAll(async () => {
  await AsyncStorage.multiSet(serializeValues(asyncStorage));
  fillKeychain(serializeValues(secureStore));
  await loadFanData();
});
afterAll(clearCache);

test.each([
  ['fan:onboarding', useOnboarding],
  ['fan:favourites', useFavourites],
  ['fan:prefs', usePrefs],
  ['fan:trackers', useTrackers],
])('version 1 of %s loads with every field', (key, store) => {
  expect(store.getState()).toMatchObject(asyncStorage[key].state);
});

test('version 1 of fan:ledger loads with every alert', () => {
  const { pending, sent, dropped } = asyncStorage['fan:ledger'].state;
  const pickCommonFields = (alerts) =>
    mapValues(alerts, ({ id, type, at, teamId }) => ({ id, type, at, teamId }));
  expect(useLedger.getState()).toMatchObject({
    pending: pickCommonFields(pending),
    history: pickCommonFields(sent),
    dropped,
  });
});

test('version 1 of the trial loads with its start time', () => {
  expect(useEntitlement.getState().trial.trialStart).toBe(secureStore.trial.state.trialStart);
});

test('version 1 of the unlock loads with its transaction id', () => {
  expect(useEntitlement.getState()).toMatchObject({ unlocked: true, transactionId: 'order-1' });
});

test.each([
  scoreboard,
  gameResource(GAME_ID),
  teamResource(BOS),
  standingsResource,
  updatesResource,
  playersResource,
])('version 1 of the cached $key loads with every field', async (resource) => {
  await restoreResource(resource);
  expect(getEntry(resource)).toMatchObject(asyncStorage[`cache:1:${resource.key}`]);
});
