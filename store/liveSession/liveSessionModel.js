import { isDrillComplete } from '../../functions/domain/progress.js';
import {
  addTotals,
  EMPTY_TOTALS,
  subtractTotals,
  sumTotalsByKey,
} from '../../functions/domain/totals.js';
import { calculateStartTime } from './sessionTimes';

// Functions that change a session mutate it, so reducers pass them an Immer draft.

// Entries are kept in chunks, so that a tap copies one chunk instead of every entry.
const ENTRY_CHUNK_SIZE = 50;

export function getEntries(session) {
  return session.entryChunks.flat();
}

export function getLastEntry(session) {
  return session.entryChunks.at(-1)?.at(-1) ?? null;
}

/** Returns the index of the next entry. A corrupt stored entry keeps its index, so it counts. */
export function getEntryCount(session) {
  return (getLastEntry(session)?.index ?? -1) + 1;
}

export function findDrill(session, drillId) {
  return session.workout?.drills.find((drill) => drill.id === drillId) ?? null;
}

function updateTotalsMap(totalsMap, key, entry, combineTotals) {
  const totals = combineTotals(totalsMap[key] ?? EMPTY_TOTALS, entry);
  if (totals.attempts === 0) delete totalsMap[key];
  else totalsMap[key] = totals;
}

function updateTotals(session, entry, combineTotals) {
  session.totals = combineTotals(session.totals, entry);
  updateTotalsMap(session.zoneTotals, entry.zoneId, entry, combineTotals);
  if (entry.drillId) updateTotalsMap(session.drillTotals, entry.drillId, entry, combineTotals);
}

export function pushEntry(session, entry) {
  const previousEntry = getLastEntry(session);
  if (!previousEntry) session.startedAt = calculateStartTime(session.startedAt, entry.loggedAt);
  if (!previousEntry || session.entryChunks.at(-1).length === ENTRY_CHUNK_SIZE) {
    session.entryChunks.push([]);
  }

  const isSingleMake = entry.mode === 'single' && entry.makes === 1;
  const makeStreak = isSingleMake ? (previousEntry?.makeStreak ?? 0) + 1 : 0;
  session.entryChunks.at(-1).push({ ...entry, makeStreak });
  session.hasLogged = true;
  updateTotals(session, entry, addTotals);
}

export function popEntry(session) {
  const entry = session.entryChunks.at(-1).pop();
  if (session.entryChunks.at(-1).length === 0) session.entryChunks.pop();
  updateTotals(session, entry, subtractTotals);
  return entry;
}

/** Keeps the selected zone if drill targets it, and otherwise selects the drill's first zone. */
export function setCurrentDrill({ selection }, drill) {
  selection.drillId = drill.id;
  if (!drill.zoneIds.includes(selection.zoneId)) selection.zoneId = drill.zoneIds[0];
}

/** Returns the first incomplete drill from the current one on, wrapping around, or undefined. */
function findIncompleteDrill(session) {
  const { drills } = session.workout;
  const drillTotals = sumTotalsByKey([session.earlierDrillTotals, session.drillTotals]);
  const currentIndex = drills.findIndex((drill) => drill.id === session.selection.drillId);
  const startIndex = Math.max(currentIndex, 0);
  return [...drills.slice(startIndex), ...drills.slice(0, startIndex)].find(
    (drill) => !isDrillComplete(drill, drillTotals),
  );
}

/** Moves on from the current drill if it is complete and another is not. */
export function advanceDrill(session) {
  const drill = findIncompleteDrill(session);
  if (drill && drill.id !== session.selection.drillId) setCurrentDrill(session, drill);
}

/** draft is `{ id, teamId, assignmentId, workout, startedAt, earlierDrillTotals }`. */
export function createLiveSession(draft, entries = []) {
  const session = {
    ...draft,
    selection: { zoneId: null, drillId: null, mode: 'single' },
    // Stays true after every entry is undone, because a checkpoint may exist.
    hasLogged: false,
    entryChunks: [],
    totals: EMPTY_TOTALS,
    zoneTotals: {},
    drillTotals: {},
  };
  for (const entry of entries) pushEntry(session, entry);
  if (session.workout) {
    setCurrentDrill(session, findIncompleteDrill(session) ?? session.workout.drills[0]);
  }
  return session;
}

/** Returns the fields that are uploaded. endedAt is null for a checkpoint. */
export function summarizeSession(session, { endedAt, shared }) {
  const { id, teamId, assignmentId, workout, startedAt, totals, zoneTotals, drillTotals } = session;
  return {
    id,
    teamId,
    assignmentId,
    workout,
    startedAt,
    endedAt,
    ...totals,
    zoneTotals,
    drillTotals,
    shared,
  };
}
