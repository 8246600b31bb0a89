import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Frost } from '@/components/ui/Frost';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

export const TABS = [
  { name: '(scores)', label: 'Scores', icon: 'basketball' },
  { name: '(teams)', label: 'Teams', icon: 'shirt' },
  { name: '(standings)', label: 'Standings', icon: 'podium' },
  { name: '(updates)', label: 'Updates', icon: 'newspaper' },
  { name: '(tracker)', label: 'Tracker', icon: 'speedometer' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const current = state.routes[state.index];

  function open(name: string): void {
    // The tab's own stack answers this event by going back to its first screen.
    if (name === current?.name) {
      navigation.emit({ type: 'tabPress', target: current.key, canPreventDefault: true });
    } else {
      navigation.navigate(name);
    }
  }

  return (
    <View style={styles.bar}>
      <Frost />
      <View role="tablist" style={[styles.row, { paddingBottom: Math.max(insets.bottom, 10) }]}>
        {TABS.map(({ name, label, icon }) => {
          const active = name === current?.name;
          const tone = active ? 'ink' : 'idle';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={active}
              onPress={() => open(name)}
              style={styles.tab}
            >
              <Icon name={active ? icon : `${icon}-outline`} tone={tone} />
              <Text size={12} tone={tone} maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    boxShadow: `0 5px 12px ${colours.shadow}`,
  },
  row: { flexDirection: 'row', minHeight: SIZE.tabBar, paddingTop: 6 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 4 },
}));
