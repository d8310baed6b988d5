import { createSlice } from '@reduxjs/toolkit';

import {
  advanceDrill,
  createLiveSession,
  findDrill,
  popEntry,
  pushEntry,
  setCurrentDrill,
} from './liveSessionModel';

const DEFAULT_SET_ATTEMPTS = 10;

export const liveSessionSlice = createSlice({
  name: 'liveSession',
  initialState: { isRestored: false, lastSetAttempts: DEFAULT_SET_ATTEMPTS, session: null },
  reducers: {
    liveSessionRestored(state, { payload: { storedSession, lastSetAttempts } }) {
      state.isRestored = true;
      state.lastSetAttempts = lastSetAttempts ?? state.lastSetAttempts;
      if (!storedSession || state.session) return;

      const { draft, entries, selection } = storedSession;
      const session = createLiveSession(draft, entries);
      const drillId = findDrill(session, selection.drillId)?.id ?? session.selection.drillId;
      state.session = { ...session, selection: { ...selection, drillId }, hasLogged: true };
    },
    liveSessionStarted(state, { payload: draft }) {
      state.session = createLiveSession(draft);
    },
    liveSessionIdChanged({ session }, { payload: sessionId }) {
      session.id = sessionId;
    },
    liveSessionClosed(state) {
      state.session = null;
    },
    zoneChosen({ session }, { payload: zoneId }) {
      session.selection.zoneId = zoneId;
    },
    modeChosen({ session }, { payload: mode }) {
      session.selection.mode = mode;
    },
    drillChosen({ session }, { payload: drillId }) {
      setCurrentDrill(session, findDrill(session, drillId));
    },
    entryLogged(state, { payload: entry }) {
      pushEntry(state.session, entry);
      if (entry.mode === 'set') state.lastSetAttempts = entry.attempts;
    },
    drillCompleted({ session }) {
      advanceDrill(session);
    },
    entryUndone({ session }) {
      const { drillId, zoneId } = popEntry(session);
      if (drillId && drillId !== session.selection.drillId) {
        Object.assign(session.selection, { drillId, zoneId });
      }
    },
    earlierDrillTotalsChanged({ session }, { payload: earlierDrillTotals }) {
      session.earlierDrillTotals = earlierDrillTotals;
      advanceDrill(session);
    },
  },
});

export const {
  liveSessionRestored,
  liveSessionStarted,
  liveSessionIdChanged,
  liveSessionClosed,
  zoneChosen,
  modeChosen,
  drillChosen,
  entryLogged,
  drillCompleted,
  entryUndone,
  earlierDrillTotalsChanged,
} = liveSessionSlice.actions;
