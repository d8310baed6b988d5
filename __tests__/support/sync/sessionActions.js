import { finishLiveSession, startLiveSession } from '../../../store/liveSession/lifecycleThunks';
import { selectLiveSessionId } from '../../../store/liveSession/liveSessionSelectors';
import { chooseZone, logShot } from '../../../store/liveSession/loggingThunks';

// store is a local store or a sync device.

const TOP_THREE_ZONE_ID = 11;

/** Returns an assignment that exists only on the device. Its drills are `drill-1`, `drill-2`, ... */
export function createLocalAssignment(drillFields = [{}]) {
  const drills = drillFields.map((fields, index) => ({
    id: `drill-${index + 1}`,
    name: 'Corner threes',
    zoneIds: [9, 13],
    repTarget: 20,
    makeTarget: null,
    ...fields,
  }));
  const workout = { id: 'workout-1', name: 'Corner work', drills };
  return { id: 'assignment-1', teamId: 'team-1', workout };
}

/** Logs one single shot for each boolean of results. */
export function logShots(store, results) {
  for (const isMake of results) store.dispatch(logShot(isMake));
}

/** Returns the id of the new live session. */
export function startAssignment(store, { id, teamId, workout }) {
  store.dispatch(startLiveSession({ assignmentId: id, teamId, workout }));
  return store.select(selectLiveSessionId);
}

/** Starts a free session with results in the top three zone. Returns its id. */
export function startFreeSession(store, results = []) {
  store.dispatch(startLiveSession());
  store.dispatch(chooseZone(TOP_THREE_ZONE_ID));
  logShots(store, results);
  return store.select(selectLiveSessionId);
}

/** Logs and finishes a free session, of 2 makes in 3 attempts by default. Returns its id. */
export function saveFreeSession(store, results = [true, false, true]) {
  startFreeSession(store, results);
  return store.dispatch(finishLiveSession());
}
