import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { layOutScreen } from '@/components/navigation/layOutScreen';

// Every tab has its own stack of games, teams and updates, with its list at the bottom.
export const unstable_settings = {
  scores: { anchor: 'index' },
  standings: { anchor: 'standings' },
  teams: { anchor: 'teams' },
  tracker: { anchor: 'tracker' },
  updates: { anchor: 'updates' },
};

export default function TabStack(): ReactNode {
  return <Stack screenLayout={layOutScreen} screenOptions={{ headerShown: false }} />;
}
