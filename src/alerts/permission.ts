import { create } from 'zustand';
import type { Permission } from '@/services/PushGateway';

/** What the gateway last said. Undefined until it has been asked, and with no gateway. */
export const usePermission = create<{ status?: Permission }>(() => ({}));
