import { useDispatch, useSelector } from 'react-redux';

import { selectIsOnline } from '../../store/deviceSlice';
import { selectUnsyncedSessionCount } from '../../store/sessions/sessionSelectors';
import {
  corruptRecordNoticeDismissed,
  rejectedUploadsRetried,
  selectHasCorruptRecord,
  selectHasWriteFailure,
  selectRejectedSessionIds,
} from '../../store/sync/syncSlice';
import { formatQuantity } from '../../utils/format';
import { useHistoryStatus } from './useHistoryStatus';
import { usePartialHistoryNotice } from './usePartialHistoryNotice';

function useOfflineNotice() {
  const { status } = useHistoryStatus();
  const isOnline = useSelector(selectIsOnline);
  const unsyncedCount = useSelector(selectUnsyncedSessionCount);
  if (isOnline || status !== 'complete') return undefined;

  const message =
    unsyncedCount === 0
      ? 'Offline. Shots are saved on this phone.'
      : `Offline. ${formatQuantity(unsyncedCount, 'session')} will upload later.`;
  return { variant: 'offline', message };
}

/** Returns the Banner props of each current storage, upload or connection problem, worst first. */
export function useHistoryNotices() {
  const dispatch = useDispatch();
  const hasWriteFailure = useSelector(selectHasWriteFailure);
  const hasCorruptRecord = useSelector(selectHasCorruptRecord);
  const rejectedCount = useSelector(selectRejectedSessionIds).length;
  const partialHistoryNotice = usePartialHistoryNotice();
  const offlineNotice = useOfflineNotice();

  return [
    hasWriteFailure && {
      variant: 'error',
      message: "Your phone's storage is full. Free some space, and keep Spotup open until then.",
    },
    rejectedCount > 0 && {
      variant: 'error',
      message: `The server refused to sync ${formatQuantity(rejectedCount, 'session')}. Nothing is lost.`,
      actionLabel: 'Retry',
      onAction: () => dispatch(rejectedUploadsRetried()),
    },
    hasCorruptRecord && {
      variant: 'warning',
      message: "A record on this phone is damaged and couldn't be opened. The rest are fine.",
      actionLabel: 'Dismiss',
      onAction: () => dispatch(corruptRecordNoticeDismissed()),
    },
    partialHistoryNotice,
    !hasWriteFailure && offlineNotice,
  ].filter(Boolean);
}
