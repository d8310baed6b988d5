import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import { discardLiveSession, finishLiveSession } from '../../store/liveSession/lifecycleThunks';
import {
  selectIsLiveSessionRestored,
  selectLiveSessionId,
} from '../../store/liveSession/liveSessionSelectors';

/** Returns whether the stored live session, if there is one, has been read. */
export function useIsLiveSessionRestored() {
  return useSelector(selectIsLiveSessionRestored);
}

/**
 * hasLiveSession says whether a session was live when the component mounted. endSession saves that
 * session, or drops it when it has no entries.
 */
export function useRestoredSession() {
  const { dispatch, getState } = useStore();
  const [hasLiveSession] = useState(() => selectLiveSessionId(getState()) !== null);

  function endSession() {
    const sessionId = dispatch(finishLiveSession());
    if (!sessionId) dispatch(discardLiveSession());
  }

  return { hasLiveSession, endSession };
}
