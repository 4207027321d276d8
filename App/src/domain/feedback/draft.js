import Joi from 'joi';
import { createTextSchema } from '../validation/createTextSchema';
import { createValidator } from '../validation/createValidator';
import { MESSAGE_LENGTH_RANGE } from './messageLength';

export const EMPTY_DRAFT = { message: '', pointCode: null };

/** Returns the Joi error type of each invalid field of a draft. */
export const validateDraft = createValidator(
  Joi.object({
    message: createTextSchema(MESSAGE_LENGTH_RANGE),
    pointCode: Joi.string().allow(null),
  }),
);

/** The API rejects NUL, which pasted text can contain and which the user cannot see. */
export function removeNulCharacters(text) {
  return text.replaceAll('\0', '');
}
