import groupBy from 'lodash/groupBy';
import { useState, type ReactNode } from 'react';
import { GameCardsSkeleton } from '@/components/scores/GameCard';
import { GameSection } from '@/components/scores/GameSection';
import { UnlistedGamesNotice } from '@/components/spoilers/UnlistedGamesNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFetchStatus } from '@/hooks/useResource';
import { useSubscription } from '@/hooks/useSubscription';
import { useTeamGames } from '@/hooks/useTeamGames';
import { useDevice, useLocalClock } from '@/store/device';
import { teamResource } from '@/store/resources';
import { scoreboard } from '@/store/scoreboard';
import { getServerTime } from '@/store/serverClock';
import { localDay } from '@/store/slate';
import { getScheduleAround } from '@league/teamSchedule';
import { MonthStrip } from './MonthStrip';
import { TeamPage, type FetchedTeam } from './TeamPage';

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
          <UnlistedGamesNotice />
          {month ? (
            <GameSection games={shown} teamIds={[teamId]} />
          ) : (
            <>
              <GameSection title="Live" games={live} teamIds={[teamId]} />
              <GameSection title="Upcoming" games={upcoming} teamIds={[teamId]} />
              <GameSection title="Recent" games={recent} teamIds={[teamId]} />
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
