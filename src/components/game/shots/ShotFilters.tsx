import { useState, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { periodTitle } from '@/format/stats';
import { themedStyles } from '@/hooks/useTheme';
import { periodName } from '@league/clock';
import { fullName, getDistinctName } from '@league/names';
import { getShotPeriods, type ShotFilter } from '@league/shots';
import { ShooterSheet, type ShotFilterProps } from './ShooterSheet';

/** Fits the six period chips of an overtime game on one row at 320 points. */
const GAP = 4;

interface ChipRowProps {
  label: string;
  options: { value?: number; label: string; spokenLabel: string }[];
  selected: number | undefined;
  onSelect(value: number | undefined): void;
  maxChipWidth?: DimensionValue;
}

function ChipRow({ label, options, selected, onSelect, maxChipWidth }: ChipRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, styles.grow]}>
      {options.map(({ value, ...labels }) => (
        <View key={String(value)} style={[styles.grow, { maxWidth: maxChipWidth }]}>
          <Chip
            role="radio"
            {...labels}
            selected={value === selected}
            onPress={() => onSelect(value)}
          />
        </View>
      ))}
    </View>
  );
}

function PlayerFilter(props: ShotFilterProps): ReactNode {
  const { players, filter, onChange } = props;
  const styles = useStyles();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const player = players.find(({ id }) => id === filter.playerId);
  const tone = player ? 'page' : 'ink';

  function applyFilter(nextFilter: ShotFilter): void {
    setSheetOpen(false);
    onChange(nextFilter);
  }

  return (
    <View style={styles.player}>
      <Touchable
        aria-label={`Player: ${player ? fullName(player) : 'All players'}`}
        onPress={() => setSheetOpen(true)}
        style={[styles.button, player && styles.selected]}
      >
        <Text size={16} tone={tone} style={styles.name}>
          {player ? getDistinctName(player, players) : 'All players'}
        </Text>
        <Icon name="chevron-down" size={16} tone={tone} />
      </Touchable>
      {isSheetOpen && (
        <ShooterSheet {...props} onChange={applyFilter} onClose={() => setSheetOpen(false)} />
      )}
    </View>
  );
}

export function ShotFilters(props: ShotFilterProps): ReactNode {
  const { teams, players, shots, filter, onChange } = props;
  const styles = useStyles();
  const teamOptions = teams.map(({ id, abbreviation, name }) => ({
    value: id,
    label: abbreviation,
    spokenLabel: name,
  }));
  const periodOptions = getShotPeriods(shots).map((period) => ({
    value: period,
    label: periodName(period),
    spokenLabel: periodTitle(period),
  }));

  return (
    <View style={styles.filters}>
      <View style={styles.row}>
        <ChipRow
          label="Team"
          options={[{ label: 'Both', spokenLabel: 'Both teams' }, ...teamOptions]}
          selected={filter.teamId}
          onSelect={(teamId) => onChange({ ...filter, teamId, playerId: undefined })}
        />
        {players.length > 0 && <PlayerFilter {...props} />}
      </View>
      {periodOptions.length > 1 && (
        <ChipRow
          label="Period"
          // Keeps a chip that wraps, such as OT2, from filling its row.
          maxChipWidth="33%"
          options={[{ label: 'All', spokenLabel: 'All periods' }, ...periodOptions]}
          selected={filter.period}
          onSelect={(period) => onChange({ ...filter, period })}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  filters: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  grow: { flexGrow: 1 },
  player: { flexGrow: 2, maxWidth: '100%' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: GAP,
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: RADIUS.card,
  },
  selected: { borderColor: colours.ink, backgroundColor: colours.ink },
  name: { flexShrink: 1 },
}));
