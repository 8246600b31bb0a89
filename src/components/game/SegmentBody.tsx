import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PremiumOnly } from '@/components/premium/PremiumOnly';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { SPACE } from '@/constants/theme';
import { formatStatsAsOf } from '@/format/stats';
import type { Fetched } from '@/hooks/useResource';
import type { GameDetail } from '@/store/gameDetail';
import { getTrailingTime } from '@league/boxScoreTime';
import { hasScore, SIDES } from '@league/game';
import type { Game } from '@league/model';
import { BoxPanel } from './box/BoxPanel';
import { GameFlow } from './flow/GameFlow';
import { StatsSkeleton } from './GameSkeleton';
import { Insights } from './insights/Insights';
import { TopPerformers } from './performers/TopPerformers';
import type { Segment } from './SegmentBar';
import { StatsPending } from './StatsPending';

interface Props {
  selectedSegment: Segment;
  game: Game;
  detail: Fetched<GameDetail | null>;
  /** Heads the play-by-play, whose plays are rows of the page's own list. */
  playFilters: ReactNode;
}

function usesBoxScore(segment: Segment): boolean {
  return segment !== 'Play-by-play' && segment !== 'Flow';
}

/** The box score and the plays arrive apart, so a game can have either without the other. */
function canShow(segment: Segment, { lines, plays }: GameDetail): boolean {
  return usesBoxScore(segment) ? lines.some(({ played }) => played) : plays.length > 0;
}

function TrailingNotice({ game, stats }: { game: Game; stats: GameDetail }): ReactNode {
  const time = getTrailingTime(stats, game);
  return time && <Notice icon="time-outline" message={formatStatsAsOf(time)} />;
}

export function SegmentBody({ selectedSegment, game, detail, playFilters }: Props): ReactNode {
  // The segment bar responds to a tap at once, and the content follows in an interruptible render.
  const deferredSegment = useDeferredValue(selectedSegment);
  // Plays are not deferred: their rows would queue below the old content, then all mount at once.
  const segment = selectedSegment === 'Play-by-play' ? selectedSegment : deferredSegment;
  const pending = <StatsPending game={game} />;

  function content(stats: GameDetail): ReactNode {
    switch (segment) {
      case 'Box score':
        return (
          <>
            <BoxPanel game={game} side="away" stats={stats} />
            <DeferredMount>
              <BoxPanel game={game} side="home" stats={stats} />
            </DeferredMount>
          </>
        );
      case 'Play-by-play':
        return playFilters;
      case 'Top performers':
        return SIDES.map((side) => (
          <TopPerformers key={side} game={game} side={side} stats={stats} />
        ));
      case 'Flow':
        return <GameFlow game={game} plays={stats.plays} />;
      case 'Insights':
        return (
          <PremiumOnly reason="insights" subject="runs, pace and shooting efficiency">
            <Insights detail={stats} />
          </PremiumOnly>
        );
    }
  }

  return (
    <Loaded
      // The page shows the age of the data where it cannot scroll away.
      from={{ ...detail, staleSince: undefined }}
      subject="the stats"
      skeleton={
        hasScore(game) ? (
          <DeferredMount>
            <StatsSkeleton />
          </DeferredMount>
        ) : (
          pending
        )
      }
    >
      {(stats) =>
        stats && canShow(segment, stats) ? (
          <DeferredMount>
            <View style={segment !== 'Play-by-play' && styles.sections}>
              {usesBoxScore(segment) && <TrailingNotice game={game} stats={stats} />}
              {content(stats)}
            </View>
          </DeferredMount>
        ) : (
          pending
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  sections: { gap: 24, paddingTop: 16, paddingHorizontal: SPACE.gutter },
});
