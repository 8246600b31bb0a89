import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Frost } from '@/components/ui/Frost';
import { Icon } from '@/components/ui/Icon';
import { Tab, TabList } from '@/components/ui/Tab';
import { Text } from '@/components/ui/Text';
import { SIZE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

export const TABS = [
  { name: '(scores)', label: 'Scores', icon: 'basketball' },
  { name: '(teams)', label: 'Teams', icon: 'shirt' },
  { name: '(standings)', label: 'Standings', icon: 'podium' },
  { name: '(updates)', label: 'Updates', icon: 'newspaper' },
  { name: '(tracker)', label: 'Tracker', icon: 'speedometer' },
] as const;

type TabRoute = BottomTabBarProps['state']['routes'][number];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();

  // On `tabPress`, the focused tab pops its stack or, at the root, scrolls to the top.
  function pressTab(route: TabRoute, focused: boolean): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!focused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View style={styles.bar}>
      <Frost />
      <TabList style={[styles.row, { paddingBottom: Math.max(insets.bottom, 10) }]}>
        {TABS.map(({ name, label, icon }) => {
          const route = state.routes.find((candidate) => candidate.name === name);
          if (!route) return null;
          const active = route === state.routes[state.index];
          const tone = active ? 'ink' : 'idle';
          return (
            <Tab
              key={name}
              selected={active}
              onPress={() => pressTab(route, active)}
              style={styles.tab}
            >
              <Icon name={active ? icon : `${icon}-outline`} tone={tone} />
              <Text size={12} tone={tone} maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </Tab>
          );
        })}
      </TabList>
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
