export const REQUEST_TIMEOUT_MS = 10_000;
export const RETRY_DELAY_RANGE_MS = { initial: 2000, max: 300_000 };

const RETRYABLE_CLIENT_STATUSES = [408, 429];

/** Returns the body of `POST /feedback` for a queue item. */
export function createPayload({ id, message, pointCode, createdAt }, appVersion) {
  return { id, message, pointCode: pointCode ?? undefined, createdAt, appVersion };
}

/**
 * Returns the status of the item `itemId` after `response`, which is null if none arrived.
 * A captive portal also answers 200, so only a body that echoes the id counts as sent.
 */
export function getStatusAfterResponse(itemId, response) {
  if (!response) return 'queued';
  const { status, body } = response;
  if (status === 200 && body?.id === itemId) return 'sent';
  const isRefused = status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
  return isRefused ? 'failed' : 'queued';
}

/**
 * Returns the delay after `failureCount` consecutive failures: capped exponential backoff, of which
 * `jitter` in [0, 1) chooses from 50% to 100%. The server's `retryAfterMs` is added, within the cap.
 */
export function getRetryDelayMs({ failureCount, jitter, retryAfterMs = 0 }) {
  const { initial, max } = RETRY_DELAY_RANGE_MS;
  const backoffMs = Math.min(initial * 2 ** (failureCount - 1), max);
  return Math.min(retryAfterMs + (backoffMs * (1 + jitter)) / 2, max);
}
