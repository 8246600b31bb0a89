import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { SPACE } from '@/constants/theme';
import { PLAY_FILTERS, type PlayFilter } from '@league/playLog';

interface Props {
  selected: PlayFilter;
  onSelect(filter: PlayFilter): void;
  /** No play passes the selected filter. */
  empty: boolean;
}

export function PlayFilters({ selected, onSelect, empty }: Props): ReactNode {
  return (
    <>
      <View role="radiogroup" aria-label="Plays to show" style={styles.filters}>
        {PLAY_FILTERS.map((filter) => (
          <View key={filter} style={styles.filter}>
            <Chip
              role="radio"
              label={filter}
              selected={filter === selected}
              onPress={() => onSelect(filter)}
            />
          </View>
        ))}
      </View>
      {empty && (
        <EmptyState
          icon="basketball-outline"
          title={`No ${selected.toLowerCase()} plays`}
          message={
            selected === 'Clutch'
              ? 'Ties, lead changes and late baskets in a close game show here.'
              : 'Every basket and free throw shows here.'
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', gap: 8, paddingVertical: 8, paddingHorizontal: SPACE.gutter },
  filter: { flex: 1 },
});
