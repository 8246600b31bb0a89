import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatWallTime } from '@/format/time';
import { useTheme } from '@/hooks/useTheme';
import { useLocalClock } from '@/store/device';
import { TIME_FIELD, type TimePickerProps } from './timeField';

export function TimePicker({ label, time, onChange }: TimePickerProps): ReactNode {
  const { scheme, colours } = useTheme();
  const clock = useLocalClock();
  // The pickers deal in instants, and in UTC every time of day has exactly one.
  const picker = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${time}:00Z`),
    onValueChange: (_: unknown, picked: Date) => onChange(picked.toISOString().slice(11, 16)),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accessibilityLabel={label}
        themeVariant={scheme}
        accentColor={colours.orange}
        style={{ alignSelf: 'center' }}
      />
    );
  }

  const shown = formatWallTime(time, clock);
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={shown}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: clock.uses24Hours })}
      style={[TIME_FIELD, { borderColor: colours.outline }]}
    >
      <Text size={18} align="center">
        {shown}
      </Text>
    </Touchable>
  );
}
