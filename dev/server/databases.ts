import { Client, escapeIdentifier, type QueryResultRow } from 'pg';
import { DATABASE_URL, exitWithMessage } from './prerequisites';

/** Returns the URL of `databaseName` on the PostgreSQL server at DATABASE_URL. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.toString();
}

export async function runQuery(
  databaseName: string,
  sql: string,
  values: unknown[] = [],
): Promise<QueryResultRow[]> {
  const client = new Client({
    connectionString: getDatabaseUrl(databaseName),
    connectionTimeoutMillis: 20_000,
  });
  try {
    await client.connect();
  } catch (error) {
    exitWithMessage(
      `PostgreSQL is unreachable (${(error as Error).message}). Start it or set DATABASE_URL.`,
    );
  }
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(databaseName: string): Promise<void> {
  const rows = await runQuery('postgres', 'SELECT 1 FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rows.length === 0) {
    await runQuery('postgres', `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  }
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runQuery('postgres', `DROP DATABASE ${escapeIdentifier(databaseName)}`);
}
