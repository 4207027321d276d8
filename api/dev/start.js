/** The development entry point: it creates the database and allows the browser preview's origin. */
import cors from '@fastify/cors';
import { readConfig } from '../src/config.js';
import { createApp } from '../src/createApp.js';
import { migrateDatabase } from '../src/migrateDatabase.js';
import { startServer } from '../src/startServer.js';
import { createDatabaseIfMissing, describeMissingPostgres } from './administration.js';

const config = readConfig(process.env);
const previewOrigin = process.env.PREVIEW_ORIGIN || 'http://localhost:8081';

try {
  await createDatabaseIfMissing(config.databaseUrl);
} catch (error) {
  // Only feedback needs the API, so the rest of `npm run dev` goes on.
  console.log(`${describeMissingPostgres(error)} Until then feedback stays queued in the app.`);
  process.exit(0);
}

await migrateDatabase(config.databaseUrl);
const corsOptions = { origin: [previewOrigin], exposedHeaders: ['retry-after'] };
await startServer(await createApp(config, [[cors, corsOptions]]), config);
