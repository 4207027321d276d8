import Joi from 'joi';

function isStrokePoint(point) {
  return (
    Number.isInteger(point?.triangleId) &&
    point.barycentricCoordinates?.length === 3 &&
    point.barycentricCoordinates.every(Number.isFinite)
  );
}

/** A view has thousands of points, which a Joi schema for each would take a second to check. */
function validatePoints(points, helpers) {
  return points.every(isStrokePoint) ? points : helpers.error('any.invalid');
}

export const STROKES_SCHEMA = Joi.array().items(
  Joi.object({
    id: Joi.string(),
    color: Joi.string().pattern(/^#[0-9A-F]{6}$/i),
    width: Joi.number(),
    widthMetres: Joi.number(),
    points: Joi.array().min(1).custom(validatePoints),
  }).prefs({ presence: 'required' }),
);
