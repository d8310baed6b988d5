import { randomUUID } from 'node:crypto';

import { MAX_SET_ATTEMPTS } from '../../functions/domain/limits.js';
import { sumTotals, sumTotalsByKey } from '../../functions/domain/totals.js';

const DEFAULT_SHOT_INTERVAL_MS = 15_000;
const ATTEMPTS_PER_SET = 10;
// A good high-school shooter with nobody defending, by zone id.
const MAKE_PROBABILITIES = {
  1: 0.79,
  2: 0.57,
  3: 0.43,
  4: 0.52,
  5: 0.47,
  6: 0.52,
  7: 0.42,
  8: 0.77,
  9: 0.45,
  10: 0.36,
  11: 0.4,
  12: 0.24,
  13: 0.38,
  14: 0.22,
};

/** Plans sets that rotate through the drill's zones until its repTarget is reached. */
function planDrillSets({ id, zoneIds, repTarget }) {
  const setSize = Math.min(MAX_SET_ATTEMPTS, Math.ceil(repTarget / zoneIds.length));
  return Array.from({ length: Math.ceil(repTarget / setSize) }, (_, index) => ({
    zoneId: zoneIds[index % zoneIds.length],
    drillId: id,
    attempts: Math.min(setSize, repTarget - index * setSize),
  }));
}

function limitAttempts(sets, attemptLimit) {
  const limitedSets = [];
  let remainingAttempts = attemptLimit;
  for (const set of sets) {
    const attempts = Math.min(set.attempts, remainingAttempts);
    if (attempts > 0) limitedSets.push({ ...set, attempts });
    remainingAttempts -= attempts;
  }
  return limitedSets;
}

/** Splits one zone's exact totals into sets that the app would accept. */
function splitZoneTotals([zoneId, { attempts, makes }]) {
  const sets = planDrillSets({ id: null, zoneIds: [Number(zoneId)], repTarget: attempts });
  return sets.map((set, index) => ({
    ...set,
    makes: Math.min(set.attempts, Math.max(0, makes - index * MAX_SET_ATTEMPTS)),
  }));
}

function simulateSets(random, plan, workout) {
  const { zoneTotals, zoneIds, attemptLimit = Infinity, accuracyOffset = 0 } = plan;
  if (zoneTotals) return Object.entries(zoneTotals).flatMap(splitZoneTotals);

  const sets = [
    ...(workout?.drills ?? []).flatMap(planDrillSets),
    ...(zoneIds ?? []).map((zoneId) => ({ zoneId, drillId: null, attempts: ATTEMPTS_PER_SET })),
  ];
  return limitAttempts(sets, attemptLimit).map((set) => {
    const isMake = () => random.getFraction() < MAKE_PROBABILITIES[set.zoneId] + accuracyOffset;
    return { ...set, makes: Array.from({ length: set.attempts }).filter(isMake).length };
  });
}

function sumEntriesBy(entries, field) {
  const keyedEntries = entries.filter((entry) => entry[field] !== null);
  return sumTotalsByKey(keyedEntries.map((entry) => ({ [entry[field]]: entry })));
}

/**
 * Returns `{ id, session, entries }` for plan, with times as Dates. plan has these fields:
 * - player, and endedAt in epoch milliseconds
 * - what was shot: an assignment or a workout, zoneIds (one set each), or exact zoneTotals
 * - attemptLimit: stops early, after this many attempts
 * - accuracyOffset: added to each zone's probability of a make
 * - isOpen: stores a checkpoint at endedAt instead of a finished session
 * - durationMs: defaults to a realistic pace
 */
export function simulateSession(random, plan) {
  const { player, assignment, endedAt, isOpen = false } = plan;
  const workout = assignment?.workout ?? plan.workout ?? null;
  const sets = simulateSets(random, plan, workout);
  const totals = sumTotals(sets);
  const durationMs = plan.durationMs ?? totals.attempts * DEFAULT_SHOT_INTERVAL_MS;
  const startedAt = endedAt - durationMs;

  const entries = sets.map((set, index) => ({
    ...set,
    mode: 'set',
    loggedAt: new Date(startedAt + (durationMs * (index + 1)) / sets.length),
  }));
  const session = {
    userId: player.id,
    teamId: assignment?.teamId ?? null,
    assignmentId: assignment?.id ?? null,
    workout: workout && { id: workout.id, name: workout.name, drills: workout.drills },
    startedAt: new Date(startedAt),
    endedAt: isOpen ? null : new Date(endedAt),
    updatedAt: new Date(endedAt),
    ...totals,
    zoneTotals: sumEntriesBy(entries, 'zoneId'),
    drillTotals: sumEntriesBy(entries, 'drillId'),
    shared: player.shareFreeSessions,
  };
  return { id: randomUUID(), session, entries: isOpen ? [] : entries };
}
