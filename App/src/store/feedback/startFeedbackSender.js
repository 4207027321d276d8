import { createPayload, getRetryDelayMs, getStatusAfterResponse } from '../../domain/feedback';
import {
  attemptFinished,
  attemptStarted,
  backoffEnded,
  connectionChanged,
  selectItemToSend,
} from '../feedbackSlice';

/** Sends the queued items of `store`, one request at a time, for as long as the app runs. */
export function startFeedbackSender(store, { appVersion, feedbackClient, network }) {
  let retryTimeoutId;

  function scheduleRetry(retryAfterMs) {
    const { failureCount } = store.getState().feedback;
    const delayMs = getRetryDelayMs({ failureCount, jitter: Math.random(), retryAfterMs });
    retryTimeoutId = setTimeout(() => store.dispatch(backoffEnded()), delayMs);
  }

  async function sendNextItem() {
    const item = selectItemToSend(store.getState());
    if (!item) return;

    clearTimeout(retryTimeoutId);
    store.dispatch(attemptStarted(item.id));
    const response = await feedbackClient.send(createPayload(item, appVersion)).catch(() => null);

    const status = getStatusAfterResponse(item.id, response);
    store.dispatch(attemptFinished({ itemId: item.id, status, httpStatus: response?.status }));
    if (status === 'queued') scheduleRetry(response?.retryAfterMs);
  }

  store.subscribe(sendNextItem);
  network.subscribe((isOnline) => store.dispatch(connectionChanged(isOnline)));
}
