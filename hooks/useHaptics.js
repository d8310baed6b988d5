import { useSelector } from 'react-redux';

import { useDependencies } from '../contexts/DependenciesContext';
import { selectIsHapticsEnabled } from '../store/account/preferencesSlice';

/** Returns playHaptic(kind), which does nothing when Settings has haptics switched off. */
export function useHaptics() {
  const { haptics } = useDependencies();
  const isHapticsEnabled = useSelector(selectIsHapticsEnabled);

  return function playHaptic(kind) {
    if (isHapticsEnabled) haptics.play(kind);
  };
}
