import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { NearMatchNotice } from '@/components/ui/NearMatchNotice';
import { SearchField } from '@/components/ui/SearchField';
import { formatCount } from '@/format/stats';
import { useFavouriteIds } from '@/store/favourites';
import { searchTeams } from '@league/search';
import { Step } from './Step';
import { TeamTile, TILE_GAP } from './TeamTile';

function continueLabel(count: number): string {
  if (count === 0) return 'Continue without teams';
  return `Continue with ${formatCount(count, 'team')}`;
}

export function TeamsStep({ onDone }: { onDone(): void }): ReactNode {
  const [query, setQuery] = useState('');
  const { items: teams, fuzzy } = searchTeams(query);
  const count = useFavouriteIds().length;
  return (
    <Step
      number={1}
      title="Pick your teams"
      message="See their games first and get their alerts."
      actions={<Button label={continueLabel(count)} onPress={onDone} />}
    >
      <SearchField label="Search teams" value={query} onChange={setQuery} />
      {fuzzy && <NearMatchNotice />}
      <View role="group" aria-label="Teams" style={styles.grid}>
        {teams.map((team) => (
          <TeamTile key={team.id} team={team} />
        ))}
      </View>
      {teams.length === 0 && (
        <EmptyState
          icon="search-outline"
          title="No team found"
          action={{ label: 'Show all teams', onPress: () => setQuery('') }}
        />
      )}
    </Step>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_GAP / 2 },
});
