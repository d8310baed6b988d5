import { createSlice } from '@reduxjs/toolkit';

import { downloadCompleted, sessionsDeleted } from '../sessions/sessionsSlice';

function removeItem(state, sessionId) {
  const queueIndex = state.queue.findIndex((item) => item.sessionId === sessionId);
  if (queueIndex !== -1) state.queue.splice(queueIndex, 1);

  const rejectedIndex = state.rejectedSessionIds.indexOf(sessionId);
  if (rejectedIndex !== -1) state.rejectedSessionIds.splice(rejectedIndex, 1);
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    // One item per session, in upload order. enqueueItem describes an item.
    queue: [],
    rejectedSessionIds: [],
    // Sessions deleted since launch, so that a download in flight cannot bring one back.
    deletedSessionIds: {},
    hasDownloadFailed: false,
    hasWriteFailure: false,
    hasCorruptRecord: false,
  },
  reducers: {
    queueRestored(state, { payload: items }) {
      state.queue.unshift(...items);
    },
    itemQueued(state, { payload: item }) {
      removeItem(state, item.sessionId);
      state.queue.push(item);
    },
    itemsRemoved(state, { payload: sessionIds }) {
      for (const sessionId of sessionIds) removeItem(state, sessionId);
    },
    itemRejected(state, { payload: sessionId }) {
      state.rejectedSessionIds.push(sessionId);
    },
    rejectedUploadsRetried(state) {
      state.rejectedSessionIds = [];
    },
    sessionDeletionCanceled(state, { payload: sessionId }) {
      delete state.deletedSessionIds[sessionId];
    },
    downloadFailed(state) {
      state.hasDownloadFailed = true;
    },
    writeStatusChanged(state, { payload: hasWriteFailure }) {
      state.hasWriteFailure = hasWriteFailure;
    },
    corruptRecordFound(state) {
      state.hasCorruptRecord = true;
    },
    corruptRecordNoticeDismissed(state) {
      state.hasCorruptRecord = false;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionsDeleted, (state, { payload: sessionIds }) => {
        for (const sessionId of sessionIds) state.deletedSessionIds[sessionId] = true;
      })
      .addCase(downloadCompleted, (state) => {
        state.hasDownloadFailed = false;
      }),
  selectors: {
    selectQueue: (state) => state.queue,
    selectQueueItem: (state, sessionId) => state.queue.find((item) => item.sessionId === sessionId),
    selectNextQueueItem: (state) =>
      state.queue.find((item) => !state.rejectedSessionIds.includes(item.sessionId)),
    selectRejectedSessionIds: (state) => state.rejectedSessionIds,
    selectIsSessionDeleted: (state, sessionId) => state.deletedSessionIds[sessionId] === true,
    selectHasDownloadFailed: (state) => state.hasDownloadFailed,
    selectHasWriteFailure: (state) => state.hasWriteFailure,
    selectHasCorruptRecord: (state) => state.hasCorruptRecord,
  },
});

export const {
  queueRestored,
  itemQueued,
  itemsRemoved,
  itemRejected,
  rejectedUploadsRetried,
  sessionDeletionCanceled,
  downloadFailed,
  writeStatusChanged,
  corruptRecordFound,
  corruptRecordNoticeDismissed,
} = syncSlice.actions;

export const {
  selectQueue,
  selectQueueItem,
  selectNextQueueItem,
  selectRejectedSessionIds,
  selectIsSessionDeleted,
  selectHasDownloadFailed,
  selectHasWriteFailure,
  selectHasCorruptRecord,
} = syncSlice.selectors;
