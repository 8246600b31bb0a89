import { screen } from 'expo-router/testing-library';
import { MODAL_DISMISSAL_MS } from '@/components/navigation/ModalAllowedProvider';
import { hasPremium } from '@/store/entitlement';
import { usePrefs } from '@/store/prefs';
import { useTrackers } from '@/store/trackers';
import { HOUR, MINUTE } from '@league/calendar';
import { aTracker } from '@test/fixtures/fan';
import { GAME_ID } from '@test/fixtures/model';
import { pass, renderApp } from '@test/support/renderApp';
import { getTab, pressButton, pressControl } from '@test/support/userEvents';
import { buildSavedTrackers, putLiveGame, TEO, THREE_FREE_TRACKERS } from '@test/tracker/fixtures';
import { renderAfterTrial, UNLOCK_LABEL } from './renderAfterTrial';

const PROP = aTracker({ target: 25 });

test.each([
  ['radio', /^STL/],
  ['switch', /Set a target/],
])('the form applies the premium %s %s only after the unlock', async (role, name) => {
  const { app } = await renderAfterTrial('/track');
  await pressButton(/Marlon Quill/);
  await pressControl(role, name);
  expect(app.getPathname()).toBe('/paywall');
  await pressButton(UNLOCK_LABEL);
  expect(screen.getByRole(role, { name })).toBeChecked();
});

test('a premium alert option opens only after the unlock', async () => {
  const { app } = await renderAfterTrial('/settings');
  await pressButton(/Close-game margin/);
  expect(app.getPathname()).toBe('/paywall');
  await pressButton(UNLOCK_LABEL);
  await pass(MODAL_DISMISSAL_MS);
  await pressControl('radio', '8 points');
  expect(usePrefs.getState().closeMargin).toBe(8);
});

describe('the paywall names the limit', () => {
  const getHeading = (name) => screen.getByRole('heading', { name });

  test('for a fourth tracker', async () => {
    await renderAfterTrial('/tracker', { saved: buildSavedTrackers(...THREE_FREE_TRACKERS) });
    await pressButton('Add a tracker');
    expect(getHeading('The free limit is 3 trackers')).toBeOnTheScreen();
  });

  test.each([
    ['a target', 'switch', /Set a target/, 'Targets need Premium'],
    ['a premium stat', 'radio', /^BLK/, 'STL, BLK and 3PM need Premium'],
  ])('for %s', async (_limit, role, name, expected) => {
    await renderAfterTrial('/track');
    await pressButton(/Marlon Quill/);
    await pressControl(role, name);
    expect(getHeading(expected)).toBeOnTheScreen();
  });

  test('for a locked tracker', async () => {
    await renderAfterTrial('/tracker', { saved: buildSavedTrackers(PROP) });
    await pressButton('Unlock');
    expect(getHeading('This tracker needs Premium')).toBeOnTheScreen();
  });

  test('for Insights', async () => {
    await renderAfterTrial(`/game/${GAME_ID}`);
    await pressControl('tab', 'Insights');
    expect(getHeading('Insights need Premium')).toBeOnTheScreen();
  });

  test('for an alert option', async () => {
    await renderAfterTrial('/settings');
    await pressButton(/Close-game margin/);
    expect(getHeading('This alert option needs Premium')).toBeOnTheScreen();
  });
});

describe('a deep link', () => {
  async function submitFourthTracker() {
    const saved = buildSavedTrackers(...THREE_FREE_TRACKERS);
    const { app } = await renderAfterTrial('/track?id=unknown&premium=true', { saved });
    await pressButton(/Teo Đurković/);
    await pressButton('Save tracker');
    return app;
  }

  test('to the form cannot save a fourth tracker', async () => {
    const app = await submitFourthTracker();
    expect(app.getPathname()).toBe('/paywall');
    expect(useTrackers.getState().trackers).toEqual(THREE_FREE_TRACKERS);
  });

  test('to the form saves the fourth tracker after the unlock', async () => {
    await submitFourthTracker();
    await pressButton(UNLOCK_LABEL);
    expect(screen.getAllByTestId('tracker')).toHaveLength(4);
  });

  test('to a locked tracker cannot change its stat', async () => {
    const saved = buildSavedTrackers(PROP);
    const { app } = await renderAfterTrial(`/track?id=${PROP.id}`, { saved });
    await pressControl('radio', 'REB');
    await pressButton('Save tracker');
    expect(app.getPathname()).toBe('/paywall');
    expect(useTrackers.getState().trackers).toEqual([PROP]);
  });

  test('to a game cannot select Insights', async () => {
    await renderAfterTrial(`/game/${GAME_ID}?segment=Insights`);
    expect(getTab('Summary')).toBeSelected();
    expect(screen.queryByTestId('insights', { includeHiddenElements: true })).toBeNull();
  });

  test('to the paywall cannot supply a receipt', async () => {
    await renderAfterTrial('/paywall?unlocked=true&transactionId=1');
    expect(screen.getByText(UNLOCK_LABEL)).toBeOnTheScreen();
    expect(hasPremium()).toBe(false);
  });

  test('to the paywall with an unknown reason shows the general heading', async () => {
    await renderAfterTrial('/paywall?reason=constructor');
    expect(screen.getByRole('heading', { name: 'Yours for life' })).toBeOnTheScreen();
  });

  test('to onboarding cannot start another trial', async () => {
    const { app } = await renderAfterTrial('/onboarding');
    expect(app.getPathname()).toBe('/');
    expect(hasPremium()).toBe(false);
  });
});

describe('when the trial expires on the Tracker tab', () => {
  const TRACKERS = [PROP, ...THREE_FREE_TRACKERS, aTracker({ id: 'teo', ...TEO })];
  let app;

  beforeEach(async () => {
    const saved = buildSavedTrackers(...TRACKERS);
    app = await renderApp('/tracker', { league: putLiveGame(), saved });
    jest.setSystemTime(Date.now() + 72 * HOUR);
    await pass(MINUTE);
  });

  test('the prop and the fourth tracker lock', () => {
    expect(screen.getAllByText('This tracker needs Premium')).toHaveLength(2);
    expect(screen.queryByText('14/25')).toBeNull();
  });

  test('no tracker is deleted', () => {
    expect(useTrackers.getState().trackers).toEqual(TRACKERS);
  });

  test('a locked tracker can be deleted', async () => {
    await pressButton('Edit or delete Marlon Quill PTS 25');
    await pressButton('Delete');
    expect(useTrackers.getState().trackers).toEqual(TRACKERS.slice(1));
  });

  test('the paywall opens only on a tap', async () => {
    expect(app.getPathname()).toBe('/tracker');
    await pressButton('Add a tracker');
    expect(app.getPathname()).toBe('/paywall');
  });
});

describe('a locked prop becomes active', () => {
  beforeEach(() => renderAfterTrial('/tracker', { saved: buildSavedTrackers(PROP) }));

  test('after the unlock', async () => {
    await pressButton('Unlock');
    await pressButton(UNLOCK_LABEL);
    expect(screen.getByText('14/25')).toBeOnTheScreen();
  });

  test('when its target is removed', async () => {
    await pressButton(/Edit or delete/);
    await pressButton('Edit');
    await pressControl('switch', 'Set a target');
    await pressButton('Save tracker');
    expect(screen.getByTestId('tracker')).toHaveTextContent(/14PTS$/);
  });
});
