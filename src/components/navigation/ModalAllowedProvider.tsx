import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { ModalAllowedContext } from '@/components/ui/ModalAllowedContext';

/** Longer than iOS's animation. A popped route unmounts at once, so it gets no `transitionEnd`. */
export const MODAL_DISMISSAL_MS = 700;

/**
 * Delays dialogs and sheets until the paywall has been dismissed. iOS refuses to present a `Modal`
 * from beneath a modal route, and React Native does not retry.
 */
export function ModalAllowedProvider({ children }: { children: ReactNode }): ReactNode {
  const modalRouteOpen = usePathname() === '/paywall' && Platform.OS === 'ios';
  const [allowed, setAllowed] = useState(true);
  if (modalRouteOpen && allowed) setAllowed(false);

  useEffect(() => {
    if (modalRouteOpen || allowed) return;
    const timer = setTimeout(() => setAllowed(true), MODAL_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [modalRouteOpen, allowed]);

  return <ModalAllowedContext value={allowed}>{children}</ModalAllowedContext>;
}
