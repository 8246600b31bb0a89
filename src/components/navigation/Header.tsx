import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
}

/** It has no fill, so a screen can draw team colours behind it. */
export function Header({ title, left, right }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: top }]}>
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

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', height: SIZE.header, paddingHorizontal: 6 },
  side: { flex: 1, flexDirection: 'row', minWidth: SIZE.target },
  right: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
