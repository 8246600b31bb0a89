import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import type { StandingsRow, StandingsTable } from '@/format/standings';
import { TableHeading, TableRow } from './StandingsTable';

/** A string is the title of the table that follows it. */
type Item = string | StandingsRow;

interface Props {
  tables: StandingsTable[];
  season: string | undefined;
  onRefresh(): Promise<unknown>;
}

export function StandingsList({ tables, season, onRefresh }: Props): ReactNode {
  const items = tables.flatMap<Item>(({ title, rows }) => [title, ...rows]);
  return (
    <List
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.team.abbreviation)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <TableHeading title={item} season={season} />
        ) : (
          <TableRow row={item} />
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
