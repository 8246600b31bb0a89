import { Platform, type SwitchProps } from 'react-native';

/** On iOS the thumb is already white, and a custom colour removes its shadow. */
export function getSwitchProps(thumbColor: string): SwitchProps {
  return Platform.OS === 'ios' ? {} : { thumbColor };
}
