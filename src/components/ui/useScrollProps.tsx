import { RefreshControl, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/theme';
import { usePending } from '@/hooks/usePending';
import { useTheme } from '@/hooks/useTheme';

interface Options {
  gutter?: number;
  /** Between children. FlashList ignores it. */
  gap?: number;
  /** Turns on pull to refresh. */
  onRefresh?(): Promise<unknown>;
}

type ScrollProps = Pick<
  ScrollViewProps,
  'refreshControl' | 'keyboardShouldPersistTaps' | 'automaticallyAdjustKeyboardInsets'
> & { contentContainerStyle: ViewStyle };

/** Props for a screen's list or scroll view, which keep it clear of the tab bar and keyboard. */
export function useScrollProps({
  gutter = SPACE.gutter,
  gap,
  onRefresh,
}: Options = {}): ScrollProps {
  const { colours } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [refreshing, refresh] = usePending(() => onRefresh?.());
  return {
    keyboardShouldPersistTaps: 'handled',
    automaticallyAdjustKeyboardInsets: true,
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
