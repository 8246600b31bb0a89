/** The types that a fan can choose for each followed team. */
export const TEAM_ALERT_TYPES = ['start', 'end', 'close', 'injury', 'milestone'] as const;
export const ALERT_TYPES = [...TEAM_ALERT_TYPES, 'target'] as const;

export type TeamAlertType = (typeof TEAM_ALERT_TYPES)[number];
export type AlertType = (typeof ALERT_TYPES)[number];

/** The screen that a tap opens. */
export type AlertLink = `/game/${number}` | `/update/${string}` | '/alerts';

export interface Alert {
  id: string;
  type: AlertType;
  title: string;
  body: string;
  link: AlertLink;
  sound: boolean;
}

export type Permission = 'granted' | 'denied' | 'undetermined';

/** Delivers alerts. It decides nothing: quiet hours and relevance are settled before it is called. */
export interface PushGateway {
  /** Never prompts. */
  permissionStatus(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  getToken(): Promise<string | null>;
  /**
   * Delivers at an instant (epoch milliseconds), or at once if that has passed.
   * It replaces a pending alert with the same id, and rejects if `alert` will not be delivered.
   */
  schedule(alert: Alert, at: number): Promise<void>;
  cancel(id: string): Promise<void>;
  /** The alerts that are scheduled and not yet delivered, overdue ones included. */
  pendingIds(): Promise<string[]>;
  /** Reports each tap once, the one that launched the app included. Returns the way to stop. */
  onTap(listener: (link: AlertLink) => void): () => void;
  /** Removes a delivered alert from the system's list, where that is possible. */
  dismiss?(id: string): Promise<void>;
  /** Defined only where delivery can be an hour late until the fan allows exact alarms. */
  openExactAlarmSettings?(): Promise<void>;
}
