import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { lightTap } from '@/services/haptics';
import type { IconName } from './Icon';
import { SettingsRow } from './SettingsRow';
import { getSwitchProps } from './switchProps';

interface Props {
  label: string;
  caption?: string;
  icon?: IconName;
  on: boolean;
  disabled?: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the control, so the `Switch` is hidden from touches and screen readers. */
export function ToggleRow({ label, caption, icon, on, disabled, onChange }: Props): ReactNode {
  const { colours } = useTheme();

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
      icon={icon}
      disabled={disabled}
      onPress={toggle}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={on}
            disabled={disabled}
            onValueChange={toggle}
            trackColor={{ false: colours.outline, true: colours.green }}
            ios_backgroundColor={colours.outline}
            {...getSwitchProps(colours.onColour)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
