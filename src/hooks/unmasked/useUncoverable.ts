import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useDevice } from '@/store/device';
import { getEntry, useReplies, type Resource } from '@/store/replies';
import { useResource, type Fetched } from '../useResource';

/**
 * The part of `resource` that `select` returns. `uncover` lifts its mask until the fan leaves the
 * tab or the app, or closes the screen.
 */
export function useUncoverable<T, R, Selected>(
  resource: Resource<T, R>,
  select: (data: T) => Selected,
): Fetched<Selected> & { uncover(): void } {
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
  const selected = data === undefined ? undefined : select(data);
  return { ...fetched, data: selected, uncover: () => setIsUncovered(true) };
}
