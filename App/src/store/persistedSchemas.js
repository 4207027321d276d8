import Joi from 'joi';
import { PEN_WIDTH_RANGE, STROKES_SCHEMA } from '../domain/drawing';
import { HINT_RADIUS_RANGE_CM, POINT_SIZE_RANGE } from './settingsSlice';
import { YUNQI_OPTION_VALUES } from './yunqiSlice';

const strings = Joi.array().items(Joi.string());

const feedbackDraft = Joi.object({
  message: Joi.string().allow('').required(),
  pointCode: Joi.string().allow(null).required(),
});

const feedbackItem = feedbackDraft.keys({
  id: Joi.string().required(),
  createdAt: Joi.string().required(),
  status: Joi.valid('queued', 'sent', 'failed').required(),
  attemptCount: Joi.number().required(),
  httpStatus: Joi.number(),
  draft: feedbackDraft.allow(null),
});

function createRangeSchema({ min, max }) {
  return Joi.number().min(min).max(max);
}

/** The slices and fields that redux-persist stores. A missing field takes its default. */
export const PERSISTED_SCHEMAS = {
  settings: {
    labelLanguage: Joi.valid('chinese', 'pinyin'),
    pointSize: createRangeSchema(POINT_SIZE_RANGE),
    hintRadiusCm: createRangeSchema(HINT_RADIUS_RANGE_CM),
    areHintsEnabled: Joi.boolean(),
    isLocationEnabled: Joi.boolean(),
    interfaceLanguage: Joi.valid('system', 'en', 'zh'),
    appearance: Joi.valid('system', 'light', 'dark'),
  },
  layers: {
    meridianIds: strings,
    categories: strings,
    areAllPointsVisible: Joi.boolean(),
    pinnedPointCodes: strings,
  },
  search: { recentPointCodes: strings },
  classics: { script: Joi.valid('simplified', 'original') },
  yunqi: Object.fromEntries(
    Object.entries(YUNQI_OPTION_VALUES).map(([name, values]) => [name, Joi.valid(...values)]),
  ),
  timing: {
    longitudeText: Joi.string().allow(''),
    utcOffsetText: Joi.string().allow(''),
    isDaylightSaving: Joi.boolean(),
    isFromDevice: Joi.boolean(),
    cityName: Joi.string().allow(null),
  },
  drawing: {
    pen: Joi.object({ color: Joi.string(), width: createRangeSchema(PEN_WIDTH_RANGE) }),
    strokes: STROKES_SCHEMA,
    viewId: Joi.string().allow(null),
    savedStrokeIds: strings,
  },
  feedback: { draft: feedbackDraft, items: Joi.array().items(feedbackItem) },
};
