import { onAuthStateChanged, signInWithCredential, signOut } from 'firebase/auth';

import { rejectAfterTimeout } from '../utils/timeout';
import { STORAGE_KEY_PREFIX } from './userStorage';

const CURRENT_USER_ID_KEY = `${STORAGE_KEY_PREFIX}currentUserId`;
// Long enough for the user to confirm in Apple's sheet.
const REVOCATION_TIMEOUT_MS = 60_000;

/**
 * Calls onChange with `{ id, email, displayName }`, or with null when signed out. Returns an
 * unsubscribe function.
 *
 * Firebase can take 60 s to report on a silent network, so the stored user id is reported first.
 * That id only speeds up a launch, so storage errors are ignored.
 */
export function subscribeToAuthUser(auth, storage, onChange) {
  let isStoredUserCurrent = true;

  storage.getItem(CURRENT_USER_ID_KEY).then(
    (userId) => {
      if (userId && isStoredUserCurrent) onChange({ id: userId, email: null, displayName: null });
    },
    () => {},
  );

  const unsubscribe = onAuthStateChanged(auth, (user) => {
    isStoredUserCurrent = false;
    onChange(user && { id: user.uid, email: user.email, displayName: user.displayName });
    const write = user
      ? storage.setItem(CURRENT_USER_ID_KEY, user.uid)
      : storage.removeItem(CURRENT_USER_ID_KEY);
    write.catch(() => {});
  });

  return () => {
    isStoredUserCurrent = false;
    unsubscribe();
  };
}

export async function signIn(auth, credential) {
  await signInWithCredential(auth, credential);
}

export async function endAuthSession(auth, signInProvider) {
  // The provider's session only preselects an account, so its result does not matter.
  signInProvider.signOut().catch(() => {});
  await signOut(auth);
}

/** Resolves when the revocation succeeds, fails or times out, so that it cannot block a deletion. */
export async function revokeProviderAccess(auth, signInProvider) {
  const revocation = signInProvider.revokeAccess(auth);
  await rejectAfterTimeout(revocation, REVOCATION_TIMEOUT_MS).catch(() => {});
}
