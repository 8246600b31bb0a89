import type { ReactNode } from 'react';
import { isInPlay } from '@league/game';
import { GameInfo } from '../GameInfo';
import { Preview } from '../preview/Preview';
import type { PlaceholderProps, SegmentProps } from '../segmentTypes';
import { StatsPending } from '../StatsPending';
import { StatsPlaceholder } from '../StatsPlaceholder';
import { FoulTrouble, OnCourt } from './CourtSections';
import { CurrentRun } from './CurrentRun';
import { LastPlay } from './LastPlay';
import { RecapSection } from './RecapSection';
import { TeamStatsSection } from './TeamStatsSection';

export function SummaryPlaceholder({ game, fetched }: PlaceholderProps): ReactNode {
  if (game.status === 'Scheduled') return <Preview game={game} />;
  return <StatsPlaceholder game={game} fetched={fetched} />;
}

/** A game that has started. Each section is absent while it has nothing to say. */
export function Summary(props: SegmentProps): ReactNode {
  const { game, detail } = props;
  const { lines, teamStats, arena, attendance, officials } = detail;
  return (
    <>
      {game.status === 'Final' && <RecapSection game={game} detail={detail} />}
      {isInPlay(game) && (
        <>
          <LastPlay game={game} detail={detail} />
          <CurrentRun game={game} plays={detail.plays} />
          <OnCourt {...props} />
          <FoulTrouble {...props} />
        </>
      )}
      {lines.length === 0 && <StatsPending game={game} />}
      {teamStats && <TeamStatsSection game={game} teamStats={teamStats} />}
      <GameInfo
        broadcaster={isInPlay(game) ? game.broadcaster : undefined}
        arena={arena}
        attendance={attendance}
        officials={officials}
      />
    </>
  );
}
