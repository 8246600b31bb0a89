import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { addTracker } from '@/components/tracker/addTracker';
import { useTrackers } from '@/store/trackers';
import { DAY, HOUR, MINUTE } from '@league/calendar';
import { aTracker } from '@test/fixtures/fan';
import { aBadge, aFinalGame, aPlayer, teamId } from '@test/fixtures/model';
import { FixedBilling } from '@test/standIns/FixedBilling';
import { relaunchApp } from '@test/support/relaunchApp';
import { advanceClocks, pass, renderApp } from '@test/support/renderApp';
import { enterText, pressButton, pressControl } from '@test/support/userEvents';
import { buildSavedTrackers, putLiveGame, TEO, THREE_FREE_TRACKERS } from './fixtures';

/** Fills in a new AST prop on Marlon Quill, without saving it. */
async function fillForm(targetText, options = {}) {
  const app = await renderApp('/tracker', { league: putLiveGame(), ...options });
  await pressButton('Add a tracker');
  await pressButton(/Marlon Quill/);
  await pressControl('radio', 'AST');
  await pressControl('switch', 'Set a target');
  enterText('Target', targetText);
  return app;
}

describe('the player picker', () => {
  test('filters by name, ignoring case and accents', async () => {
    await renderApp('/track', { league: putLiveGame() });
    enterText('Search players', 'DURKOVIC');
    expect(screen.getByText('Teo Đurković')).toBeOnTheScreen();
    expect(screen.queryByText('Marlon Quill')).toBeNull();
  });

  test.each([
    ['Boston Celtics', 'Marlon Quill'],
    ['PHX', 'Dario Sunder'],
    ['Qiull', 'Marlon Quill'],
  ])('finds for %j only %s', async (query, expected) => {
    const league = putLiveGame();
    const dario = aPlayer({
      id: 301,
      firstName: 'Dario',
      lastName: 'Sunder',
      teamId: teamId('PHX'),
    });
    league.players = [...league.players, dario];
    await renderApp('/track', { league });
    enterText('Search players', query);
    expect(screen.getByText(/Quill|Đurković|Sunder/)).toHaveTextContent(expected);
  });

  test.each([
    ['Qiull', 1],
    ['Quill', 0],
  ])('shows for %j %d near-match notices', async (query, expected) => {
    await renderApp('/track', { league: putLiveGame() });
    enterText('Search players', query);
    expect(screen.queryAllByText(/No exact match/)).toHaveLength(expected);
  });

  test('shows an empty state when no player matches', async () => {
    await renderApp('/track', { league: putLiveGame() });
    enterText('Search players', 'zzzz');
    expect(screen.getByText('No players found')).toBeOnTheScreen();
  });

  test('loads the players on Retry after a failed request', async () => {
    const league = putLiveGame();
    league.down = true;
    await renderApp('/track', { league });
    league.down = false;
    await pressButton('Retry');
    expect(screen.getByText('Marlon Quill')).toBeOnTheScreen();
  });
});

test('saves a tracker with no target without premium', async () => {
  await renderApp('/track', { league: putLiveGame(), premium: 'ended' });
  await pressButton(/Teo Đurković/);
  await pressButton('Save tracker');
  expect(screen.getByTestId('tracker')).toHaveTextContent(/Teo Đurković.*9PTS$/);
});

