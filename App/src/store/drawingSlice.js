import { createSlice, original } from '@reduxjs/toolkit';
import { PEN_COLORS } from '../theme/drawingTokens';
import { savedViewDeleted } from './savedViewsSlice';

const MAX_UNDO_COUNT = 100;

const getIds = (strokes) => strokes.map((stroke) => stroke.id);

function replaceStrokes(state, strokes) {
  const { undoStack, strokes: previousStrokes } = original(state);
  state.undoStack = [...undoStack, previousStrokes].slice(-MAX_UNDO_COUNT);
  state.redoStack = [];
  state.strokes = strokes;
}

function moveThroughHistory(state, sourceName, targetName) {
  const history = original(state);
  if (history[sourceName].length === 0) return;
  state.strokes = history[sourceName].at(-1);
  state[sourceName] = history[sourceName].slice(0, -1);
  state[targetName] = [...history[targetName], history.strokes];
}

/** The draft: the strokes on the body, and the saved view (`viewId`) that they came from. */
export const drawingSlice = createSlice({
  name: 'drawing',
  initialState: {
    isActive: false,
    isErasing: false,
    pen: { color: PEN_COLORS.red, width: 4 },
    strokes: [],
    undoStack: [],
    redoStack: [],
    viewId: null,
    savedStrokeIds: [],
  },
  reducers: {
    drawModeToggled(state) {
      state.isActive = !state.isActive;
      state.isErasing = false;
    },
    penChanged(state, { payload }) {
      state.pen = { ...state.pen, ...payload };
      state.isErasing = false;
    },
    eraserToggled(state) {
      state.isErasing = !state.isErasing;
    },
    strokesAdded(state, { payload: strokes }) {
      replaceStrokes(state, [...original(state).strokes, ...strokes]);
    },
    strokesErased(state, { payload: strokeIds }) {
      const remainingStrokes = original(state).strokes.filter(({ id }) => !strokeIds.includes(id));
      replaceStrokes(state, remainingStrokes);
    },
    strokesCleared: (state) => replaceStrokes(state, []),
    editUndone: (state) => moveThroughHistory(state, 'undoStack', 'redoStack'),
    editRedone: (state) => moveThroughHistory(state, 'redoStack', 'undoStack'),
    draftSaved(state, { payload: { viewId, strokes } }) {
      state.viewId = viewId;
      state.savedStrokeIds = getIds(strokes);
    },
    /** Replaces the draft and its history with a saved annotation or nothing, and ends draw mode. */
    draftReplaced(state, { payload: { viewId = null, strokes = [] } = {} }) {
      const savedStrokeIds = getIds(strokes);
      return {
        ...original(state),
        isActive: false,
        strokes,
        viewId,
        savedStrokeIds,
        undoStack: [],
        redoStack: [],
      };
    },
  },
  extraReducers: (builder) => {
    builder.addCase(savedViewDeleted, (state, { payload: viewId }) => {
      if (state.viewId !== viewId) return;
      // Strokes that differ from the deleted view are the user's newer work, and stay.
      if (!isDraftModified(original(state))) state.strokes = [];
      Object.assign(state, { viewId: null, savedStrokeIds: [], undoStack: [], redoStack: [] });
    });
  },
});

function isDraftModified({ strokes, savedStrokeIds }) {
  return strokes.length > 0 && getIds(strokes).join() !== savedStrokeIds.join();
}

export function selectHasUnsavedStrokes(state) {
  return isDraftModified(state.drawing);
}

export const {
  draftReplaced,
  draftSaved,
  drawModeToggled,
  editRedone,
  editUndone,
  eraserToggled,
  penChanged,
  strokesAdded,
  strokesCleared,
  strokesErased,
} = drawingSlice.actions;
