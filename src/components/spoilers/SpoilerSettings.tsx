import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useFavouriteIds } from '@/store/favourites';
import { saveSpoilerChoices, useSpoilerChoices } from '@/store/spoilers/choices';

export function SpoilerSettings(): ReactNode {
  const { hideScores, onlyMyTeams } = useSpoilerChoices();
  const hasFavourites = useFavouriteIds().length > 0;
  return (
    <View>
      <SectionHeading title="Spoilers" />
      <ToggleRow
        label="Hide scores"
        caption="Covers each game of the last seven days until you reveal it"
        on={hideScores}
        onChange={(on) => saveSpoilerChoices({ hideScores: on })}
      />
      {hideScores && (
        <ToggleRow
          label="Only my teams"
          caption={
            hasFavourites
              ? 'Other games show their scores'
              : 'Hides nothing until you follow a team'
          }
          on={onlyMyTeams}
          onChange={(on) => saveSpoilerChoices({ onlyMyTeams: on })}
        />
      )}
    </View>
  );
}
