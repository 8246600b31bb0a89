import {
  useImperativeHandle,
  useRef,
  type CSSProperties,
  type ReactNode,
  type UIEvent,
} from 'react';
import type { PagerProps } from './pagerTypes';

/** react-native-pager-view has no web build, so a browser uses CSS scroll snapping. */
export function Pager({ ref, selectedIndex, onPageSelected, children }: PagerProps): ReactNode {
  const scrollerRef = useRef<HTMLDivElement>(null);

  useImperativeHandle(ref, () => ({
    setPage(index) {
      scrollerRef.current?.scrollTo({ left: index * scrollerRef.current.clientWidth });
    },
  }));

  function handleScroll({ currentTarget: { scrollLeft, clientWidth } }: UIEvent): void {
    // `clientWidth` is 0 while another screen covers this one.
    if (clientWidth > 0) onPageSelected(Math.round(scrollLeft / clientWidth));
  }

  return (
    <div ref={scrollerRef} onScroll={handleScroll} style={styles.scroller}>
      {children.map((page, index) => {
        const hidden = index !== selectedIndex;
        return (
          <div key={page.key} aria-hidden={hidden} inert={hidden} style={styles.page}>
            {page}
          </div>
        );
      })}
    </div>
  );
}

const styles = {
  scroller: {
    display: 'flex',
    flex: 1,
    overflow: 'auto hidden',
    overscrollBehaviorX: 'contain',
    scrollSnapType: 'x mandatory',
    scrollbarWidth: 'none',
  },
  page: {
    display: 'flex',
    flexDirection: 'column',
    flex: '0 0 100%',
    minWidth: 0,
    scrollSnapAlign: 'start',
    scrollSnapStop: 'always',
  },
} satisfies Record<string, CSSProperties>;
