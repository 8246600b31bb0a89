import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { pass } from './renderApp';

/** On iOS a tab is a button with a `selected` state. */
export function getAllTabs(name: string | RegExp) {
  return screen
    .getAllByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name })
    .filter(({ props }) => props.accessibilityState.selected !== undefined);
}

export function getTab(name: string | RegExp) {
  const tabs = getAllTabs(name);
  if (tabs.length !== 1) throw new Error(`Expected one tab named ${name}, found ${tabs.length}`);
  return tabs[0];
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(role === 'tab' ? getTab(name) : screen.getByRole(role, { name }));
  await pass();
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);

export const pressTab = (name: string | RegExp) => pressControl('tab', name);

const TAP_DURATION_MS = 60;

/** Touch events have their own monotonic clock, which does not restart with each test. */
let touchTimestamp = 0;

/**
 * Sends `element` the responder events of a finger at `x`, `y`. `intervalMs` is the time since the
 * previous tap's touch-down. `pressControl` sends no touch, like an accessibility click.
 */
export async function tap(element, { x = 200, y = 700, intervalMs = 2000 } = {}) {
  touchTimestamp += intervalMs;
  const createEvent = (timestamp: number) => ({
    persist() {},
    currentTarget: { measure() {} },
    nativeEvent: { pageX: x, pageY: y, timestamp },
  });
  fireEvent(element, 'responderGrant', createEvent(touchTimestamp));
  await pass(TAP_DURATION_MS);
  fireEvent(element, 'responderRelease', createEvent(touchTimestamp + TAP_DURATION_MS));
  await pass();
}

export function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
