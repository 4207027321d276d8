import Joi from 'joi';
import { HINT_RADIUS_RANGE_CM, POINT_SIZE_RANGE } from './settingsSlice';

const strings = Joi.array().items(Joi.string());

function createRangeSchema({ min, max }) {
  return Joi.number().min(min).max(max);
}

/** The slices that redux-persist stores, by name. A missing field takes its default. */
export const PERSISTED_SCHEMAS = {
  settings: Joi.object({
    labelLanguage: Joi.valid('chinese', 'pinyin'),
    pointSize: createRangeSchema(POINT_SIZE_RANGE),
    hintRadiusCm: createRangeSchema(HINT_RADIUS_RANGE_CM),
    areHintsEnabled: Joi.boolean(),
    isLocationEnabled: Joi.boolean(),
    interfaceLanguage: Joi.valid('system', 'en', 'zh'),
    appearance: Joi.valid('system', 'light', 'dark'),
  }),
  layers: Joi.object({
    meridianIds: strings,
    categories: strings,
    areAllPointsVisible: Joi.boolean(),
    pinnedPointCodes: strings,
  }),
  search: Joi.object(),
  classics: Joi.object({ script: Joi.valid('simplified', 'original') }),
  yunqi: Joi.object(),
  timing: Joi.object(),
  feedback: Joi.object(),
};
