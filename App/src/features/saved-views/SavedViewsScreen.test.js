import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { createFakeStorage } from '../../../test/createFakeStorage';
import { createStroke } from '../../../test/createStroke';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { strokesAdded } from '../../store/drawingSlice';
import { loadSavedViews, saveView } from '../../store/saved-views/savedViewThunks';
import { SavedViewsScreen } from './SavedViewsScreen';

// The preset's fake of the native image loader predates its promise interface.
jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSize) => onSize(390, 780));

async function renderScreen(services) {
  const result = renderWithProviders(<SavedViewsScreen />, { services });
  await act(() => result.store.dispatch(loadSavedViews()));
  return result;
}

async function renderScreenWithLesson(services) {
  const result = await renderScreen(services);
  await act(async () => {
    result.store.dispatch(strokesAdded([createStroke('first')]));
    await result.store.dispatch(saveView({ title: 'Lesson', kind: 'annotation' }));
  });
  const layoutEvent = { nativeEvent: { layout: { width: 390 } } };
  await act(async () => fireEvent(screen.getByTestId('saved-view-grid'), 'layout', layoutEvent));
  return result;
}

function chooseAction(name) {
  fireEvent.press(screen.getByRole('button', { name: 'Actions for Lesson' }));
  fireEvent.press(screen.getByRole('menuitem', { name }));
}

test('shows the empty state', async () => {
  await renderScreen();

  expect(screen.getByText('No saved views yet. Use Save in the viewer.')).toBeOnTheScreen();
});

test('dates a view of this year without the year', async () => {
  await renderScreenWithLesson();

  expect(screen.getByText(/^Annotation · \d+ [A-Za-z]+$/)).toBeOnTheScreen();
});

test('loads again when the user retries after a read failure', async () => {
  const getAllKeys = jest.fn().mockRejectedValueOnce(new Error('locked')).mockResolvedValue([]);
  await renderScreen({ storage: { ...createFakeStorage(), getAllKeys } });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText(/No saved views yet/)).toBeOnTheScreen();
});

test('reports an unreadable record', async () => {
  await renderScreen({ storage: createFakeStorage({ 'savedView:v1:a': '[]' }) });

  expect(screen.getByText(/cannot read: 1/)).toBeOnTheScreen();
});

test('shows a placeholder for a missing thumbnail', async () => {
  await renderScreenWithLesson({ files: { copyFrom: async () => {}, getUri: async () => null } });

  expect(screen.getByRole('img', { name: 'No picture' })).toBeOnTheScreen();
});

test('filters by kind', async () => {
  await renderScreenWithLesson();

  fireEvent.press(screen.getByRole('tab', { name: 'Presets' }));

  expect(screen.getByText(/No presets yet/)).toBeOnTheScreen();
});

test('opens a view in the viewer', async () => {
  const { navigation } = await renderScreenWithLesson();

  fireEvent.press(screen.getByRole('button', { name: 'Open Lesson' }));

  await waitFor(() => expect(navigation.navigate).toHaveBeenCalledWith('Atlas'));
});

test('asks before opening a view over unsaved strokes', async () => {
  const { store, navigation } = await renderScreenWithLesson();
  act(() => store.dispatch(strokesAdded([createStroke('unsaved')])));

  fireEvent.press(screen.getByRole('button', { name: 'Open Lesson' }));

  expect(await screen.findByText('Discard unsaved strokes?')).toBeOnTheScreen();
  expect(navigation.navigate).not.toHaveBeenCalled();
});

test('renames a view', async () => {
  await renderScreenWithLesson();
  chooseAction('Rename');

  fireEvent.changeText(await screen.findByLabelText('Title'), '  Lung  ');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByLabelText('Open Lung')).toBeOnTheScreen();
});

test('duplicates a view', async () => {
  await renderScreenWithLesson();

  chooseAction('Duplicate');

  expect(await screen.findByText('Lesson copy')).toBeOnTheScreen();
});

test('shares the image under the title of the view', async () => {
  const { services } = await renderScreenWithLesson();

  chooseAction('Share image');

  await waitFor(() =>
    expect(services.share.shareImage).toHaveBeenCalledWith({
      uri: expect.stringMatching(/^file:.*\.jpg$/),
      fileName: 'Lesson.jpg',
    }),
  );
});
