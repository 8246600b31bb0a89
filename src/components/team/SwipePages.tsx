import { useRef, useState, type ReactNode } from 'react';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { PageSelectedContext } from '@/hooks/useIsVisible';
import { Pager } from './Pager';
import type { PagerRef } from './pagerTypes';

/**
 * Pages under their titles, selected by a tap or a swipe. A page mounts once a swipe could reveal
 * it, and then stays mounted so that it keeps its state and scroll position.
 */
export function SwipePages({ pages }: { pages: Record<string, ReactNode> }): ReactNode {
  const titles = Object.keys(pages);
  const pagerRef = useRef<PagerRef>(null);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [lastMountedIndex, setLastMountedIndex] = useState(1);

  function selectPage(index: number): void {
    setSelectedIndex(index);
    setLastMountedIndex((previous) => Math.max(previous, index + 1));
  }

  function handleTabPress(title: string): void {
    const index = titles.indexOf(title);
    selectPage(index);
    pagerRef.current?.setPage(index);
  }

  return (
    <>
      <SegmentedTabs
        options={titles}
        selected={titles[selectedIndex] ?? ''}
        onSelect={handleTabPress}
      />
      <Pager ref={pagerRef} selectedIndex={selectedIndex} onPageSelected={selectPage}>
        {titles.map((title, index) => (
          <PageSelectedContext key={title} value={index === selectedIndex}>
            {index <= lastMountedIndex && pages[title]}
          </PageSelectedContext>
        ))}
      </Pager>
    </>
  );
}
