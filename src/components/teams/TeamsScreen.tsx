import { Stack } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header, SettingsButton } from '@/components/navigation/Header';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SPACE } from '@/constants/theme';
import { TEAMS } from '@league/teams';
import { FavouritesRail } from './FavouritesRail';
import { SearchResults } from './SearchResults';
import { TeamRow } from './TeamRow';

function Search(): ReactNode {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  return (
    <>
      <View style={styles.search}>
        <SearchField autoFocus label="Search teams and players" value={query} onChange={setQuery} />
      </View>
      <SearchResults query={deferredQuery} />
    </>
  );
}

function AllTeams({ onFindTeam }: { onFindTeam(): void }): ReactNode {
  return (
    <List
      gap={SPACE.gutter}
      data={TEAMS}
      keyExtractor={({ abbreviation }) => abbreviation}
      renderItem={({ item }) => <TeamRow team={item} />}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          <FavouritesRail onFindTeam={onFindTeam} />
          <SectionHeading title="All Teams" />
        </View>
      }
    />
  );
}

export function TeamsScreen(): ReactNode {
  const [isSearching, setIsSearching] = useState(false);

  const header = (): ReactNode => (
    <Header
      title="Teams"
      left={
        <IconButton
          icon={isSearching ? 'close' : 'search-outline'}
          label={isSearching ? 'Close search' : 'Search'}
          onPress={() => setIsSearching(!isSearching)}
        />
      }
      right={<SettingsButton />}
    />
  );

  return (
    <>
      <Stack.Screen options={{ header }} />
      {isSearching ? <Search /> : <AllTeams onFindTeam={() => setIsSearching(true)} />}
    </>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACE.gutter },
  search: { paddingHorizontal: SPACE.gutter, paddingBottom: 4 },
});
