import type { Services } from '@/services/services';

export function defineCatchUpTask(_services: Services): void {}