describe('addTracker with a player', () => {
  async function openForm(options = {}, player = TEO) {
    const app = await renderApp('/standings', { league: putLiveGame(), ...options });
    act(() => addTracker(player));
    await pass();
    return app;
  }

  test.each(['Teo Đurković', "D'Arcy O'Neale Jr.", 'A&B + 100% (two-way)?'])(
    'saves a tracker for %s without the picker',
    async (playerName) => {
      await openForm({}, { ...TEO, playerName });
      await pressButton('Save tracker');
      expect(useTrackers.getState().trackers).toMatchObject([{ ...TEO, playerName, stat: 'PTS' }]);
    },
  );

  test('returns to the previous screen on Save', async () => {
    const app = await openForm();
    await pressButton('Save tracker');
    expect(app.getPathname()).toBe('/standings');
    expect(screen.getByTestId('snackbar')).toHaveTextContent(/^Tracking Teo Đurković PTS\./);
  });

  test('opens the list from the confirmation', async () => {
    const app = await openForm();
    await pressButton('Save tracker');
    await pressButton('View');
    expect(app.getPathname()).toBe('/tracker');
    expect(screen.queryByTestId('snackbar')).toBeNull();
  });

  test('opens the list from a second confirmation', async () => {
    const app = await openForm();
    await pressButton('Save tracker');
    await pressButton('View');
    await pressControl('tab', 'Standings');
    act(() => addTracker({ ...TEO, playerId: 202 }));
    await pass();
    await pressButton('Save tracker');
    await pressButton('View');
    expect(app.getPathname()).toBe('/tracker');
  });

  test('leaves an untouched form without a question', async () => {
    const app = await openForm();
    await pressButton('Back');
    expect(app.getPathname()).toBe('/standings');
  });

  test('asks before leaving a changed form', async () => {
    await openForm();
    await pressControl('radio', 'AST');
    await pressButton('Back');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('keeps the player through the paywall when the free tier is full', async () => {
    const saved = buildSavedTrackers(...THREE_FREE_TRACKERS);
    const app = await openForm({ premium: 'ended', saved, billing: new FixedBilling() });
    expect(app.getPathname()).toBe('/paywall');
    await pressButton(/^Unlock/);
    expect(screen.getByLabelText('Teo Đurković, change player')).toBeOnTheScreen();
  });
});

test.each([
  'playerId=201&playerName=Teo',
  'playerId=2e2&playerName=Teo&teamId=1',
  'playerId=201&playerName=%20&teamId=1',
  'playerId=201&playerId=202&playerName=Teo&teamId=1',
])('the malformed parameters %s open the picker', async (query) => {
  await renderApp(`/track?${query}`, { league: putLiveGame() });
  expect(screen.getByLabelText('Search players')).toBeOnTheScreen();
});

describe('with the keyboard open', () => {
  beforeEach(() => fillForm('12'));

  test('Save is in the footer that follows the keyboard', () => {
    expect(within(screen.getByTestId('form-footer')).getByText('Save tracker')).toBeOnTheScreen();
  });

  test('the focused field is kept above that footer', () => {
    const nativeEvent = { layout: { height: 140 } };
    fireEvent(screen.getByTestId('form-footer'), 'layout', { nativeEvent });
    expect(screen.getByTestId('form-fields').props.bottomOffset).toBeGreaterThan(140);
  });
});

describe('an invalid target', () => {
  test.each([
    ['', /Enter a target/],
    ['0', /more than 0/],
    ['-4', /more than 0/],
    ['ten', /Use a number/],
  ])('%j shows an error and leaves the form unchanged', async (text, expectedError) => {
    await fillForm(text);
    await pressButton('Save tracker');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(screen.getByText('Marlon Quill')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'AST' })).toBeChecked();
    expect(screen.getByLabelText('Target')).toHaveDisplayValue(text);
    expect(useTrackers.getState().trackers).toEqual([]);
  });

  test('is announced to a screen reader', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await fillForm('201');
    await pressButton('Save tracker');
    expect(announce).toHaveBeenLastCalledWith('The target can be 200 at most.');
  });

  test('can be corrected and saved', async () => {
    await fillForm('0');
    await pressButton('Save tracker');
    enterText('Target', '8,5');
    await pressButton('Save tracker');
    expect(screen.getByTestId('tracker')).toHaveTextContent(/Marlon Quill.*4\/8.5AST47%/);
  });
});

describe('changing the player', () => {
  test('keeps the target text', async () => {
    await fillForm('12');
    await pressButton('Marlon Quill, change player');
    await pressButton(/Teo Đurković/);
    expect(screen.getByText('Teo Đurković')).toBeOnTheScreen();
    expect(screen.getByLabelText('Target')).toHaveDisplayValue('12');
  });

  test('is cancelled by the system back action, which returns to the form', async () => {
    await fillForm('12');
    await pressButton('Marlon Quill, change player');
    act(() => router.back());
    await pass();
    expect(screen.getByLabelText('Target')).toHaveDisplayValue('12');
    expect(screen.queryByText('Discard changes?')).toBeNull();
  });
});

test('Back in the player picker returns to a form opened by a deep link', async () => {
  await renderApp('/track', { league: putLiveGame() });
  await pressButton(/Marlon Quill/);
  await pressButton('Marlon Quill, change player');
  await pressButton('Back');
  expect(screen.getByText('Save tracker')).toBeOnTheScreen();
});

describe('leaving with unsaved changes', () => {
  test('keeps the form on Cancel', async () => {
    await fillForm('12');
    await pressButton('Back');
    await pressButton('Cancel');
    expect(screen.getByLabelText('Target')).toHaveDisplayValue('12');
  });

  test('saves nothing on Discard', async () => {
    const app = await fillForm('12');
    await pressButton('Back');
    await pressButton('Discard');
    expect(app.getPathname()).toBe('/tracker');
    expect(useTrackers.getState().trackers).toEqual([]);
  });
});

