import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BackHeader } from '@/components/navigation/Header';
import { EmptyState } from '@/components/ui/EmptyState';
import { useOpenTabRoot } from '@/hooks/useOpenTabRoot';
import { useResource } from '@/hooks/useResource';
import { teamResource } from '@/store/resources';
import type { Team } from '@league/model';
import { teamById } from '@league/teams';
import { DepthChart } from './DepthChart';
import { Roster } from './Roster';
import { SwipePages } from './SwipePages';
import { TeamGames } from './TeamGames';
import { TeamHeader } from './TeamHeader';
import { TeamPage } from './TeamPage';
import { TeamUpdates } from './TeamUpdates';

function KnownTeam({ team }: { team: Team }): ReactNode {
  const fetched = useResource(teamResource(team.id));

  return (
    <>
      <Stack.Screen options={{ header: () => <TeamHeader team={team} /> }} />
      <SwipePages
        pages={{
          Games: <TeamGames teamId={team.id} from={fetched} />,
          Roster: (
            <TeamPage from={fetched} subject="the roster">
              {({ roster }) => <Roster teamId={team.id} roster={roster} />}
            </TeamPage>
          ),
          Depth: (
            <TeamPage from={fetched} subject="the depth chart">
              {(squad) => <DepthChart teamId={team.id} {...squad} />}
            </TeamPage>
          ),
          Updates: <TeamUpdates teamId={team.id} />,
        }}
      />
    </>
  );
}

export function TeamScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const team = teamById(Number(id));
  const openTeams = useOpenTabRoot('teams');
  if (team) return <KnownTeam key={team.id} team={team} />;

  return (
    <>
      <Stack.Screen options={{ header: () => <BackHeader title="Team" /> }} />
      <EmptyState
        icon="help-circle-outline"
        title="Team not found"
        message="That is not one of the league's 30 teams."
        action={{ label: 'See all teams', onPress: openTeams }}
      />
    </>
  );
}
