import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '@/constants/theme';

/** The `bottom` of a view that floats above the tab bar. */
export function useOffsetAboveTabBar(): number {
  return SIZE.tabBar + Math.max(useSafeAreaInsets().bottom, SPACE.gutter);
}
