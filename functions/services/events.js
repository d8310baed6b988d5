import { isDeepStrictEqual } from 'node:util';

import { Timestamp } from 'firebase-admin/firestore';

import { readDocuments } from './locks.js';
import { getEventsReference } from './references.js';

// One upload can create three events. Each type's index is added to createdAt, in milliseconds,
// so that the feed lists them in this order.
const EVENT_TYPES = ['joined', 'started', 'completed', 'sessionSaved'];

/** An event occurs once per type, user and subjectId (a team, assignment or session id). */
export function getEventReference(firestore, { teamId, userId, type, subjectId }) {
  return getEventsReference(firestore, teamId).doc(`${type}_${subjectId}_${userId}`);
}

export function writeEvent({ firestore, transaction, now }, key, payload) {
  const { teamId, userId, type } = key;
  const createdAt = Timestamp.fromMillis(now + EVENT_TYPES.indexOf(type));
  transaction.set(getEventReference(firestore, key), { teamId, userId, type, payload, createdAt });
}

/** Reads the event for each of keys, existing or not, in the form that reconcileEvent takes. */
export async function readEvents(scope, keys) {
  const references = keys.map((key) => getEventReference(scope.firestore, key));
  const snapshots = await readDocuments(scope, references);
  return keys.map((key, index) => ({ key, snapshot: snapshots[index] }));
}

/** Makes the event hold payload, or deletes it if payload is null. An existing event keeps createdAt. */
export function reconcileEvent(scope, { key, snapshot }, payload) {
  if (payload === null) {
    if (snapshot.exists) scope.transaction.delete(snapshot.ref);
  } else if (!snapshot.exists) {
    writeEvent(scope, key, payload);
  } else if (!isDeepStrictEqual(snapshot.get('payload'), payload)) {
    scope.transaction.update(snapshot.ref, { payload });
  }
}
