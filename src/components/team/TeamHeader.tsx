import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TeamAlertsButton } from '@/components/alerts/TeamAlertsButton';
import { BackButton, Header } from '@/components/navigation/Header';
import { FollowButton } from '@/components/teams/FollowButton';
import { Crest } from '@/components/ui/Crest';
import { Text } from '@/components/ui/Text';
import { teamColours } from '@/constants/teamColours';
import { useTeamStanding } from '@/hooks/useStandings';
import type { Team } from '@league/model';
import { fullTeamName } from '@league/teams';

export function TeamHeader({ team }: { team: Team }): ReactNode {
  const focused = useIsFocused();
  const standing = useTeamStanding(team);

  return (
    <View style={[styles.band, { backgroundColor: teamColours(team.id).primary }]}>
      {focused && <StatusBar style="light" />}
      <View style={styles.crest}>
        <Crest teamId={team.id} size={200} />
      </View>
      <Header
        left={<BackButton tone="onColour" />}
        right={
          <>
            <TeamAlertsButton team={team} tone="onColour" />
            <FollowButton team={team} tone="onColour" />
          </>
        }
      />
      <View style={styles.words}>
        <View accessible role="heading" aria-label={fullTeamName(team)}>
          <Text size={16} tone="onColour" maxFontSizeMultiplier={1.3}>
            {team.city}
          </Text>
          <Text size={26} weight={700} tone="onColour" maxFontSizeMultiplier={1.3}>
            {team.name}
          </Text>
        </View>
        <Text tone="onColour" maxFontSizeMultiplier={1.4}>
          {standing ?? `${team.division} Division`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { overflow: 'hidden' },
  crest: { position: 'absolute', right: -32, bottom: -48, opacity: 0.25 },
  words: { marginTop: -6, paddingHorizontal: 16, paddingBottom: 12 },
});
