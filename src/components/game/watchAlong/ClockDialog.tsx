import range from 'lodash/range';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { LiveText } from '@/components/ui/LiveText';
import { NumberInput } from '@/components/ui/NumberInput';
import { Text } from '@/components/ui/Text';
import { periodName, REGULATION_PERIODS, type GameTime } from '@league/clock';
import { parseClockEntry } from './clockEntry';

interface Props {
  initialPeriod: number;
  onSubmit(time: GameTime): void;
  onClose(): void;
}

function ClockField({
  label,
  ...inputProps
}: TextInputProps & { label: string; isInvalid: boolean }): ReactNode {
  return (
    <View style={styles.field}>
      <Text size={12}>{label}</Text>
      <NumberInput aria-label={label} selectTextOnFocus {...inputProps} />
    </View>
  );
}

export function ClockDialog({ initialPeriod, onSubmit, onClose }: Props): ReactNode {
  const [period, setPeriod] = useState(initialPeriod);
  const [minutesText, setMinutesText] = useState('');
  const [secondsText, setSecondsText] = useState('');
  const [problem, setProblem] = useState<string>();
  // One more overtime is always offered, so the choices say nothing of how long the game ran.
  const periods = range(1, Math.max(initialPeriod, REGULATION_PERIODS) + 2);

  function submitClock(): void {
    const result = parseClockEntry({ period, minutesText, secondsText });
    if ('clock' in result) onSubmit({ period, clock: result.clock });
    else setProblem(result.problem);
  }

  const fieldProps = { isInvalid: problem !== undefined, onSubmitEditing: submitClock };
  return (
    <Dialog title="Match your screen" hasTextInput onClose={onClose}>
      <View role="radiogroup" aria-label="Period" style={styles.periods}>
        {periods.map((each) => (
          <Chip
            key={each}
            role="radio"
            label={periodName(each)}
            selected={each === period}
            onPress={() => setPeriod(each)}
          />
        ))}
      </View>
      <View style={styles.fields}>
        <ClockField
          label="Minutes"
          inputMode="numeric"
          maxLength={2}
          value={minutesText}
          onChangeText={setMinutesText}
          {...fieldProps}
        />
        <ClockField
          label="Seconds"
          inputMode="decimal"
          maxLength={4}
          value={secondsText}
          onChangeText={setSecondsText}
          {...fieldProps}
        />
      </View>
      {problem && (
        <LiveText weight={600} align="center">
          {problem}
        </LiveText>
      )}
      <Button label="Set" onPress={submitClock} />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  periods: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 4 },
  fields: { flexDirection: 'row', gap: 8 },
  field: { flex: 1, gap: 2 },
});
