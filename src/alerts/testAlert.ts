import type { Services } from '@/services/services';
import { askPermission } from './askPermission';
import { queueBanners } from './banners';
import { usePermission } from './permission';

const CONTENT = {
  title: 'Test alert',
  body: 'Alerts for your teams will look like this.',
  link: '/alerts',
} as const;

export type TestAlertResult = 'sent' | 'blocked' | 'failed';

/** The fan asked for this one and is waiting for it, so quiet hours do not hold it. */
export async function sendTestAlert(services: Services): Promise<TestAlertResult> {
  const { push } = services;
  if (usePermission.getState().status === 'undetermined') await askPermission(services);
  if (push && usePermission.getState().status !== 'granted') return 'blocked';

  const at = Date.now();
  const id = `test:${at}`;
  try {
    await push?.schedule({ id, type: 'end', sound: true, ...CONTENT }, at);
  } catch {
    return 'failed';
  }
  queueBanners([{ id, type: 'end', at, event: { kind: 'text', ...CONTENT } }]);
  return 'sent';
}
