import fc from 'fast-check';
import { createFeedback, postFeedback, postText, sendRequest } from './support/requests.js';
import { createResourceScope } from './support/resources.js';

const BODY_LIMIT_BYTES = 32 * 1024;

const scope = createResourceScope(afterAll);
let database;
let api;

beforeAll(async () => {
  database = await scope.createDatabase();
  api = await scope.startApi(database.url, { environment: { RATE_LIMIT_PER_MINUTE: '10000' } });
});

describe('a valid submission', () => {
  test('is stored, with no column for an address or a device, and its id is echoed', async () => {
    const feedback = createFeedback({ deviceId: 'unknown fields are ignored' });

    const { status, body } = await postFeedback(api, feedback);

    expect({ status, body }).toEqual({ status: 200, body: { id: feedback.id } });
    expect(await database.getRowsById(feedback.id)).toEqual([
      {
        id: feedback.id,
        message: feedback.message,
        point_code: 'ST36',
        app_version: '1.0.0',
        created_at: new Date(feedback.createdAt),
        received_at: expect.any(Date),
      },
    ]);
  });

  test.each([undefined, null])('may have %s for its optional fields', async (value) => {
    const feedback = createFeedback({ pointCode: value, appVersion: value });

    await postFeedback(api, feedback);

    const [row] = await database.getRowsById(feedback.id);
    expect(row).toMatchObject({ point_code: null, app_version: null });
  });

  test('keeps quotes, markup and line breaks as text', async () => {
    const feedback = createFeedback({ message: `It's "too high"; see <b>$1</b> \\ 足三里\n🙏` });

    await postFeedback(api, feedback);

    const [row] = await database.getRowsById(feedback.id);
    expect(row.message).toBe(feedback.message);
  });

  test.each([
    ['2026-03-01T16:30:00+08:00', '2026-03-01T08:30:00Z'],
    ['2026-03-01T23:59:00+23:59', '2026-03-01T00:00:00Z'],
    ['1970-01-01T00:00:00.000000001Z', '1970-01-01T00:00:00Z'],
  ])('stores createdAt %s as %s', async (createdAt, expectedInstant) => {
    const feedback = createFeedback({ createdAt });

    await postFeedback(api, feedback);

    const [row] = await database.getRowsById(feedback.id);
    expect(row.created_at).toEqual(new Date(expectedInstant));
  });

  test('is not acknowledged before its commit', async () => {
    const lock = await scope.lockTable(database.url);
    const handleResponse = jest.fn();

    const request = postFeedback(api, createFeedback()).then(handleResponse);
    await lock.waitForBlockedInsert();
    expect(handleResponse).not.toHaveBeenCalled();

    await lock.unlock();
    await request;
    expect(handleResponse).toHaveBeenCalledWith(expect.objectContaining({ status: 200 }));
  });
});

describe('a repeated id', () => {
  test('gets 200 and leaves the first row unchanged', async () => {
    const feedback = createFeedback();
    await postFeedback(api, feedback);

    const { status } = await postFeedback(api, { ...feedback, message: 'A different message.' });

    expect(status).toBe(200);
    expect(await database.getRowsById(feedback.id)).toMatchObject([{ message: feedback.message }]);
  });

  test('gives one row when two instances receive it concurrently', async () => {
    const instances = [api, await scope.startApi(database.url)];
    const feedback = createFeedback();

    const responses = await Promise.all(
      Array.from({ length: 40 }, (_, index) => postFeedback(instances[index % 2], feedback)),
    );

    expect(responses.map(({ status }) => status)).toEqual(Array(40).fill(200));
    expect(await database.getRowsById(feedback.id)).toHaveLength(1);
  });
});

describe('invalid input', () => {
  test.each([
    ['id', undefined],
    ['id', 'not-a-uuid'],
    ['id', 'urn:uuid:1b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd4bed'],
    ['message', undefined],
    ['message', 12345678901],
    ['message', '   too short   '],
    ['message', 'Contains a \0 character.'],
    ['pointCode', 'st36'],
    ['pointCode', 'ST3\0'],
    ['createdAt', undefined],
    ['createdAt', 1772353800000],
    ['createdAt', 'yesterday'],
    ['createdAt', '2026-03-01'],
    ['createdAt', '2026-03-01T08:30:00'],
    ['createdAt', '2026-02-30T08:30:00Z'],
    ['createdAt', '2026-03-01T25:00:00Z'],
    ['createdAt', '2026-03-01T24:59:00+01:00'],
    ['createdAt', '2026-03-01T23:60:00+00:01'],
    ['createdAt', '2026-12-31T23:59:60Z'],
    ['createdAt', '0000-01-01T00:00:00Z'],
    ['createdAt', '2026-03-01T08:30:00+99:00'],
    ['appVersion', '1.0\0'],
    ['appVersion', '1'.repeat(65)],
  ])('gets a 400 that names %s for %j', async (field, value) => {
    const { status, body } = await postFeedback(api, createFeedback({ [field]: value }));

    expect(status).toBe(400);
    expect(body).toEqual({ field, message: expect.stringContaining(`${field} must be `) });
  });

  test.each(['', '{"id":', 'null', '[]', '"text"'])('gets 400 for the body %j', async (text) => {
    expect(await postText(api, text)).toMatchObject({ status: 400, body: { field: 'body' } });
  });

  test('gets 415 for a body that is not JSON', async () => {
    const { status } = await postFeedback(api, createFeedback(), { 'content-type': 'text/plain' });

    expect(status).toBe(415);
  });

  test.each([
    [BODY_LIMIT_BYTES, 200],
    [BODY_LIMIT_BYTES + 1, 413],
  ])('a body of %i bytes gets %i', async (byteCount, expectedStatus) => {
    const { status } = await postText(api, JSON.stringify(createFeedback()).padEnd(byteCount));

    expect(status).toBe(expectedStatus);
  });

  test('no value of any field causes a server error', async () => {
    const fieldArbitrary = fc.constantFrom(...Object.keys(createFeedback()));
    const valueArbitrary = fc.oneof(
      fc.jsonValue(),
      fc.string({ unit: 'binary', minLength: 10 }),
      fc.stringMatching(/^\d{4}-[01]\d-[0-3]\dT[0-2]\d:[0-6]\d:[0-6]\d(Z|[+-][0-2]\d:[0-6]\d)$/),
    );

    await fc.assert(
      fc.asyncProperty(fieldArbitrary, valueArbitrary, async (field, value) => {
        const { status } = await postFeedback(api, createFeedback({ [field]: value }));
        expect([200, 400]).toContain(status);
      }),
      { seed: 10, numRuns: 400 },
    );
  });
});

test('no endpoint reads feedback', async () => {
  const feedback = createFeedback();
  await postFeedback(api, feedback);

  expect((await sendRequest(api, '/feedback')).status).toBe(404);
  expect((await sendRequest(api, `/feedback/${feedback.id}`)).status).toBe(404);
});
