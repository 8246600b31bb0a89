import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** A ref that keeps a sideways scroller at an offset: at once the first time, then gliding. */
export function useScrolledTo(x: number | undefined): RefObject<ScrollView | null> {
  const scroller = useRef<ScrollView>(null);
  const placed = useRef(false);
  const reducedMotion = useReducedMotion();

  useEffect(() => {
    if (x === undefined) return;
    scroller.current?.scrollTo({ x: Math.max(0, x), animated: placed.current && !reducedMotion });
    placed.current = true;
  }, [x, reducedMotion]);

  return scroller;
}
