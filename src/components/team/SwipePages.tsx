import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';

/** Pages under their titles, turned by a tap or a swipe. Only those in view are drawn. */
export function SwipePages({ pages }: { pages: Record<string, ReactNode> }): ReactNode {
  const titles = Object.keys(pages);
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [selected, setSelected] = useState(0);
  /** -1 or 1 while a swipe shows part of the page before or after. */
  const [leaning, setLeaning] = useState(0);

  function scrollTo(page: number): void {
    scroller.current?.scrollTo({ x: page * width, animated: false });
  }

  function select(title: string): void {
    setSelected(titles.indexOf(title));
    scrollTo(titles.indexOf(title));
  }

  function follow({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, layoutMeasurement } = nativeEvent;
    // A resize scrolls too, before the pages have their new width.
    if (width === 0 || Math.abs(layoutMeasurement.width - width) > 1) return;
    const page = Math.round(contentOffset.x / width);
    setSelected(page);
    setLeaning(Math.sign(Math.trunc(contentOffset.x - page * width)));
  }

  const keepPlace = useEffectEvent(() => scrollTo(selected));
  useEffect(() => keepPlace(), [width]);

  return (
    <>
      <SegmentedTabs options={titles} selected={titles[selected] ?? ''} onSelect={select} />
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={follow}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {titles.map((title, page) => (
          <View key={title} style={{ width, height: '100%' }}>
            {(page === selected || page === selected + leaning) && pages[title]}
          </View>
        ))}
      </ScrollView>
    </>
  );
}
