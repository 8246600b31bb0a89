import { useState, type ReactNode } from 'react';
import { SectionList } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { GROUPINGS, standingsTables, type Grouping } from '@/format/standings';
import { useStandings } from '@/hooks/useStandings';
import { TableHeading, TableRow } from './StandingsTable';

export function StandingsScreen(): ReactNode {
  const [grouping, setGrouping] = useState<Grouping>('Conference');
  const fetched = useStandings();
  const scrollProps = useScrollProps({ onRefresh: fetched.refresh });

  return (
    <>
      <SegmentedTabs<Grouping> options={GROUPINGS} selected={grouping} onSelect={setGrouping} />
      <Loaded from={fetched} subject="the standings" skeleton={<RowsSkeleton />}>
        {({ standings, season }) => (
          <SectionList
            key={grouping}
            sections={standingsTables(standings, grouping).map(({ title, rows }) => ({
              key: title,
              data: rows,
            }))}
            keyExtractor={({ team }) => team.abbreviation}
            renderSectionHeader={({ section }) => (
              <TableHeading title={section.key} season={season} />
            )}
            renderItem={({ item }) => <TableRow row={item} />}
            stickySectionHeadersEnabled
            initialNumToRender={12}
            ListEmptyComponent={
              <EmptyState
                icon="podium-outline"
                title="No standings yet"
                message="They begin with the first result of the regular season."
              />
            }
            {...scrollProps}
          />
        )}
      </Loaded>
    </>
  );
}
