import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SIZE, THEMES } from '@/constants/theme';
import { ThemeContext } from '@/hooks/useTheme';

/** Themes everything inside it, and keeps it to a phone-width column on a wide screen. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const dark = useColorScheme() === 'dark';
  const theme = dark ? THEMES.dark : THEMES.light;
  const navigation = dark ? DarkTheme : DefaultTheme;
  const background = theme.colours.page;

  return (
    <ThemeContext value={theme}>
      <ThemeProvider value={{ ...navigation, colors: { ...navigation.colors, background } }}>
        <StatusBar style="auto" />
        <GestureHandlerRootView style={[styles.window, { backgroundColor: background }]}>
          <View role="main" style={styles.column}>
            <KeyboardProvider>{children}</KeyboardProvider>
          </View>
        </GestureHandlerRootView>
      </ThemeProvider>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: SIZE.column, overflow: 'hidden' },
});
