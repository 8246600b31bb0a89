import { useState, type ReactNode } from 'react';
import { Loaded } from '@/components/ui/Loaded';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { GROUPINGS, standingsTables, type Grouping } from '@/format/standings';
import { useStandings } from '@/hooks/useStandings';
import { StandingsList } from './StandingsList';

export function StandingsScreen(): ReactNode {
  const [grouping, setGrouping] = useState<Grouping>('Conference');
  const fetched = useStandings();

  return (
    <>
      <SegmentedTabs<Grouping> options={GROUPINGS} selected={grouping} onSelect={setGrouping} />
      <Loaded from={fetched} subject="the standings" skeleton={<RowsSkeleton />}>
        {({ standings, season }) => (
          <StandingsList
            key={grouping}
            tables={standingsTables(standings, grouping)}
            season={season}
            onRefresh={fetched.refresh}
          />
        )}
      </Loaded>
    </>
  );
}
