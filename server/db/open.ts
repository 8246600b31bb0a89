import { Socket } from 'node:net';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import noop from 'lodash/noop';
import { Pool, TypeOverrides, types, type ClientConfig } from 'pg';
import { MINUTE } from '@league/calendar';
import { getErrorMessage } from '../commandErrors';
import { migrate } from './migrate';
import type { Database } from './schema';

const HOW_TO_SET = 'set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE';

export function createClientConfig(address: string): ClientConfig {
  return {
    connectionString: address,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
}

/** Reads columns as the data model spells them. */
function createTypeOverrides(): TypeOverrides {
  const { DATE, INT8, TIMESTAMPTZ } = types.builtins;
  const readInstant: (text: string) => Date = types.getTypeParser(TIMESTAMPTZ);
  const overrides = new TypeOverrides();
  overrides.setTypeParser(DATE, String);
  overrides.setTypeParser(INT8, Number);
  overrides.setTypeParser(TIMESTAMPTZ, (text) => readInstant(text).toISOString());
  return overrides;
}

/** Destroyed after an idle minute, or a query on a half-open connection would never settle. */
function createSocketWithTimeout(): Socket {
  const socket = new Socket();
  return socket.setTimeout(MINUTE, () => socket.destroy());
}

async function connect(address: string): Promise<Pool> {
  const pool = new Pool({
    ...createClientConfig(address),
    types: createTypeOverrides(),
    stream: createSocketWithTimeout,
  });
  // A dropped connection fails its query and is replaced. An unhandled `error` ends the process.
  pool.on('error', noop).on('connect', (client) => client.on('error', noop));
  try {
    (await pool.connect()).release();
    return pool;
  } catch (cause) {
    const reason = getErrorMessage(cause);
    throw new Error(`Cannot reach PostgreSQL (${reason}): start it and ${HOW_TO_SET}.`, {
      cause,
    });
  }
}

/** Connects and applies pending migrations. Close it with `destroy()`. */
export async function openDatabase(address: string | undefined): Promise<Database> {
  if (!address || !/^postgres(ql)?:\/\//.test(address)) {
    throw new Error(`Rimlight needs the address of a PostgreSQL database: ${HOW_TO_SET}.`);
  }
  const db: Database = new Kysely({
    dialect: new PostgresDialect({ pool: await connect(address) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
