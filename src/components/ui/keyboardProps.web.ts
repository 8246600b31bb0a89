import type { KeyboardEvent } from 'react';
import type { PressableProps } from 'react-native';

function pressOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/** react-native-web lets Space press buttons, but not switches, checkboxes, radios or tabs. */
export function keyboardProps({ role = 'button' }: PressableProps): object {
  return role === 'button' ? {} : { onKeyDown: pressOnSpace };
}
