import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NumberInput } from '@/components/ui/NumberInput';
import { Text } from '@/components/ui/Text';

const HINT = 'Whole or half numbers, such as 25 or 8.5.';

interface Props {
  text: string;
  problem: string | undefined;
  onChange(text: string): void;
  onSubmit(): void;
}

export function TargetField({ text, problem, onChange, onSubmit }: Props): ReactNode {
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
      <NumberInput
        aria-label="Target"
        accessibilityHint={problem ?? HINT}
        inputMode="decimal"
        autoFocus={text === ''}
        maxLength={12}
        value={text}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        isInvalid={problem !== undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 8 } });
