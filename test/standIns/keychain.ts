/** An expo-secure-store that keeps what it is given. */
export const keychain = new Map<string, string>();

export const AFTER_FIRST_UNLOCK = 0;

export const getItemAsync = jest.fn(async (key: string) => keychain.get(key) ?? null);
export const setItemAsync = jest.fn(
  async (key: string, value: string) => void keychain.set(key, value),
);
