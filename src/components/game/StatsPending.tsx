import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import type { GameStatus } from '@league/model';

function reason(status: GameStatus | undefined): string {
  switch (status) {
    case undefined:
      return 'This game may be a long way off, or the link may be wrong.';
    case 'Scheduled':
      return 'The box score and plays start at the tip.';
    case 'Postponed':
      return 'This game is waiting for a new date.';
    default:
      return 'They will appear here as soon as they come in.';
  }
}

export function StatsPending({ status }: { status?: GameStatus }): ReactNode {
  return (
    <EmptyState
      icon="stats-chart-outline"
      title="Stats not yet available"
      message={reason(status)}
    />
  );
}
