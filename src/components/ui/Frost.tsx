import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

/** The backing of a floating surface. It fills its parent, which clips it. */
export function Frost(): ReactNode {
  const { scheme, colours } = useTheme();
  // Android blurs only a named view, so there the surface is solid.
  if (Platform.OS === 'android') {
    return <View style={[styles.fill, { backgroundColor: colours.page }]} />;
  }
  return (
    <BlurView intensity={100} tint={scheme} style={styles.fill}>
      <View style={[styles.fill, { backgroundColor: colours.frost }]} />
    </BlurView>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
