import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PremiumOnly } from '@/components/premium/PremiumOnly';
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
  segment: Segment;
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

export function SegmentBody({ segment, game, detail, playFilters }: Props): ReactNode {
  const pending = <StatsPending game={game} />;

  function content(stats: GameDetail): ReactNode {
    switch (segment) {
      case 'Box score':
        return SIDES.map((side) => <BoxPanel key={side} game={game} side={side} stats={stats} />);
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

  const showsError = detail.data === undefined && detail.failed;
  return (
    <View style={showsError && styles.error}>
      <Loaded
        // The page shows the age of the data where it cannot scroll away.
        from={{ ...detail, staleSince: undefined }}
        subject="the stats"
        skeleton={hasScore(game) ? <StatsSkeleton /> : pending}
      >
        {(stats) =>
          stats && canShow(segment, stats) ? (
            <View style={segment !== 'Play-by-play' && styles.sections}>
              {usesBoxScore(segment) && <TrailingNotice game={game} stats={stats} />}
              {content(stats)}
            </View>
          ) : (
            pending
          )
        }
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  // Removes most of the error's top padding, so that Retry clears a small phone's tab bar.
  error: { marginTop: -36 },
  sections: { gap: 24, paddingTop: 16, paddingHorizontal: SPACE.gutter },
});
