import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackHeader } from './Header';

export function NotFoundScreen(): ReactNode {
  return (
    <>
      <Stack.Screen options={{ header: () => <BackHeader title="Not Found" /> }} />
      <EmptyState
        icon="help-circle-outline"
        title="Out of bounds"
        message="That link leads nowhere in Rimlight."
        action={{ label: 'Go to Scores', onPress: () => router.replace('/') }}
      />
    </>
  );
}
