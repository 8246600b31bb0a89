import { Fragment, type ReactNode } from 'react';
import { GameCard, GameCardsSkeleton } from '@/components/scores/GameCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { usePolling } from '@/hooks/usePolling';
import { useTeamSchedule } from '@/hooks/useTeamSchedule';
import { TeamPage, type FetchedTeam } from './TeamPage';

export function TeamGames({ teamId, from }: { teamId: number; from: FetchedTeam }): ReactNode {
  const { live, upcoming, recent } = useTeamSchedule(teamId, from.data?.games);
  const staleSince = usePolling([...live, ...upcoming]) ?? from.staleSince;
  const sections = Object.entries({ Live: live, Upcoming: upcoming, Recent: recent }).filter(
    ([, games]) => games.length > 0,
  );

  return (
    <TeamPage from={{ ...from, staleSince }} subject="the games" skeleton={<GameCardsSkeleton />}>
      {() =>
        sections.length > 0 ? (
          sections.map(([title, games]) => (
            <Fragment key={title}>
              <SectionHeading title={title} />
              {games.map((game) => (
                <GameCard key={game.id} game={game} />
              ))}
            </Fragment>
          ))
        ) : (
          <EmptyState
            icon="calendar-clear-outline"
            title="No games scheduled"
            message="Check back when the schedule is out."
          />
        )
      }
    </TeamPage>
  );
}
