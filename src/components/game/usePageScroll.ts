import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { Segment } from './SegmentBar';

/** Scroll offsets are rounded to pixels, and heights are not. */
const ROUNDING = 1;
/** From the top of the summary to the middle of its score. */
const SCORE_DEPTH = 56;

type Listeners<Row> = Pick<FlashListProps<Row>, 'onScroll' | 'onViewableItemsChanged'>;

interface PageScroll<Row> {
  listProps: Listeners<Row> & { ref: RefObject<FlashListRef<Row> | null> };
  /** The summary's score has scrolled away. */
  scoreHidden: boolean;
  /** So has the rest of the summary. */
  pinned: boolean;
  /** The start of the segment is in view. */
  atTop: boolean;
  scrollToTop(): void;
}

/** Follows how far the page has scrolled, and starts each segment at its top. */
export function usePageScroll<Row>(summaryHeight: number, segment: Segment): PageScroll<Row> {
  const list = useRef<FlashListRef<Row>>(null);
  const [scoreHidden, setScoreHidden] = useState(false);
  const [pinned, setPinned] = useState(false);
  const [atTop, setAtTop] = useState(true);

  // In one jump: the list corrects its offset as it measures rows, which would stop a glide.
  function scrollToTop(): void {
    list.current?.scrollToOffset({ offset: summaryHeight, animated: false });
  }

  // A purchase changes the segment behind the paywall, where the list cannot scroll yet.
  const focused = useIsFocused();
  const placed = useRef(segment);
  useEffect(() => {
    if (!focused || placed.current === segment) return;
    placed.current = segment;
    if (pinned) scrollToTop();
  });

  return {
    listProps: {
      ref: list,
      onScroll: ({ nativeEvent: { contentOffset } }) => {
        setScoreHidden(contentOffset.y > SCORE_DEPTH);
        setPinned(summaryHeight > 0 && contentOffset.y >= summaryHeight - ROUNDING);
      },
      onViewableItemsChanged: ({ viewableItems }) => setAtTop(viewableItems[0]?.index === 0),
    },
    scoreHidden,
    pinned,
    atTop,
    scrollToTop,
  };
}
