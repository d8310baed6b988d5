import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useDependencies } from '../contexts/DependenciesContext';

/** Returns the time, updated every intervalMs while the screen is focused. */
export function useNow(intervalMs) {
  const { clock } = useDependencies();
  const [now, setNow] = useState(() => clock.now());

  useFocusEffect(
    useCallback(() => {
      const updateNow = () => setNow(clock.now());
      updateNow();
      const intervalId = setInterval(updateNow, intervalMs);
      return () => clearInterval(intervalId);
    }, [clock, intervalMs]),
  );

  return now;
}
