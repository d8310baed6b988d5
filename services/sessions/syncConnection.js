import { onAuthStateChanged } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

/** Calls onChange with whether Firebase Auth's user is userId. Returns an unsubscribe function. */
export function subscribeToAuthentication(auth, userId, onChange) {
  return onAuthStateChanged(auth, (user) => onChange(user?.uid === userId));
}

/**
 * Reopens Firestore's streams, keeping its pending writes and listeners. React Native gives
 * Firestore no connectivity events, so after an outage it would wait out a backoff of up to 60 s.
 */
export function reconnectFirestore(firestore) {
  return Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}
