import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SIZE } from '@/constants/theme';
import { keyboardProps } from './keyboardProps';
import { useDoubleTapGuard } from './useDoubleTapGuard';

export interface TouchableProps extends Omit<PressableProps, 'onPressIn'> {
  style?: StyleProp<ViewStyle>;
  /** Accepts rapid taps, as a stepper must. Defaults to true for a control with `aria-checked`. */
  repeatable?: boolean;
}

/** The base of every control: a role, a thumb-sized target, a pressed state and a double-tap guard. */
export function Touchable({ style, repeatable, onPress, ...rest }: TouchableProps): ReactNode {
  const checkable = rest['aria-checked'] !== undefined;
  const pressHandlers = useDoubleTapGuard(onPress, repeatable ?? checkable);
  return (
    <Pressable
      role="button"
      {...keyboardProps(rest)}
      {...rest}
      {...pressHandlers}
      style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.target, minWidth: SIZE.target },
  dimmed: { opacity: 0.65 },
});
