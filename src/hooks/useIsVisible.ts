import { useIsFocused } from 'expo-router';
import { useDevice } from '@/store/device';

/** Whether the fan can see this screen. */
export function useIsVisible(): boolean {
  const foreground = useDevice((device) => device.foreground);
  return useIsFocused() && foreground;
}
