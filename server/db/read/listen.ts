import attempt from 'lodash/attempt';
import noop from 'lodash/noop';
import { Client } from 'pg';
import { SECOND } from '@league/calendar';
import { CHANGES_CHANNEL, changeSchema, type Change } from '../changes';
import { connectionConfig } from '../open';
import { READ_TIMEOUT } from './snapshot';

export const RETRY_DELAY = SECOND / 4;
const HEARTBEAT = 5 * SECOND;

export interface ChangeHandlers {
  onChange(change: Change): void;
  /** Notifications were missed or unreadable, so anything may have changed. */
  onGap(): void;
}

export interface ChangeListener {
  isListening(): boolean;
  close(): Promise<void>;
}

/** Hears the importer's notifications on a connection of its own, which it replaces when lost. */
export async function listenForChanges(
  address: string,
  { onChange, onGap }: ChangeHandlers,
): Promise<ChangeListener> {
  let listening: Client | null = null;
  let timer: NodeJS.Timeout | number | undefined;
  let closed = false;

  function hear(payload = ''): void {
    const { data } = changeSchema.safeParse(attempt(JSON.parse, payload));
    if (data) onChange(data);
    else onGap();
  }

  async function listen(): Promise<void> {
    const client = new Client({ ...connectionConfig(address), query_timeout: READ_TIMEOUT });
    client.on('error', noop).on('notification', ({ payload }) => hear(payload));
    try {
      await client.connect();
      await client.query(`listen ${CHANGES_CHANNEL}`);
    } catch (error) {
      void client.end();
      throw error;
    }
    if (closed) return client.end();

    listening = client.once('end', onLost);
    // A connection that only listens cannot tell a quiet night from a dead network.
    timer = setInterval(() => client.query('select 1').catch(() => client.end()), HEARTBEAT);
  }

  function onLost(): void {
    listening = null;
    clearInterval(timer);
    if (!closed) console.warn('Lost PostgreSQL. Serving cached replies until it is back.');
    retrySoon();
  }

  function onBack(): void {
    if (closed) return;
    console.warn('PostgreSQL is back.');
    onGap();
  }

  function retrySoon(): void {
    if (!closed) timer = setTimeout(() => listen().then(onBack, retrySoon), RETRY_DELAY);
  }

  await listen();
  return {
    isListening: () => listening !== null,
    async close() {
      closed = true;
      clearTimeout(timer);
      await listening?.end();
    },
  };
}
