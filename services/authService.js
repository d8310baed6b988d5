import { onAuthStateChanged, signInWithCredential } from 'firebase/auth';

import { STORAGE_KEY_PREFIX } from './userStorage';

const CURRENT_USER_ID_KEY = `${STORAGE_KEY_PREFIX}currentUserId`;

/**
 * Calls onChange with `{ id, email }`, or with null when signed out. Returns an unsubscribe function.
 * Firebase can take 60 s to report on a silent network, so the stored user id is reported first.
 * That id only speeds up a launch, so storage errors are ignored.
 */
export function subscribeToAuthUser(auth, storage, onChange) {
  let isStoredUserCurrent = true;

  storage.getItem(CURRENT_USER_ID_KEY).then(
    (userId) => {
      if (userId && isStoredUserCurrent) onChange({ id: userId, email: null });
    },
    () => {},
  );

  const unsubscribe = onAuthStateChanged(auth, (user) => {
    isStoredUserCurrent = false;
    onChange(user && { id: user.uid, email: user.email });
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
