import {
  FEED_NAMES,
  fetchChanges,
  subscribeToChanges,
} from '../../services/sessions/sessionDownloads';
import { calculateBackoffDelay } from '../../utils/backoff';
import { selectIsOnline } from '../deviceSlice';
import { selectSessionsStatus } from '../sessions/sessionSelectors';
import { downloadCompleted } from '../sessions/sessionsSlice';
import { waitForResponse } from '../stalledRequests';
import { applyTombstones } from './deletionConflicts';
import { applyRemoteSessions } from './remoteChanges';
import { downloadFailed } from './syncSlice';

const INITIAL_CURSORS = { sessions: null, tombstones: null, hasDownloaded: false };
// A reconnect restarts the page, so this must be enough for a full one on a slow network.
const PAGE_TIMEOUT_MS = 90_000;

function applyRecords(feedName, records) {
  return feedName === 'sessions' ? applyRemoteSessions(records) : applyTombstones(records);
}

/**
 * Downloads every page after startCursors. The thunk resolves to `{ cursors, endCursors }`: where
 * the next download starts, and where this one ended.
 */
function downloadPages(context, startCursors, signal) {
  return async (dispatch, getState, { historyStorage }) => {
    const endCursors = { ...startCursors };
    let cursors = startCursors;
    function updateCursors(changes) {
      cursors = { ...cursors, ...changes };
      if (!signal.aborted) historyStorage.saveCursors(cursors);
    }

    for (const feedName of FEED_NAMES) {
      let hasMore = true;
      while (hasMore && !signal.aborted) {
        const request = fetchChanges(context, feedName, endCursors[feedName]);
        const page = await dispatch(waitForResponse(request, signal, PAGE_TIMEOUT_MS));
        if (signal.aborted) break;
        await dispatch(applyRecords(feedName, page.records));
        if (page.resumeCursor) updateCursors({ [feedName]: page.resumeCursor });
        endCursors[feedName] = page.endCursor;
        hasMore = page.hasMore;
      }
    }
    if (!cursors.hasDownloaded) updateCursors({ hasDownloaded: true });
    return { cursors, endCursors };
  };
}

/**
 * Downloads what changed since the stored cursors, then listens for changes until signal is aborted.
 * The thunk returns a function that requests another download.
 */
export function startDownloader(signal) {
  return (dispatch, getState, { firebase, userId, historyStorage }) => {
    const context = { firestore: firebase.firestore, userId };
    let cursors = null;
    let unsubscribeFunctions = [];
    let isDownloading = false;
    let isRequested = false;
    let failureCount = 0;
    let retryTimeoutId = null;

    function startListeners(startCursors) {
      unsubscribeFunctions = FEED_NAMES.map((feedName) =>
        subscribeToChanges(context, feedName, startCursors[feedName], {
          onRecords: (records) => dispatch(applyRecords(feedName, records)),
          onError: scheduleRetry,
        }),
      );
    }

    function stopListeners() {
      clearTimeout(retryTimeoutId);
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      unsubscribeFunctions = [];
    }

    function scheduleRetry() {
      if (signal.aborted) return;
      stopListeners();
      failureCount += 1;
      retryTimeoutId = setTimeout(requestDownload, calculateBackoffDelay(failureCount));
      dispatch(downloadFailed());
    }

    async function downloadChanges() {
      const startCursors = cursors ?? (await historyStorage.readCursors()) ?? INITIAL_CURSORS;
      const download = await dispatch(downloadPages(context, startCursors, signal));
      if (signal.aborted) return;

      cursors = download.cursors;
      failureCount = 0;
      dispatch(downloadCompleted());
      if (unsubscribeFunctions.length === 0) startListeners(download.endCursors);
    }

    function canDownload() {
      const state = getState();
      return !signal.aborted && selectIsOnline(state) && selectSessionsStatus(state) === 'ready';
    }

    async function requestDownload() {
      isRequested = true;
      if (isDownloading) return;

      isDownloading = true;
      while (isRequested && canDownload()) {
        isRequested = false;
        await downloadChanges().catch(scheduleRetry);
      }
      isDownloading = false;
    }

    signal.addEventListener('abort', stopListeners);
    requestDownload();
    return requestDownload;
  };
}
