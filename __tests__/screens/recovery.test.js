import { render } from '@testing-library/react-native';

import { DependenciesContext } from '../../contexts/DependenciesContext';
import { RecoveryScreen } from '../../screens/RecoveryScreen';
import { createFakeSplashScreen } from '../support/fakes/recorders';

test('hides the splash screen', () => {
  const splashScreen = createFakeSplashScreen();

  render(
    <DependenciesContext value={{ splashScreen }}>
      <RecoveryScreen resetErrorBoundary={jest.fn()} />
    </DependenciesContext>,
  );

  expect(splashScreen.isVisible).toBe(false);
});
