import { randomUUID } from 'node:crypto';

export function createFeedback(overrides) {
  return {
    id: randomUUID(),
    message: 'The marker is half a cun too high.',
    pointCode: 'ST36',
    createdAt: '2026-03-01T08:30:00.000Z',
    appVersion: '1.0.0',
    ...overrides,
  };
}

export async function sendRequest(api, path, options) {
  const response = await fetch(api.url + path, options);
  return { status: response.status, headers: response.headers, body: await response.json() };
}

export function postText(api, text, headers) {
  return sendRequest(api, '/feedback', {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: text,
  });
}

export function postFeedback(api, feedback, headers) {
  return postText(api, JSON.stringify(feedback), headers);
}
