import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { DURATION } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { lightTap } from '@/services/haptics';
import { SettingsRow } from './SettingsRow';

interface Props {
  label: string;
  caption?: string;
  on: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the switch, so the track is only a picture of its state. */
export function ToggleRow({ label, caption, on, onChange }: Props): ReactNode {
  const styles = useStyles();
  const slide = {
    transform: [{ translateX: on ? 20 : 0 }],
    transitionProperty: 'transform',
    transitionDuration: useReducedMotion() ? 0 : DURATION.underline,
  } as const;

  function toggle(): void {
    lightTap();
    onChange(!on);
  }

  return (
    <SettingsRow
      role="switch"
      aria-label={label}
      accessibilityHint={caption}
      aria-checked={on}
      label={label}
      caption={caption}
      onPress={toggle}
      trailing={
        <View style={[styles.track, on && styles.on]}>
          <Animated.View style={[styles.thumb, slide]} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles(({ colours }) => ({
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: colours.outline },
  on: { backgroundColor: colours.green },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colours.onColour },
}));
