import Joi from 'joi';
import {
  countDeviceClockOccurrences,
  getDateParts,
  getDeviceStandardUtcOffsetMinutes,
  getDeviceUtcOffsetMinutes,
  parseDate,
  parseLongitude,
  parseTime,
  parseUtcOffset,
  toLocalDateTime,
} from '../../domain/calendar';
import { getStandardMeridian } from '../../domain/timing';

const DAYLIGHT_SAVING_MINUTES = 60;

/** Converts text with `parseText`, whose error code becomes the message. Optional text may be empty. */
function createParsedSchema(parseText, { isOptional = false } = {}) {
  return Joi.any().custom((text, helpers) => {
    const { value, errorCode } = parseText(text ?? '');
    if (isOptional && errorCode === 'empty') return null;
    return errorCode ? helpers.message(errorCode) : value;
  });
}

const locationSchema = Joi.object({
  longitudeText: createParsedSchema(parseLongitude, { isOptional: true }),
  utcOffsetText: createParsedSchema(parseUtcOffset, { isOptional: true }),
});

const dateTimeSchema = Joi.object({
  date: createParsedSchema(parseDate),
  timeText: createParsedSchema(parseTime),
});

/** Returns the parsed value of each field (null if it is invalid) and the error codes by field. */
function validateFields(schema, fields) {
  const { value, error } = schema.validate(fields, { abortEarly: false, stripUnknown: true });
  const parsedFields = { ...value };
  const errorCodes = {};
  for (const { path, message } of error?.details ?? []) {
    parsedFields[path[0]] = null;
    errorCodes[path[0]] = message;
  }
  return { parsedFields, errorCodes, isValid: error === undefined };
}

/** `longitude` and `standardUtcOffsetMinutes` are null where their text is empty or invalid. */
export function readLocation(locationFields) {
  const { parsedFields, errorCodes, isValid } = validateFields(locationSchema, locationFields);
  const { longitudeText: longitude, utcOffsetText: standardUtcOffsetMinutes } = parsedFields;

  /** `time` is an instant or a local time. */
  function getUtcOffsetMinutes(time) {
    if (standardUtcOffsetMinutes === null) return getDeviceUtcOffsetMinutes(time);
    const addedMinutes = locationFields.isDaylightSaving ? DAYLIGHT_SAVING_MINUTES : 0;
    return standardUtcOffsetMinutes + addedMinutes;
  }

  return { longitude, standardUtcOffsetMinutes, getUtcOffsetMinutes, errorCodes, isValid };
}

/**
 * Returns the date and time fields that show `instant` on the clock of `location`. They keep the
 * instant, which tells apart the two occurrences of a clock time when daylight saving ends.
 */
export function toDateTimeFields(instant, location) {
  const localDateTime = toLocalDateTime(instant, location.getUtcOffsetMinutes(instant));
  const [date, time] = localDateTime.split('T');
  return { date, timeText: time.slice(0, 'HH:mm'.length), instant };
}

function estimateLongitude(location, date) {
  return getStandardMeridian(
    location.standardUtcOffsetMinutes ?? getDeviceStandardUtcOffsetMinutes(getDateParts(date).year),
  );
}

/**
 * Reads the form. `values.dateTime` is null while it follows the clock, which reads `currentTime`.
 * `input` is the argument of calculateTiming, or null if any field is invalid.
 * `clockOccurrenceCount` is 0 or 2 if a daylight saving change skips or repeats the typed time.
 */
export function readTimingForm(values, currentTime) {
  const location = readLocation(values.location);
  const dateTimeFields = values.dateTime ?? toDateTimeFields(currentTime, location);
  const { parsedFields, errorCodes, isValid } = validateFields(dateTimeSchema, dateTimeFields);
  const form = { location, dateTimeFields, timeErrorCode: errorCodes.timeText, input: null };
  if (!isValid || !location.isValid) return form;

  const localDateTime = `${parsedFields.date}T${parsedFields.timeText}`;
  const input = {
    localDateTime,
    longitude: location.longitude ?? estimateLongitude(location, parsedFields.date),
    utcOffsetMinutes: location.getUtcOffsetMinutes(dateTimeFields.instant ?? localDateTime),
  };
  const isTypedOnDeviceClock =
    dateTimeFields.instant === undefined && location.standardUtcOffsetMinutes === null;
  const clockOccurrenceCount = isTypedOnDeviceClock
    ? countDeviceClockOccurrences(localDateTime)
    : 1;
  return { ...form, input, clockOccurrenceCount };
}
