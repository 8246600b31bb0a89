import isEqual from 'lodash/isEqual';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Panel, Section } from '@/components/ui/Section';
import { SPACE } from '@/constants/theme';
import type { GameDetail } from '@/store/gameDetail';
import type { Game } from '@league/model';
import { hasTypedPlays } from '@league/plays';
import { filterShots, getShotPlays, normalizeShotFilter, type ShotFilter } from '@league/shots';
import type { ShotFilterProps } from './ShooterSheet';
import { ShotFilters } from './ShotFilters';
import { ShotInspector } from './ShotInspector';
import { useShotTeams } from './useShotTeams';
import { ZoneTable } from './ZoneTable';

interface FilteredShotsProps extends Pick<ShotFilterProps, 'teams' | 'players' | 'shots'> {
  isLive: boolean;
}

// Compared by value, so that a play that is not a shot renders nothing here.
const FilteredShots = memo(function FilteredShots(props: FilteredShotsProps): ReactNode {
  const { teams, players, shots, isLive } = props;
  const [selectedFilter, setSelectedFilter] = useState<ShotFilter>({});
  const filter = normalizeShotFilter(shots, selectedFilter);
  const visibleShots = filterShots(shots, filter);
  const visibleTeams = teams.filter(
    ({ id }) => filter.teamId === undefined || id === filter.teamId,
  );

  return (
    <>
      <View style={styles.chart}>
        <ShotFilters
          teams={teams}
          players={players}
          shots={shots}
          filter={filter}
          onChange={setSelectedFilter}
        />
        <Panel>
          <ShotInspector
            teams={visibleTeams}
            shots={visibleShots}
            latestSeq={isLive ? shots.at(-1)?.seq : undefined}
          />
        </Panel>
      </View>
      <Section title="By Zone">
        <ZoneTable teams={visibleTeams} shots={visibleShots} />
      </Section>
    </>
  );
}, isEqual);

export function Shots({ game, detail }: { game: Game; detail: GameDetail }): ReactNode {
  const teams = useShotTeams(game);
  const shots = getShotPlays(detail.plays);

  if (shots.length === 0) {
    return (
      <EmptyState
        icon="basketball-outline"
        title="No shots to chart"
        message={
          hasTypedPlays(detail.plays)
            ? 'The chart starts with the first shot.'
            : 'This game has no shot locations. Its shots are in the play-by-play.'
        }
      />
    );
  }
  return (
    <FilteredShots
      teams={teams}
      players={detail.players}
      shots={shots}
      isLive={game.status === 'Live'}
    />
  );
}

const styles = StyleSheet.create({ chart: { gap: SPACE.gutter } });
