import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { GROUPINGS, standingsTables, type Grouping } from '@/format/standings';
import { useUncoverable } from '@/hooks/unmasked/useUncoverable';
import { standingsResource } from '@/store/resources';
import { StandingsList } from './StandingsList';

export function StandingsScreen(): ReactNode {
  const [grouping, setGrouping] = useState<Grouping>('Conference');
  const { uncover, ...fetched } = useUncoverable(standingsResource, (reply) => reply);

  return (
    <>
      <SegmentedTabs<Grouping> options={GROUPINGS} selected={grouping} onSelect={setGrouping} />
      <Loaded from={fetched} subject="the standings" skeleton={<RowsSkeleton />}>
        {({ standings, season, isCovered }) =>
          isCovered ? (
            <EmptyState
              icon="eye-off-outline"
              title="Standings are hidden"
              message="They count games that you have not revealed."
              action={{ label: 'Show standings', onPress: uncover }}
            />
          ) : (
            <StandingsList
              key={grouping}
              tables={standingsTables(standings, grouping)}
              season={season}
              onRefresh={fetched.refresh}
            />
          )
        }
      </Loaded>
    </>
  );
}
