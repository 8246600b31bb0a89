import { Stack, useIsFocused } from 'expo-router';
import {
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Header, SettingsButton } from '@/components/navigation/Header';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import type { ListRef } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { NearMatchNotice } from '@/components/ui/NearMatchNotice';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { SPACE } from '@/constants/theme';
import { countUpdates, describeFilter } from '@/format/updates';
import { useOpenTabRoot } from '@/hooks/useOpenTabRoot';
import { useUpdateFeed } from '@/hooks/useUpdateFeed';
import { useFavouriteIds } from '@/store/favourites';
import type { Update } from '@league/model';
import { isFiltering, NO_FILTER } from '@league/updateFilter';
import { FilterSheet } from './FilterSheet';
import { NoUpdates, UpdateList } from './UpdateList';

function NoFavourites(): ReactNode {
  return (
    <EmptyState
      icon="star-outline"
      title="You don't follow any teams yet"
      message="Follow a team to see only its injuries, trades and lineup changes."
      action={{ label: 'Follow teams', onPress: useOpenTabRoot('teams') }}
    />
  );
}

export function UpdatesScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const [choosing, setChoosing] = useState(false);
  const focused = useIsFocused();
  // The field shows each keystroke before the list renders, so the list must not read `query`.
  const deferredQuery = useDeferredValue(query);
  const feed = useUpdateFeed(deferredQuery, filter);
  const filtering = isFiltering(filter);
  const { onlyMyTeams = false } = filter;
  const hasFavourites = useFavouriteIds().length > 0;

  const list = useRef<ListRef<Update>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [deferredQuery, filter]);

  function showAll(): void {
    setQuery('');
    setFilter(NO_FILTER);
  }

  function renderEmptyState(): ReactElement {
    if (onlyMyTeams && !hasFavourites) return <NoFavourites />;
    const hasFilter = filtering || onlyMyTeams;
    if (!hasFilter && !deferredQuery.trim()) return <NoUpdates />;
    return (
      <EmptyState
        icon="search-outline"
        title={onlyMyTeams ? 'No matching updates for your teams' : 'No matching updates'}
        message={hasFilter ? 'Try fewer filters.' : 'Try a surname, a team or an injury.'}
        action={{ label: 'Show all updates', onPress: showAll }}
      />
    );
  }

  const header = (): ReactNode => (
    <Header
      title="Updates"
      left={
        <IconButton
          icon={filtering ? 'funnel' : 'funnel-outline'}
          label="Filters"
          onPress={() => setChoosing(true)}
        />
      }
      right={<SettingsButton />}
    />
  );

  return (
    <>
      <Stack.Screen options={{ header }} />
      <View style={styles.controls}>
        <View style={styles.searchRow}>
          <View style={styles.search}>
            <SearchField
              label="Search player, team or headline"
              value={query}
              onChange={setQuery}
            />
          </View>
          <Chip
            role="checkbox"
            label="My teams"
            selected={onlyMyTeams}
            onPress={() => setFilter({ ...filter, onlyMyTeams: !onlyMyTeams })}
          />
        </View>
        {filtering && (
          <Notice
            icon="funnel-outline"
            message={describeFilter(filter)}
            action={{ label: 'Clear filters', onPress: () => setFilter(NO_FILTER) }}
          />
        )}
        {feed.fuzzy && <NearMatchNotice />}
      </View>
      <Loaded from={feed} subject="updates" skeleton={<RowsSkeleton />}>
        {(updates) => (
          <UpdateList
            ref={list}
            updates={updates}
            empty={renderEmptyState()}
            onRefresh={feed.refresh}
          />
        )}
      </Loaded>
      {choosing && focused && (
        <FilterSheet
          filter={filter}
          caption={feed.data ? countUpdates(feed.data) : 'Not loaded yet'}
          onChange={setFilter}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8, paddingHorizontal: SPACE.gutter, paddingBottom: 2 },
  searchRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  // The basis fits the placeholder, so that the chip wraps on a narrow phone.
  search: { flexGrow: 1, flexBasis: 254 },
});
