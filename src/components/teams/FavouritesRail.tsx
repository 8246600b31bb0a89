import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Crest } from '@/components/ui/Crest';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { teamColours } from '@/constants/teamColours';
import { SPACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { useFavouriteIds } from '@/store/favourites';
import { teamById } from '@league/teams';

const CIRCLE = 80;
const GAP = 16;

interface CircleProps {
  label: string;
  spokenLabel?: string;
  fill: string;
  onPress(): void;
  children: ReactNode;
}

function Circle({ label, spokenLabel, fill, onPress, children }: CircleProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={spokenLabel ?? label} onPress={onPress} style={styles.stop}>
      <View style={[styles.circle, { backgroundColor: fill }]}>{children}</View>
      <Text size={12}>{label}</Text>
    </Touchable>
  );
}

/** The invitation takes the rail's height, so a first follow does not move the list under it. */
export function FavouritesRail({ onFindTeam }: { onFindTeam(): void }): ReactNode {
  const styles = useStyles();
  const { colours } = useTheme();
  const teams = useFavouriteIds().flatMap((id) => teamById(id) ?? []);
  const findTeam = (
    <Circle label="Find a team" fill={colours.ink} onPress={onFindTeam}>
      <Icon name="add" size={36} tone="page" />
    </Circle>
  );

  if (teams.length === 0) {
    return (
      <View style={styles.invitation}>
        {findTeam}
        <View style={styles.words}>
          <Text size={20} weight={500}>
            Follow your teams
          </Text>
          <Text tone="secondary">Star a team to see its games first and get its alerts.</Text>
        </View>
      </View>
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
      contentContainerStyle={styles.stops}
    >
      {teams.map(({ id, name }) => (
        <Circle
          key={id}
          label={name}
          spokenLabel={`${name}, favourite`}
          fill={teamColours(id).primary}
          onPress={() => router.navigate(`/team/${id}`)}
        >
          <Crest teamId={id} size={50} />
        </Circle>
      ))}
      {findTeam}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  rail: { marginHorizontal: -SPACE.gutter },
  stops: { gap: GAP, paddingHorizontal: SPACE.gutter },
  stop: { alignItems: 'center', gap: 4 },
  circle: {
    width: CIRCLE,
    height: CIRCLE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colours.ink,
    borderRadius: CIRCLE / 2,
  },
  invitation: { flexDirection: 'row', alignItems: 'flex-start', gap: GAP },
  words: { flex: 1, justifyContent: 'center', minHeight: CIRCLE },
}));
