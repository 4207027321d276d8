import { getRetryDelayMs, getStatusAfterResponse, RETRY_DELAY_RANGE_MS } from './delivery';

describe('getStatusAfterResponse', () => {
  test.each([
    [{ status: 200, body: { id: 'a' } }, 'sent'],
    [{ status: 200, body: { id: 'b' } }, 'queued'],
    [{ status: 200, body: '<h1>Sign in</h1>' }, 'queued'],
    [{ status: 200, body: null }, 'queued'],
    [{ status: 202, body: { id: 'a' } }, 'queued'],
    [{ status: 302 }, 'queued'],
    [{ status: 400 }, 'failed'],
    [{ status: 404 }, 'failed'],
    [{ status: 408 }, 'queued'],
    [{ status: 413 }, 'failed'],
    [{ status: 429 }, 'queued'],
    [{ status: 500 }, 'queued'],
    [{ status: 511 }, 'queued'],
    [null, 'queued'],
  ])('%j gives %s', (response, expectedStatus) => {
    expect(getStatusAfterResponse('a', response)).toBe(expectedStatus);
  });
});

describe('getRetryDelayMs', () => {
  test('doubles with each failure', () => {
    const delays = [1, 2, 3, 4].map((failureCount) => getRetryDelayMs({ failureCount, jitter: 0 }));

    expect(delays).toEqual([1000, 2000, 4000, 8000]);
  });

  test('keeps its jitter at the cap, after any number of failures', () => {
    const delays = [0, 0.5].map((jitter) => getRetryDelayMs({ failureCount: 5000, jitter }));

    expect(delays).toEqual([150_000, 225_000]);
  });

  test('adds the Retry-After of the server', () => {
    expect(getRetryDelayMs({ failureCount: 1, jitter: 0.5, retryAfterMs: 30_000 })).toBe(31_500);
  });

  test('caps an excessive Retry-After', () => {
    const delayMs = getRetryDelayMs({ failureCount: 1, jitter: 0, retryAfterMs: 1e12 });

    expect(delayMs).toBe(RETRY_DELAY_RANGE_MS.max);
  });
});
