/**
 * Each view has one metadata key, which points to a strokes key and an image file named after its
 * revision. Those are written first, so that writing the metadata commits the whole revision.
 */
import Joi from 'joi';
import { MESH_VERSION } from '../../domain/binary/meshVersion';
import { STROKES_SCHEMA } from '../../domain/drawing';
import { FORMAT_VERSION, SAVED_VIEW_SCHEMA } from '../../domain/saved-views';

const METADATA_PREFIX = `savedView:v${FORMAT_VERSION}:`;

function parseView(serializedView) {
  try {
    return Joi.attempt(JSON.parse(serializedView), SAVED_VIEW_SCHEMA);
  } catch {
    return null;
  }
}

/** Removes what a revision points to. A failure leaves unreferenced data, which harms nothing. */
async function removeRevision({ storage, files }, { strokesKey, thumbnailPath }) {
  await Promise.allSettled([
    strokesKey && storage.removeItem(strokesKey),
    thumbnailPath && files.remove(thumbnailPath),
  ]);
}

/** Returns `{ views, unreadableCount }` without reading strokes. Unreadable records stay stored. */
export async function readViews({ storage }) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith('savedView:'));
  const entries = await storage.multiGet(keys);
  const views = entries.map(([, serializedView]) => parseView(serializedView)).filter(Boolean);
  return { views, unreadableCount: keys.length - views.length };
}

/** Rejects if the strokes of `view` are missing or invalid. */
export async function readStrokes({ storage }, view) {
  if (!view.strokesKey) return [];
  return Joi.attempt(JSON.parse(await storage.getItem(view.strokesKey)), STROKES_SCHEMA);
}

export async function writeMetadata({ storage }, view) {
  await storage.setItem(METADATA_PREFIX + view.id, JSON.stringify(view));
}

/**
 * Stores `fields` with `strokes` and the image at `imageUri` (or null) as a new revision that
 * replaces `previousView`, and returns the view. After a failure the previous revision is whole.
 */
export async function writeView(services, { fields, strokes, imageUri, previousView }) {
  const revisionName = `${fields.id}-${services.createId()}`;
  const view = {
    ...fields,
    formatVersion: FORMAT_VERSION,
    meshVersion: MESH_VERSION,
    strokesKey: strokes.length > 0 ? `strokes:${revisionName}` : null,
    thumbnailPath: imageUri ? `${revisionName}.jpg` : null,
  };
  Joi.assert(view, SAVED_VIEW_SCHEMA);

  try {
    if (view.strokesKey) await services.storage.setItem(view.strokesKey, JSON.stringify(strokes));
    if (view.thumbnailPath) await services.files.copyFrom(imageUri, view.thumbnailPath);
    await writeMetadata(services, view);
  } catch (error) {
    await removeRevision(services, view);
    throw error;
  }
  if (previousView) await removeRevision(services, previousView);
  return view;
}

export async function removeView(services, view) {
  await services.storage.removeItem(METADATA_PREFIX + view.id);
  await removeRevision(services, view);
}
