import { clearUserStorage, createUserStorage, STORAGE_KEY_PREFIX } from './userStorage';

// The server can finish a deletion without the app hearing of it. Firebase Auth then only reports
// a sign-out, so this key records whose data must leave the device.
const PENDING_DELETION_KEY = `${STORAGE_KEY_PREFIX}pendingDeletionUserId`;

/** Resolves to the id of the user whose deletion was requested and not withdrawn, or null. */
export function readPendingDeletion(storage) {
  return storage.getItem(PENDING_DELETION_KEY).catch(() => null);
}

/** Never rejects, because full storage must not block a deletion. */
export function writePendingDeletion(storage, userId) {
  return storage.setItem(PENDING_DELETION_KEY, userId).catch(() => {});
}

export function removePendingDeletion(storage) {
  return storage.removeItem(PENDING_DELETION_KEY);
}

/** Removes every key of the user whose deletion is pending, if any. Call it while signed out. */
export async function completePendingDeletion(storage) {
  const userId = await readPendingDeletion(storage);
  if (userId === null) return;

  await clearUserStorage(createUserStorage(storage, userId));
  await removePendingDeletion(storage);
}
