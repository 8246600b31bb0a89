import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PremiumOnly } from '@/components/premium/PremiumOnly';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { Loaded } from '@/components/ui/Loaded';
import { SPACE } from '@/constants/theme';
import type { Fetched } from '@/hooks/useResource';
import type { GameDetail } from '@/store/gameDetail';
import { hasTippedOff, SIDES } from '@league/game';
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

/** The box score and the plays arrive apart, so a game can have either without the other. */
function canShow(segment: Segment, { lines, plays }: GameDetail): boolean {
  const fromPlays = segment === 'Play-by-play' || segment === 'Flow';
  return fromPlays ? plays.length > 0 : lines.some(({ played }) => played);
}

export function SegmentBody({ selectedSegment, game, detail, playFilters }: Props): ReactNode {
  // The segment bar responds to a tap at once, and the content follows in an interruptible render.
  const deferredSegment = useDeferredValue(selectedSegment);
  // Plays are not deferred: their rows would queue below the old content, then all mount at once.
  const segment = selectedSegment === 'Play-by-play' ? selectedSegment : deferredSegment;
  const pending = <StatsPending status={game.status} />;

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
          <PremiumOnly subject="runs, pace and shooting efficiency">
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
        hasTippedOff(game) ? (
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
            <View style={segment !== 'Play-by-play' && styles.sections}>{content(stats)}</View>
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
