import { useEffect, useState } from 'react';
import { useDevice } from '@/store/device';

/** How many times the app has returned from the background since the component mounted. */
export function useResumeCount(): number {
  const [resumeCount, setResumeCount] = useState(0);
  useEffect(
    () =>
      useDevice.subscribe((device, previous) => {
        if (device.foreground && !previous.foreground) setResumeCount((count) => count + 1);
      }),
    [],
  );
  return resumeCount;
}
