import Joi from 'joi';

/** Counts as users do: an emoji or a rare Chinese character is one, not two UTF-16 units. */
export function countCodePoints(text) {
  return [...text.trim()].length;
}

/** A Joi schema for trimmed text of `min` to `max` code points. */
export function createTextSchema({ min, max }) {
  return Joi.string()
    .trim()
    .required()
    .custom((text, helpers) => {
      const length = countCodePoints(text);
      if (length < min) return helpers.error('string.min', { limit: min });
      return length > max ? helpers.error('string.max', { limit: max }) : text;
    });
}
