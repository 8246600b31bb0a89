import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Scroll offsets are rounded to pixels, and heights are not. */
const ROUNDING = 1;
/** From the top of the summary to the middle of its score. */
const SCORE_DEPTH = 56;
/** The segments, the filters and a period's heading, below which new plays go in. */
const SEGMENT_HEAD = 140;

interface Pinning<Row> {
  list: RefObject<FlashListRef<Row> | null>;
  /** The summary's score has scrolled away. */
  scoreHidden: boolean;
  /** So has the rest of the summary. */
  pinned: boolean;
  /** So has the start of the segment. */
  scrolledIn: boolean;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  scrollToSegment(options: { animated: boolean }): void;
}

/** Follows how far the page has scrolled past its summary. */
export function usePinning<Row>(summaryHeight: number): Pinning<Row> {
  const list = useRef<FlashListRef<Row>>(null);
  const reducedMotion = useReducedMotion();
  const [scoreHidden, setScoreHidden] = useState(false);
  const [pinned, setPinned] = useState(false);
  const [scrolledIn, setScrolledIn] = useState(false);

  return {
    list,
    scoreHidden,
    pinned,
    scrolledIn,
    onScroll: ({ nativeEvent }) => {
      const past = nativeEvent.contentOffset.y - summaryHeight;
      setScoreHidden(nativeEvent.contentOffset.y > SCORE_DEPTH);
      setPinned(summaryHeight > 0 && past >= -ROUNDING);
      setScrolledIn(past > SEGMENT_HEAD);
    },
    scrollToSegment: ({ animated }) =>
      list.current?.scrollToOffset({ offset: summaryHeight, animated: animated && !reducedMotion }),
  };
}
