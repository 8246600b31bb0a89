import Constants from 'expo-constants';

// `npm run dev` sets the EXPO_PUBLIC_DEV_* values. Expo inlines only those written out in full.
const apiPort = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '4000';
const controlPort = process.env.EXPO_PUBLIC_DEV_CONTROL_PORT ?? '4001';

/** The computer that served this bundle: Expo names it to a phone, and a browser knows it. */
const host = Constants.expoConfig?.hostUri?.replace(/:\d+.*$/, '') ?? globalThis.location?.hostname;

export const apiUrl = process.env.EXPO_PUBLIC_API_URL || `http://${host}:${apiPort}`;

export const controlUrl = `http://${host}:${controlPort}`;

export const gamesLabel =
  process.env.EXPO_PUBLIC_DEV_GAMES === 'replayed' ? 'Replayed games' : 'Simulated games';
