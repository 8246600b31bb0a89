import AsyncStorage from '@react-native-async-storage/async-storage';

// Phones use the `.native` twin. A browser has no keychain, only its ordinary storage.
const PREFIX = 'secure:';

export function readSecure(key: string): Promise<string | null> {
  return AsyncStorage.getItem(PREFIX + key);
}

export function writeSecure(key: string, text: string): Promise<void> {
  return AsyncStorage.setItem(PREFIX + key, text);
}
