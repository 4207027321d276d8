import { FEEDBACK_SCHEMA } from './feedbackSchema.js';

async function trimMessage({ body }) {
  if (typeof body?.message === 'string') body.message = body.message.trim();
}

export function addRoutes(app, database) {
  app.post(
    '/feedback',
    { schema: { body: FEEDBACK_SCHEMA }, preValidation: trimMessage },
    async ({ body }) => {
      await database.insertFeedback(body);
      return { id: body.id };
    },
  );

  app.get('/health', { config: { rateLimit: false } }, async () => {
    await database.checkHealth();
    return { status: 'ok' };
  });
}
