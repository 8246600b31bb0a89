import type { Animated, ViewStyle } from 'react-native';

export const USES_NATIVE_DRIVER = true;

/** Keeps a cell at the left edge by moving it with the table's offset, as a sticky header does. */
export function getPinnedStyle(scrollX: Animated.Value): Animated.WithAnimatedObject<ViewStyle> {
  return { transform: [{ translateX: scrollX }] };
}
