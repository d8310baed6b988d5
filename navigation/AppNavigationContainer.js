import { NavigationContainer } from '@react-navigation/native';

import { NAVIGATION_THEME } from '../constants/libraryThemes';
import { useDependencies } from '../contexts/DependenciesContext';

/** A themed navigation container that hides the splash screen once its first screen is ready. */
export function AppNavigationContainer({ initialState, children }) {
  const { splashScreen } = useDependencies();
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      initialState={initialState}
      onReady={() => splashScreen.hide()}
    >
      {children}
    </NavigationContainer>
  );
}
