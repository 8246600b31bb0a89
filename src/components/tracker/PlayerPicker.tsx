import { useDeferredValue, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayerOption } from '@/components/player/PlayerOption';
import { EmptyState } from '@/components/ui/EmptyState';
import { List, type ListRef } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { NearMatchNotice } from '@/components/ui/NearMatchNotice';
import { SearchField } from '@/components/ui/SearchField';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { SPACE } from '@/constants/theme';
import { useResource } from '@/hooks/useResource';
import { playersResource } from '@/store/resources';
import type { TrackedPlayer } from '@/store/trackerDraft';
import type { Player } from '@league/model';
import { fullName } from '@league/names';
import { createPlayerSearch } from '@league/search';

interface Props {
  onPick(player: TrackedPlayer): void;
}

function PlayerList({
  players,
  query,
  onPick,
}: Props & { players: Player[]; query: string }): ReactNode {
  const list = useRef<ListRef<Player>>(null);
  // The compiler would rebuild the index with each keystroke.
  const search = useMemo(() => createPlayerSearch(players), [players]);
  const { items, fuzzy } = search(query);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <List
      ref={list}
      gutter={SPACE.form}
      data={items}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => (
        <PlayerOption
          player={item}
          onPress={() =>
            onPick({ playerId: item.id, playerName: fullName(item), teamId: item.teamId })
          }
        />
      )}
      ListHeaderComponent={fuzzy ? <NearMatchNotice /> : null}
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          title="No players found"
          message={
            players.length > 0
              ? 'Check the spelling, or search by team.'
              : 'Rosters are not available yet. Try again later.'
          }
        />
      }
    />
  );
}

export function PlayerPicker({ onPick }: Props): ReactNode {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const fetched = useResource(playersResource);
  // The error state has no search field, whose keyboard would cover Retry on a small phone.
  const showSearch = fetched.data !== undefined || !fetched.failed;
  return (
    <>
      {showSearch && (
        <View style={styles.search}>
          <SearchField autoFocus label="Search players" value={query} onChange={setQuery} />
        </View>
      )}
      <Loaded from={fetched} subject="players" skeleton={<RowsSkeleton />}>
        {({ players }) => <PlayerList players={players} query={deferredQuery} onPick={onPick} />}
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACE.form, paddingVertical: 4 } });
