import type { ReactNode } from 'react';
import type { Fetched } from '@/hooks/useResource';
import { EmptyState } from './EmptyState';
import { LastUpdated } from './LastUpdated';

interface Props<T> {
  from: Fetched<T>;
  /** Completes "Couldn't load …". */
  subject: string;
  skeleton: ReactNode;
  children(data: T): ReactNode;
}

/** The states that all fetched data shares: loading, failed, stale and current. */
export function Loaded<T>({ from, subject, skeleton, children }: Props<T>): ReactNode {
  const { data, failed, staleSince, refresh } = from;
  if (data !== undefined) {
    return (
      <>
        {staleSince !== undefined && <LastUpdated at={staleSince} onRetry={refresh} />}
        {children(data)}
      </>
    );
  }
  if (!failed) return skeleton;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={`Couldn't load ${subject}`}
      message="Check your connection and try again."
      action={{ label: 'Retry', onPress: refresh }}
    />
  );
}
