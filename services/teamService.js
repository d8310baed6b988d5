import { doc } from 'firebase/firestore';

import { subscribeToDocument } from './firestoreListeners';

export function subscribeToTeam({ firestore }, teamId, observer) {
  return subscribeToDocument(doc(firestore, 'teams', teamId), observer);
}
