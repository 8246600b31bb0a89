import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useBanners } from '@/alerts/banners';
import { requestWakeUps } from '@/alerts/catchUpTask';
import { watchAlerts } from '@/alerts/watchAlerts';
import { useServices } from '@/services/services';
import { AlertBanner } from './AlertBanner';
import { openAlertLink } from './openAlertLink';

/** Keeps alerts coming on every screen, shows those that fall due, and follows taps on them. */
export function AlertHost(): ReactNode {
  const services = useServices();
  const { push } = services;
  const pathname = usePathname();

  useEffect(() => watchAlerts(services), [services]);
  useEffect(() => useBanners.setState({ pathname }), [pathname]);

  useEffect(() => {
    if (!push) return;
    // Without wake-ups, what was scheduled ahead still arrives.
    requestWakeUps().catch(() => {});
    return push.onTap(openAlertLink);
  }, [push]);

  return <AlertBanner />;
}
