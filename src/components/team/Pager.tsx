import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';
import { useReducedMotion } from 'react-native-reanimated';
import type { PagerProps } from './pagerTypes';

export function Pager({ ref, selectedIndex, onPageSelected, children }: PagerProps): ReactNode {
  const pagerViewRef = useRef<PagerView>(null);
  const reducedMotion = useReducedMotion();

  useImperativeHandle(ref, () => ({
    setPage(index) {
      if (reducedMotion) pagerViewRef.current?.setPageWithoutAnimation(index);
      else pagerViewRef.current?.setPage(index);
    },
  }));

  return (
    <PagerView
      ref={pagerViewRef}
      style={styles.fill}
      onPageSelected={({ nativeEvent }) => onPageSelected(nativeEvent.position)}
    >
      {children.map((page, index) => (
        <View
          key={page.key}
          aria-hidden={index !== selectedIndex}
          collapsable={false}
          style={styles.fill}
        >
          {page}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
