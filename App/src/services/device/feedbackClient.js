import axios from 'axios';
import { REQUEST_TIMEOUT_MS } from '../../domain/feedback';

export const DEVELOPMENT_API_PORT = 3000;

export function createFeedbackClient(apiUrl) {
  const httpClient = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: () => true,
  });

  return {
    /** Resolves with `{ status, body, retryAfterMs }` for any HTTP response, and rejects if none arrives. */
    async send(payload) {
      const { status, data, headers } = await httpClient.post('/feedback', payload);
      return { status, body: data, retryAfterMs: (Number(headers['retry-after']) || 0) * 1000 };
    },
  };
}
