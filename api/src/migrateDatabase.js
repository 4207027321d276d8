import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { CONNECTION_TIMEOUT_MS } from './database.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies pending migrations. Instances that start together take turns through an advisory lock. */
export async function migrateDatabase(databaseUrl) {
  await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'pgmigrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: () => {},
  });
}
