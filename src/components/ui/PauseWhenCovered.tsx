import { useIsFocused } from 'expo-router';
import { Activity, useDeferredValue, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

/**
 * For a FlashList. A browser gives no size to a screen that another one covers, so the list would
 * find that every row fits, draw them all and lose the fan's place.
 */
export function PauseWhenCovered({ children }: { children: ReactNode }): ReactNode {
  const covered = !useIsFocused() && Platform.OS === 'web';

  // A paused list cannot take new data, so it gets that a render after it has woken.
  const asleep = useDeferredValue(covered) || covered;
  const [shown, show] = useState(children);
  if (!asleep && shown !== children) show(children);

  return <Activity mode={covered ? 'hidden' : 'visible'}>{shown}</Activity>;
}
