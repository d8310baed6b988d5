import { selectIsOnline } from '../deviceSlice';
import { selectHasDownloadedSessions, selectSessionsStatus } from '../sessions/sessionSelectors';
import { loadSessions } from '../sessions/sessionThunks';
import { selectHasDownloadFailed } from '../sync/syncSlice';
import { startSync, stopSync } from '../sync/syncThunks';

/**
 * Returns 'complete' when the store holds the user's whole history. Otherwise returns the reason:
 * 'reading' or 'readError' for the device's storage, and 'downloading', 'offline' or
 * 'downloadError' for this device's first download.
 */
export function selectHistoryStatus(state) {
  const storageStatus = selectSessionsStatus(state);
  if (storageStatus === 'loading') return 'reading';
  if (storageStatus === 'error') return 'readError';
  if (selectHasDownloadedSessions(state)) return 'complete';
  if (!selectIsOnline(state)) return 'offline';
  return selectHasDownloadFailed(state) ? 'downloadError' : 'downloading';
}

/** Repeats the failed read or download now, without waiting for its backoff. */
export function retryHistory() {
  return (dispatch, getState) => {
    if (selectHistoryStatus(getState()) === 'readError') return dispatch(loadSessions());
    dispatch(stopSync());
    return dispatch(startSync());
  };
}
