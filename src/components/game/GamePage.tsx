import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { withPremium } from '@/components/premium/gate';
import { LastUpdated } from '@/components/ui/LastUpdated';
import { useScrollProps } from '@/components/ui/useScrollProps';
import type { Fetched } from '@/hooks/useResource';
import type { GameDetail } from '@/store/gameDetail';
import type { Game } from '@league/model';
import { playLog, type LogEntry, type PlayFilter } from '@league/playLog';
import { GameSummary } from './header/GameSummary';
import { TeamBanner } from './header/TeamBanner';
import { NewPlaysButton } from './plays/NewPlaysButton';
import { PlayFilters } from './plays/PlayFilters';
import { PlayLogRow } from './plays/PlayLogRow';
import { SegmentBar, type Segment } from './SegmentBar';
import { SegmentBody } from './SegmentBody';
import { usePinning } from './usePinning';
import { useSize } from './useSize';

/** The list's first row is the chosen segment. Only the play-by-play has more. */
const BODY = { kind: 'body', key: 'body' } as const;

type Row = typeof BODY | LogEntry;

interface Props {
  game: Game;
  detail: Fetched<GameDetail | null>;
}

/**
 * One list holds the whole page, so the summary scrolls away and leaves the screen to the segment.
 * The list keeps its first visible row in place by key: once a fan has scrolled into the plays,
 * new ones go in above without moving anything.
 */
export function GamePage({ game, detail }: Props): ReactNode {
  const [segment, setSegment] = useState<Segment>('Box score');
  const [filter, setFilter] = useState<PlayFilter>('All');
  const plays = segment === 'Play-by-play' ? detail.data?.plays : undefined;
  const log = plays ? playLog(plays, filter) : [];

  const [page, measurePage] = useSize();
  const [summary, measureSummary] = useSize();
  const [bar, measureBar] = useSize();
  const { list, scoreHidden, pinned, scrolledIn, onScroll, scrollToSegment } = usePinning<Row>(
    summary.height,
  );
  const { contentContainerStyle, refreshControl } = useScrollProps({ onRefresh: detail.refresh });

  function show(choice: Segment): void {
    setSegment(choice);
    if (pinned) scrollToSegment({ animated: false });
  }

  function open(choice: Segment): void {
    if (choice === 'Insights') withPremium(() => show(choice));
    else show(choice);
  }

  function renderRow({ item }: { item: Row }): ReactElement {
    if (item.kind !== 'body') return <PlayLogRow entry={item} game={game} />;
    const filters = <PlayFilters selected={filter} onSelect={setFilter} empty={log.length === 0} />;
    return <SegmentBody segment={segment} game={game} detail={detail} playFilters={filters} />;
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
        {scrolledIn && plays && (
          <NewPlaysButton
            log={log}
            top={bar.height}
            onPress={() => scrollToSegment({ animated: true })}
          />
        )}
        <FlashList
          ref={list}
          testID="game-page"
          data={[BODY, ...log]}
          keyExtractor={({ key }) => key}
          getItemType={({ kind }) => kind}
          renderItem={renderRow}
          ListHeaderComponent={
            <>
              <GameSummary game={game} onLayout={measureSummary} />
              {pinned ? <View style={{ height: bar.height }} /> : segmentBar}
            </>
          }
          onScroll={onScroll}
          scrollEventThrottle={16}
          refreshControl={refreshControl}
          contentContainerStyle={{
            paddingBottom: contentContainerStyle.paddingBottom,
            // A short segment must not pull the summary back down.
            minHeight: detail.data ? page.height + summary.height : undefined,
          }}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  pinned: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
});
