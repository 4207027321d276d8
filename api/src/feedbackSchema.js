import { MESSAGE_LENGTH_RANGE } from '../../App/src/domain/feedback/messageLength.js';

const { min, max } = MESSAGE_LENGTH_RANGE;

/**
 * The body of `POST /feedback`. Each `description` completes the error "<field> must be ...".
 * The patterns admit only values that PostgreSQL accepts, which the formats alone do not ensure.
 */
export const FEEDBACK_SCHEMA = {
  description: 'a JSON object',
  type: 'object',
  required: ['id', 'message', 'createdAt'],
  properties: {
    id: {
      description: 'a UUID',
      type: 'string',
      pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$',
    },
    message: {
      description: `text of ${min} to ${max} code points after trimming, without NUL`,
      type: 'string',
      minLength: min,
      maxLength: max,
      pattern: '^[^\\u0000]*$',
    },
    pointCode: {
      description: 'a point code such as ST36 or GV24+',
      type: 'string',
      nullable: true,
      pattern: '^[A-Z]{2}[1-9][0-9]?\\+?$',
    },
    createdAt: {
      description: 'a date and time with an offset, such as 2026-01-31T08:00:00Z',
      type: 'string',
      format: 'date-time',
      pattern:
        '^[12]\\d{3}-\\d\\d-\\d\\dT([01]\\d|2[0-3])(:[0-5]\\d){2}(\\.\\d+)?(Z|[+-]\\d\\d:\\d\\d)$',
    },
    appVersion: {
      description: 'from 1 to 64 printable ASCII characters',
      type: 'string',
      nullable: true,
      pattern: '^[ -~]{1,64}$',
    },
  },
};

/** Returns the `{ field, message }` of an Ajv error from FEEDBACK_SCHEMA. */
export function describeValidationError({ instancePath, params }) {
  const field = params.missingProperty ?? (instancePath.slice(1) || 'body');
  const { description } = FEEDBACK_SCHEMA.properties[field] ?? FEEDBACK_SCHEMA;
  return { field, message: `${field} must be ${description}` };
}
