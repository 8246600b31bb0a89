import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { openPlayer } from '@/components/player/openPlayer';
import { PlayerOption } from '@/components/player/PlayerOption';
import { EmptyState } from '@/components/ui/EmptyState';
import { List, type ListRef } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { NearMatchNotice } from '@/components/ui/NearMatchNotice';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { SPACE } from '@/constants/theme';
import { useResource } from '@/hooks/useResource';
import { playersResource } from '@/store/resources';
import type { Player, Team } from '@league/model';
import { createTeamAndPlayerSearch, isPlayer } from '@league/search';
import { TEAMS } from '@league/teams';
import { TeamRow } from './TeamRow';

function ResultRow({ result }: { result: Team | Player }): ReactNode {
  return isPlayer(result) ? (
    <View style={styles.player}>
      <PlayerOption player={result} onPress={() => openPlayer(result.id)} />
    </View>
  ) : (
    <View style={styles.team}>
      <TeamRow team={result} />
    </View>
  );
}

/** The teams and then the players that match `query`. A blank query lists the teams. */
export function SearchResults({ query }: { query: string }): ReactNode {
  const fetched = useResource(playersResource);
  const players = fetched.data?.players;
  // The compiler would rebuild the index with each keystroke.
  const search = useMemo(() => createTeamAndPlayerSearch(players ?? []), [players]);
  const isBlank = query.trim() === '';
  const { items, fuzzy } = isBlank ? { items: TEAMS, fuzzy: false } : search(query);

  const listRef = useRef<ListRef<Team | Player>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  // Teams need no request, so the state of the player list follows the results.
  const footer = (
    <Loaded from={fetched} subject="players" skeleton={<RowsSkeleton />}>
      {() =>
        items.length === 0 && (
          <EmptyState
            icon="search-outline"
            title="No team or player found"
            message="Try a surname, a city, a nickname or a three-letter code."
          />
        )
      }
    </Loaded>
  );

  return (
    <List<Team | Player>
      ref={listRef}
      data={items}
      keyExtractor={(result) => `${isPlayer(result) ? 'player' : 'team'} ${result.id}`}
      renderItem={({ item }) => <ResultRow result={item} />}
      ListHeaderComponent={fuzzy ? <NearMatchNotice /> : null}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={isBlank ? null : footer}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 8 },
  team: { paddingBottom: SPACE.gutter },
  player: { paddingHorizontal: SPACE.gutter },
});
