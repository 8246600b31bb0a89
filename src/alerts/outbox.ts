import type { Alert, PushGateway } from '@/services/PushGateway';
import type { LedgerEntry } from '@/store/ledger';

/** Remembers what the gateway has been given, so that it is called only for what changed. */
export class Outbox {
  /**
   * What each id was scheduled as in this run. Those of an earlier run are null, and so are
   * scheduled again: after a force-stop Android still lists alarms that it has thrown away.
   */
  private given = new Map<string, string | null>();

  constructor(private readonly gateway: PushGateway | undefined) {}

  /** Asks the gateway which alerts it still has. */
  async survey(): Promise<string[]> {
    const ids = (await this.gateway?.pendingIds()) ?? [];
    this.given = new Map(ids.map((id) => [id, this.given.get(id) ?? null]));
    return ids;
  }

  async cancel(isUnwanted: (id: string) => boolean): Promise<void> {
    await Promise.all(
      [...this.given.keys()].filter(isUnwanted).map(async (id) => {
        await this.gateway?.cancel(id);
        this.given.delete(id);
      }),
    );
  }

  /** One that the gateway refuses does not hold up the rest, and is tried again next time. */
  async schedule(entries: readonly LedgerEntry[]): Promise<void> {
    await Promise.allSettled(
      entries.map(async ({ id, type, title, body, link, sound, at }) => {
        const alert: Alert = { id, type, title, body, link, sound };
        const version = [at, sound, title, body].join();
        if (this.given.get(id) === version) return;
        await this.gateway?.schedule(alert, at);
        this.given.set(id, version);
      }),
    );
  }
}
