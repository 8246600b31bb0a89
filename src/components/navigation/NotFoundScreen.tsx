import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackButton, Header } from './Header';

export function NotFoundScreen(): ReactNode {
  return (
    <>
      <Header title="Not Found" left={<BackButton />} />
      <EmptyState
        icon="help-circle-outline"
        title="Out of bounds"
        message="That link leads nowhere in Rimlight."
        action={{ label: 'Go to Scores', onPress: () => router.replace('/') }}
      />
    </>
  );
}
