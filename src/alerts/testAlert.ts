import type { Services } from '@/services/services';
import { askPermission } from './askPermission';
import { usePermission } from './permission';
import { reconcilerOf } from './reconciler';

/** The fan asked for this one and is waiting for it, so quiet hours do not hold it. */
export async function sendTestAlert(services: Services): Promise<void> {
  if (usePermission.getState().status === 'undetermined') await askPermission(services);
  const at = Date.now();
  await reconcilerOf(services).post({
    id: `test:${at}`,
    type: 'end',
    title: 'Test alert',
    body: 'Alerts for your teams will look like this.',
    link: '/alerts',
    sound: true,
    at,
  });
}
