import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Game } from '@league/model';

function describeReason(game: Game | undefined): string {
  switch (game?.statusNote ?? game?.status) {
    case undefined:
      return 'This game may be a long way off or no longer scheduled, or the link may be wrong.';
    case 'Scheduled':
      return 'The box score and plays start at the tip.';
    case 'Postponed':
      return 'This game is waiting for a new date.';
    case 'Suspended':
      return 'This game is waiting to resume.';
    case 'Cancelled':
      return 'This game will not be played.';
    default:
      return 'They will appear here as soon as they come in.';
  }
}

export function StatsPending({ game }: { game?: Game }): ReactNode {
  return (
    <EmptyState
      icon="stats-chart-outline"
      title={game?.statusNote === 'Cancelled' ? 'No stats' : 'Stats not yet available'}
      message={describeReason(game)}
    />
  );
}
