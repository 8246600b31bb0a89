import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useDevice } from '@/store/device';
import { getEntry, useReplies, type Resource } from '@/store/replies';
import { useResource, type Fetched } from '../useResource';

/** `useResource` for a tab's root screen. `uncover` lifts the mask until the fan leaves the tab or the app. */
export function useUncoverable<T, R>(resource: Resource<T, R>): Fetched<T> & { uncover(): void } {
  const navigation = useNavigation();
  const fetched = useResource(resource);
  const [isUncovered, setIsUncovered] = useState(false);
  const unmaskedData = useReplies((state) => getEntry(resource, state).data);

  const isForeground = useDevice(({ foreground }) => foreground);
  if (isUncovered && !isForeground) setIsUncovered(false);
  useEffect(
    () => navigation.getParent()?.addListener('blur', () => setIsUncovered(false)),
    [navigation],
  );

  const data = isUncovered ? unmaskedData : fetched.data;
  return { ...fetched, data, uncover: () => setIsUncovered(true) };
}
