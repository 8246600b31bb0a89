import type { Alert, AlertLink, Permission, PushGateway } from '@/services/PushGateway';

export interface RecordedAlert extends Alert {
  at: number;
}

/** Keeps alerts in memory, and counts one as delivered once its clock has reached the instant. */
export class RecordingGateway implements PushGateway {
  /** What the fan answers to the prompt. */
  answer: Permission = 'granted';
  token: string | null = null;
  /** While true, `schedule` rejects. */
  isRejecting = false;

  private currentPermission: Permission = 'granted';
  private readonly waiting = new Map<string, RecordedAlert>();
  private readonly arrived: RecordedAlert[] = [];
  private readonly listeners = new Set<(link: AlertLink) => void>();
  private launchLink?: AlertLink;

  constructor(private readonly clock = () => Date.now()) {}

  /** Unless it is granted, due alerts are discarded, as a phone discards them. */
  get permission() {
    return this.currentPermission;
  }

  set permission(permission) {
    this.deliverDue();
    this.currentPermission = permission;
  }

  get pending() {
    this.deliverDue();
    return [...this.waiting.values()].sort((a, b) => a.at - b.at);
  }

  get delivered() {
    this.deliverDue();
    return [...this.arrived];
  }

  /** With no app listening, the tap is the one that launches it. */
  tap({ link }: Pick<Alert, 'link'>) {
    if (this.listeners.size === 0) this.launchLink = link;
    this.listeners.forEach((listener) => listener(link));
  }

  async permissionStatus() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = this.answer;
    return this.permission;
  }

  async getToken() {
    return this.token;
  }

  async schedule(alert: Alert, at: number) {
    if (this.isRejecting) throw new Error('schedule failed: isRejecting is true.');
    this.deliverDue();
    this.waiting.set(alert.id, { ...alert, at: Math.max(at, this.clock()) });
    this.deliverDue();
  }

  async cancel(id: string) {
    this.deliverDue();
    this.waiting.delete(id);
  }

  async pendingIds() {
    return this.pending.map(({ id }) => id);
  }

  onTap(listener: (link: AlertLink) => void) {
    this.listeners.add(listener);
    if (this.launchLink) listener(this.launchLink);
    this.launchLink = undefined;
    return () => void this.listeners.delete(listener);
  }

  private deliverDue() {
    const now = this.clock();
    const due = [...this.waiting.values()].filter(({ at }) => at <= now);
    due.forEach(({ id }) => this.waiting.delete(id));
    if (this.permission === 'granted') this.arrived.push(...due.sort((a, b) => a.at - b.at));
  }
}
