import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Crest } from '@/components/ui/Crest';
import { Icon } from '@/components/ui/Icon';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import type { Player } from '@league/model';
import { foldName, fullName } from '@league/names';
import { countShots, filterShots, type ShotFilter, type ShotPlay } from '@league/shots';
import type { ShotTeam } from './useShotTeams';

const TICK_SIZE = 20;

interface OptionProps {
  label: string;
  spokenLabel?: string;
  value?: string;
  selected: boolean;
  onPress(): void;
}

function Option({ spokenLabel, selected, ...rest }: OptionProps): ReactNode {
  return (
    <SettingsRow
      {...rest}
      role="radio"
      aria-label={spokenLabel ?? rest.label}
      aria-checked={selected}
      trailing={
        <View style={styles.tick}>{selected && <Icon name="checkmark" size={TICK_SIZE} />}</View>
      }
    />
  );
}

export interface ShotFilterProps {
  teams: readonly ShotTeam[];
  players: readonly Player[];
  /** All of the game's shots. */
  shots: readonly ShotPlay[];
  filter: ShotFilter;
  onChange(filter: ShotFilter): void;
}

function TeamOptions(props: ShotFilterProps & { team: ShotTeam }): ReactNode {
  const { team, players, shots, filter, onChange } = props;
  // `player.teamId` is his current team, which differs from the shot's after a trade.
  const shooters = sortBy(players, ({ lastName }) => foldName(lastName))
    .map((player) => ({
      player,
      ...countShots(filterShots(shots, { teamId: team.id, playerId: player.id })),
    }))
    .filter(({ attempted }) => attempted > 0);
  if (shooters.length === 0) return null;

  return (
    <>
      <View style={styles.heading}>
        <Crest teamId={team.id} code={team.abbreviation} size={28} />
        <Text role="heading" aria-level={2} size={20} weight={600}>
          {team.name}
        </Text>
      </View>
      {shooters.map(({ player, made, attempted }) => (
        <Option
          key={player.id}
          label={fullName(player)}
          spokenLabel={`${fullName(player)}, ${made} of ${attempted}`}
          value={`${made}/${attempted}`}
          selected={player.id === filter.playerId}
          onPress={() => onChange({ ...filter, teamId: team.id, playerId: player.id })}
        />
      ))}
    </>
  );
}

/** Lists the players who have a shot, the filter's team first. */
export function ShooterSheet({
  onClose,
  ...props
}: ShotFilterProps & { onClose(): void }): ReactNode {
  const { teams, filter, onChange } = props;
  return (
    <Sheet title="Player" onClose={onClose}>
      <View role="radiogroup" aria-label="Player" style={styles.options}>
        <Option
          label="All players"
          selected={filter.playerId === undefined}
          onPress={() => onChange({ ...filter, playerId: undefined })}
        />
        {sortBy(teams, ({ id }) => id !== filter.teamId).map((team) => (
          <TeamOptions key={team.id} {...props} team={team} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The first row's own padding replaces the sheet's.
  options: { marginTop: -SPACE.form },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: SPACE.section },
  tick: { width: TICK_SIZE },
});
