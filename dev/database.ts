import { Client, escapeIdentifier } from 'pg';

const DEV_LOGIN = 'postgres://postgres:postgres@localhost:5432';

/** The only databases that dev, tests and benchmarks may create or drop. */
export type ScratchDatabase = 'rimlight_dev' | `rimlight_test_${string}`;

/** Takes host and login from `DATABASE_URL`, and never its database. */
function addressOf(database: string): string {
  const url = new URL(process.env.DATABASE_URL || DEV_LOGIN);
  url.pathname = `/${database}`;
  return url.href;
}

async function connect(): Promise<Client> {
  try {
    const connectionString = addressOf('postgres');
    const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
    await client.connect();
    return client;
  } catch (cause) {
    throw new Error(
      'Cannot log in to PostgreSQL: start it and set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT for a user who may create databases.',
      { cause },
    );
  }
}

async function administer(statement: string): Promise<void> {
  const client = await connect();
  await client.query(statement).finally(() => client.end());
}

export function dropDatabase(name: ScratchDatabase): Promise<void> {
  return administer(`drop database if exists ${escapeIdentifier(name)} with (force)`);
}

/** Creates the database again, empty or as a copy of `template`, and returns its address. */
export async function recreateDatabase(
  name: ScratchDatabase,
  template = 'template0',
): Promise<string> {
  await dropDatabase(name);
  await administer(
    `create database ${escapeIdentifier(name)} encoding 'UTF8' template ${escapeIdentifier(template)}`,
  );
  return addressOf(name);
}
