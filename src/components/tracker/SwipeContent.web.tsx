import { useRef, type MouseEvent, type ReactNode } from 'react';

/** In pixels. A pointer that moves further has swiped. */
const MAX_CLICK_DISTANCE = 10;

/** Stops the click that ends a swipe with a mouse, which would press the control under it. */
export function SwipeContent({ children }: { children: ReactNode }): ReactNode {
  const startX = useRef(0);

  function handlePointerDown({ clientX }: MouseEvent): void {
    startX.current = clientX;
  }

  function handleClick(event: MouseEvent): void {
    // `detail` is 0 for a click from a keyboard, which has no position.
    const isSwipe =
      event.detail > 0 && Math.abs(event.clientX - startX.current) > MAX_CLICK_DISTANCE;
    if (isSwipe) event.stopPropagation();
  }

  return (
    <div onPointerDownCapture={handlePointerDown} onClickCapture={handleClick}>
      {children}
    </div>
  );
}
