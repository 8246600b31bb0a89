import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { TableTitle } from '@/components/ui/TableTitle';
import { LEADER_TITLES, rankLeaders, type RankedLeader } from '@/format/leaders';
import type { LeadersReply } from '@league/replies';
import { LEADER_STATS, type LeaderStat } from '@league/season/model';
import { LeaderRow } from './LeaderRow';

/** A stat is the heading of the rows that follow it. */
type Item = LeaderStat | RankedLeader;

interface Props {
  reply: LeadersReply;
  onRefresh(): Promise<unknown>;
}

export function LeaderList({ reply: { season, leaders }, onRefresh }: Props): ReactNode {
  const stats = LEADER_STATS.filter((stat) => leaders[stat].length > 0);
  const items = stats.flatMap<Item>((stat) => [stat, ...rankLeaders(stat, leaders[stat])]);
  return (
    <List
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : `${item.stat} ${item.playerId}`)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <TableTitle title={LEADER_TITLES[item]} caption={`Per game · ${season}`} />
        ) : (
          <LeaderRow leader={item} />
        )
      }
      stickyHeaderIndices={stats.map((stat) => items.indexOf(stat))}
      ListEmptyComponent={
        <EmptyState
          icon="ribbon-outline"
          title="No leaders yet"
          message="A player qualifies with stats from 70% of his team's games."
        />
      }
      onRefresh={onRefresh}
    />
  );
}
