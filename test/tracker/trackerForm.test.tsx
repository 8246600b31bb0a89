import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { useTrackers } from '@/store/trackers';
import { aTracker } from '@test/fixtures/fan';
import { aFinalGame } from '@test/fixtures/model';
import { pass, renderApp } from '@test/support/renderApp';
import { enterText, pressButton, pressControl } from '@test/support/userEvents';
import { buildSavedTrackers, putLiveGame } from './fixtures';

/** Fills in a new AST prop on Marlon Quill, without saving it. */
async function fillForm(targetText) {
  const app = await renderApp('/tracker', { league: putLiveGame() });
  await pressButton('Add a player');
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
    const tracker = aTracker({ target: 10 });
    await renderApp(`/track?id=${tracker.id}`, {
      league: putLiveGame().putGame(aFinalGame()),
      saved: buildSavedTrackers(tracker),
    });
  });

  test('keeps the outcome when nothing changed', async () => {
    await pressButton('Save tracker');
    expect(screen.getByText('Hit')).toBeOnTheScreen();
  });

  test('does not apply a new target to that final', async () => {
    enterText('Target', '40');
    await pressButton('Save tracker');
    expect(screen.getByTestId('tracker')).toHaveTextContent(/PTS 40No game in the next week/);
  });
});
