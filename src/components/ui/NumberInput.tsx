import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { FONT_FAMILIES, RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

export function NumberInput({
  isInvalid,
  ...rest
}: TextInputProps & { isInvalid: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <TextInput
      enterKeyHint="done"
      maxFontSizeMultiplier={2}
      {...rest}
      style={[styles.input, isInvalid && styles.invalid]}
    />
  );
}

const useStyles = themedStyles(({ colours }) => ({
  input: {
    padding: SPACE.gutter,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: RADIUS.card,
    fontFamily: FONT_FAMILIES[500],
    fontSize: 20,
    color: colours.ink,
  },
  invalid: { borderColor: colours.red },
}));
