import { createFakeServices } from '../../../test/createFakeServices';
import { createFakeStorage } from '../../../test/createFakeStorage';
import { createStroke } from '../../../test/createStroke';
import storageFormat1 from '../../../test/fixtures/storageFormat1.json';
import { createStore } from '../createStore';
import { drawModeToggled, selectHasUnsavedStrokes, strokesAdded } from '../drawingSlice';
import { selectSavedViews } from '../savedViewsSlice';
import { meridianHighlighted } from '../viewerSlice';
import {
  deleteView,
  duplicateView,
  loadSavedViews,
  openView,
  renameView,
  saveView,
} from './savedViewThunks';

const [first, second] = [createStroke('first'), createStroke('second')];

const getViews = (store) => selectSavedViews(store.getState());

async function startApp(services) {
  const store = createStore(services);
  await store.dispatch(loadSavedViews());
  return store;
}

async function startAppWithLesson() {
  const services = createFakeServices();
  const store = await startApp(services);
  store.dispatch(strokesAdded([first]));
  await store.dispatch(saveView({ title: 'Lesson', kind: 'annotation' }));
  return { services, store, lesson: getViews(store)[0] };
}

/** Returns `{ title, strokes, hasImage }` of each view, as a new launch would find them. */
async function readAfterRestart(services) {
  const store = await startApp(services);
  const results = [];
  for (const view of getViews(store)) {
    await store.dispatch(openView(view));
    const hasImage = services.files.sourceUriByName.has(view.thumbnailPath);
    results.push({ title: view.title, strokes: store.getState().drawing.strokes, hasImage });
  }
  return results;
}

/** Returns `services` whose writes succeed `successCount` times, then all fail, as after a crash. */
function failWritesAfter(services, successCount) {
  let writeCount = 0;
  const guardWrite =
    (write) =>
    (...args) =>
      writeCount++ < successCount ? write(...args) : Promise.reject(new Error('write failed'));
  const { storage, files } = services;
  return {
    ...services,
    storage: {
      ...storage,
      setItem: guardWrite(storage.setItem),
      removeItem: guardWrite(storage.removeItem),
    },
    files: { ...files, copyFrom: guardWrite(files.copyFrom), remove: guardWrite(files.remove) },
  };
}

const SAVED_LESSON = { title: 'Lesson', strokes: [first], hasImage: true };

test('saves a highlighted meridian whose layer is off', async () => {
  const store = await startApp(createFakeServices());
  store.dispatch(meridianHighlighted('LU'));

  await store.dispatch(saveView({ title: 'Lung', kind: 'preset' }));

  expect(getViews(store)[0].layers.meridianIds).toContain('LU');
});

test('ends draw mode when a view opens, so that the first drag turns the body', async () => {
  const { store, lesson } = await startAppWithLesson();
  store.dispatch(drawModeToggled());

  await store.dispatch(openView(lesson));

  expect(store.getState().drawing.isActive).toBe(false);
});

test('reopens a saved annotation after a restart', async () => {
  const { services } = await startAppWithLesson();

  expect(await readAfterRestart(services)).toEqual([SAVED_LESSON]);
});

test('saves a preset without the strokes', async () => {
  const { services, store } = await startAppWithLesson();

  await store.dispatch(saveView({ title: 'Preset', kind: 'preset' }));

  expect(await readAfterRestart(services)).toContainEqual({
    title: 'Preset',
    strokes: [],
    hasImage: true,
  });
});

test('removes the previous revision after an update', async () => {
  const { services, store, lesson } = await startAppWithLesson();

  await store.dispatch(saveView({ title: 'Lesson', kind: 'annotation', previousView: lesson }));

  expect([services.storage.items.size, services.files.sourceUriByName.size]).toEqual([2, 1]);
});

