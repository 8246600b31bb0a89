import { RADIUS, SIZE } from '@/constants/theme';

export interface TimePickerProps {
  label: string;
  /** `HH:mm`. A browser's field is empty while part of it is. */
  time: string;
  onChange(time: string): void;
}

export const TIME_FIELD = {
  minHeight: SIZE.target,
  padding: 8,
  borderWidth: 1,
  borderStyle: 'solid',
  borderRadius: RADIUS.card,
} as const;
