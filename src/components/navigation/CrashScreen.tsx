import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { clearLeagueData } from '@/store/query/eviction';
import { AppFrame } from './AppFrame';
import { Header } from './Header';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppFrame>
      <Header title="Rimlight" />
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your teams, trackers and settings are safe."
        // Cached data would bring the same fault straight back.
        action={{ label: 'Reload', onPress: () => clearLeagueData().then(retry) }}
      />
    </AppFrame>
  );
}
