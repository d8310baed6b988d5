import { isDeepStrictEqual } from 'node:util';

import { Timestamp } from 'firebase-admin/firestore';

import { getEventsReference } from './references.js';

// One upload can create three events. Each type's index is added to createdAt, in milliseconds,
// so that the feed lists them in this order.
const EVENT_TYPES = ['joined', 'started', 'completed', 'sessionSaved'];

/** An event occurs once per type, user and subjectId (a team, assignment or session id). */
function getEventReference(firestore, { teamId, userId, type, subjectId }) {
  return getEventsReference(firestore, teamId).doc(`${type}_${subjectId}_${userId}`);
}

export function writeEvent({ firestore, transaction, now }, key, payload) {
  const { teamId, userId, type } = key;
  const createdAt = Timestamp.fromMillis(now + EVENT_TYPES.indexOf(type));
  transaction.set(getEventReference(firestore, key), { teamId, userId, type, payload, createdAt });
}

/** Reads the event for key, existing or not, in the form that reconcileEvent takes. */
export async function readEvent({ firestore, transaction }, key) {
  return { key, snapshot: await transaction.get(getEventReference(firestore, key)) };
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
