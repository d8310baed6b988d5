import { endAuthSession, revokeProviderAccess } from '../../services/authService';
import { clearCache } from '../../services/cacheStorage';
import {
  readPendingDeletion,
  removePendingDeletion,
  writePendingDeletion,
} from '../../services/pendingDeletionStorage';
import { assertOnline, sendRequest } from '../requestThunks';
import { closeAllSubscriptions } from '../subscriptions/subscriptionThunks';
import {
  startSync,
  stopSyncAndClearSyncedSessions,
  stopSyncAndClearUserStorage,
} from '../sync/syncThunks';
import {
  deletionInterrupted,
  deletionPostponed,
  deletionStarted,
  signOutFailed,
  signOutStarted,
} from './accountSlice';

const DELETION_TIMEOUT_MS = 120_000;

/** Clears every cache, then signs out. Unsynced sessions stay for the user's next sign-in. */
export function signOutUser() {
  return async (dispatch, getState, { firebase, shareSheet, signInProvider, userStorage }) => {
    // This unmounts every screen that subscribes, so no listener refills a cache.
    dispatch(signOutStarted());
    try {
      await dispatch(stopSyncAndClearSyncedSessions());
      dispatch(closeAllSubscriptions());
      await clearCache(userStorage);
      shareSheet.deleteSharedFiles();
      await endAuthSession(firebase.auth, signInProvider);
    } catch (error) {
      dispatch(signOutFailed());
      dispatch(startSync());
      throw error;
    }
  };
}

/**
 * Deletes the account on the server, then its data on the device, and signs out. Resolves to
 * whether it finished. It rejects only when offline, because then nothing has started.
 */
export function deleteAccount() {
  return async (dispatch, getState, { firebase, shareSheet, signInProvider, storage, userId }) => {
    assertOnline(getState());
    dispatch(deletionStarted());
    try {
      await revokeProviderAccess(firebase.auth, signInProvider);
      await writePendingDeletion(storage, userId);
      shareSheet.deleteSharedFiles();
      await dispatch(sendRequest('deleteAccount', {}, DELETION_TIMEOUT_MS));
      dispatch(closeAllSubscriptions());
      await dispatch(stopSyncAndClearUserStorage());
      await endAuthSession(firebase.auth, signInProvider);
      return true;
    } catch {
      dispatch(deletionInterrupted());
      return false;
    }
  };
}

/** Reports a deletion that was pending when the app last closed. */
export function restorePendingDeletion() {
  return async (dispatch, getState, { storage, userId }) => {
    if ((await readPendingDeletion(storage)) === userId) dispatch(deletionInterrupted());
  };
}

export function postponeDeletion() {
  return async (dispatch, getState, { storage }) => {
    await removePendingDeletion(storage);
    dispatch(deletionPostponed());
  };
}
