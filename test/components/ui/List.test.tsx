import { act, renderRouter, screen } from 'expo-router/testing-library';
import range from 'lodash/range';
import { createRef, type ReactNode } from 'react';
import { FlatList, ScrollView, Text } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { create } from 'zustand';
import { List, type ListRef } from '@/components/ui/List';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SECOND } from '@league/calendar';
import { aTracker } from '@test/fixtures/fan';
import { putSlate } from '@test/fixtures/slate';
import { UPDATES } from '@test/fixtures/updates';
import { FixedLeague } from '@test/standIns/FixedLeague';
import { pass, renderApp } from '@test/support/renderApp';
import { pressControl } from '@test/support/userEvents';
import { buildSavedTrackers } from '@test/tracker/fixtures';

const renderScreen = (index: () => ReactNode) => renderRouter({ index });
const renderRow = ({ item }: { item: number }) => <Text>Row {item}</Text>;

describe('List', () => {
  it('ignores the layout event of a row that was removed', () => {
    const useRows = create(() => ({ rows: range(10) }));
    renderScreen(function Rows() {
      return <List data={useRows().rows} renderItem={renderRow} />;
    });
    let cell = screen.getByText('Row 9');
    while (!cell.props.onLayout) cell = cell.parent!;
    const { onLayout } = cell.props;

    act(() => useRows.setState({ rows: [0] }));
    act(() => onLayout({ nativeEvent: { layout: { x: 0, y: 540, width: 390, height: 60 } } }));

    expect(screen.getAllByText(/^Row/)).toHaveLength(1);
  });

  it('forwards its ref', () => {
    const ref = createRef<ListRef<number>>();
    renderScreen(() => <List ref={ref} data={[0]} renderItem={renderRow} />);
    expect(ref.current).toBeInstanceOf(FlatList);
  });
});

it.each([
  ['List', () => <List data={[0]} renderItem={renderRow} />],
  ['ScreenScrollView', () => <ScreenScrollView />],
])('%s avoids the keyboard through the keyboard controller alone', (_name, Screen) => {
  renderScreen(Screen);
  const { props } = screen.UNSAFE_getByType(KeyboardAwareScrollView);
  expect(props.bottomOffset).toBeGreaterThan(0);
  // iOS would add the keyboard's height a second time.
  expect(props.automaticallyAdjustKeyboardInsets).toBeUndefined();
});

describe('a press on a tab', () => {
  /** Resolves to the vertical scrolls that the press causes. */
  async function recordTabPressScrolls(name: string, initialUrl: string) {
    const league = putSlate(new FixedLeague()).putUpdates(UPDATES);
    await renderApp(initialUrl, { league, saved: buildSavedTrackers(aTracker()) });
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
    await pressControl('tab', name);
    await pass(SECOND);
    return scrollTo.mock.calls.map(([options]) => options).filter((options) => 'y' in options);
  }

  it.each([
    ['Scores', '/'],
    ['Teams', '/teams'],
    ['Standings', '/standings'],
    ['Updates', '/updates'],
    ['Tracker', '/tracker'],
  ])('scrolls %s to the top if it is already selected', async (name, url) => {
    expect(await recordTabPressScrolls(name, url)).toEqual([{ y: 0, animated: true }]);
  });

  it('scrolls nothing if another tab is selected', async () => {
    expect(await recordTabPressScrolls('Standings', '/')).toEqual([]);
  });
});
