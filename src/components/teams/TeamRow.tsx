import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TeamAlertsButton } from '@/components/alerts/TeamAlertsButton';
import { Crest } from '@/components/ui/Crest';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import type { Team } from '@league/model';
import { fullTeamName } from '@league/teams';
import { FollowButton } from './FollowButton';

export function TeamRow({ team }: { team: Team }): ReactNode {
  const styles = useStyles();
  const name = fullTeamName(team);
  return (
    <View style={styles.card}>
      <Touchable
        aria-label={name}
        onPress={() => router.navigate(`/team/${team.id}`)}
        style={styles.team}
      >
        <Crest teamId={team.id} size={40} />
        <View style={styles.words}>
          <Text size={16} weight={500}>
            {name}
          </Text>
          <Text size={12} tone="secondary">
            {team.conference} · {team.division}
          </Text>
        </View>
      </Touchable>
      <TeamAlertsButton team={team} tone="idle" />
      <FollowButton team={team} />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 8,
    borderRadius: RADIUS.card,
    backgroundColor: colours.card,
  },
  team: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gutter,
    padding: SPACE.gutter,
  },
  words: { flex: 1 },
}));
