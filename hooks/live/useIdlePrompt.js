import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';

import { useDependencies } from '../../contexts/DependenciesContext';
import { selectIsLiveSessionIdle } from '../../store/liveSession/liveSessionSelectors';

/** isOpen becomes true when the app launches or returns to the foreground with an idle session. */
export function useIdlePrompt() {
  const { getState } = useStore();
  const { appState, clock } = useDependencies();
  const [isOpen, setIsOpen] = useState(() => selectIsLiveSessionIdle(getState(), clock.now()));

  useEffect(() => {
    const subscription = appState.addEventListener('change', (status) => {
      if (status === 'active') setIsOpen(selectIsLiveSessionIdle(getState(), clock.now()));
    });
    return () => subscription.remove();
  }, [appState, clock, getState]);

  return { isOpen, dismissPrompt: () => setIsOpen(false) };
}
