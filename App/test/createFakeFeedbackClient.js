import { REQUEST_TIMEOUT_MS } from '../src/domain/feedback';

export const FAKE_RETRY_AFTER_MS = 30_000;

/**
 * A feedback client that gives `responses` in order and then repeats the last. Each is an HTTP
 * status, 'captivePortal' (200 with a login page) or 'hang' (nothing until the client's timeout).
 */
export function createFakeFeedbackClient(responses = [200]) {
  const pendingResponses = [...responses];

  async function send(payload) {
    const response = pendingResponses.length > 1 ? pendingResponses.shift() : pendingResponses[0];
    if (response === 'hang') {
      await new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS));
      throw new Error(`timeout of ${REQUEST_TIMEOUT_MS}ms exceeded`);
    }
    if (response === 'captivePortal') {
      return { status: 200, body: '<h1>Sign in</h1>', retryAfterMs: 0 };
    }
    return {
      status: response,
      body: response === 200 ? { id: payload.id } : {},
      retryAfterMs: response === 429 ? FAKE_RETRY_AFTER_MS : 0,
    };
  }

  return { send: jest.fn(send) };
}
