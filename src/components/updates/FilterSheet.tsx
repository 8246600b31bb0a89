import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Crest } from '@/components/ui/Crest';
import { Sheet } from '@/components/ui/Sheet';
import { useFavouriteIds } from '@/store/favourites';
import { SEVERITIES, UPDATE_TYPES } from '@league/model';
import { fullTeamName, TEAMS } from '@league/teams';
import {
  chooseType,
  NO_FILTER,
  toggleSeverity,
  toggleTeam,
  type UpdateFilter,
} from '@league/updateFilter';

interface Props {
  filter: UpdateFilter;
  /** What the filter leaves. */
  caption: string;
  onChange(filter: UpdateFilter): void;
  onClose(): void;
}

export function FilterSheet({ filter, caption, onChange, onClose }: Props): ReactNode {
  const favourites = useFavouriteIds();
  const teams = sortBy(TEAMS, ({ id }) => !favourites.includes(id), 'name');

  return (
    <Sheet
      title="Filters"
      caption={caption}
      action={{ label: 'Reset', onPress: () => onChange(NO_FILTER) }}
      onClose={onClose}
    >
      <ChipGroup role="radiogroup" label="Type">
        {[undefined, ...UPDATE_TYPES].map((type) => (
          <Chip
            key={type ?? 'All'}
            role="radio"
            label={type ?? 'All'}
            selected={filter.type === type}
            onPress={() => onChange(chooseType(filter, type))}
          />
        ))}
      </ChipGroup>
      <ChipGroup role="group" label="Severity">
        {SEVERITIES.map((severity) => (
          <Chip
            key={severity}
            role="checkbox"
            label={severity}
            selected={filter.severities.includes(severity)}
            onPress={() => onChange(toggleSeverity(filter, severity))}
          />
        ))}
      </ChipGroup>
      <ChipGroup role="group" label="Team">
        {teams.map((team) => (
          <Chip
            key={team.id}
            role="checkbox"
            label={team.name}
            spokenLabel={fullTeamName(team)}
            leading={<Crest teamId={team.id} size={24} />}
            selected={filter.teamIds.includes(team.id)}
            onPress={() => onChange(toggleTeam(filter, team.id))}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
