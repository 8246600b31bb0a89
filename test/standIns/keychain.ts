/** An expo-secure-store that keeps what it is given. */
export const keychain = new Map<string, string>();

export function fillKeychain(items: [string, string][]) {
  keychain.clear();
  for (const [key, value] of items) keychain.set(key, value);
}

export const AFTER_FIRST_UNLOCK = 0;

export const getItemAsync = jest.fn(async (key: string) => keychain.get(key) ?? null);
export const setItemAsync = jest.fn(
  async (key: string, value: string) => void keychain.set(key, value),
);

/** Runs `callback` while `method`, which is `getItemAsync` or `setItemAsync`, rejects. */
export function runWithFailure(method: jest.Mock, callback: () => Promise<unknown>) {
  return method.withImplementation(
    () => Promise.reject(new Error('Keychain unavailable')),
    callback,
  );
}
