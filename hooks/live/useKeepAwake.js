import { useEffect } from 'react';

import { useDependencies } from '../../contexts/DependenciesContext';

/** Keeps the screen awake while the component is mounted. */
export function useKeepAwake() {
  const { keepAwake } = useDependencies();

  useEffect(() => {
    keepAwake.activate();
    return () => {
      keepAwake.deactivate();
    };
  }, [keepAwake]);
}
