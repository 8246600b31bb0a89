import type { ReactElement } from 'react';
import { DeferredMount } from '@/components/ui/DeferredMount';

/** These routes make up Scores, which must be complete on the frame that hides the splash screen. */
const LAUNCH_ROUTES = ['(tabs)', 'index'];

interface ScreenProps {
  route: { name: string };
  children: ReactElement;
}

/** The `screenLayout` of every stack. Navigation itself always renders synchronously. */
export function layOutScreen({ route, children }: ScreenProps): ReactElement {
  return LAUNCH_ROUTES.includes(route.name) ? children : <DeferredMount>{children}</DeferredMount>;
}
