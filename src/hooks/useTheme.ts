import memoize from 'lodash/memoize';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { THEMES, type Theme } from '@/constants/theme';

// One subscription to the system's scheme at the root, not one for each piece of text.
export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Turns a style factory into a hook. Each theme's sheet is built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  factory: (theme: Theme) => T,
): () => T {
  const sheetFor = memoize((theme: Theme) => StyleSheet.create(factory(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
