import isEqual from 'lodash/isEqual';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Crest } from '@/components/ui/Crest';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import type { Club } from '@league/teams';
import { PlayerRow, type PlayerItem } from './PlayerRow';

export interface PlayerGroup {
  club: Club;
  players: PlayerItem[];
}

interface Props {
  title: string;
  groups: PlayerGroup[];
  onPressPlayer?(playerId: number): void;
}

function GroupHeading({ club }: { club: Club }): ReactNode {
  return (
    <View style={useStyles().heading}>
      <Crest teamId={club.id} code={club.abbreviation} size={20} />
      <Text role="heading" aria-level={3} size={16} weight={500}>
        {club.name}
      </Text>
    </View>
  );
}

/** Players under their teams. It is absent if no group has any. */
export const PlayersSection = memo(function PlayersSection(props: Props): ReactNode {
  const groups = props.groups.filter(({ players }) => players.length > 0);
  if (groups.length === 0) return null;
  return (
    <Section title={props.title}>
      {groups.map(({ club, players }) => (
        <View key={club.id}>
          <GroupHeading club={club} />
          {players.map((player) => (
            <PlayerRow key={player.id ?? player.name} {...player} onPress={props.onPressPlayer} />
          ))}
        </View>
      ))}
    </Section>
  );
}, isEqual);

const useStyles = themedStyles(({ colours }) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 6,
    paddingHorizontal: SPACE.gutter,
    backgroundColor: colours.card,
  },
}));
