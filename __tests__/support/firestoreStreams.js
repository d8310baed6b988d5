/** The Firebase clients of the devices that are running. */
export const runningClients = new Set();

/**
 * Makes each running device reopen its Firestore streams, as it does for every new ID token.
 * Listeners receive any change that they missed, and the app sees no disconnection.
 */
export function restartFirestoreStreams() {
  // A refresh fails for a deleted account and during a simulated outage.
  return Promise.allSettled(
    [...runningClients].map(({ auth }) => auth.currentUser?.getIdToken(true)),
  );
}
