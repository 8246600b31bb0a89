import { RefreshControl, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/theme';
import { usePending } from '@/hooks/usePending';
import { useTheme } from '@/hooks/useTheme';

export interface ScrollOptions {
  gutter?: number;
  /** Between children. */
  gap?: number;
  /** Turns on pull to refresh. */
  onRefresh?(): Promise<unknown>;
}

type ScrollProps = Pick<ScrollViewProps, 'refreshControl' | 'keyboardShouldPersistTaps'> & {
  contentContainerStyle: ViewStyle;
};

/** The props that `List` and `ScreenScrollView` share. Screens use those components. */
export function useScrollProps({
  gutter = SPACE.gutter,
  gap,
  onRefresh,
}: ScrollOptions = {}): ScrollProps {
  const { colours } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [refreshing, refresh] = usePending(() => onRefresh?.());
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      gap,
      paddingTop: SPACE.gutter,
      paddingHorizontal: gutter,
      paddingBottom: SPACE.listBottom + bottom,
    },
    refreshControl: onRefresh && (
      <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colours.ink} />
    ),
  };
}
