import { createSlice, original } from '@reduxjs/toolkit';

function putSessions(state, sessions) {
  // Immer does not traverse a frozen object, which keeps a large history cheap to insert.
  for (const session of sessions) state.byId[session.id] = Object.freeze(session);
}

/** The user's history. It never holds the live session, so logging leaves it unchanged. */
export const sessionsSlice = createSlice({
  name: 'sessions',
  initialState: { status: 'loading', hasDownloaded: false, byId: {} },
  reducers: {
    sessionsLoading(state) {
      state.status = 'loading';
    },
    sessionsLoaded(state, { payload: { sessions, hasDownloaded } }) {
      state.status = 'ready';
      state.hasDownloaded = hasDownloaded;
      putSessions(state, sessions);
    },
    sessionsLoadFailed(state) {
      state.status = 'error';
    },
    sessionsSaved(state, { payload: sessions }) {
      putSessions(state, sessions);
    },
    sessionsDeleted(state, { payload: sessionIds }) {
      for (const sessionId of sessionIds) delete state.byId[sessionId];
    },
    syncedSessionsCleared(state) {
      state.hasDownloaded = false;
      for (const session of Object.values(original(state.byId))) {
        if (session.syncState === 'synced') delete state.byId[session.id];
      }
    },
    downloadCompleted(state) {
      state.hasDownloaded = true;
    },
  },
});

export const {
  sessionsLoading,
  sessionsLoaded,
  sessionsLoadFailed,
  sessionsSaved,
  sessionsDeleted,
  syncedSessionsCleared,
  downloadCompleted,
} = sessionsSlice.actions;
