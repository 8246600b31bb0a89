import memoize from 'lodash/memoize';
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { FONT_FAMILIES, type ColourRole, type FontWeight } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface Props extends TextProps {
  size?: number;
  weight?: FontWeight;
  tone?: ColourRole;
  align?: TextStyle['textAlign'];
}

// Memoized, because a box score has hundreds of cells and only a few distinct styles.
const getTextStyle = memoize(
  (size: number, weight: FontWeight, color: string, textAlign: Props['align']): TextStyle =>
    StyleSheet.create({
      text: {
        fontFamily: FONT_FAMILIES[weight],
        fontSize: size,
        lineHeight: Math.round(size * 1.35),
        color,
        textAlign,
      },
    }).text,
  (...parameters) => parameters.join(),
);

export function Text({
  size = 14,
  weight = 400,
  tone = 'ink',
  align,
  style,
  ...rest
}: Props): ReactNode {
  const textStyle = getTextStyle(size, weight, useTheme().colours[tone], align);
  return <NativeText maxFontSizeMultiplier={2} {...rest} style={[textStyle, style]} />;
}
