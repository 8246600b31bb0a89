import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { usePending } from '@/hooks/usePending';
import { useTheme } from '@/hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'ink', tone: 'page' },
  secondary: { fill: 'cancel', tone: 'ink' },
  danger: { fill: 'danger', tone: 'onColour' },
} as const;

interface Props {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and takes no presses. */
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
}

export function Button({ label, onPress, variant = 'primary', disabled }: Props): ReactNode {
  const { colours } = useTheme();
  const { fill, tone } = VARIANTS[variant];
  const [pending, run] = usePending(onPress);
  return (
    <Touchable
      onPress={run}
      disabled={disabled || pending}
      // Without a label, Android keeps "busy" as the content description after the state ends.
      aria-label={label}
      aria-busy={pending}
      style={[styles.button, { backgroundColor: colours[fill] }]}
    >
      {pending && <ActivityIndicator aria-hidden color={colours[tone]} />}
      <Text size={16} weight={500} tone={tone} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minWidth: 140,
    padding: 16,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
