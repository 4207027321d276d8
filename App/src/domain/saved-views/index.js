import Joi from 'joi';
import { MESH_VERSION } from '../binary/meshVersion';
import { createTextSchema } from '../validation/createTextSchema';

export const FORMAT_VERSION = 1;
export const MAX_TITLE_LENGTH = 60;
export const TITLE_SCHEMA = createTextSchema({ min: 1, max: MAX_TITLE_LENGTH });

const strings = Joi.array().items(Joi.string());
const vector = Joi.array().items(Joi.number().unsafe()).length(3);

/** The metadata record of a saved view. docs/storage.md describes the fields. */
export const SAVED_VIEW_SCHEMA = Joi.object({
  formatVersion: Joi.valid(FORMAT_VERSION),
  meshVersion: Joi.valid(MESH_VERSION),
  id: Joi.string(),
  title: Joi.string(),
  kind: Joi.valid('preset', 'annotation'),
  layers: Joi.object({
    meridianIds: strings,
    categories: strings,
    areAllPointsVisible: Joi.boolean(),
    pinnedPointCodes: strings,
  }),
  seeThrough: Joi.object({
    isEnabled: Joi.boolean(),
    skinOpacity: Joi.number().min(0).max(100),
    organIds: strings,
    pathwayIds: strings,
  }),
  camera: Joi.object({ position: vector, target: vector, zoom: Joi.number() }),
  createdAt: Joi.string().isoDate(),
  updatedAt: Joi.string().isoDate(),
  thumbnailPath: Joi.string().allow(null),
  strokesKey: Joi.string().allow(null),
}).prefs({ presence: 'required', allowUnknown: true, convert: false });

/** Returns `title` followed by `suffix`, shortened to fit the title limit. */
export function appendToTitle(title, suffix) {
  return [...title].slice(0, MAX_TITLE_LENGTH - [...suffix].length).join('') + suffix;
}

/** Returns a file name that any file system accepts, from a title that the user typed. */
export function getImageFileName(title) {
  const baseName = title.replace(/[^\p{L}\p{N}]+/gu, ' ').trim();
  return `${baseName || 'Mingtang'}.jpg`;
}
