import { createSelector, createSlice } from '@reduxjs/toolkit';
import { EMPTY_DRAFT } from '../domain/feedback';

// Together these keep the slice below the 2 MB that Android can read from one storage row.
export const MAX_UNSENT_COUNT = 100;
export const MAX_SENT_COUNT = 50;

function findItem(state, itemId) {
  return state.items.find(({ id }) => id === itemId);
}

function removeItem(state, itemId) {
  state.items = state.items.filter(({ id }) => id !== itemId);
  state.unstoredItemIds = state.unstoredItemIds.filter((id) => id !== itemId);
}

function removeOldestSentItems(state) {
  const sentItems = state.items.filter(({ status }) => status === 'sent');
  sentItems.slice(0, -MAX_SENT_COUNT).forEach(({ id }) => removeItem(state, id));
}

/**
 * `draft` and `items` (oldest first) are persisted. An item is `{ id, message, pointCode, createdAt,
 * status, attemptCount }`; a failed one also has `httpStatus`, and a `draft` while it is edited.
 */
export const feedbackSlice = createSlice({
  name: 'feedback',
  initialState: {
    draft: EMPTY_DRAFT,
    items: [],
    unstoredItemIds: [],
    isOnline: true,
    sendingItemId: null,
    isBackingOff: false,
    failureCount: 0,
  },
  reducers: {
    /** Sets the draft of the failed item `itemId`, or without one the draft of a new item. */
    feedbackDraftChanged(state, { payload: { itemId, draft } }) {
      const owner = itemId ? findItem(state, itemId) : state;
      if (owner) owner.draft = draft;
    },
    /** The item is neither listed nor sent until `itemStored`. */
    itemCreated(state, { payload: fields }) {
      state.items.push({ ...fields, status: 'queued', attemptCount: 0 });
      state.unstoredItemIds.push(fields.id);
    },
    itemStored(state, { payload: { itemId, replacedItemId } }) {
      state.unstoredItemIds = state.unstoredItemIds.filter((id) => id !== itemId);
      state.isBackingOff = false;
      if (replacedItemId) removeItem(state, replacedItemId);
      else state.draft = EMPTY_DRAFT;
    },
    itemDeleted: (state, { payload: itemId }) => removeItem(state, itemId),
    connectionChanged(state, { payload: isOnline }) {
      Object.assign(state, { isOnline, isBackingOff: false, failureCount: 0 });
    },
    attemptStarted(state, { payload: itemId }) {
      state.sendingItemId = itemId;
    },
    attemptFinished(state, { payload: { itemId, status, httpStatus } }) {
      state.sendingItemId = null;
      state.isBackingOff = status === 'queued';
      state.failureCount = state.isBackingOff ? state.failureCount + 1 : 0;

      const item = findItem(state, itemId);
      if (!item) return;
      item.status = status;
      item.attemptCount += 1;
      if (status === 'failed') item.httpStatus = httpStatus;
      removeOldestSentItems(state);
    },
    backoffEnded(state) {
      state.isBackingOff = false;
    },
  },
});

export const {
  attemptFinished,
  attemptStarted,
  backoffEnded,
  connectionChanged,
  feedbackDraftChanged,
  itemCreated,
  itemDeleted,
  itemStored,
} = feedbackSlice.actions;

export const selectStoredItems = createSelector(
  [(state) => state.feedback.items, (state) => state.feedback.unstoredItemIds],
  (items, unstoredItemIds) => items.filter(({ id }) => !unstoredItemIds.includes(id)),
);

export function selectItemCount(state, status) {
  return selectStoredItems(state).filter((item) => item.status === status).length;
}

/** Returns the item to send now, if any. The least tried goes first, so that none blocks the rest. */
export function selectItemToSend(state) {
  const { isOnline, sendingItemId, isBackingOff } = state.feedback;
  if (!isOnline || sendingItemId || isBackingOff) return undefined;

  const queuedItems = selectStoredItems(state).filter(({ status }) => status === 'queued');
  const minAttemptCount = Math.min(...queuedItems.map(({ attemptCount }) => attemptCount));
  return queuedItems.find(({ attemptCount }) => attemptCount === minAttemptCount);
}
