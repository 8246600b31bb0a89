import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useDoubleTapGuard } from './useDoubleTapGuard';

/** Takes the taps outside a dialog or a sheet. Keyboards and screen readers use its buttons. */
export function DismissArea({ onDismiss }: { onDismiss(): void }): ReactNode {
  const pressHandlers = useDoubleTapGuard(() => onDismiss());
  return (
    <Pressable
      testID="dismiss-area"
      accessible={false}
      tabIndex={-1}
      style={StyleSheet.absoluteFill}
      {...pressHandlers}
    />
  );
}
