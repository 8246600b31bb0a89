import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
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
  const { data: matchup, failed, refresh } = useMatchup(game);
  const localClock = useLocalClock();
  const today = useDevice((device) => device.today);
  const isOverdue = useIsOverdue(game);

  return (
    <Sections>
      {isOverdue && <StatsPending game={game} />}
      <GameInfo
        tipTime={formatTipTime(game, localClock, today)}
        broadcaster={game.broadcaster}
        arena={matchup?.preview?.arena}
        officials={matchup?.preview?.officials}
      />
      {matchup && (
        <>
          <Availability game={game} preview={matchup.preview} updates={matchup.updates} />
          <LastFive game={game} teamGames={matchup.teamGames} />
          <SeasonSeries game={game} homeTeamGames={matchup.teamGames.home} />
        </>
      )}
      {!matchup && !failed && <StatsSkeleton />}
      {!matchup && failed && (
        <Notice
          icon="cloud-offline-outline"
          message="Couldn't load the matchup"
          action={{ label: 'Retry', onPress: refresh }}
        />
      )}
    </Sections>
  );
}
