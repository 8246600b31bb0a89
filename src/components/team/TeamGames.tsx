import groupBy from 'lodash/groupBy';
import { useState, type ReactNode } from 'react';
import { GameCard, GameCardsSkeleton } from '@/components/scores/GameCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useFetchStatus } from '@/hooks/useResource';
import { useSubscription } from '@/hooks/useSubscription';
import { useTeamGames } from '@/hooks/useTeamGames';
import { useDevice, useLocalClock } from '@/store/device';
import { teamResource } from '@/store/resources';
import { scoreboard } from '@/store/scoreboard';
import { getServerTime } from '@/store/serverClock';
import { localDay } from '@/store/slate';
import type { Game } from '@league/model';
import { getScheduleAround } from '@league/teamSchedule';
import { MonthStrip } from './MonthStrip';
import { TeamPage, type FetchedTeam } from './TeamPage';

interface CardsProps {
  title?: string;
  games: readonly Game[];
  teamId: number;
}

function Cards({ title, games, teamId }: CardsProps): ReactNode {
  return (
    <>
      {title && games.length > 0 && <SectionHeading title={title} />}
      {games.map((game) => (
        <GameCard key={game.id} game={game} teamId={teamId} />
      ))}
    </>
  );
}

export function TeamGames({ teamId, from }: { teamId: number; from: FetchedTeam }): ReactNode {
  const { zone } = useLocalClock();
  const serverTime = useDevice(({ now }) => getServerTime(now));
  const games = useTeamGames(teamId, from.data?.games);
  const byMonth = groupBy(games, (game) => localDay(game, zone).slice(0, 'YYYY-MM'.length));
  const { live, upcoming, recent } = getScheduleAround(games, serverTime);

  const [month, setMonth] = useState<string>();
  const shown = month ? (byMonth[month] ?? []) : [...live, ...upcoming, ...recent];
  useSubscription([scoreboard], { polledGames: shown });
  const { staleSince, refresh } = useFetchStatus([teamResource(teamId), scoreboard], shown);

  return (
    <TeamPage
      from={{ ...from, staleSince, refresh }}
      subject="the games"
      skeleton={<GameCardsSkeleton />}
    >
      {() => (
        <>
          {games.length > 0 && (
            <MonthStrip months={Object.keys(byMonth)} selected={month} onSelect={setMonth} />
          )}
          {month ? (
            <Cards games={shown} teamId={teamId} />
          ) : (
            <>
              <Cards title="Live" games={live} teamId={teamId} />
              <Cards title="Upcoming" games={upcoming} teamId={teamId} />
              <Cards title="Recent" games={recent} teamId={teamId} />
            </>
          )}
          {shown.length === 0 && (
            <EmptyState
              icon="calendar-clear-outline"
              title="No games scheduled"
              message="Check back when the schedule is out."
            />
          )}
        </>
      )}
    </TeamPage>
  );
}
