import { useScrollToTop } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { KeyboardScrollView } from './KeyboardScrollView';
import { useScrollProps, type ScrollOptions } from './useScrollProps';

/** Behaves as `List` does, for a screen whose content is short enough to mount whole. */
export function ScreenScrollView({
  gutter,
  gap,
  onRefresh,
  contentContainerStyle,
  ...scrollViewProps
}: ScrollOptions & ScrollViewProps): ReactNode {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollProps = useScrollProps({ gutter, gap, onRefresh });
  useScrollToTop(scrollViewRef);

  return (
    <KeyboardScrollView
      ref={scrollViewRef}
      {...scrollProps}
      {...scrollViewProps}
      contentContainerStyle={[scrollProps.contentContainerStyle, contentContainerStyle]}
    />
  );
}
