import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { withPremium } from '@/components/premium/gate';
import { LastUpdated } from '@/components/ui/LastUpdated';
import { PauseWhenCovered } from '@/components/ui/PauseWhenCovered';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { useIncrementalItems } from '@/hooks/useIncrementalItems';
import type { Fetched } from '@/hooks/useResource';
import type { GameDetail } from '@/store/gameDetail';
import type { Game } from '@league/model';
import type { LogEntry, PlayFilter } from '@league/playLog';
import { GameSummary } from './header/GameSummary';
import { TeamBanner } from './header/TeamBanner';
import { NewPlaysButton } from './plays/NewPlaysButton';
import { PlayFilters } from './plays/PlayFilters';
import { PlayLogRow } from './plays/PlayLogRow';
import { usePlayLog } from './plays/usePlayLog';
import { SegmentBar, type Segment } from './SegmentBar';
import { SegmentBody } from './SegmentBody';
import { usePageScroll } from './usePageScroll';
import { useSize } from './useSize';

/** The list's first row is the chosen segment. Only the play-by-play has more. */
const BODY = { kind: 'body', key: 'body' } as const;

type Row = typeof BODY | LogEntry;

interface Props {
  game: Game;
  detail: Fetched<GameDetail | null>;
}

/** One list holds the whole page, so the summary scrolls away and leaves the screen to the segment. */
export function GamePage({ game, detail }: Props): ReactNode {
  const [segment, setSegment] = useState<Segment>('Box score');
  const [filter, setFilter] = useState<PlayFilter>('All');
  const [page, measurePage] = useSize();
  const [summary, measureSummary] = useSize();
  const [bar, measureBar] = useSize();
  const { listProps, scoreHidden, pinned, atTop, scrollToTop } = usePageScroll<Row>(
    summary.height,
    segment,
  );
  const { log, waiting } = usePlayLog(detail.data?.plays ?? [], filter, atTop);
  const showsPlays = segment === 'Play-by-play';
  const playRows = useIncrementalItems(showsPlays ? log : []);
  const { contentContainerStyle, refreshControl } = useScrollProps({ onRefresh: detail.refresh });

  function open(choice: Segment): void {
    if (choice === 'Insights') withPremium('insights', () => setSegment(choice));
    else setSegment(choice);
  }

  function renderRow({ item }: { item: Row }): ReactElement {
    if (item.kind !== 'body') return <PlayLogRow entry={item} game={game} />;
    const filters = <PlayFilters selected={filter} onSelect={setFilter} empty={log.length === 0} />;
    return (
      <SegmentBody selectedSegment={segment} game={game} detail={detail} playFilters={filters} />
    );
  }

  const segmentBar = <SegmentBar selected={segment} onSelect={open} onLayout={measureBar} />;
  return (
    <>
      <TeamBanner game={game} showsScore={scoreHidden} />
      {detail.staleSince !== undefined && (
        <LastUpdated at={detail.staleSince} onRetry={detail.refresh} />
      )}
      <View style={styles.page} onLayout={measurePage}>
        {pinned && <View style={styles.pinned}>{segmentBar}</View>}
        {showsPlays && waiting > 0 && (
          <NewPlaysButton count={waiting} top={bar.height} onPress={scrollToTop} />
        )}
        <PauseWhenCovered>
          <FlashList
            {...listProps}
            testID="game-page"
            data={[BODY, ...playRows]}
            keyExtractor={({ key }) => key}
            getItemType={({ kind }) => kind}
            renderItem={renderRow}
            ListHeaderComponent={
              <>
                <GameSummary game={game} onLayout={measureSummary} />
                {pinned ? <View style={{ height: bar.height }} /> : segmentBar}
              </>
            }
            scrollEventThrottle={16}
            refreshControl={refreshControl}
            contentContainerStyle={{
              paddingBottom: contentContainerStyle.paddingBottom,
              // A short segment must not pull the summary back down.
              minHeight: detail.data ? page.height + summary.height : undefined,
            }}
          />
        </PauseWhenCovered>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  pinned: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
});
