import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { createDatabase } from './database.js';
import { handleError } from './handleError.js';
import { addRoutes } from './routes.js';

const BODY_LIMIT_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

/** Replaces Fastify's request serializer, which logs the client's address. */
function serializeRequest(request) {
  return { method: request.method, route: request.routeOptions.url };
}

/** Returns the Fastify instance for `config`. `plugins` lists further `[plugin, options]` pairs. */
export async function createApp({ databaseUrl, rateLimitPerMinute, trustedProxies }, plugins = []) {
  const app = Fastify({
    ajv: { customOptions: { coerceTypes: false } },
    bodyLimit: BODY_LIMIT_BYTES,
    logger: { serializers: { req: serializeRequest } },
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies,
  });
  const database = createDatabase(databaseUrl, app.log);

  app.addHook('onClose', database.close);
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(handleError);
  for (const [plugin, options] of plugins) await app.register(plugin, options);
  await app.register(rateLimit, { max: rateLimitPerMinute, timeWindow: '1 minute' });
  addRoutes(app, database);
  return app;
}
