import { useScrollToTop } from 'expo-router';
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { PLATFORM_LIST_PROPS } from './platformListProps';
import { useScrollProps, type ScrollOptions } from './useScrollProps';

/** Fills a tall phone with the app's shortest rows. */
const INITIAL_ROW_COUNT = 14;
/** In viewport heights: the visible one and three on each side. */
const WINDOW_SIZE = 7;

export type ListRef<Item> = FlatList<Item>;

export interface ListProps<Item>
  extends ScrollOptions, Omit<FlatListProps<Item>, 'onRefresh' | 'refreshing'> {
  ref?: Ref<ListRef<Item>>;
}

/**
 * A screen's virtualized list, with `FlatList`'s props and ref. It stays clear of the tab bar and
 * the keyboard, and scrolls to the top when its tab is pressed again.
 *
 * Not FlashList: up to 2.3.3 it throws if a row reports its layout after the data has shrunk.
 */
export function List<Item>({
  ref,
  gutter,
  gap,
  onRefresh,
  contentContainerStyle,
  ...listProps
}: ListProps<Item>): ReactNode {
  const listRef = useRef<FlatList<Item>>(null);
  const scrollProps = useScrollProps({ gutter, gap, onRefresh });
  useImperativeHandle(ref, () => listRef.current!, []);
  useScrollToTop(listRef);

  return (
    <FlatList
      ref={listRef}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      {...PLATFORM_LIST_PROPS}
      {...scrollProps}
      {...listProps}
      contentContainerStyle={[scrollProps.contentContainerStyle, contentContainerStyle]}
    />
  );
}
