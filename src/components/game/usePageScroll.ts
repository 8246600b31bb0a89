import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { ListRef } from '@/components/ui/List';

/** From the top of the scoreboard to the middle of its score. */
const SCORE_OFFSET = 56;
/** Up to this offset below the scoreboard, the segment's first row is on screen. */
const MAX_TOP_OFFSET = 80;

interface PageScroll<Row> {
  listRef: RefObject<ListRef<Row> | null>;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  /** The scoreboard's score has scrolled away. */
  scoreHidden: boolean;
  /** The start of the segment is in view. */
  atTop: boolean;
  scrollToSegment(): void;
}

/** Tracks how far the page has scrolled, and starts each segment at its top. */
export function usePageScroll<Row>(
  scoreboardHeight: number,
  segmentTitle: string,
): PageScroll<Row> {
  const listRef = useRef<ListRef<Row>>(null);
  const offsetRef = useRef(0);
  const [scoreHidden, setScoreHidden] = useState(false);
  const [atTop, setAtTop] = useState(true);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    offsetRef.current = offset;
    setScoreHidden(offset > SCORE_OFFSET);
    setAtTop(offset <= scoreboardHeight + MAX_TOP_OFFSET);
  }

  // Not animated, because the rows in between are not mounted.
  function scrollToSegment(): void {
    listRef.current?.scrollToOffset({ offset: scoreboardHeight, animated: false });
  }

  // A purchase changes the segment behind the paywall, where the list cannot scroll yet.
  const focused = useIsFocused();
  const previousSegmentRef = useRef(segmentTitle);
  useEffect(() => {
    if (!focused || previousSegmentRef.current === segmentTitle) return;
    previousSegmentRef.current = segmentTitle;
    // Also when already there, because a toolbar of another height can shift the offset.
    const isBarPinned = Math.ceil(offsetRef.current) >= Math.floor(scoreboardHeight);
    if (isBarPinned) scrollToSegment();
  });

  return { listRef, onScroll, scoreHidden, atTop, scrollToSegment };
}
