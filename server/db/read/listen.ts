import { setTimeout as sleep } from 'node:timers/promises';
import attempt from 'lodash/attempt';
import noop from 'lodash/noop';
import type { Logger } from 'pino';
import { SECOND } from '@league/calendar';
import { changeSchema, type Change } from '../changes';
import type { Database } from '../schema';
import { openListenConnection } from './listenConnection';

export const RETRY_DELAY_MS = SECOND / 4;
const HEARTBEAT_MS = 5 * SECOND;

export const NOT_RECEIVING_MESSAGE =
  "The server is not receiving the database's notifications: PostgreSQL is unreachable, or behind a transaction pooler.";

export interface ChangeListenerOptions {
  databaseUrl: string;
  db: Database;
  logger: Logger;
  onChange(change: Change): void;
  /** Notifications were missed or unreadable, so anything may have changed. */
  onGap(): void;
  /** Called on every heartbeat for as long as notifications are not received. */
  onHeartbeatFailed(): void;
}

export interface ChangeListener {
  /** Whether the latest heartbeat's own NOTIFY was received. */
  isReceiving(): boolean;
  close(): Promise<void>;
}

/** Listens for the importer's notifications, and reconnects whenever a heartbeat fails. */
export async function listenForChanges(options: ChangeListenerOptions): Promise<ChangeListener> {
  const { databaseUrl, db, logger, onChange, onGap, onHeartbeatFailed } = options;
  let connection = await openListenConnection(databaseUrl, handlePayload);
  let isReceiving = true;
  let isClosed = false;

  function handlePayload(payload: string): void {
    const { data } = changeSchema.safeParse(attempt(JSON.parse, payload));
    if (data) onChange(data);
    else onGap();
  }

  function handleHeartbeatFailure(): void {
    void connection.close();
    if (isClosed) return;
    if (isReceiving) logger.warn(NOT_RECEIVING_MESSAGE);
    isReceiving = false;
    onHeartbeatFailed();
  }

  async function reconnect(): Promise<void> {
    connection = await openListenConnection(databaseUrl, handlePayload);
    await connection.sendProbe(db);
    isReceiving = true;
    logger.info("The server is receiving the database's notifications again.");
    onGap();
  }

  function sendHeartbeat(): Promise<void> {
    return (isReceiving ? connection.sendProbe(db) : reconnect()).catch(handleHeartbeatFailure);
  }

  function waitForNextHeartbeat(): Promise<void> {
    if (!isReceiving) return sleep(RETRY_DELAY_MS);
    return sleep(HEARTBEAT_MS, undefined, { signal: connection.closeSignal }).catch(noop);
  }

  async function sendHeartbeatsUntilClosed(): Promise<void> {
    while (!isClosed) {
      await waitForNextHeartbeat();
      if (!isClosed) await sendHeartbeat();
    }
    // A reconnect may have been in progress when `close` was called.
    await connection.close();
  }

  await sendHeartbeat();
  void sendHeartbeatsUntilClosed();
  return {
    isReceiving: () => isReceiving,
    close() {
      isClosed = true;
      return connection.close();
    },
  };
}
