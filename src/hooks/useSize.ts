import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface Size {
  width: number;
  height: number;
}

/** A view's size, zero until it is laid out, and the `onLayout` that reports it. */
export function useSize(): [size: Size, onLayout: (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A browser gives no size to a screen that another one covers.
    if (layout.width > 0) setSize(layout);
  }

  return [size, onLayout];
}
