import type { ReactNode } from 'react';
import { FONT_FAMILIES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { TIME_FIELD, type TimePickerProps } from './timeField';

export function TimePicker({ label, time, onChange }: TimePickerProps): ReactNode {
  const { scheme, colours } = useTheme();
  return (
    <input
      type="time"
      required
      aria-label={label}
      value={time}
      onChange={({ target }) => onChange(target.value)}
      style={{
        ...TIME_FIELD,
        boxSizing: 'border-box',
        width: '100%',
        borderColor: colours.outline,
        backgroundColor: colours.page,
        color: colours.ink,
        colorScheme: scheme,
        fontFamily: FONT_FAMILIES[400],
        fontSize: 16,
      }}
    />
  );
}