describe('an interrupted update', () => {
  async function updateLesson(successCount) {
    const { services, lesson } = await startAppWithLesson();
    const store = await startApp(failWritesAfter(services, successCount));
    store.dispatch(strokesAdded([first, second]));
    const [{ status }] = await Promise.allSettled([
      store.dispatch(saveView({ title: 'Updated', kind: 'annotation', previousView: lesson })),
    ]);
    return { services, store, status };
  }

  test.each([0, 1, 2])('leaves the previous revision whole after %i writes', async (count) => {
    const { services } = await updateLesson(count);

    expect(await readAfterRestart(services)).toEqual([SAVED_LESSON]);
  });

  test.each([0, 1, 2])('rejects and keeps the drawing after %i writes', async (count) => {
    const { store, status } = await updateLesson(count);

    expect([status, selectHasUnsavedStrokes(store.getState())]).toEqual(['rejected', true]);
  });

  test.each([3, 4])('has committed the new revision after %i writes', async (count) => {
    const { services } = await updateLesson(count);

    expect(await readAfterRestart(services)).toEqual([
      { title: 'Updated', strokes: [first, second], hasImage: true },
    ]);
  });
});

test.each([
  ['rename', 0, (view) => renameView(view, 'Renamed')],
  ['delete', 0, deleteView],
  ...[0, 1, 2].map((count) => ['duplicate', count, (view) => duplicateView(view, 'Copy')]),
])('a %s that fails after %i writes changes no view', async (_name, count, createThunk) => {
  const { services, lesson } = await startAppWithLesson();
  const store = await startApp(failWritesAfter(services, count));

  await expect(store.dispatch(createThunk(lesson))).rejects.toThrow('write failed');

  expect(await readAfterRestart(services)).toEqual([SAVED_LESSON]);
});

test('saves the strokes when the image cannot be captured', async () => {
  const { services, store, lesson } = await startAppWithLesson();
  services.viewportController.captureImage.mockRejectedValue(new Error('no GL context'));

  await store.dispatch(saveView({ title: 'Lesson', kind: 'annotation', previousView: lesson }));

  expect(await readAfterRestart(services)).toEqual([{ ...SAVED_LESSON, hasImage: false }]);
});

test('deletes the strokes and the image with the view', async () => {
  const { services, store, lesson } = await startAppWithLesson();

  await store.dispatch(deleteView(lesson));

  expect([services.storage.items.size, services.files.sourceUriByName.size]).toEqual([0, 0]);
});

test('keeps a duplicate whole when its original is deleted', async () => {
  const { services, store, lesson } = await startAppWithLesson();
  await store.dispatch(duplicateView(lesson, 'Copy'));

  await store.dispatch(deleteView(lesson));

  expect(await readAfterRestart(services)).toEqual([{ ...SAVED_LESSON, title: 'Copy' }]);
});

test('reports and retains an unreadable record, and lists the others', async () => {
  const { services } = await startAppWithLesson();
  services.storage.items.set('savedView:v1:damaged', '{"title":');

  const store = await startApp(services);

  expect(store.getState().savedViews.unreadableCount).toBe(1);
  expect(getViews(store)).toHaveLength(1);
  expect(services.storage.items.get('savedView:v1:damaged')).toBe('{"title":');
});

test('keeps the draft when the strokes of a view cannot be read', async () => {
  const { services, store, lesson } = await startAppWithLesson();
  store.dispatch(strokesAdded([second]));
  services.storage.items.delete(lesson.strokesKey);

  await expect(store.dispatch(openView(lesson))).rejects.toThrow();

  expect(store.getState().drawing.strokes).toEqual([first, second]);
});

test('lists views without reading their strokes', async () => {
  const { services, lesson } = await startAppWithLesson();
  const getItem = jest.spyOn(services.storage, 'getItem');
  const multiGet = jest.spyOn(services.storage, 'multiGet');

  await startApp(services);

  expect([...getItem.mock.calls, ...multiGet.mock.calls].flat(2)).toEqual([
    `savedView:v1:${lesson.id}`,
  ]);
});

test('opens a view stored in format version 1', async () => {
  const [storedView, storedStrokes] = Object.values(storageFormat1);
  const items = Object.entries(storageFormat1).map(([key, value]) => [key, JSON.stringify(value)]);
  const services = createFakeServices({ storage: createFakeStorage(Object.fromEntries(items)) });
  const store = await startApp(services);

  await store.dispatch(openView(getViews(store)[0]));

  expect(store.getState()).toMatchObject({
    layers: storedView.layers,
    seeThrough: storedView.seeThrough,
    drawing: { strokes: storedStrokes },
  });
  expect(services.viewportController.setCamera).toHaveBeenCalledWith(storedView.camera);
});
