import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { LiveText } from '@/components/ui/LiveText';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { describeQuietHours, type QuietTimes } from '@/format/quietHours';
import { useLocalClock } from '@/store/device';
import { savePrefs, usePrefs } from '@/store/prefs';
import { TimePicker } from './TimePicker';

const FIELDS = [
  { field: 'quietStart', label: 'Start' },
  { field: 'quietEnd', label: 'End' },
] as const;

function faultOf({ quietStart, quietEnd }: QuietTimes): string | undefined {
  if (!quietStart || !quietEnd) return 'Choose both a start and an end.';
  return quietStart === quietEnd ? 'The start and the end must be different times.' : undefined;
}

/** Saves only when asked: a half-chosen time could release the alerts that are being held. */
export function QuietHoursDialog({ onClose }: { onClose(): void }): ReactNode {
  const clock = useLocalClock();
  const { quietStart, quietEnd } = usePrefs();
  const [times, setTimes] = useState({ quietStart, quietEnd });
  const fault = faultOf(times);

  function save(): void {
    savePrefs(times);
    onClose();
  }

  return (
    <Dialog title="Quiet hours" onClose={onClose}>
      <View style={styles.fields}>
        {FIELDS.map(({ field, label }) => (
          <View key={field} style={styles.field}>
            <Text weight={500} align="center">
              {label}
            </Text>
            <TimePicker
              label={label}
              time={times[field]}
              onChange={(time) => setTimes((others) => ({ ...others, [field]: time }))}
            />
          </View>
        ))}
      </View>
      <LiveText size={16} tone={fault ? 'red' : 'ink'} align="center">
        {fault ?? describeQuietHours(times, clock)}
      </LiveText>
      <Button label="Cancel" variant="secondary" onPress={onClose} />
      <Button label="Save" disabled={fault !== undefined} onPress={save} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gutter },
  field: { flexGrow: 1, flexBasis: 116, gap: 4 },
});
