/** The production entry point. */
import { readConfig } from './config.js';
import { createApp } from './createApp.js';
import { describeError } from './describeError.js';
import { migrateDatabase } from './migrateDatabase.js';
import { startServer } from './startServer.js';

try {
  const config = readConfig(process.env);
  await migrateDatabase(config.databaseUrl);
  await startServer(await createApp(config), config);
} catch (error) {
  console.error(`The feedback API did not start: ${describeError(error)}`);
  process.exitCode = 1;
}
