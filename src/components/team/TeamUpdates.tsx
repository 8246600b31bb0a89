import type { ReactNode } from 'react';
import { Loaded } from '@/components/ui/Loaded';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { NoUpdates, UpdateList } from '@/components/updates/UpdateList';
import { useResource } from '@/hooks/useResource';
import { updatesResource } from '@/store/resources';
import { getUpdateTeamIds } from '@league/updates';

export function TeamUpdates({ teamId }: { teamId: number }): ReactNode {
  const feed = useResource(updatesResource);
  return (
    <Loaded from={feed} subject="updates" skeleton={<RowsSkeleton />}>
      {({ updates }) => (
        <UpdateList
          updates={updates.filter((update) => getUpdateTeamIds(update).includes(teamId))}
          empty={<NoUpdates />}
          onRefresh={feed.refresh}
        />
      )}
    </Loaded>
  );
}
