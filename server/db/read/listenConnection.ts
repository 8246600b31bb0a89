import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { sql } from 'kysely';
import noop from 'lodash/noop';
import { Client } from 'pg';
import { CHANGES_CHANNEL } from '../changes';
import { createClientConfig } from '../open';
import type { Database } from '../schema';
import { withReadTimeout } from './snapshot';

const PROBE_CHANNEL = 'rimlight_probe';

export interface ListenConnection {
  /** Aborted when the connection is lost or closed. */
  closeSignal: AbortSignal;
  /**
   * Sends a NOTIFY through `db`, and rejects unless this connection receives it in time. One sent
   * on this connection would prove nothing: a transaction pooler can return it with the result.
   */
  sendProbe(db: Database): Promise<void>;
  close(): Promise<void>;
}

/** Opens a dedicated connection that passes each payload on `CHANGES_CHANNEL` to `onPayload`. */
export async function openListenConnection(
  databaseUrl: string,
  onPayload: (payload: string) => void,
): Promise<ListenConnection> {
  const client = new Client(createClientConfig(databaseUrl));
  const probeEvents = new EventEmitter();
  const closeController = new AbortController();

  async function sendProbe(db: Database): Promise<void> {
    const token = randomUUID();
    const received = once(probeEvents, `probe:${token}`, { signal: closeController.signal });
    const sent = sql`select pg_notify(${PROBE_CHANNEL}, ${token})`.execute(db);
    await withReadTimeout(Promise.all([received, sent]));
  }

  async function close(): Promise<void> {
    closeController.abort();
    // `end` never resolves on a half-open connection.
    await withReadTimeout(client.end()).catch(() => client.connection.stream.destroy());
  }

  client.on('error', noop).once('end', () => closeController.abort());
  client.on('notification', ({ channel, payload = '' }) => {
    if (channel === PROBE_CHANNEL) probeEvents.emit(`probe:${payload}`);
    else onPayload(payload);
  });

  try {
    await client.connect();
    await withReadTimeout(client.query(`listen ${CHANGES_CHANNEL}; listen ${PROBE_CHANNEL}`));
  } catch (error) {
    void close();
    throw error;
  }
  return { closeSignal: closeController.signal, sendProbe, close };
}
