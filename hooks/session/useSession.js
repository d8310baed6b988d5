import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOnline } from '../../store/deviceSlice';
import { getReplacementId } from '../../store/sessions/replacementId';
import { selectAllSessions, selectSessionById } from '../../store/sessions/sessionSelectors';
import { deleteSession, keepUnfinishedSession } from '../../store/sessions/sessionThunks';
import {
  rejectedUploadsRetried,
  selectHasWriteFailure,
  selectRejectedSessionIds,
} from '../../store/sync/syncSlice';
import { listResumedSessions } from '../../utils/workouts/workoutResults';

/** Follows a session that moves to a new id while its screen is open. */
function selectCurrentId(state, sessionId) {
  return selectSessionById(state, sessionId) ? sessionId : getReplacementId(sessionId);
}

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
export function useSession(openedSessionId) {
  const dispatch = useDispatch();
  const sessionId = useSelector((state) => selectCurrentId(state, openedSessionId));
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
