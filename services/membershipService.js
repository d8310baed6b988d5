import { collection, query, where } from 'firebase/firestore';

import { subscribeToQuery } from './firestoreListeners';

function queryActiveMemberships(firestore, ...constraints) {
  return query(
    collection(firestore, 'memberships'),
    where('status', '==', 'active'),
    ...constraints,
  );
}

export function subscribeToOwnMemberships({ firestore, userId }, observer) {
  return subscribeToQuery(
    queryActiveMemberships(firestore, where('userId', '==', userId)),
    observer,
  );
}

export function subscribeToRoster({ firestore }, teamId, observer) {
  const rosterQuery = queryActiveMemberships(
    firestore,
    where('teamId', '==', teamId),
    where('role', '==', 'player'),
  );
  return subscribeToQuery(rosterQuery, observer);
}
