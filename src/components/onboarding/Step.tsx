import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '@/components/navigation/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

interface Props {
  number: 1 | 2;
  title: string;
  message: string;
  onBack?(): void;
  /** Buttons that stay in reach while the rest scrolls. */
  actions: ReactNode;
  children: ReactNode;
}

export function Step({ number, title, message, onBack, actions, children }: Props): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  const header = (): ReactNode => (
    <Header
      title="Rimlight"
      left={onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
      right={
        <Text tone="secondary" maxFontSizeMultiplier={1.4} style={styles.count}>
          {number} of 2
        </Text>
      }
    />
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      // The keyboard covers the bottom inset, which the actions already keep clear of.
      keyboardVerticalOffset={-bottom}
      style={styles.step}
    >
      <Stack.Screen options={{ header }} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.intro}>
          <Text role="heading" aria-level={2} size={28} weight={700} align="center">
            {title}
          </Text>
          <Text size={16} weight={300} tone="figure" align="center">
            {message}
          </Text>
        </View>
        {children}
      </ScrollView>
      <View style={[styles.actions, { marginBottom: bottom }]}>{actions}</View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  step: { flex: 1 },
  count: { marginRight: 14 },
  content: {
    flexGrow: 1,
    gap: SPACE.gutter,
    paddingHorizontal: SPACE.form,
    paddingBottom: SPACE.gutter,
  },
  intro: { gap: 4, paddingVertical: 4 },
  actions: {
    gap: 8,
    paddingVertical: SPACE.gutter,
    paddingHorizontal: SPACE.form,
    borderTopWidth: 1,
    borderColor: colours.rowRule,
  },
}));
