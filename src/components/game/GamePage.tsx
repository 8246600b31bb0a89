import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { withPremiumIf } from '@/components/premium/gate';
import { LastUpdated } from '@/components/ui/LastUpdated';
import { List } from '@/components/ui/List';
import type { Fetched } from '@/hooks/useResource';
import { useSize } from '@/hooks/useSize';
import type { GameDetail } from '@/store/gameDetail';
import type { Game } from '@league/model';
import { Scoreboard } from './header/Scoreboard';
import { TeamBanner } from './header/TeamBanner';
import { PlayerSheet } from './player/PlayerSheet';
import { SegmentBar } from './SegmentBar';
import { SegmentBody } from './SegmentBody';
import { SEGMENTS } from './segments';
import type { PageRow, Segment } from './segmentTypes';
import { useGameView } from './useGameView';
import { usePageScroll } from './usePageScroll';
import { WATCH_ALONG_BAR_HEIGHT } from './watchAlong/WatchAlongBar';

/** The segment bar's. */
const STICKY_ROW_INDICES = [1];

interface Props {
  game: Game;
  fetched: Fetched<GameDetail | null>;
  /** The watch-along bar, which floats above the tab bar. */
  controls?: ReactNode;
}

/** One list holds the whole page, so the scoreboard scrolls away and leaves the screen to the segment. */
export function GamePage({ game, fetched, controls }: Props): ReactNode {
  const detail = fetched.data;
  const [segment, setSegment] = useState(SEGMENTS[0]);
  const [page, measurePage] = useSize();
  const [scoreboard, measureScoreboard] = useSize();
  const [bar, measureBar] = useSize();
  const { listRef, onScroll, scoreHidden, atTop, scrollToSegment } = usePageScroll<PageRow>(
    scoreboard.height,
    segment.title,
  );
  const view = useGameView(game, detail?.plays ?? [], atTop, scrollToSegment);
  const content = detail && segment.hasContent(detail) ? { game, detail, view } : undefined;

  function selectSegment(choice: Segment): void {
    withPremiumIf(choice.premium?.reason, () => setSegment(choice));
  }

  const rows: PageRow[] = [
    {
      key: 'scoreboard',
      render: () => <Scoreboard game={game} detail={detail} onLayout={measureScoreboard} />,
    },
    {
      key: 'segmentBar',
      render: () => (
        <SegmentBar
          segment={segment}
          content={content}
          onSelect={selectSegment}
          onLayout={measureBar}
        />
      ),
    },
    {
      key: 'body',
      render: () =>
        content ? (
          <SegmentBody segment={segment} content={content} />
        ) : (
          <segment.Placeholder game={game} fetched={fetched} />
        ),
    },
    ...((content && segment.getRows?.(content)) ?? []),
  ];

  return (
    <>
      <Stack.Screen
        options={{ header: () => <TeamBanner game={game} showsScore={scoreHidden} /> }}
      />
      {fetched.staleSince !== undefined && (
        <LastUpdated at={fetched.staleSince} onRetry={fetched.refresh} />
      )}
      <View style={styles.page} onLayout={measurePage}>
        {content && segment.Overlay && (
          <View style={[styles.overlay, { top: bar.height }]}>
            <segment.Overlay {...content} />
          </View>
        )}
        <List
          ref={listRef}
          testID="game-page"
          data={rows}
          renderItem={({ item }) => item.render()}
          stickyHeaderIndices={STICKY_ROW_INDICES}
          // A correction can add or remove a play above the visible ones.
          maintainVisibleContentPosition={{ minIndexForVisible: 0 }}
          onScroll={onScroll}
          onRefresh={fetched.refresh}
          gutter={0}
          ListFooterComponent={controls ? <View style={styles.controlsSpace} /> : null}
          contentContainerStyle={{
            paddingTop: 0,
            // A short segment must not pull the scoreboard back down.
            minHeight: detail ? page.height + scoreboard.height : undefined,
          }}
        />
        {controls}
      </View>
      {detail && view.openPlayerId !== undefined && (
        <PlayerSheet
          game={game}
          detail={detail}
          playerId={view.openPlayerId}
          onClose={() => view.setOpenPlayerId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  controlsSpace: { height: WATCH_ALONG_BAR_HEIGHT },
  overlay: { position: 'absolute', zIndex: 1, alignSelf: 'center' },
});
