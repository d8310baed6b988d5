import { createSelector } from '@reduxjs/toolkit';
import { groupItems } from '../../functions/domain/collections.js';

const NO_SESSIONS = Object.freeze([]);

/** Returns 'loading', 'ready' or 'error', for the read of the device's storage. */
export const selectSessionsStatus = (state) => state.sessions.status;

/** Returns whether this device has downloaded the whole history at least once. */
export const selectHasDownloadedSessions = (state) => state.sessions.hasDownloaded;

export const selectSessionById = (state, sessionId) => state.sessions.byId[sessionId];

/** Returns finished and unfinished sessions, newest first. */
export const selectAllSessions = createSelector([(state) => state.sessions.byId], (byId) =>
  Object.values(byId)
    // A checkpoint is empty after every entry is undone.
    .filter((session) => session.attempts > 0)
    .sort((first, second) => second.startedAt - first.startedAt || (first.id < second.id ? 1 : -1)),
);

/** Returns the sessions that count toward statistics, newest first. */
export const selectFinishedSessions = createSelector([selectAllSessions], (sessions) =>
  sessions.filter((session) => session.endedAt !== null),
);

export const selectUnsyncedSessionCount = createSelector(
  [selectAllSessions],
  (sessions) => sessions.filter((session) => session.syncState === 'local').length,
);

/** Returns a Map from assignment id to its sessions, newest first, for calculateProgress. */
export const selectSessionsByAssignmentId = createSelector([selectAllSessions], (sessions) => {
  const assignedSessions = sessions.filter((session) => session.assignmentId !== null);
  return groupItems(assignedSessions, (session) => session.assignmentId);
});

export function selectAssignmentSessions(state, assignmentId) {
  return selectSessionsByAssignmentId(state).get(assignmentId) ?? NO_SESSIONS;
}
