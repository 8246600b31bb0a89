import { router } from 'expo-router';
import type { AlertLink } from '@/services/PushGateway';

export function openAlert(link: AlertLink): void {
  router.navigate(link);
}
