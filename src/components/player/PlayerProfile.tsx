import { router } from 'expo-router';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { addTracker } from '@/components/tracker/addTracker';
import { Button } from '@/components/ui/Button';
import { Crest } from '@/components/ui/Crest';
import { Icon } from '@/components/ui/Icon';
import { Portrait } from '@/components/ui/Portrait';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { teamAccent, teamColours } from '@/constants/teamColours';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import type { Team } from '@league/model';
import { fullName } from '@league/names';
import type { PlayerReply } from '@league/replies';
import { positionName } from '@league/roster';
import { fullTeamName, teamById } from '@league/teams';

export const PORTRAIT_SIZE = 80;

function TeamLink({ team, isCurrent }: { team: Team; isCurrent: boolean }): ReactNode {
  const styles = useStyles();
  const label = isCurrent ? fullTeamName(team) : `Last with the ${team.name}`;
  return (
    <Touchable
      aria-label={label}
      onPress={() => router.navigate(`/team/${team.id}`)}
      style={styles.team}
    >
      <Crest teamId={team.id} size={28} />
      <Text size={16} maxFontSizeMultiplier={1.6} style={styles.teamName}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={16} tone="idle" />
    </Touchable>
  );
}

export function PlayerProfile({ player }: Pick<PlayerReply, 'player'>): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const { id: playerId, teamId, position, jersey, onRoster } = player;
  const playerName = fullName(player);
  const team = teamById(teamId);
  const pillText = compact([positionName(position), jersey && `#${jersey}`]).join(' · ');

  return (
    <View style={styles.profile}>
      <View style={[styles.ring, { borderColor: teamAccent(teamId, theme) }]}>
        <Portrait name={playerName} size={PORTRAIT_SIZE} />
      </View>
      {pillText !== '' && (
        <View style={[styles.pill, { backgroundColor: teamColours(teamId).primary }]}>
          <Text size={13} weight={500} tone="onColour" maxFontSizeMultiplier={1.6}>
            {pillText}
          </Text>
        </View>
      )}
      <Text role="heading" size={26} weight={700} align="center" maxFontSizeMultiplier={1.3}>
        {playerName}
      </Text>
      {!(team && onRoster) && <Text tone="secondary">Not on a league roster</Text>}
      {team && (
        <View style={styles.actions}>
          <TeamLink team={team} isCurrent={onRoster} />
          {onRoster && (
            <Button label="Track" onPress={() => addTracker({ playerId, playerName, teamId })} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  profile: { alignItems: 'center', gap: 4 },
  ring: { padding: 2, borderWidth: 2, borderRadius: PORTRAIT_SIZE },
  pill: {
    marginTop: -16,
    paddingVertical: 2,
    paddingHorizontal: SPACE.gutter,
    borderWidth: 1,
    borderColor: colours.rule,
    borderRadius: RADIUS.sheet,
  },
  actions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: 8,
    marginTop: 4,
  },
  team: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  teamName: { flexShrink: 1 },
}));
