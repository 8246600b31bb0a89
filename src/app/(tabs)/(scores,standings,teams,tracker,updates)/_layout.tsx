import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { BackHeader, Header, SettingsButton } from '@/components/navigation/Header';
import { ScoresHeader } from '@/components/scores/ScoresHeader';
import { TrackerHeader } from '@/components/tracker/TrackerScreen';

// Every tab has its own stack of detail screens, with its list at the bottom.
export const unstable_settings = {
  scores: { anchor: 'index' },
  standings: { anchor: 'standings' },
  teams: { anchor: 'teams' },
  tracker: { anchor: 'tracker' },
  updates: { anchor: 'updates' },
};

// Keyed by route name, because `Stack.Screen` warns about a route that belongs to another tab.
// A screen whose header depends on its state sets the `header` option itself.
const HEADERS: Record<string, ReactNode> = {
  index: <ScoresHeader />,
  standings: <Header title="Standings" right={<SettingsButton />} />,
  tracker: <TrackerHeader />,
  'player/[id]': <BackHeader title="Player" />,
  'update/[id]': <BackHeader title="Update" />,
};

export default function TabStack(): ReactNode {
  return <Stack screenOptions={{ header: ({ route }) => HEADERS[route.name] }} />;
}
