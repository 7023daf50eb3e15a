import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

const LOCAL_POSTGRES_URL = 'postgres://127.0.0.1:5432';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

/** Returns the URL of `databaseName` on the server of DATABASE_URL, or on the local server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || LOCAL_POSTGRES_URL);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function createDatabaseIfMissing(databaseName: string): Promise<void> {
  await withMaintenanceClient(async (client) => {
    const existing = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (existing.rowCount === 0) {
      await client.query(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
    }
  });
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await withMaintenanceClient((client) =>
    client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`),
  );
}

async function withMaintenanceClient(action: (client: Client) => Promise<unknown>): Promise<void> {
  const client = new Client({
    connectionString: getDatabaseUrl(MAINTENANCE_DATABASE_NAME),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await action(client);
  } finally {
    await client.end();
  }
}
