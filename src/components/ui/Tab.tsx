import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { Touchable, type TouchableProps } from './Touchable';

// iOS has no trait for `tab` or `tablist`. VoiceOver reads the buttons of a `tabbar` as tabs.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

/** Not collapsable, because a role alone does not keep a view from being flattened. */
export function TabList(props: ViewProps): ReactNode {
  return <View collapsable={false} {...TAB_LIST_PROPS} {...props} />;
}

export function Tab({ selected, ...rest }: TouchableProps & { selected: boolean }): ReactNode {
  return <Touchable repeatable role={TAB_ROLE} aria-selected={selected} {...rest} />;
}
