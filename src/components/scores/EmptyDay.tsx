import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Crest } from '@/components/ui/Crest';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { useDevice, useLocalClock } from '@/store/device';
import { useFavouriteIds } from '@/store/favourites';
import { hasGamesInStrip } from '@/store/slate';
import { useGames } from '@/store/spoilers/visible';
import { teamById } from '@league/teams';
import type { NearestGames } from '@league/teamSchedule';
import { GameSection } from './GameSection';

function ScheduleLink({ teamId }: { teamId: number }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={() => router.navigate(`/team/${teamId}`)} style={styles.link}>
      <Crest teamId={teamId} size={40} />
      <View style={styles.linkText}>
        <Text size={16} weight={600}>
          {teamById(teamId)?.name}
        </Text>
        <Text size={13} tone="secondary">
          No game in the next week
        </Text>
      </View>
      <Icon name="chevron-forward" size={20} tone="idle" />
    </Touchable>
  );
}

export function EmptyDay({ favouriteGames }: { favouriteGames: NearestGames }): ReactNode {
  const { live, last, next, unscheduledTeamIds } = favouriteGames;
  const teamIds = useFavouriteIds();
  const today = useDevice((device) => device.today);
  const { zone } = useLocalClock();
  const hasGameDays = useGames((games) => hasGamesInStrip(games, today, zone));

  return (
    <>
      <EmptyState
        icon="calendar-clear-outline"
        title="No games scheduled"
        message={
          hasGameDays
            ? 'Days with games are marked with a dot.'
            : 'There are none within a week of today.'
        }
      />
      <GameSection title="Live" games={live} teamIds={teamIds} />
      <GameSection
        title={last.length > 1 ? 'Last Results' : 'Last Result'}
        games={last}
        teamIds={teamIds}
      />
      <GameSection
        title={next.length > 1 ? 'Next Games' : 'Next Game'}
        games={next}
        teamIds={teamIds}
      />
      {unscheduledTeamIds.length > 0 && <SectionHeading title="Full Schedule" />}
      {unscheduledTeamIds.map((teamId) => (
        <ScheduleLink key={teamId} teamId={teamId} />
      ))}
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gutter,
    padding: SPACE.gutter,
    borderRadius: RADIUS.card,
    backgroundColor: colours.card,
  },
  linkText: { flex: 1 },
}));
