import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { ColourRole } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: ColourRole;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 24, tone = 'ink' }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colours[tone]} />;
}
