import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { calculateLiveLayout } from '../../utils/live/liveLayout';

export function useLiveLayout(hasWorkout) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return calculateLiveLayout({ width, height: height - insets.top - insets.bottom, hasWorkout });
}
