import type { PressableProps } from 'react-native';

/** Phones press any focused control from a keyboard by themselves. */
export function keyboardProps(_control: PressableProps): object {
  return {};
}
