import { randomUUID } from 'node:crypto';

export function createFeedbackItem(overrides) {
  return {
    id: randomUUID(),
    message: 'The marker is half a cun too high.',
    pointCode: null,
    createdAt: '2026-03-15T08:30:00.000Z',
    status: 'queued',
    attemptCount: 0,
    ...overrides,
  };
}
