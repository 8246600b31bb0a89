import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { FONT_FAMILIES, type ColourRole, type FontWeight } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface Props extends TextProps {
  size?: number;
  weight?: FontWeight;
  tone?: ColourRole;
  align?: TextStyle['textAlign'];
}

export function Text({
  size = 14,
  weight = 400,
  tone = 'ink',
  align,
  style,
  ...rest
}: Props): ReactNode {
  const { colours } = useTheme();
  const type: TextStyle = {
    fontFamily: FONT_FAMILIES[weight],
    fontSize: size,
    lineHeight: Math.round(size * 1.35),
    color: colours[tone],
    textAlign: align,
  };
  return <NativeText maxFontSizeMultiplier={2} {...rest} style={[type, style]} />;
}
