import {
  feedbackSlice,
  itemCreated,
  itemDeleted,
  itemStored,
  MAX_UNSENT_COUNT,
} from '../feedbackSlice';
import { flushSlice } from '../persistenceSlice';

/**
 * Queues a valid draft under a new id, in place of the failed item `replacedItemId` if given.
 * Resolves with `{}` once it is in storage. Otherwise the draft is kept, nothing is sent, and it
 * resolves with `{ errorCode: 'queueFull' | 'storage' }`.
 */
export function submitFeedback({ message, pointCode }, replacedItemId) {
  return async (dispatch, getState, { createId }) => {
    const unsentItems = getState().feedback.items.filter(
      ({ id, status }) => status !== 'sent' && id !== replacedItemId,
    );
    if (unsentItems.length >= MAX_UNSENT_COUNT) return { errorCode: 'queueFull' };

    const id = createId();
    const createdAt = new Date().toISOString();
    dispatch(itemCreated({ id, message: message.trim(), pointCode, createdAt }));

    if (!(await dispatch(flushSlice(feedbackSlice.name)))) {
      dispatch(itemDeleted(id));
      return { errorCode: 'storage' };
    }
    dispatch(itemStored({ itemId: id, replacedItemId }));
    return {};
  };
}
