import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'react-redux';

import { ROUTES } from '../../navigation/routes';
import { discardLiveSession, finishLiveSession } from '../../store/liveSession/lifecycleThunks';
import { selectLastEntry } from '../../store/liveSession/liveSessionSelectors';

/** Returns the ways out of Live Session. Leaving with entries sets isConfirmingDiscard instead. */
export function useSessionExit() {
  const { dispatch, getState } = useStore();
  const navigation = useNavigation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  // The guard reads the store, because Finish and Discard navigate before the next render.
  usePreventRemove(true, ({ data: { action } }) => {
    Keyboard.dismiss();
    if (selectLastEntry(getState())) {
      setIsConfirmingDiscard(true);
      return;
    }
    dispatch(discardLiveSession());
    navigation.dispatch(action);
  });

  function finishSession() {
    const sessionId = dispatch(finishLiveSession());
    if (sessionId) navigation.replace(ROUTES.sessionSummary, { sessionId });
  }

  function confirmDiscard() {
    if (!selectLastEntry(getState())) return;
    dispatch(discardLiveSession());
    navigation.goBack();
  }

  return {
    isConfirmingDiscard,
    finishSession,
    leaveSession: () => navigation.goBack(),
    confirmDiscard,
    cancelDiscard: () => setIsConfirmingDiscard(false),
  };
}
