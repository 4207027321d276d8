import { DatabaseUnavailableError } from './database.js';
import { describeValidationError } from './feedbackSchema.js';

const DATABASE_RETRY_AFTER_SECONDS = 5;

/** Answers every error with `{ message }`, and a 400 also with the `field` at fault. */
export function handleError(error, request, reply) {
  if (error.validation) {
    reply.code(400).send(describeValidationError(error.validation[0]));
  } else if (error.statusCode === 400) {
    reply.code(400).send({ field: 'body', message: error.message });
  } else if (error.statusCode < 500) {
    reply.code(error.statusCode).send({ message: error.message });
  } else if (error instanceof DatabaseUnavailableError) {
    request.log.error(`Database query failed: ${error.message}`);
    reply.header('retry-after', DATABASE_RETRY_AFTER_SECONDS);
    reply.code(503).send({ message: 'The database is unavailable' });
  } else {
    request.log.error(error);
    reply.code(500).send({ message: 'Internal server error' });
  }
}
