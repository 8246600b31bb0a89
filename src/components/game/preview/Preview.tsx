import type { ReactNode } from 'react';
import { Loaded } from '@/components/ui/Loaded';
import { formatTipTime } from '@/format/time';
import { useIsOverdue } from '@/hooks/useIsOverdue';
import { useMatchup } from '@/hooks/useMatchup';
import { useDevice, useLocalClock } from '@/store/device';
import type { Game } from '@league/model';
import { GameInfo } from '../GameInfo';
import { StatsSkeleton } from '../GameSkeleton';
import { Sections } from '../SegmentBody';
import { StatsPending } from '../StatsPending';
import { Availability } from './Availability';
import { LastFive } from './LastFive';
import { SeasonSeries } from './SeasonSeries';

/** The Summary before the tip. */
export function Preview({ game }: { game: Game }): ReactNode {
  const matchup = useMatchup(game);
  const localClock = useLocalClock();
  const today = useDevice((device) => device.today);
  const isOverdue = useIsOverdue(game);

  return (
    <Sections>
      {isOverdue && <StatsPending game={game} />}
      <GameInfo
        tipTime={formatTipTime(game, localClock, today)}
        broadcaster={game.broadcaster}
        arena={matchup.data?.preview?.arena}
        officials={matchup.data?.preview?.officials}
      />
      {/* The page shows the age of the data where it cannot scroll away. */}
      <Loaded
        from={{ ...matchup, staleSince: undefined }}
        subject="the matchup"
        skeleton={<StatsSkeleton />}
      >
        {({ preview, updates, teamGames }) => (
          <>
            <Availability game={game} preview={preview} updates={updates} />
            <LastFive game={game} teamGames={teamGames} />
            <SeasonSeries game={game} homeTeamGames={teamGames.home} />
          </>
        )}
      </Loaded>
    </Sections>
  );
}
