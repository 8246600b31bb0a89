import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SIZE, type ColourRole } from '@/constants/theme';

/** Goes back or, on a screen opened by a link, to Scores. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton({ tone }: { tone?: ColourRole }): ReactNode {
  return <IconButton icon="arrow-back" label="Back" tone={tone} onPress={goBack} />;
}

export function SettingsButton(): ReactNode {
  return (
    <IconButton
      icon="settings-outline"
      label="Settings"
      onPress={() => router.navigate('/settings')}
    />
  );
}

interface Props {
  title?: string;
  left?: ReactNode;
  right?: ReactNode;
  /** For `presentation: 'modal'`, which iOS shows as a sheet below the status bar. */
  modal?: boolean;
}

/**
 * Rendered by a stack's `header` option. The buttons are props because the native stack would also
 * mount `headerLeft` and `headerRight` in its hidden bar. It has no fill, so that team colours can
 * be drawn behind it.
 */
export function Header({ title, left, right, modal }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  const marginTop = modal && Platform.OS === 'ios' ? 0 : top;
  return (
    <View testID="header" style={[styles.header, { marginTop }]}>
      <View style={styles.side}>{left}</View>
      {title && (
        <Text
          role="heading"
          size={20}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.right]}>{right}</View>
    </View>
  );
}

/** The plain header of a pushed screen. */
export function BackHeader({ title }: { title?: string }): ReactNode {
  return <Header title={title} left={<BackButton />} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', height: SIZE.header, paddingHorizontal: 6 },
  side: { flex: 1, flexDirection: 'row', minWidth: SIZE.target },
  right: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
