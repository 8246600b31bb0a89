import { render } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import { Chip } from '@/components/ui/Chip';
import { Touchable } from '@/components/ui/Touchable';
import { favouriteIds } from '@/store/favourites';
import { useTrackers } from '@/store/trackers';
import { aTracker } from '@test/fixtures/fan';
import { BOS, DEN } from '@test/fixtures/model';
import { RecordingGateway } from '@test/standIns/RecordingGateway';
import { renderApp } from '@test/support/renderApp';
import { pressButton, tap } from '@test/support/userEvents';

/** Relative to `tap`'s default position: a finger never lands on the same point twice. */
const SECOND_TAP = { x: 209, y: 688, intervalMs: 220 };

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
const getCheckbox = (name: string) => screen.getByRole('checkbox', { name });

describe('a double tap', () => {
  test("on a tracker's menu button does not delete the tracker", async () => {
    await renderApp('/tracker', { saved: { trackers: { trackers: [aTracker()] } } });
    await tap(getButton(/^Edit or delete/));
    await tap(getButton('Delete'), SECOND_TAP);
    expect(useTrackers.getState().trackers).toHaveLength(1);
  });

  test('on "Clear all data" does not confirm the dialog', async () => {
    await renderApp('/settings', { favourites: [BOS] });
    await tap(getButton(/Clear all data/));
    await tap(getButton('Clear'), SECOND_TAP);
    expect(favouriteIds()).toEqual([BOS]);
  });

  test('on "Clear all data" does not dismiss the dialog', async () => {
    await renderApp('/settings');
    await tap(getButton(/Clear all data/));
    await tap(screen.getByTestId('dismiss-area'), SECOND_TAP);
    expect(screen.getByText('Clear all data?')).toBeOnTheScreen();
  });

  test('on Continue does not skip the alerts step', async () => {
    await renderApp('/', { onboarded: false, push: new RecordingGateway() });
    await tap(getButton(/^Continue/));
    await tap(getButton('Skip'), SECOND_TAP);
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  test("on a team row does not press a control of the team's screen", async () => {
    const app = await renderApp('/teams');
    await tap(getButton('Boston Celtics'));
    await tap(getButton('Back'), SECOND_TAP);
    expect(app.getPathname()).toBe(`/team/${BOS}`);
  });

  test("on the paywall's Close goes back one screen", async () => {
    const app = await renderApp('/', { premium: 'ended' });
    await pressButton('Settings');
    await pressButton(/Close-game margin/);
    await tap(getButton('Close'));
    await tap(getButton('Back'), SECOND_TAP);
    expect(app.getPathname()).toBe('/settings');
  });

  test('on Search does not close the search field', async () => {
    await renderApp('/teams');
    await tap(getButton('Search'));
    await tap(getButton('Close search'), SECOND_TAP);
    expect(screen.getByLabelText('Search teams and players')).toBeOnTheScreen();
  });
});

test('rapid taps select adjacent team tiles', async () => {
  await renderApp('/', { onboarded: false });
  await tap(getCheckbox('Boston Celtics'));
  await tap(getCheckbox('Denver Nuggets'), SECOND_TAP);
  expect(favouriteIds()).toEqual([BOS, DEN]);
});

describe('onPress', () => {
  const onPress = jest.fn();

  beforeEach(() => {
    jest.useFakeTimers();
    onPress.mockClear();
  });

  test.each([
    ['once for a double tap', SECOND_TAP, 1],
    ['twice for taps 500 ms apart', { intervalMs: 500 }, 2],
    ['twice for rapid taps 44 points apart', { x: 244, intervalMs: 220 }, 2],
  ])('is called %s', async (_, secondTap, expectedCount) => {
    render(<Touchable aria-label="Add" onPress={onPress} />);
    await tap(getButton('Add'));
    await tap(getButton('Add'), secondTap);
    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  });

  test('is called once when a slow render delays the second tap', async () => {
    render(<Touchable aria-label="Add" onPress={onPress} />);
    await tap(getButton('Add'));
    jest.setSystemTime(Date.now() + 2000);
    await tap(getButton('Add'), SECOND_TAP);
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('is called for each rapid tap on a repeatable control', async () => {
    render(<Touchable repeatable aria-label="Add" onPress={onPress} />);
    await tap(getButton('Add'));
    await tap(getButton('Add'), SECOND_TAP);
    await tap(getButton('Add'), SECOND_TAP);
    expect(onPress).toHaveBeenCalledTimes(3);
  });

  test('is called for rapid taps on two adjacent chips', async () => {
    render(
      <>
        <Chip role="checkbox" label="Out" selected={false} onPress={onPress} />
        <Chip role="checkbox" label="Doubtful" selected={false} onPress={onPress} />
      </>,
    );
    await tap(getCheckbox('Out'));
    await tap(getCheckbox('Doubtful'), SECOND_TAP);
    expect(onPress).toHaveBeenCalledTimes(2);
  });

  test('is called for each accessibility click that follows a tap', async () => {
    render(<Touchable aria-label="Add" onPress={onPress} />);
    await tap(getButton('Add'));
    await pressButton('Add');
    await pressButton('Add');
    expect(onPress).toHaveBeenCalledTimes(3);
  });
});
