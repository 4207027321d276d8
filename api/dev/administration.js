import pg from 'pg';
import { CONNECTION_TIMEOUT_MS } from '../src/database.js';
import { describeError } from '../src/describeError.js';

const MAINTENANCE_DATABASE_NAME = 'postgres';

/** Returns `databaseUrl` with another database on the same server. */
export function replaceDatabaseName(databaseUrl, databaseName) {
  return Object.assign(new URL(databaseUrl), { pathname: `/${databaseName}` }).href;
}

/** Runs one statement on a connection of its own, and returns the rows. */
export async function queryDatabase(databaseUrl, sql, values) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Runs one statement on the server of `databaseUrl`, whose own database need not exist. */
export function queryServer(databaseUrl, sql, values) {
  return queryDatabase(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), sql, values);
}

export async function createDatabaseIfMissing(databaseUrl) {
  const { database } = new pg.Client(databaseUrl);
  const rows = await queryServer(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    database,
  ]);
  if (rows.length > 0) return;
  await queryServer(
    databaseUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(database)} ENCODING 'UTF8' TEMPLATE template0`,
  );
}

export function describeMissingPostgres(error) {
  return `PostgreSQL is not available (${describeError(error)}): start it, or set DATABASE_URL to a server and a role with CREATEDB.`;
}
