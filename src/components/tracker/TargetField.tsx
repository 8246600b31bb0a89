import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { FONT_FAMILIES, RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

const HINT = 'Whole or half numbers, such as 25 or 8.5.';

interface Props {
  text: string;
  problem: string | undefined;
  onChange(text: string): void;
  onSubmit(): void;
}

export function TargetField({ text, problem, onChange, onSubmit }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text size={16} weight={500}>
        Target
      </Text>
      {/* Above the input, because the keyboard can cover everything below it. */}
      {problem ? (
        <Text key="problem" role="alert" tone="red">
          {problem}
        </Text>
      ) : (
        <Text tone="secondary">{HINT}</Text>
      )}
      <TextInput
        aria-label="Target"
        accessibilityHint={problem ?? HINT}
        inputMode="decimal"
        enterKeyHint="done"
        autoFocus={text === ''}
        maxLength={12}
        maxFontSizeMultiplier={2}
        value={text}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        style={[styles.input, problem !== undefined && styles.refused]}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  field: { gap: 8 },
  input: {
    padding: SPACE.gutter,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: RADIUS.card,
    fontFamily: FONT_FAMILIES[500],
    fontSize: 20,
    color: colours.ink,
  },
  refused: { borderColor: colours.red },
}));
