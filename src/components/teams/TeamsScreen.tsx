import { Stack } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header, SettingsButton } from '@/components/navigation/Header';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { List, type ListRef } from '@/components/ui/List';
import { NearMatchNotice } from '@/components/ui/NearMatchNotice';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SPACE } from '@/constants/theme';
import type { Team } from '@league/model';
import { searchTeams } from '@league/search';
import { FavouritesRail } from './FavouritesRail';
import { TeamRow } from './TeamRow';

export function TeamsScreen(): ReactNode {
  /** Null while the search is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const searching = query !== null;
  const { items: teams, fuzzy } = searchTeams(query ?? '');

  const list = useRef<ListRef<Team>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const header = (): ReactNode => (
    <Header
      title="Teams"
      left={
        <IconButton
          icon={searching ? 'close' : 'search-outline'}
          label={searching ? 'Close search' : 'Search'}
          onPress={() => setQuery(searching ? null : '')}
        />
      }
      right={<SettingsButton />}
    />
  );

  return (
    <>
      <Stack.Screen options={{ header }} />
      {searching && (
        <View style={styles.search}>
          <SearchField autoFocus label="Search teams" value={query} onChange={setQuery} />
          {fuzzy && <NearMatchNotice />}
        </View>
      )}
      <List
        ref={list}
        gap={SPACE.gutter}
        data={teams}
        keyExtractor={({ abbreviation }) => abbreviation}
        renderItem={({ item }) => <TeamRow team={item} />}
        ListHeaderComponent={
          searching ? null : (
            <View style={styles.listHeader}>
              <FavouritesRail onFindTeam={() => setQuery('')} />
              <SectionHeading title="All Teams" />
            </View>
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No team found"
            message="Try a city, a nickname or a three-letter code."
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACE.gutter },
  search: { gap: 8, paddingHorizontal: SPACE.gutter, paddingBottom: 4 },
});
