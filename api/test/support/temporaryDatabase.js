import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  queryDatabase,
  queryServer,
  replaceDatabaseName,
} from '../../dev/administration.js';
import { readDatabaseUrl } from '../../src/config.js';

/** Returns a uniquely named database on the server of DATABASE_URL, without creating it. */
export function defineTemporaryDatabase() {
  const name = `mingtang_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(readDatabaseUrl(process.env), name);
  return {
    url,
    getRows: () => queryDatabase(url, 'SELECT * FROM feedback ORDER BY received_at'),
    getRowsById: (id) => queryDatabase(url, 'SELECT * FROM feedback WHERE id = $1', [id]),
    drop: () => queryServer(url, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}

export async function createTemporaryDatabase() {
  const database = defineTemporaryDatabase();
  await createDatabaseIfMissing(database.url);
  return database;
}
