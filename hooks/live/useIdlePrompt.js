import { useEffect, useRef, useState } from 'react';
import { useStore } from 'react-redux';

import { useDependencies } from '../../contexts/DependenciesContext';
import { selectIsLiveSessionIdle } from '../../store/liveSession/liveSessionSelectors';
import { isIdle } from '../../store/liveSession/sessionTimes';
import { MINUTE_MS } from '../../utils/dates';

/**
 * isOpen becomes true when the session is idle at launch or on a return to the foreground. It is
 * also checked each minute, because Live Session keeps the screen awake and so stays in the foreground.
 */
export function useIdlePrompt() {
  const { getState } = useStore();
  const { appState, clock } = useDependencies();
  const [isOpen, setIsOpen] = useState(() => selectIsLiveSessionIdle(getState(), clock.now()));
  const dismissedAtRef = useRef(0);

  useEffect(() => {
    const updatePrompt = () => setIsOpen(selectIsLiveSessionIdle(getState(), clock.now()));
    const subscription = appState.addEventListener('change', (status) => {
      if (status === 'active') updatePrompt();
    });
    const intervalId = setInterval(() => {
      if (isIdle(dismissedAtRef.current, clock.now())) updatePrompt();
    }, MINUTE_MS);

    return () => {
      subscription.remove();
      clearInterval(intervalId);
    };
  }, [appState, clock, getState]);

  function dismissPrompt() {
    dismissedAtRef.current = clock.now();
    setIsOpen(false);
  }

  return { isOpen, dismissPrompt };
}
