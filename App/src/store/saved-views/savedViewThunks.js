/** Apart from `loadSavedViews`, each thunk rejects on failure and leaves the state unchanged. */
import { draftReplaced, draftSaved } from '../drawingSlice';
import { layersRestored } from '../layersSlice';
import {
  savedViewDeleted,
  savedViewsLoaded,
  savedViewsLoadFailed,
  savedViewsRequested,
  savedViewStored,
} from '../savedViewsSlice';
import { seeThroughRestored } from '../seeThroughSlice';
import { getDrawnMeridianIds } from '../viewerSlice';
import { readStrokes, readViews, removeView, writeMetadata, writeView } from './savedViewStorage';

function getViewerFields({ layers, seeThrough, viewer }, viewportController) {
  const meridianIds = getDrawnMeridianIds(layers.meridianIds, viewer.highlightedMeridianId);
  const { categories, areAllPointsVisible, pinnedPointCodes } = layers;
  const { isEnabled, skinOpacity, organIds, pathwayIds } = seeThrough;
  return {
    layers: { meridianIds, categories, areAllPointsVisible, pinnedPointCodes },
    seeThrough: { isEnabled, skinOpacity, organIds, pathwayIds },
    camera: viewportController.getCamera(),
  };
}

export function loadSavedViews() {
  return async (dispatch, _getState, services) => {
    dispatch(savedViewsRequested());
    try {
      dispatch(savedViewsLoaded(await readViews(services)));
    } catch {
      dispatch(savedViewsLoadFailed());
    }
  };
}

/** Saves what the viewer shows as a `kind` of view: a new one, or an update of `previousView`. */
export function saveView({ title, kind, previousView }) {
  return async (dispatch, getState, services) => {
    const state = getState();
    const strokes = kind === 'annotation' ? state.drawing.strokes : [];
    const updatedAt = new Date().toISOString();
    const fields = {
      ...getViewerFields(state, services.viewportController),
      id: previousView?.id ?? services.createId(),
      title,
      kind,
      createdAt: previousView?.createdAt ?? updatedAt,
      updatedAt,
    };
    // The drawing matters more than its picture, so a failed capture does not stop the save.
    const imageUri = await services.viewportController.captureImage().catch(() => null);

    const view = await writeView(services, { fields, strokes, imageUri, previousView });
    dispatch(savedViewStored(view));
    if (kind === 'annotation') dispatch(draftSaved({ viewId: view.id, strokes }));
  };
}

export function openView(view) {
  return async (dispatch, _getState, services) => {
    const strokes = await readStrokes(services, view);
    dispatch(layersRestored(view.layers));
    dispatch(seeThroughRestored(view.seeThrough));
    dispatch(draftReplaced({ viewId: view.kind === 'annotation' ? view.id : null, strokes }));
    services.viewportController.setCamera(view.camera);
  };
}

export function renameView(view, title) {
  return async (dispatch, _getState, services) => {
    const renamedView = { ...view, title };
    await writeMetadata(services, renamedView);
    dispatch(savedViewStored(renamedView));
  };
}

export function duplicateView(view, title) {
  return async (dispatch, _getState, services) => {
    const createdAt = new Date().toISOString();
    const duplicate = await writeView(services, {
      fields: { ...view, id: services.createId(), title, createdAt, updatedAt: createdAt },
      strokes: await readStrokes(services, view),
      imageUri: view.thumbnailPath && (await services.files.getUri(view.thumbnailPath)),
    });
    dispatch(savedViewStored(duplicate));
  };
}

export function deleteView(view) {
  return async (dispatch, _getState, services) => {
    await removeView(services, view);
    dispatch(savedViewDeleted(view.id));
  };
}
