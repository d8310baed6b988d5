import { calculateBackoffDelay } from '../../utils/backoff';
import { selectIsOnline } from '../deviceSlice';
import { selectNextQueueItem } from './syncSlice';
import { uploadItem } from './uploadItem';

/**
 * Sends the queue in order, one item at a time, until signal is aborted. An unanswered write
 * is never abandoned: Firestore keeps it pending and sends it again after each reconnect.
 * The thunk returns a function that ends any backoff delay.
 */
export function startUploader(signal) {
  return (dispatch, getState, { subscribeToStore }) => {
    let isUploading = false;
    let failureCount = 0;
    let retryTimeoutId = null;

    async function uploadNextItem() {
      if (signal.aborted || isUploading || retryTimeoutId !== null) return;
      const item = selectNextQueueItem(getState());
      if (!item || !selectIsOnline(getState())) return;

      isUploading = true;
      try {
        await dispatch(uploadItem(item, signal));
        failureCount = 0;
      } catch {
        if (signal.aborted) return;
        failureCount += 1;
        retryTimeoutId = setTimeout(resumeUploads, calculateBackoffDelay(failureCount));
      }
      isUploading = false;
      uploadNextItem();
    }

    function resumeUploads() {
      clearTimeout(retryTimeoutId);
      retryTimeoutId = null;
      uploadNextItem();
    }

    const unsubscribe = subscribeToStore(uploadNextItem);
    signal.addEventListener('abort', () => {
      unsubscribe();
      clearTimeout(retryTimeoutId);
    });
    uploadNextItem();
    return resumeUploads;
  };
}
