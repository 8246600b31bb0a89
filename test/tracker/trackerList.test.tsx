import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo, FlatList, StyleSheet } from 'react-native';
import * as trackerCard from '@/components/tracker/TrackerCard';
import { SIZE } from '@/constants/theme';
import { HOUR, MINUTE, SECOND } from '@league/calendar';
import { aTracker } from '@test/fixtures/fan';
import {
  aBadge,
  aFinalGame,
  aGame,
  aLine,
  aLiveGame,
  aPlayer,
  DEN,
  GAME_ID,
  NOW,
} from '@test/fixtures/model';
import { FixedLeague } from '@test/standIns/FixedLeague';
import { pass, renderApp } from '@test/support/renderApp';
import { enterText, pressButton, pressControl } from '@test/support/userEvents';
import { buildSavedTrackers, putLiveGame, TEO, THREE_FREE_TRACKERS } from './fixtures';

const PTS_25 = aTracker({ target: 25 });
const INJURED = { pts: 0, played: false, onCourt: false, inactiveReason: 'Right Knee; Soreness' };
const POLL_INTERVAL = 15 * SECOND;
const BETTING_TERMS = /\b(bets?|betting|odds|over|under|payouts?|wagers?|stakes?|parlay)\b|http/i;

const renderTracker = (league, url = '/tracker') =>
  renderApp(url, { league, saved: buildSavedTrackers(PTS_25) });

async function readStoredTrackers() {
  return JSON.parse(await AsyncStorage.getItem('fan:trackers')).state.trackers;
}

