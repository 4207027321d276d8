import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeStorage } from '../../../test/createFakeStorage';
import { createStroke } from '../../../test/createStroke';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { saveView } from '../../store/saved-views/savedViewThunks';
import { selectSavedViews } from '../../store/savedViewsSlice';
import { SaveAnnotationDialog } from './SaveAnnotationDialog';

function renderDialog({ services, isVisible = true } = {}) {
  const onClose = jest.fn();
  const state = { drawing: { strokes: [createStroke('first')] } };
  const element = <SaveAnnotationDialog isVisible={isVisible} onClose={onClose} />;
  return { ...renderWithProviders(element, { state, services }), onClose };
}

async function renderDialogForSavedLesson() {
  const { store, onClose } = renderDialog({ isVisible: false });
  await act(() => store.dispatch(saveView({ title: 'Lesson', kind: 'annotation' })));
  screen.rerender(<SaveAnnotationDialog isVisible onClose={onClose} />);
  return { store, onClose };
}

async function submitTitle(title, buttonName = 'Save') {
  await act(async () => fireEvent.changeText(screen.getByLabelText('Title'), title));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: buttonName })));
}

const getTitles = (store) => selectSavedViews(store.getState()).map((view) => view.title);

test.each([
  ['   ', 'Enter a title.'],
  ['字'.repeat(61), 'Use at most 60 characters.'],
])('refuses the title %j', async (title, expectedMessage) => {
  renderDialog();

  await submitTitle(title);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('reports a failed write and keeps the typed title', async () => {
  const setItem = () => Promise.reject(new Error('disk full'));
  renderDialog({ services: { storage: { ...createFakeStorage(), setItem } } });

  await submitTitle('Lesson');

  expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lesson');
});

test('updates a reopened annotation in place', async () => {
  const { store } = await renderDialogForSavedLesson();

  await submitTitle('Revised', 'Update');

  await waitFor(() => expect(getTitles(store)).toEqual(['Revised']));
});

test('saves a reopened annotation as a copy', async () => {
  const { store } = await renderDialogForSavedLesson();

  await submitTitle('Lesson', 'Save as copy');

  await waitFor(() => expect(getTitles(store).sort()).toEqual(['Lesson', 'Lesson copy']));
});
