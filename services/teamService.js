import { collection, doc, limit, orderBy, query } from 'firebase/firestore';

import { subscribeToDocument, subscribeToQuery } from './firestoreListeners';

const FEED_EVENT_LIMIT = 50;

export function subscribeToTeam({ firestore }, teamId, observer) {
  return subscribeToDocument(doc(firestore, 'teams', teamId), observer);
}

export function subscribeToTeamEvents({ firestore }, teamId, observer) {
  const events = collection(firestore, 'teams', teamId, 'events');
  return subscribeToQuery(
    query(events, orderBy('createdAt', 'desc'), limit(FEED_EVENT_LIMIT)),
    observer,
  );
}
