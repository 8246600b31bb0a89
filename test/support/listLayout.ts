import { act, fireEvent, screen } from 'expo-router/testing-library';
import type { ReactTestInstance } from 'react-test-renderer';
import { pass } from './renderApp';

export const VIEWPORT = { width: 390, height: 844 };

/** `FlatList` waits 50 ms between batches of rows. */
const BATCH_PERIOD_MS = 50;

export const createLayoutEvent = (height: number, y = 0) => ({
  nativeEvent: { layout: { x: 0, y, width: VIEWPORT.width, height } },
});

/** The mounted rows of a list, in order. */
export function getListCells(scrollView: ReactTestInstance) {
  return scrollView.findAll(({ props }) => props.onCellLayout !== undefined);
}

/** The scroll view of the list that contains `element`. */
function findScrollView(element: ReactTestInstance) {
  return element.type === 'RCTScrollView' ? element : findScrollView(element.parent!);
}

/**
 * Sends the layout and scroll events that a phone would send, until the list has mounted the rows
 * around `offset`. `testId` is that of the list or of one of its rows.
 */
export async function scrollList(testId: string, offset: number, rowHeight = 60) {
  const scrollView = findScrollView(screen.getAllByTestId(testId)[0]);
  const contentSize = { ...VIEWPORT, height: scrollView.props.data.length * rowHeight };
  const measuredKeys = new Set<string>();

  function measureNewCells() {
    const cells = getListCells(scrollView).filter(({ props }) => !measuredKeys.has(props.cellKey));
    act(() => {
      for (const { onCellLayout, cellKey, index } of cells.map(({ props }) => props)) {
        measuredKeys.add(cellKey);
        onCellLayout(createLayoutEvent(rowHeight, index * rowHeight), cellKey, index);
      }
    });
    return cells.length;
  }

  fireEvent(scrollView, 'layout', createLayoutEvent(VIEWPORT.height));
  fireEvent(scrollView, 'contentSizeChange', contentSize.width, contentSize.height);
  measureNewCells();
  fireEvent.scroll(scrollView, {
    timeStamp: Date.now(),
    nativeEvent: { contentOffset: { x: 0, y: offset }, contentSize, layoutMeasurement: VIEWPORT },
  });
  do {
    await pass(BATCH_PERIOD_MS);
  } while (measureNewCells() > 0);
}
