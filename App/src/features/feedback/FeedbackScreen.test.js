import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { persistStore } from 'redux-persist';
import { createFakeFeedbackClient } from '../../../test/createFakeFeedbackClient';
import { createFakeNetwork } from '../../../test/createFakeNetwork';
import { createFeedbackItem } from '../../../test/createFeedbackItem';
import { failWrites } from '../../../test/createPersistedStore';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { startFeedbackSender } from '../../store/feedback/startFeedbackSender';
import { FeedbackScreen } from './FeedbackScreen';

const MESSAGE = 'This point is too far lateral.';

const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(0));
const getMessageField = (container = screen) => container.getByLabelText('Message');
const getItem = () => within(screen.getByTestId('feedback-item'));

async function renderFeedback({ params, feedback, responses, isOnline } = {}) {
  const result = renderWithProviders(<FeedbackScreen route={{ params }} />, {
    state: { feedback },
    services: {
      feedbackClient: createFakeFeedbackClient(responses),
      network: createFakeNetwork({ isOnline }),
    },
  });
  const { store, services } = result;
  await act(async () => void persistStore(store, null, () => startFeedbackSender(store, services)));
  return { ...result, send: services.feedbackClient.send };
}

async function typeMessage(text, container) {
  fireEvent.changeText(getMessageField(container), text);
  await flushUpdates();
}

async function pressButton(name, container = screen) {
  fireEvent.press(container.getAllByRole('button', { name }).at(-1));
  await flushUpdates();
}

async function sendMessage(text) {
  await typeMessage(text);
  await pressButton('Send');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('the form', () => {
  test('counts code points after trimming', async () => {
    await renderFeedback();

    await typeMessage(' 足三里🙏 ');

    expect(screen.getByText('4 / 2000')).toBeOnTheScreen();
  });

  test('reports a short message only after an attempt to send it', async () => {
    const { send } = await renderFeedback();
    await typeMessage('Too short');
    expect(screen.queryByRole('alert')).toBeNull();

    await pressButton('Send');

    expect(screen.getByRole('alert')).toHaveTextContent('Write at least 10 characters.');
    expect(send).not.toHaveBeenCalled();
  });

  test('reports a long message at once', async () => {
    await renderFeedback();

    await typeMessage('穴'.repeat(2003));

    expect(screen.getByRole('alert')).toHaveTextContent('The limit is 2000 characters. Remove 3.');
  });

  test('removes NUL from pasted text', async () => {
    await renderFeedback();

    await typeMessage('ST\0 36');

    expect(getMessageField()).toHaveDisplayValue('ST 36');
  });

  test('sends the point chosen through search', async () => {
    const { send } = await renderFeedback();
    await pressButton('Choose a point');
    fireEvent.changeText(screen.getByRole('searchbox'), 'zusanli');
    await pressButton(/^ST36 /);
    await screen.findByRole('button', { name: 'Remove the point' });

    await sendMessage(MESSAGE);

    expect(send).toHaveBeenCalledWith(expect.objectContaining({ pointCode: 'ST36' }));
  });

  test('takes the point from the route and keeps the message of the draft', async () => {
    const draft = { message: MESSAGE, pointCode: 'LU7' };

    await renderFeedback({ params: { pointCode: 'SP6' }, feedback: { draft } });

    expect(screen.getByRole('button', { name: '三阴交 SP6, change the point' })).toBeOnTheScreen();
    expect(getMessageField()).toHaveDisplayValue(MESSAGE);
  });

  test('sends no point once it is removed', async () => {
    const { send } = await renderFeedback({ params: { pointCode: 'SP6' } });

    await pressButton('Remove the point');
    await sendMessage(MESSAGE);

    expect(send.mock.lastCall[0].pointCode).toBeUndefined();
  });

  test('restores the draft when the screen is opened again', async () => {
    await renderFeedback();
    await typeMessage('Unfinished');

    screen.rerender(<FeedbackScreen key="reopened" route={{}} />);

    expect(getMessageField()).toHaveDisplayValue('Unfinished');
  });

  test('is cleared after sending', async () => {
    await renderFeedback();

    await sendMessage(MESSAGE);

    expect(getMessageField()).toHaveDisplayValue('');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('queues one item when Send is pressed twice', async () => {
    await renderFeedback();
    await typeMessage(MESSAGE);

    fireEvent.press(screen.getByRole('button', { name: 'Send' }));
    await pressButton('Send');

    expect(screen.getAllByTestId('feedback-item')).toHaveLength(1);
  });

  test('keeps the text and says why if it cannot be stored', async () => {
    const { services } = await renderFeedback();
    failWrites(services.storage);

    await sendMessage(MESSAGE);

    expect(screen.getByText(/could not be saved on this device/)).toBeOnTheScreen();
    expect(getMessageField()).toHaveDisplayValue(MESSAGE);
    expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test.each([
    [200, 'Sent'],
    [400, 'Failed'],
    [500, 'Queued'],
    ['hang', 'Sending'],
  ])('shows the response %s as "%s"', async (response, expectedText) => {
    await renderFeedback({ responses: [response] });

    await sendMessage(MESSAGE);

    expect(getItem().getByText(expectedText)).toBeOnTheScreen();
  });

  test('explains that items wait while offline', async () => {
    await renderFeedback({ isOnline: false });

    expect(screen.getByText('You are offline.')).toBeOnTheScreen();
  });

  test('"Try now" ends the backoff', async () => {
    await renderFeedback({ responses: [500, 200] });
    await sendMessage(MESSAGE);

    await pressButton('Try now');

    expect(getItem().getByText('Sent')).toBeOnTheScreen();
  });

  test('expands a long message', async () => {
    const message = MESSAGE.repeat(20);
    await renderFeedback({ feedback: { items: [createFeedbackItem({ message })] } });
    expect(screen.getByText(message)).toHaveProp('numberOfLines');

    await pressButton('Show all');

    expect(screen.getByText(message).props.numberOfLines).toBeUndefined();
  });
});

describe('a failed item', () => {
  const failedItem = createFeedbackItem({ status: 'failed', httpStatus: 400 });
  const feedback = { items: [failedItem], draft: { message: 'Unfinished', pointCode: null } };

  async function editItem(text) {
    await pressButton('Edit and send again');
    await typeMessage(text, getItem());
  }

  test('is edited and sent under a new id, leaving the main draft alone', async () => {
    const { send, store } = await renderFeedback({ feedback });
    await editItem(MESSAGE);

    await pressButton('Send again');

    const [payload] = send.mock.lastCall;
    expect(payload.id).not.toBe(failedItem.id);
    expect(store.getState().feedback).toMatchObject({
      items: [{ id: payload.id, message: MESSAGE, status: 'sent' }],
      draft: feedback.draft,
    });
  });

  test('keeps an unfinished edit when the screen is opened again', async () => {
    await renderFeedback({ feedback });
    await editItem(MESSAGE);

    screen.rerender(<FeedbackScreen key="reopened" route={{}} />);

    expect(getMessageField(getItem())).toHaveDisplayValue(MESSAGE);
  });

  test('shows its original text when the edit is discarded', async () => {
    await renderFeedback({ feedback });
    await editItem(MESSAGE);

    await pressButton('Discard changes');

    expect(getItem().getByText(failedItem.message)).toBeOnTheScreen();
  });

  test('is deleted after confirmation', async () => {
    await renderFeedback({ feedback });
    await pressButton('Delete');
    expect(screen.getByText('Delete this message?')).toBeOnTheScreen();

    await pressButton('Delete');

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });
});
