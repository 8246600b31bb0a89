import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from 'expo-secure-store';

// A background wake-up reads these while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export function readSecure(key: string): Promise<string | null> {
  return getItemAsync(key, OPTIONS);
}

export function writeSecure(key: string, text: string): Promise<void> {
  return setItemAsync(key, text, OPTIONS);
}
