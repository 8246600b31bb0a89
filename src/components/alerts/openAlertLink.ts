import { router } from 'expo-router';
import { useBanners } from '@/alerts/banners';
import type { AlertLink } from '@/services/PushGateway';

export function openAlertLink(link: AlertLink): void {
  // iOS would present a screen that is pushed over the modal paywall as a second sheet.
  if (useBanners.getState().pathname === '/paywall') router.replace(link);
  else router.navigate(link);
}
