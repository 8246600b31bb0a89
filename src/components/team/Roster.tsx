import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Portrait } from '@/components/ui/Portrait';
import { Text } from '@/components/ui/Text';
import { teamInk } from '@/constants/teamColours';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import type { Player } from '@league/model';
import { fullName } from '@league/names';
import { byJersey, positionName } from '@league/roster';

function RosterRow({ player }: { player: Player }): ReactNode {
  const styles = useStyles();
  const ink = { color: teamInk(player.teamId, useTheme()) };
  const name = fullName(player);

  return (
    <View accessible testID="roster-row" style={styles.card}>
      <Portrait name={name} />
      <View style={styles.words}>
        <Text size={16} weight={700} maxFontSizeMultiplier={1.4} style={ink}>
          {name}
        </Text>
        {player.position !== '' && (
          <Text size={13} tone="secondary">
            {positionName(player.position)}
          </Text>
        )}
      </View>
      {player.jersey !== '' && (
        <Text size={16} weight={700} maxFontSizeMultiplier={1.4} style={ink}>
          #{player.jersey}
        </Text>
      )}
    </View>
  );
}

export function Roster({ roster }: { roster: readonly Player[] }): ReactNode {
  if (roster.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title="No roster yet"
        message="Check back when the team has named its players."
      />
    );
  }
  return byJersey(roster).map((player) => <RosterRow key={player.id} player={player} />);
}

const useStyles = themedStyles(({ colours }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gutter,
    paddingVertical: SPACE.gutter,
    paddingHorizontal: 16,
    borderRadius: RADIUS.card,
    backgroundColor: colours.card,
  },
  words: { flex: 1 },
}));
