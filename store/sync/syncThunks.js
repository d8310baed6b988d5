import {
  reconnectFirestore,
  subscribeToAuthentication,
} from '../../services/sessions/syncConnection';
import { clearUserStorage } from '../../services/userStorage';
import { selectIsOnline } from '../deviceSlice';
import { restoreLiveSession } from '../liveSession/lifecycleThunks';
import { selectSessionsStatus } from '../sessions/sessionSelectors';
import { syncedSessionsCleared } from '../sessions/sessionsSlice';
import { loadSessions } from '../sessions/sessionThunks';
import { startDownloader } from './startDownloader';
import { startUploader } from './startUploader';

/** Calls onTrue each time selectCondition changes from false to true, until signal is aborted. */
function watchCondition(selectCondition, onTrue, signal) {
  return (dispatch, getState, { subscribeToStore }) => {
    let isTrue = selectCondition(getState());
    const unsubscribe = subscribeToStore(() => {
      const wasTrue = isTrue;
      isTrue = selectCondition(getState());
      if (isTrue && !wasTrue) onTrue();
    });
    signal.addEventListener('abort', unsubscribe);
  };
}

/** Uploads and downloads now, after each reconnect and on each return to the foreground. */
function startTransfers(signal) {
  return (dispatch, getState, { firebase, appState }) => {
    const resumeUploads = dispatch(startUploader(signal));
    const requestDownload = dispatch(startDownloader(signal));

    function resumeTransfers() {
      resumeUploads();
      requestDownload();
    }

    function handleReconnect() {
      reconnectFirestore(firebase.firestore);
      resumeTransfers();
    }

    const selectIsLoaded = (state) => selectSessionsStatus(state) === 'ready';
    dispatch(watchCondition(selectIsLoaded, requestDownload, signal));
    dispatch(watchCondition(selectIsOnline, handleReconnect, signal));
    const subscription = appState.addEventListener('change', (status) => {
      if (status === 'active') resumeTransfers();
    });
    signal.addEventListener('abort', () => subscription.remove());
  };
}

/** Repeats failed storage writes at each app state change, because space is freed in other apps. */
function startWriteRetries(signal) {
  return (dispatch, getState, { appState, retryFailedWrites }) => {
    const subscription = appState.addEventListener('change', retryFailedWrites);
    signal.addEventListener('abort', () => subscription.remove());
  };
}

/**
 * Restores the live session, then the history. The store can start from a cached user id, so
 * transfers run only while Firebase Auth reports that same user.
 */
export function startSync() {
  return async (dispatch, getState, { firebase, userId, syncTask }) => {
    syncTask.controller = new AbortController();
    const { signal } = syncTask.controller;

    dispatch(startWriteRetries(signal));
    await dispatch(restoreLiveSession());
    if (!signal.aborted) await dispatch(loadSessions());
    if (signal.aborted) return;

    let transferController = null;
    const unsubscribe = subscribeToAuthentication(firebase.auth, userId, (isAuthenticated) => {
      transferController?.abort();
      if (!isAuthenticated || signal.aborted) return;
      transferController = new AbortController();
      dispatch(startTransfers(transferController.signal));
    });
    signal.addEventListener('abort', () => {
      unsubscribe();
      transferController?.abort();
    });
  };
}

export function stopSync() {
  return (dispatch, getState, { syncTask }) => syncTask.controller?.abort();
}

/** For sign-out. The live session and the upload queue stay for the user's next sign-in. */
export function stopSyncAndClearSyncedSessions() {
  return async (dispatch, getState, { userStorage, historyStorage, waitForWrites }) => {
    dispatch(stopSync());
    await waitForWrites();
    await historyStorage.clearHistory(await userStorage.getAllKeys());
    dispatch(syncedSessionsCleared());
  };
}

/** For account deletion. Removes every key of the user, caches included. */
export function stopSyncAndClearUserStorage() {
  return async (dispatch, getState, { userStorage, waitForWrites }) => {
    dispatch(stopSync());
    await waitForWrites();
    await clearUserStorage(userStorage);
  };
}
