import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, writeBatch } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import {
  MAX_SESSION_ENTRIES,
  MAX_SET_ATTEMPTS,
  MAX_WORKOUT_DRILLS,
  MAX_WORKOUT_NAME_LENGTH,
} from '../../functions/domain/limits';
import { ZONE_IDS } from '../../functions/domain/zones';
import { createSession, END_TIME, START_TIME } from './support/documents';
import { setUpRulesEnvironment } from './support/environment';

const MAX_ATTEMPTS = MAX_SESSION_ENTRIES * MAX_SET_ATTEMPTS;
const TOMORROW = new Date(Date.now() + 24 * 60 * 60 * 1000);
const TOTALS = { attempts: 1, makes: 1 };

const { getFirestore } = setUpRulesEnvironment();

function uploadSession(fields, sessionId = randomUUID()) {
  const session = createSession(fields);
  return setDoc(doc(getFirestore(session.userId), 'sessions', sessionId), session);
}

function deleteSession(sessionId, tombstone = { deletedAt: serverTimestamp() }) {
  const firestore = getFirestore('owner');
  return writeBatch(firestore)
    .delete(doc(firestore, 'sessions', sessionId))
    .set(doc(firestore, 'users/owner/deletedSessions', sessionId), tombstone)
    .commit();
}

function createIds(count) {
  return Array.from({ length: count }, () => randomUUID());
}

function createTotalsMap(keys) {
  return Object.fromEntries(keys.map((key) => [key, TOTALS]));
}

function createWorkout({ drillIds = createIds(1), ...fields } = {}) {
  const drill = { name: 'Drill', zoneIds: ZONE_IDS, repTarget: 500, makeTarget: 500 };
  const drills = drillIds.map((id) => ({ id, ...drill }));
  return { id: 'form-shooting', name: 'Form shooting', drills, ...fields };
}

describe('fields', () => {
  test('allows the largest session, and its repeated upload', async () => {
    const drillIds = createIds(MAX_WORKOUT_DRILLS);
    const fields = {
      teamId: 'hawks',
      assignmentId: 'corners',
      workout: createWorkout({ drillIds, name: '🏀'.repeat(MAX_WORKOUT_NAME_LENGTH) }),
      attempts: MAX_ATTEMPTS,
      makes: MAX_ATTEMPTS,
      zoneTotals: createTotalsMap(ZONE_IDS),
      drillTotals: createTotalsMap(drillIds),
    };

    await assertSucceeds(uploadSession(fields, 'largest'));
    await assertSucceeds(uploadSession(fields, 'largest'));
  });

  test.each([
    ['a built-in workout and no team', { workout: createWorkout() }],
    ['a team and an assignment that no longer exist', { teamId: 'gone', assignmentId: 'gone' }],
    ['times from a clock that is a day fast', { startedAt: TOMORROW, endedAt: TOMORROW }],
    ['every entry undone', { endedAt: null, attempts: 0, makes: 0, zoneTotals: {} }],
  ])('allows a session with %s', async (description, fields) => {
    await assertSucceeds(uploadSession(fields));
  });

  test.each([
    ['an unknown field', { syncState: 'synced' }],
    ['a teamId and no assignmentId', { teamId: 'hawks' }],
    ['an assignmentId and no teamId', { assignmentId: 'corners' }],
    ['a path as teamId', { teamId: 'hawks/events/joined', assignmentId: 'corners' }],
    ['a numeric startedAt', { startedAt: 1, endedAt: null }],
    ['a string as endedAt', { endedAt: 'later' }],
    ['endedAt before startedAt', { startedAt: END_TIME, endedAt: START_TIME }],
    ['a device time as updatedAt', { updatedAt: END_TIME }],
    ['too many attempts', { attempts: MAX_ATTEMPTS + 1 }],
    ['fractional attempts', { attempts: 3.5 }],
    ['fractional makes', { makes: 1.5 }],
    ['more makes than attempts', { makes: 4 }],
    ['negative makes', { makes: -1 }],
    ['an unknown zone', { zoneTotals: { 15: TOTALS } }],
    [
      'a zone with more attempts than the session',
      { zoneTotals: { 1: { attempts: 4, makes: 0 } } },
    ],
    ['an unknown field in a zone', { zoneTotals: { 1: { ...TOTALS, note: 'text' } } }],
    ['a list as drillTotals', { drillTotals: [] }],
    ['21 drill totals', { drillTotals: createTotalsMap(createIds(21)) }],
    ['21 drills', { workout: createWorkout({ drillIds: createIds(21) }) }],
    ['a path as workout id', { workout: createWorkout({ id: 'a/b' }) }],
    ['a map as workout name', { workout: createWorkout({ name: {} }) }],
    ['an oversized workout name', { workout: createWorkout({ name: 'a'.repeat(81) }) }],
    ['an unknown field in the workout', { workout: createWorkout({ note: 'text' }) }],
    ['a string as shared', { shared: 'true' }],
  ])('denies a session with %s', async (description, fields) => {
    await assertFails(uploadSession(fields));
  });

  test.each(ZONE_IDS)('denies more makes than attempts in zone %i', async (zoneId) => {
    await assertFails(uploadSession({ zoneTotals: { [zoneId]: { attempts: 1, makes: 2 } } }));
  });
});

describe('updates', () => {
  const LINK = { teamId: 'hawks', assignmentId: 'corners' };

  test('allows finishing a checkpoint', async () => {
    await uploadSession({ ...LINK, endedAt: null }, 'checkpoint');

    await assertSucceeds(uploadSession(LINK, 'checkpoint'));
  });

  test.each([
    ['a late checkpoint that would reopen a finished session', { endedAt: null }],
    ['a changed userId', { userId: 'teammate' }],
    ['a changed teamId', { teamId: 'bears' }],
    ['a changed assignmentId', { assignmentId: 'elbows' }],
    ['invalid totals', { makes: 4 }],
  ])('denies %s', async (description, changes) => {
    const reference = doc(getFirestore('owner'), 'sessions', randomUUID());
    await setDoc(reference, createSession(LINK));

    await assertFails(setDoc(reference, createSession({ ...LINK, ...changes })));
  });

  test("denies overwriting another user's session with one's own", async () => {
    await uploadSession({}, 'owned');

    await assertFails(uploadSession({ userId: 'teammate' }, 'owned'));
  });
});

describe('ids and deletion', () => {
  test('denies an id that is too long for an event id', async () => {
    await assertFails(uploadSession({}, 'a'.repeat(129)));
  });

  test('allows repeating a deletion', async () => {
    await uploadSession({}, 'repeated');
    await deleteSession('repeated');

    await assertSucceeds(deleteSession('repeated'));
  });

  test('denies a late upload of a deleted session', async () => {
    await deleteSession('deleted');

    await assertFails(uploadSession({}, 'deleted'));
  });

  test('allows a tombstone with the attempts that were deleted', async () => {
    const tombstone = { deletedAt: serverTimestamp(), attempts: 10 };

    await assertSucceeds(deleteSession(randomUUID(), tombstone));
  });

  test.each([
    ['no time', { attempts: 10 }],
    ['attempts that are not an integer', { deletedAt: serverTimestamp(), attempts: '10' }],
    ['a device time', { deletedAt: END_TIME }],
    ['an unknown field', { deletedAt: serverTimestamp(), note: 'text' }],
  ])('denies a tombstone with %s', async (description, tombstone) => {
    await assertFails(deleteSession(randomUUID(), tombstone));
  });
});
