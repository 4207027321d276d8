import { createStroke } from '../../test/createStroke';
import {
  draftSaved,
  drawingSlice,
  editRedone,
  editUndone,
  selectHasUnsavedStrokes,
  strokesAdded,
  strokesCleared,
  strokesErased,
} from './drawingSlice';
import { savedViewDeleted } from './savedViewsSlice';

const [first, second] = [createStroke('first'), createStroke('second')];
const addFirst = strokesAdded([first]);
const addSecond = strokesAdded([second]);
const saveFirst = draftSaved({ viewId: 'view', strokes: [first] });

const reduceActions = (...actions) => actions.reduce(drawingSlice.reducer, undefined);

test('undoes the last stroke', () => {
  expect(reduceActions(addFirst, addSecond, editUndone()).strokes).toEqual([first]);
});

test('redoes an undone stroke', () => {
  expect(reduceActions(addFirst, editUndone(), editRedone()).strokes).toEqual([first]);
});

test('drops the redo history after a new stroke', () => {
  expect(reduceActions(addFirst, editUndone(), addSecond, editRedone()).strokes).toEqual([second]);
});

test('undoes a clear', () => {
  expect(reduceActions(addFirst, strokesCleared(), editUndone()).strokes).toEqual([first]);
});

test('erases strokes by id', () => {
  expect(reduceActions(addFirst, addSecond, strokesErased(['first'])).strokes).toEqual([second]);
});

test('has unsaved strokes after an edit of a saved drawing', () => {
  const drawing = reduceActions(addFirst, saveFirst, addSecond);

  expect(selectHasUnsavedStrokes({ drawing })).toBe(true);
});

test('has no unsaved strokes after undoing back to the saved drawing', () => {
  const drawing = reduceActions(addFirst, saveFirst, addSecond, editUndone());

  expect(selectHasUnsavedStrokes({ drawing })).toBe(false);
});

test('removes the strokes of a deleted view from the body', () => {
  expect(reduceActions(addFirst, saveFirst, savedViewDeleted('view')).strokes).toEqual([]);
});

test('keeps edited strokes when their view is deleted', () => {
  const drawing = reduceActions(addFirst, saveFirst, addSecond, savedViewDeleted('view'));

  expect(drawing).toMatchObject({ strokes: [first, second], viewId: null });
});