describe('a row', () => {
  test('shows the opponent, date and status', async () => {
    await renderTracker(putLiveGame());
    expect(screen.getByText('at NYK · Tue, Jan 12')).toBeOnTheScreen();
    expect(screen.getByText('Live Q3 4:12')).toBeOnTheScreen();
  });

  test('updates its clock without re-rendering the card', async () => {
    const league = putLiveGame(new FixedLeague(), { onCourt: true });
    const renderCard = jest.spyOn(trackerCard, 'LiveTracker');
    await renderTracker(league);
    expect(renderCard).toHaveBeenCalled();
    renderCard.mockClear();

    league.putGame(aLiveGame({ clock: '3:50' }));
    await pass();
    expect(screen.getByText('Live Q3 3:50')).toBeOnTheScreen();
    expect(renderCard).not.toHaveBeenCalled();
    screen.unmount();
    renderCard.mockRestore();
  });

  test.each([
    ['On court', { onCourt: true }],
    ['On the bench', { onCourt: false }],
    ['Fouled out', { onCourt: false, pf: 6 }],
    ['Inactive · Right Knee; Soreness', INJURED],
    ['Inactive', { ...INJURED, inactiveReason: 'Inactive' }],
  ])('shows "%s"', async (expected, lineFields) => {
    await renderTracker(putLiveGame(new FixedLeague(), lineFields));
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('shows no progress for an inactive player during the game', async () => {
    await renderTracker(putLiveGame(new FixedLeague(), INJURED));
    expect(screen.getByTestId('tracker')).toHaveTextContent(/SorenessPTS 25Out for this game$/);
  });

  test('shows "Missed · did not play" for an inactive player at Final', async () => {
    await renderTracker(putLiveGame(new FixedLeague(), INJURED).putGame(aFinalGame()));
    expect(screen.getByTestId('tracker')).toHaveTextContent(/Soreness.*Missed · did not play/);
  });

  test('shows the value, target, outcome and percentage', async () => {
    await renderTracker(putLiveGame().putGame(aFinalGame()));
    expect(screen.getByTestId('tracker')).toHaveTextContent(/14\/25PTS.*Missed56%$/);
  });

  test("shows only its own player's badges", async () => {
    const badges = [aBadge(), aBadge({ ...TEO, kind: 'TripleDouble', label: 'Triple-double' })];
    await renderTracker(putLiveGame().putGame(aFinalGame(), { badges }));
    expect(screen.getByText('Double-double')).toBeOnTheScreen();
    expect(screen.queryByText('Triple-double')).toBeNull();
  });

  test('shows "Stats not yet available" for a live game with no box score', async () => {
    await renderTracker(new FixedLeague().putGame(aLiveGame()));
    expect(screen.getByText('Stats not yet available')).toBeOnTheScreen();
  });
});

describe('a Final over a box score from Q2 8:00', () => {
  const boxScoreAt = { period: 2, clock: '8:00', final: false };

  test.each([
    ['is below the target', { pts: 20 }],
    ['has not played', { pts: 0, played: false }],
  ])('gives no verdict on a player who %s', async (_name, stats) => {
    await renderTracker(
      putLiveGame(new FixedLeague(), stats).putGame(aFinalGame(), { boxScoreAt }),
    );
    expect(screen.getByText('Stats as of Q2 8:00')).toBeOnTheScreen();
    expect(screen.queryByText(/Missed|did not play/i)).toBeNull();
  });

  test('gives its verdict when the final box score arrives', async () => {
    const league = putLiveGame().putGame(aFinalGame(), { boxScoreAt });
    await renderTracker(league);
    league.putGame(aFinalGame(), { boxScoreAt: { period: 4, clock: '', final: true } });
    await pass();
    await pass();
    expect(screen.getByText('Missed')).toBeOnTheScreen();
    expect(screen.queryByText(/Stats as of/)).toBeNull();
  });
});

test.each([
  ['/tracker', '14/25'],
  [`/track?id=${PTS_25.id}`, 'Edit Tracker'],
  ['/paywall', 'Rimlight Premium'],
])('%s has no betting terms', async (url, expectedText) => {
  await renderTracker(putLiveGame(), url);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText(BETTING_TERMS)).toBeNull();
});

test('trackers in one game share one box score request', async () => {
  const league = putLiveGame();
  const saved = buildSavedTrackers(...THREE_FREE_TRACKERS, aTracker(TEO));
  await renderApp('/', { league, saved });
  await pressControl('tab', 'Tracker');
  putLiveGame(league, { pts: 16 });
  await pass();

  expect(screen.getByText('16')).toBeOnTheScreen();
  expect(league.requests.filter((url) => url.startsWith('/games/'))).toEqual([`/games/${GAME_ID}`]);
});

test('the box score of a game that a traded player missed is requested only once', async () => {
  const league = new FixedLeague();
  league.players = [aPlayer({ teamId: DEN })];
  league.putGame(aFinalGame({ homeTeamId: DEN }), { lines: [aLine({ playerId: 7 })] });
  await renderTracker(league);
  await pass(MINUTE);
  await pass(MINUTE);
  expect(league.requests.filter((url) => url.startsWith('/games/'))).toHaveLength(1);
});

describe('on the return from the form', () => {
  let scrollToOffset;

  /** The picker's list scrolls too, so calls are filtered by their list. */
  const listScrollOffsets = () =>
    scrollToOffset.mock.calls
      .filter((_, index) => scrollToOffset.mock.contexts[index].props.testID === 'trackers')
      .map(([{ offset }]) => offset);

  beforeEach(async () => {
    await renderTracker(putLiveGame());
    scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  });
  afterEach(() => scrollToOffset.mockRestore());

  test('the list scrolls to an added tracker', async () => {
    await pressButton('Add a tracker');
    await pressButton(/Teo Đurković/);
    await pressButton('Save tracker');
    expect(screen.getAllByTestId('tracker')[0]).toHaveTextContent(/Teo Đurković/);
    expect(listScrollOffsets()).toEqual([0]);
  });

  test('the list does not scroll after an edit', async () => {
    await pressButton('Edit or delete Marlon Quill PTS 25');
    await pressButton('Edit');
    enterText('Target', '30');
    await pressButton('Save tracker');
    expect(listScrollOffsets()).toEqual([]);
  });
});

describe('after a tracker is deleted', () => {
  const TRACKERS = [
    aTracker({ id: 'teo', ...TEO }),
    PTS_25,
    aTracker({ id: 'rebounds', stat: 'REB' }),
  ];

  async function deleteTracker(name = 'Marlon Quill PTS 25') {
    await pressButton(`Edit or delete ${name}`);
    await pressButton('Delete');
  }

  beforeEach(async () => {
    // React Native's mock resolves to false. Android's default is the timeout that it is given.
    jest
      .mocked(AccessibilityInfo.getRecommendedTimeoutMillis)
      .mockImplementation(async (timeoutMs) => timeoutMs);
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false);
    await renderApp('/tracker', { league: putLiveGame(), saved: buildSavedTrackers(...TRACKERS) });
  });

  test('Undo restores every field at the same index', async () => {
    await deleteTracker();
    await pressButton('Undo');
    expect(await readStoredTrackers()).toEqual(TRACKERS);
  });

  test('Undo restores only the last of two deletions', async () => {
    await deleteTracker('Marlon Quill REB');
    await deleteTracker();
    await pressButton('Undo');
    expect(await readStoredTrackers()).toEqual(TRACKERS.slice(0, 2));
  });

  test('Undo is announced to screen readers', async () => {
    await deleteTracker();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Deleted Marlon Quill PTS 25. Undo is available.',
    );
  });

  test('the snackbar is above the tab bar', async () => {
    await deleteTracker();
    const { bottom } = StyleSheet.flatten(screen.getByTestId('snackbar').props.style);
    expect(bottom).toBeGreaterThan(SIZE.tabBar);
  });

  test.each([
    [8, false],
    [30, true],
  ])('the snackbar lasts %d s if isScreenReaderEnabled is %s', async (seconds, isEnabled) => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(isEnabled);
    await deleteTracker();
    await pass((seconds - 1) * SECOND);
    expect(screen.getByTestId('snackbar')).toBeOnTheScreen();
    await pass(SECOND);
    expect(screen.queryByTestId('snackbar')).toBeNull();
  });

  test.each(['Undo', 'Dismiss'])('%s closes the snackbar', async (label) => {
    await deleteTracker();
    await pressButton(label);
    expect(screen.queryByTestId('snackbar')).toBeNull();
  });

  test('leaving the screen closes the snackbar', async () => {
    await deleteTracker();
    await pressButton('Settings');
    await pressButton('Back');
    expect(screen.queryByTestId('snackbar')).toBeNull();
  });
});

