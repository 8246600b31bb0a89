import type { ReactElement, Ref } from 'react';

export interface PagerRef {
  setPage(index: number): void;
}

export interface PagerProps {
  ref: Ref<PagerRef>;
  /** The other pages are hidden from screen readers. */
  selectedIndex: number;
  onPageSelected(index: number): void;
  /** One element per page, each with a `key`. */
  children: ReactElement[];
}
