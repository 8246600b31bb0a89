import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { SPACE } from '@/constants/theme';
import { PLAY_FILTERS } from '@league/playLog';
import type { SegmentProps } from '../segmentTypes';
import { selectPlays } from './playRows';

export function PlayFilters(props: SegmentProps): ReactNode {
  const { playFilter: selected, setPlayFilter } = props.view;
  const isEmpty = selectPlays(props).shown.length === 0;
  return (
    <>
      <View role="radiogroup" aria-label="Plays to show" style={styles.filters}>
        {PLAY_FILTERS.map((filter) => (
          <View key={filter} style={styles.filter}>
            <Chip
              role="radio"
              label={filter}
              selected={filter === selected}
              onPress={() => setPlayFilter(filter)}
            />
          </View>
        ))}
      </View>
      {isEmpty && (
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
