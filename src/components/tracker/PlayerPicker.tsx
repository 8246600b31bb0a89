import compact from 'lodash/compact';
import { useDeferredValue, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PlayerLabel } from '@/components/player/PlayerLabel';
import { EmptyState } from '@/components/ui/EmptyState';
import { List, type ListRef } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { NearMatchNotice } from '@/components/ui/NearMatchNotice';
import { SearchField } from '@/components/ui/SearchField';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { useResource } from '@/hooks/useResource';
import { themedStyles } from '@/hooks/useTheme';
import { playersResource } from '@/store/resources';
import type { TrackedPlayer } from '@/store/trackerDraft';
import type { Player } from '@league/model';
import { fullName } from '@league/names';
import { createPlayerSearch } from '@league/search';
import { teamById } from '@league/teams';

interface Props {
  onPick(player: TrackedPlayer): void;
}

function PlayerOption({ player, onPick }: Props & { player: Player }): ReactNode {
  const { id, teamId, position, jersey } = player;
  const playerName = fullName(player);
  const facts = compact([teamById(teamId)?.name, position, jersey && `#${jersey}`]);
  return (
    <Touchable
      onPress={() => onPick({ playerId: id, playerName, teamId })}
      style={useStyles().option}
    >
      <PlayerLabel name={playerName} teamId={teamId} caption={facts.join(' · ')} />
    </Touchable>
  );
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
      renderItem={({ item }) => <PlayerOption player={item} onPick={onPick} />}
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
  const styles = useStyles();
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

const useStyles = themedStyles(({ colours }) => ({
  search: { paddingHorizontal: SPACE.form, paddingVertical: 4 },
  option: { paddingVertical: 10, borderBottomWidth: 1, borderColor: colours.rowRule },
}));
