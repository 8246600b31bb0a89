import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import { keychain } from '@test/standIns/keychain';
import { renderApp, setAppState } from './renderApp';

/** Closes the running app and launches it again with only what it had stored. */
export async function relaunchApp(url: string, options: Parameters<typeof renderApp>[1]) {
  await setAppState('background');
  screen.unmount();
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const storage = { asyncStorage: entries as [string, string][], keychain: [...keychain] };
  return renderApp(url, { ...options, storage });
}
