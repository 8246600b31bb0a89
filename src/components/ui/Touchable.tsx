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

export interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a thumb-sized target, and a dip when pressed. */
export function Touchable({ style, ...rest }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...keyboardProps(rest)}
      {...rest}
      style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.target, minWidth: SIZE.target },
  dimmed: { opacity: 0.65 },
});
