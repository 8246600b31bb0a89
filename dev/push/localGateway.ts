import type { PushGateway } from '@/services/PushGateway';

export function localGateway(): PushGateway | undefined {
  return undefined;
}
