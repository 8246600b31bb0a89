import type { AlertType } from '@/services/PushGateway';

/** As Settings and Android's notification channels name them. */
export const ALERT_TYPE_NAMES: Record<AlertType, string> = {
  start: 'Game start',
  end: 'Game end',
  close: 'Close game',
  injury: 'Injuries',
  milestone: 'Milestones',
  target: 'Target reached',
};
