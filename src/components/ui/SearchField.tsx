import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { FONT_FAMILIES, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  value: string;
  onChange(text: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: Props): ReactNode {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.idle}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={60}
        style={styles.input}
      />
      <View style={styles.glass}>
        <Icon name="search-outline" size={18} tone="idle" />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton icon="close" label="Clear search" tone="idle" onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  field: { justifyContent: 'center' },
  input: {
    minHeight: SIZE.target,
    paddingVertical: 8,
    paddingLeft: 38,
    paddingRight: SIZE.target,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: RADIUS.card,
    fontFamily: FONT_FAMILIES[300],
    fontSize: 16,
    color: colours.ink,
  },
  glass: { position: 'absolute', left: SPACE.gutter, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
