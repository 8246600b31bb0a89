import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Header, SettingsButton } from '@/components/navigation/Header';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { SPACE } from '@/constants/theme';
import { useIncrementalItems } from '@/hooks/useIncrementalItems';
import { searchTeams } from '@league/search';
import { FavouritesRail } from './FavouritesRail';
import { TeamRow } from './TeamRow';

export function TeamsScreen(): ReactNode {
  /** Null while the search is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const searching = query !== null;
  const teams = useIncrementalItems(searchTeams(query ?? '').items);
  const scrollProps = useScrollProps({ gap: SPACE.gutter });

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
        </View>
      )}
      <ScrollView {...scrollProps}>
        {!searching && (
          <>
            <FavouritesRail onFindTeam={() => setQuery('')} />
            <SectionHeading title="All Teams" />
          </>
        )}
        {teams.map((team) => (
          <TeamRow key={team.id} team={team} />
        ))}
        {teams.length === 0 && (
          <EmptyState
            icon="search-outline"
            title="No team found"
            message="Try a city, a nickname or a three-letter code."
          />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.gutter, paddingBottom: 4 },
});
