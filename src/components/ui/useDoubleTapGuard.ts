import inRange from 'lodash/inRange';
import { useRef } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';

/** From the first touch-down to the second. */
const DOUBLE_TAP_TIMEOUT_MS = 500;
/** In points. Less than the distance between the centres of two adjacent touch targets. */
const DOUBLE_TAP_SLOP = 40;

interface Tap {
  pageX: number;
  pageY: number;
  /** The native event's time, which a JavaScript thread that is busy rendering does not delay. */
  timestamp: number;
  repeatable: boolean;
}

type PressHandlers = Pick<PressableProps, 'onPressIn' | 'onPress'>;

/** Shared by all controls, because the second tap usually hits a view that the first one opened. */
let lastHandledTap: Tap | undefined;

function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    inRange(second.timestamp - first.timestamp, DOUBLE_TAP_TIMEOUT_MS) &&
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) < DOUBLE_TAP_SLOP
  );
}

function shouldIgnoreTap(tap: Tap): boolean {
  if (!lastHandledTap) return false;
  if (lastHandledTap.repeatable && tap.repeatable) return false;
  return isDoubleTap(lastHandledTap, tap);
}

/**
 * Returns `Pressable` handlers that skip `onPress` for the second tap of a double tap, unless both
 * taps hit a `repeatable` control. A keyboard or accessibility click has no position, so it always
 * calls `onPress`.
 */
export function useDoubleTapGuard(
  onPress: PressableProps['onPress'],
  repeatable = false,
): PressHandlers {
  const pendingTap = useRef<Tap>(undefined);

  function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
    const { pageX, pageY, timestamp } = nativeEvent;
    pendingTap.current = { pageX, pageY, timestamp, repeatable };
  }

  function handlePress(event: GestureResponderEvent): void {
    const tap = pendingTap.current;
    pendingTap.current = undefined;
    if (tap && shouldIgnoreTap(tap)) return;
    lastHandledTap = tap;
    onPress?.(event);
  }

  return { onPressIn: handlePressIn, onPress: handlePress };
}
