import { use, useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { Button } from './Button';
import { DismissArea } from './DismissArea';
import { Frost } from './Frost';
import { ModalAllowedContext } from './ModalAllowedContext';
import { Text } from './Text';

interface Props {
  title: string;
  /** Moves the card to the top of the screen, clear of the keyboard. */
  hasTextInput?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A card that floats over the screen for as long as it is mounted. */
export function Dialog({ title, hasTextInput, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();

  // An open keyboard would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      visible={use(ModalAllowedContext)}
      transparent
      statusBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.scrim,
          hasTextInput && styles.atTop,
          { paddingTop: top + 16, paddingBottom: bottom + 16 },
        ]}
      >
        <DismissArea onDismiss={onClose} />
        <View onAccessibilityEscape={onClose} style={styles.card}>
          <Frost />
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text role="heading" size={28} weight={700} align="center">
              {title}
            </Text>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

interface ConfirmProps extends Pick<Props, 'title' | 'onClose'> {
  message: string;
  confirmLabel: string;
  onConfirm(): unknown;
}

/** Asks before something that cannot be undone. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmProps): ReactNode {
  return (
    <Dialog title={title} onClose={onClose}>
      <Text size={16} align="center">
        {message}
      </Text>
      <Button label="Cancel" variant="secondary" onPress={onClose} />
      <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
    </Dialog>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 16,
    backgroundColor: colours.scrim,
  },
  atTop: { justifyContent: 'flex-start' },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.column - 32,
    borderWidth: 1,
    borderColor: colours.rule,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  content: { gap: SPACE.gutter, padding: SPACE.form },
}));
