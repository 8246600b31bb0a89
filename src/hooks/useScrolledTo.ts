import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Returns a ref that scrolls a horizontal `ScrollView` to `x`, animated after the first time. */
export function useScrolledTo(x: number | undefined): RefObject<ScrollView | null> {
  const scrollViewRef = useRef<ScrollView>(null);
  const hasInitialOffset = useRef(false);
  const reducedMotion = useReducedMotion();

  useEffect(() => {
    if (x === undefined) return;
    const isInitial = !hasInitialOffset.current;
    hasInitialOffset.current = true;
    // The view starts at 0, so this scroll could only undo one that the fan has already made.
    if (isInitial && x <= 0) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, x), animated: !isInitial && !reducedMotion });
  }, [x, reducedMotion]);

  return scrollViewRef;
}
