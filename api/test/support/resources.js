import pg from 'pg';
import { startApi, waitUntil } from './apiProcess.js';
import { startDatabaseProxy } from './databaseProxy.js';
import { createTemporaryDatabase } from './temporaryDatabase.js';

/** Returns functions that acquire resources, which the Jest hook `afterHook` releases in reverse. */
export function createResourceScope(afterHook) {
  const releaseFunctions = [];
  afterHook(async () => {
    while (releaseFunctions.length > 0) await releaseFunctions.pop()();
  });

  function addRelease(release) {
    releaseFunctions.push(release);
  }

  return {
    addRelease,
    async createDatabase() {
      const database = await createTemporaryDatabase();
      addRelease(database.drop);
      return database;
    },
    async startApi(databaseUrl, options) {
      const api = await startApi(databaseUrl, options);
      addRelease(api.stop);
      return api;
    },
    async startDatabaseProxy(databaseUrl) {
      const proxy = await startDatabaseProxy(databaseUrl);
      addRelease(proxy.stop);
      return proxy;
    },
    /** Blocks inserts into the feedback table until `unlock`. */
    async lockTable(databaseUrl) {
      const client = new pg.Client(databaseUrl);
      await client.connect();
      addRelease(() => client.end());
      await client.query('BEGIN; LOCK TABLE feedback');
      const blockedLockSql = `
        SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))`;
      return {
        waitForBlockedInsert: () =>
          waitUntil(async () => (await client.query(blockedLockSql)).rowCount > 0),
        unlock: () => client.query('COMMIT'),
      };
    },
  };
}
