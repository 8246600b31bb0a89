import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { Segment } from './SegmentBar';

/** Scroll offsets are rounded to pixels, and heights are not. */
const ROUNDING = 1;
/** From the top of the summary to the middle of its score. */
const SCORE_DEPTH = 56;
/** Up to this offset below the summary, the segment's first row is on screen. */
const MAX_TOP_OFFSET = 80;
/** Lets the list anchor on its first row before new plays are inserted below it. */
const TOP_SETTLE_DELAY_MS = 250;

type Listeners<Row> = Pick<FlashListProps<Row>, 'onScroll'>;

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
  const [scrolledPastTop, setScrolledPastTop] = useState(false);
  const [atTop, setAtTop] = useState(true);

  if (scrolledPastTop && atTop) setAtTop(false);
  useEffect(() => {
    if (scrolledPastTop || atTop) return;
    const timer = setTimeout(() => setAtTop(true), TOP_SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [scrolledPastTop, atTop]);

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
        setScrolledPastTop(contentOffset.y > summaryHeight + MAX_TOP_OFFSET);
        setPinned(summaryHeight > 0 && contentOffset.y >= summaryHeight - ROUNDING);
      },
    },
    scoreHidden,
    pinned,
    atTop,
    scrollToTop,
  };
}
