import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/hooks/useTheme';
import type { Player } from '@league/model';
import { fullName } from '@league/names';
import { teamById } from '@league/teams';
import { PlayerLabel } from './PlayerLabel';

/** A player in the results of a search. */
export function PlayerOption({ player, onPress }: { player: Player; onPress(): void }): ReactNode {
  const { teamId, position, jersey } = player;
  const caption = compact([teamById(teamId)?.name, position, jersey && `#${jersey}`]).join(' · ');
  return (
    <Touchable onPress={onPress} style={useStyles().option}>
      <PlayerLabel name={fullName(player)} teamId={teamId} caption={caption} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  option: { paddingVertical: 10, borderBottomWidth: 1, borderColor: colours.rowRule },
}));