describe('editing a tracker that shows a final', () => {
  beforeEach(async () => {
    const tracker = aTracker({ stat: 'AST', target: 8.5 });
    await renderApp(`/track?id=${tracker.id}`, {
      league: putLiveGame().putGame(aFinalGame(), { badges: [aBadge()] }),
      saved: buildSavedTrackers(tracker),
    });
  });

  test('keeps the outcome and badges when nothing changed', async () => {
    await pressButton('Save tracker');
    expect(screen.getByTestId('tracker')).toHaveTextContent(/Missed.*Double-double/);
  });

  test('keeps the outcome and badges when the same target is retyped', async () => {
    enterText('Target', '8,5');
    await pressButton('Save tracker');
    expect(screen.getByTestId('tracker')).toHaveTextContent(/Missed.*Double-double/);
  });

  test('keeps the value and badges when the target is removed', async () => {
    await pressControl('switch', 'Set a target');
    await pressButton('Save tracker');
    expect(screen.getByTestId('tracker')).toHaveTextContent(/Final.*4AST.*Double-double/);
  });

  test('does not apply a new target to that final', async () => {
    enterText('Target', '40');
    await pressButton('Save tracker');
    expect(screen.getByTestId('tracker')).toHaveTextContent(/AST 40No game in the next week/);
  });
});

describe('a duplicate', () => {
  const AST_8_5 = aTracker({ id: 'assists', stat: 'AST', target: 8.5 });
  const MESSAGE = 'You already track Marlon Quill AST 8.5.';

  async function submitDuplicate() {
    await fillForm('8,5', { saved: buildSavedTrackers(AST_8_5) });
    await pressButton('Save tracker');
  }

  test('is refused with a message', async () => {
    await submitDuplicate();
    expect(screen.getByRole('alert')).toHaveTextContent(MESSAGE);
    expect(useTrackers.getState().trackers).toEqual([AST_8_5]);
  });

  test('is announced to a screen reader', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await submitDuplicate();
    expect(announce).toHaveBeenLastCalledWith(MESSAGE);
  });

  test('leaves the form unchanged', async () => {
    await submitDuplicate();
    expect(screen.getByRole('radio', { name: 'AST' })).toBeChecked();
    expect(screen.getByLabelText('Target')).toHaveDisplayValue('8,5');
  });

  test('can be saved with another target', async () => {
    await submitDuplicate();
    enterText('Target', '9');
    await pressButton('Save tracker');
    expect(useTrackers.getState().trackers).toMatchObject([{ target: 8.5 }, { target: 9 }]);
  });

  test('is refused as the result of an edit', async () => {
    const edited = aTracker({ target: 8.5 });
    await renderApp(`/track?id=${edited.id}`, { saved: buildSavedTrackers(AST_8_5, edited) });
    await pressControl('radio', 'AST');
    await pressButton('Save tracker');
    expect(screen.getByRole('alert')).toHaveTextContent(MESSAGE);
    expect(useTrackers.getState().trackers).toEqual([AST_8_5, edited]);
  });
});

describe('offline, the player picker lists the players', () => {
  let league;

  beforeEach(async () => {
    league = putLiveGame();
    await renderApp('/', { league, onboarded: false });
    await pressButton(/^Continue/);
    await pressButton('See the scores');
    league.down = true;
  });

  test('straight after onboarding', async () => {
    await pressControl('tab', 'Tracker');
    await pressButton('Add a tracker');
    expect(screen.getByText('Marlon Quill')).toBeOnTheScreen();
  });

  test('after a restart', async () => {
    await relaunchApp('/track', { league });
    expect(screen.getByText('Marlon Quill')).toBeOnTheScreen();
  });
});

describe('the player list is prefetched', () => {
  const countPlayerRequests = (league) =>
    league.requests.filter((url) => url === '/players').length;

  test.each([
    [6, 1],
    [8, 2],
  ])('over two launches %d days apart, %d times', async (dayCount, expected) => {
    const league = putLiveGame();
    await renderApp('/settings', { league });
    league.now += dayCount * DAY;
    await relaunchApp('/settings', { league, time: new Date(league.now).toISOString() });
    expect(countPlayerRequests(league)).toBe(expected);
  });

  test('when the server returns after an offline first launch', async () => {
    const league = putLiveGame();
    league.down = true;
    await renderApp('/settings', { league });
    league.down = false;
    await pass(MINUTE);
    league.down = true;
    await relaunchApp('/track', { league });
    expect(screen.getByText('Marlon Quill')).toBeOnTheScreen();
  });

  test('again after clear all data', async () => {
    const league = putLiveGame();
    await renderApp('/settings', { league });
    await pressButton(/Clear all data/);
    await pressButton('Clear');
    await pass();
    expect(countPlayerRequests(league)).toBe(2);
  });
});

test('a target added offline on a clock an hour ahead keeps its Hit at the final', async () => {
  const league = putLiveGame();
  await renderApp('/tracker', { league });
  league.down = true;
  await relaunchApp('/track', { league, time: new Date(league.now + HOUR).toISOString() });
  await pressButton(/Marlon Quill/);
  await pressControl('switch', 'Set a target');
  enterText('Target', '10');
  await pressButton('Save tracker');

  await advanceClocks(league, 5 * MINUTE);
  league.putGame(aFinalGame({ endedAt: new Date(league.now).toISOString() }));
  league.down = false;
  await advanceClocks(league, MINUTE);
  await pass();
  expect(screen.getByTestId('tracker')).toHaveTextContent(/Final.*14\/10PTS.*Hit/);
});
