import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOnline } from '../../store/deviceSlice';
import { selectAllSessions, selectSessionById } from '../../store/sessions/sessionSelectors';
import { deleteSession, keepUnfinishedSession } from '../../store/sessions/sessionThunks';
import {
  rejectedUploadsRetried,
  selectHasWriteFailure,
  selectRejectedSessionIds,
} from '../../store/sync/syncSlice';
import { listResumedSessions } from '../../utils/session/workoutResults';

function selectUploadStatus(state, sessionId) {
  if (selectRejectedSessionIds(state).includes(sessionId)) return 'rejected';
  if (selectSessionById(state, sessionId)?.syncState !== 'local') return 'synced';
  if (selectHasWriteFailure(state)) return 'unstored';
  return selectIsOnline(state) ? 'uploading' : 'offline';
}

/**
 * Returns one of the user's sessions and its actions. session is undefined once it is deleted.
 * uploadStatus is 'synced', 'uploading', 'offline', 'rejected' or 'unstored' (only in memory).
 */
export function useSession(sessionId) {
  const dispatch = useDispatch();
  const sessions = useSelector(selectAllSessions);
  const session = useSelector((state) => selectSessionById(state, sessionId));
  const earlierSessions = useMemo(
    () => (session ? listResumedSessions(sessions, session) : []),
    [sessions, session],
  );

  return {
    session,
    earlierSessions,
    uploadStatus: useSelector((state) => selectUploadStatus(state, sessionId)),
    retryUpload: () => dispatch(rejectedUploadsRetried()),
    keepSession: () => dispatch(keepUnfinishedSession(sessionId)),
    deleteSession: () => dispatch(deleteSession(sessionId)),
  };
}
