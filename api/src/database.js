import pg from 'pg';
import { describeError } from './describeError.js';

// Their sum is below the app's 10 s timeout, so that a stalled database still gives a 503.
export const CONNECTION_TIMEOUT_MS = 4000;
const QUERY_TIMEOUT_MS = 5000;

// A concurrent insert of the same id waits for the first to commit, and then does nothing.
const INSERT_FEEDBACK_SQL = `
  INSERT INTO feedback (id, message, point_code, app_version, created_at)
  VALUES ($1, $2, $3, $4, $5)
  ON CONFLICT (id) DO NOTHING`;

export class DatabaseUnavailableError extends Error {}

/** Every method rejects with a DatabaseUnavailableError if its query fails. */
export function createDatabase(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // Without a listener, losing an idle connection would end the process.
  pool.on('error', (error) => logger.warn(`Idle connection lost: ${describeError(error)}`));

  async function runQuery(sql, values) {
    try {
      await pool.query(sql, values);
    } catch (error) {
      // The cause is left out because its `detail` can quote the user's message.
      throw new DatabaseUnavailableError(describeError(error));
    }
  }

  return {
    /** Resolves once a row with this id is committed. */
    insertFeedback({ id, message, pointCode, appVersion, createdAt }) {
      const createdAtUtc = new Date(createdAt).toISOString();
      return runQuery(INSERT_FEEDBACK_SQL, [id, message, pointCode, appVersion, createdAtUtc]);
    },
    checkHealth: () => runQuery('SELECT FROM feedback LIMIT 0'),
    close: () => pool.end(),
  };
}
