import { Stack } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { withPremium } from '@/components/premium/gate';
import { LastUpdated } from '@/components/ui/LastUpdated';
import { List } from '@/components/ui/List';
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

/** Every segment has these rows. Only the play-by-play has more. */
const PAGE_ROWS = [
  { kind: 'summary', key: 'summary' },
  { kind: 'segmentBar', key: 'segmentBar' },
  { kind: 'body', key: 'body' },
] as const;

const STICKY_ROW_INDICES = [PAGE_ROWS.findIndex(({ kind }) => kind === 'segmentBar')];

type Row = (typeof PAGE_ROWS)[number] | LogEntry;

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
  const { listRef, onScroll, scoreHidden, atTop, scrollToSegment } = usePageScroll<Row>(
    summary.height,
    segment,
  );
  const { log, waiting } = usePlayLog(detail.data?.plays ?? [], filter, atTop);
  const showsPlays = segment === 'Play-by-play';

  function open(choice: Segment): void {
    if (choice === 'Insights') withPremium('insights', () => setSegment(choice));
    else setSegment(choice);
  }

  function renderRow({ item }: { item: Row }): ReactElement {
    switch (item.kind) {
      case 'summary':
        return <GameSummary game={game} onLayout={measureSummary} />;
      case 'segmentBar':
        return <SegmentBar selected={segment} onSelect={open} onLayout={measureBar} />;
      case 'body':
        return (
          <SegmentBody
            segment={segment}
            game={game}
            detail={detail}
            playFilters={
              <PlayFilters selected={filter} onSelect={setFilter} empty={log.length === 0} />
            }
          />
        );
      default:
        return <PlayLogRow entry={item} game={game} />;
    }
  }

  return (
    <>
      <Stack.Screen
        options={{ header: () => <TeamBanner game={game} showsScore={scoreHidden} /> }}
      />
      {detail.staleSince !== undefined && (
        <LastUpdated at={detail.staleSince} onRetry={detail.refresh} />
      )}
      <View style={styles.page} onLayout={measurePage}>
        {showsPlays && waiting > 0 && (
          <NewPlaysButton count={waiting} top={bar.height} onPress={scrollToSegment} />
        )}
        <List<Row>
          ref={listRef}
          testID="game-page"
          data={showsPlays ? [...PAGE_ROWS, ...log] : PAGE_ROWS}
          keyExtractor={({ key }) => key}
          renderItem={renderRow}
          stickyHeaderIndices={STICKY_ROW_INDICES}
          // A correction can add or remove a play above the visible ones.
          maintainVisibleContentPosition={{ minIndexForVisible: 0 }}
          onScroll={onScroll}
          onRefresh={detail.refresh}
          gutter={0}
          contentContainerStyle={{
            paddingTop: 0,
            // A short segment must not pull the summary back down.
            minHeight: detail.data ? page.height + summary.height : undefined,
          }}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
