import { spawnApi } from './support/apiProcess.js';
import { createFeedback, postFeedback } from './support/requests.js';
import { createResourceScope } from './support/resources.js';
import { defineTemporaryDatabase } from './support/temporaryDatabase.js';

const PREVIEW_ORIGIN = 'http://localhost:8081';

const scope = createResourceScope(afterEach);

async function getUnreachableDatabaseUrl() {
  const proxy = await scope.startDatabaseProxy(defineTemporaryDatabase().url);
  await proxy.stop();
  return proxy.url;
}

async function getAllowedOrigin(mode, origin) {
  const database = await scope.createDatabase();
  const api = await scope.startApi(database.url, { mode });
  const { headers } = await postFeedback(api, createFeedback(), { origin });
  return headers.get('access-control-allow-origin');
}

describe('in development', () => {
  test('creates and migrates a missing database', async () => {
    const database = defineTemporaryDatabase();
    scope.addRelease(database.drop);

    await scope.startApi(database.url, { mode: 'development' });

    expect(await database.getRows()).toEqual([]);
  });

  test('prints one line and exits with code 0 if PostgreSQL is unreachable', async () => {
    const api = spawnApi(await getUnreachableDatabaseUrl(), { mode: 'development' });

    expect(await api.exited).toBe(0);
    expect(api.getOutput()).toMatch(/^PostgreSQL is not available \(.*ECONNREFUSED.*\n$/);
  });

  test('allows the origin of the preview', async () => {
    expect(await getAllowedOrigin('development', PREVIEW_ORIGIN)).toBe(PREVIEW_ORIGIN);
  });

  test('allows no other origin', async () => {
    expect(await getAllowedOrigin('development', 'https://example.com')).toBeNull();
  });
});

describe('in production', () => {
  test('does not allow the origin of the preview', async () => {
    expect(await getAllowedOrigin('production', PREVIEW_ORIGIN)).toBeNull();
  });

  test('instances that start together all get a migrated database', async () => {
    const database = await scope.createDatabase();

    const instances = await Promise.all([1, 2, 3].map(() => scope.startApi(database.url)));
    await Promise.all(instances.map((api) => postFeedback(api, createFeedback())));

    expect(await database.getRows()).toHaveLength(3);
  });

  test('prints one line and exits with code 1 if PostgreSQL is unreachable', async () => {
    const api = spawnApi(await getUnreachableDatabaseUrl());

    expect(await api.exited).toBe(1);
    expect(api.getOutput()).toMatch(/^The feedback API did not start: .*ECONNREFUSED.*\n$/);
  });

  test('names an invalid setting', async () => {
    const environment = { RATE_LIMIT_PER_MINUTE: 'many' };

    const api = spawnApi(defineTemporaryDatabase().url, { environment });

    expect(await api.exited).toBe(1);
    expect(api.getOutput()).toMatch(/RATE_LIMIT_PER_MINUTE must be an integer .* received "many"/);
  });
});