describe('polling', () => {
  test("moves a tracker from last night's final to tonight's game without the stream", async () => {
    const league = new FixedLeague();
    const lastNight = { id: 7, date: '2027-01-11', tipTime: '2027-01-12T00:30:00.000Z' };
    league.streaming = false;
    league.putGame(aFinalGame(lastNight), { lines: [aLine({ pts: 31 })] });
    league.putGame(aGame({ tipTime: NOW }));
    await renderTracker(league);
    expect(screen.getByText('31/25')).toBeOnTheScreen();

    putLiveGame(league, { pts: 4 });
    await pass(POLL_INTERVAL);
    expect(screen.getByText('4/25')).toBeOnTheScreen();
  });

  test('detects the tip without the stream on a device clock an hour behind', async () => {
    const league = new FixedLeague().putGame(aGame({ tipTime: NOW }));
    league.streaming = false;
    const time = new Date(league.now - HOUR).toISOString();
    await renderApp('/tracker', { league, time, saved: buildSavedTrackers(PTS_25) });

    putLiveGame(league, { pts: 4 });
    await pass(POLL_INTERVAL);
    expect(screen.getByText('4/25')).toBeOnTheScreen();
  });

  test('stops for a tracker with no target while another screen is on top', async () => {
    const league = putLiveGame();
    await renderApp('/tracker', { league, saved: buildSavedTrackers(aTracker()) });
    await pressButton('Settings');
    const requestCount = league.requests.length;
    await pass(MINUTE);
    expect(league.requests).toHaveLength(requestCount);
  });
});

describe('offline with cached data', () => {
  beforeEach(async () => {
    const league = putLiveGame();
    await renderTracker(league);
    league.down = true;
    await pass(POLL_INTERVAL);
  });

  test('the cached values show under the "Last updated" banner', () => {
    expect(screen.getByText('Last updated 9:00 PM')).toBeOnTheScreen();
    expect(screen.getByText('14/25')).toBeOnTheScreen();
  });

  test('a tracker can be added', async () => {
    await pressButton('Add a tracker');
    await pressButton(/Teo Đurković/);
    await pressButton('Save tracker');
    expect(await readStoredTrackers()).toMatchObject([PTS_25, TEO]);
  });

  test('a tracker can be edited', async () => {
    await pressButton('Edit or delete Marlon Quill PTS 25');
    await pressButton('Edit');
    enterText('Target', '30');
    await pressButton('Save tracker');
    expect(await readStoredTrackers()).toMatchObject([{ id: PTS_25.id, target: 30 }]);
  });

  test('a tracker can be deleted', async () => {
    await pressButton('Edit or delete Marlon Quill PTS 25');
    await pressButton('Delete');
    expect(await readStoredTrackers()).toEqual([]);
  });
});

describe('offline with an empty cache', () => {
  let league: FixedLeague;

  beforeEach(async () => {
    league = putLiveGame();
    league.down = true;
    await renderTracker(league);
  });

  test('a row shows its player and line with no value', () => {
    expect(screen.getByTestId('tracker')).toHaveTextContent(
      /Marlon Quill.*PTS 25Stats not loaded$/,
    );
  });

  test('Retry loads the stats', async () => {
    league.down = false;
    await pressButton('Retry');
    expect(screen.getByText('14/25')).toBeOnTheScreen();
  });
});
