import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { buildStandingsTables, type Grouping, type StandingsRow } from '@/format/standings';
import { useConferenceOrder } from '@/hooks/useConferenceOrder';
import type { StandingsReply } from '@league/replies';
import { CutoffLine, TableHeading, TableRow } from './StandingsTable';

/** A string is the title of the table that follows it. */
type Item = string | StandingsRow;

interface Props {
  reply: StandingsReply;
  grouping: Grouping;
  onRefresh(): Promise<unknown>;
}

export function StandingsList({ reply, grouping, onRefresh }: Props): ReactNode {
  const tables = buildStandingsTables(reply, grouping, useConferenceOrder());
  const items = tables.flatMap<Item>(({ title, rows }) => [title, ...rows]);
  return (
    <List
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.team.abbreviation)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <TableHeading title={item} season={reply.season} />
        ) : (
          <>
            <TableRow row={item} />
            {item.cutoff && <CutoffLine cutoff={item.cutoff} />}
          </>
        )
      }
      stickyHeaderIndices={tables.map(({ title }) => items.indexOf(title))}
      ListEmptyComponent={
        <EmptyState
          icon="podium-outline"
          title="No standings yet"
          message="They begin with the first result of the regular season."
        />
      }
      onRefresh={onRefresh}
    />
  );
}
