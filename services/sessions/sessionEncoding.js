import { EMPTY_TOTALS, sumTotals } from '../../functions/domain/totals.js';
import { ZONE_IDS } from '../../functions/domain/zones.js';

// Synced sessions are stored as arrays, because field names would triple the size of the history.

/** Returns `[attempts, makes, attempts, makes, ...]` in the order of keys. */
function encodeTotals(totalsMap, keys) {
  return keys.flatMap((key) => {
    const { attempts, makes } = totalsMap[key] ?? EMPTY_TOTALS;
    return [attempts, makes];
  });
}

function decodeTotals(counts, keys) {
  const totalsMap = {};
  keys.forEach((key, index) => {
    const attempts = counts[index * 2];
    if (attempts > 0) totalsMap[key] = { attempts, makes: counts[index * 2 + 1] };
  });
  return totalsMap;
}

function getDrillIds(workout) {
  return workout ? workout.drills.map((drill) => drill.id) : [];
}

/** Omits the workout's id, so that repeated assignments of one workout share a record. */
export function encodeWorkout(workout) {
  const drills = workout.drills.map(({ id, name, zoneIds, repTarget, makeTarget }) => [
    id,
    name,
    zoneIds,
    repTarget,
    makeTarget,
  ]);
  return [workout.name, drills];
}

export function decodeWorkout([workoutName, encodedDrills]) {
  const drills = encodedDrills.map(([id, name, zoneIds, repTarget, makeTarget]) => ({
    id,
    name,
    zoneIds,
    repTarget,
    makeTarget,
  }));
  return { name: workoutName, drills };
}

export function encodeSession(session, workoutRecordId) {
  return [
    session.startedAt,
    session.endedAt,
    session.updatedAt,
    session.shared,
    session.teamId,
    session.assignmentId,
    session.workout?.id ?? null,
    workoutRecordId,
    encodeTotals(session.zoneTotals, ZONE_IDS),
    encodeTotals(session.drillTotals, getDrillIds(session.workout)),
  ];
}

/** getWorkout(workoutRecordId) returns a decoded workout, or undefined when its record is corrupt. */
export function decodeSession({ id, userId, record, getWorkout }) {
  const [
    startedAt,
    endedAt,
    updatedAt,
    shared,
    teamId,
    assignmentId,
    workoutId,
    workoutRecordId,
    zoneCounts,
    drillCounts,
  ] = record;
  const storedWorkout = workoutId === null ? null : getWorkout(workoutRecordId);
  const workout = storedWorkout ? { id: workoutId, ...storedWorkout } : null;
  const zoneTotals = decodeTotals(zoneCounts, ZONE_IDS);
  const { attempts, makes } = sumTotals(Object.values(zoneTotals));

  return {
    id,
    userId,
    teamId,
    assignmentId,
    workout,
    startedAt,
    endedAt,
    // A null updatedAt lets the next download replace a session that lost its workout.
    updatedAt: storedWorkout === undefined ? null : updatedAt,
    attempts,
    makes,
    zoneTotals,
    drillTotals: decodeTotals(drillCounts, getDrillIds(workout)),
    shared,
    syncState: 'synced',
  };
}
