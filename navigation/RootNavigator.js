import { ErrorBoundary } from 'react-error-boundary';

import { useAuth } from '../contexts/AuthContext';
import { UserStoreProvider } from '../contexts/UserStoreProvider';
import { RecoveryScreen, SignedInRecoveryScreen } from '../screens/RecoveryScreen';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator() {
  const { user } = useAuth();
  if (user === undefined) return null;

  if (user === null) {
    return (
      <ErrorBoundary FallbackComponent={RecoveryScreen}>
        <SignedOutNavigator />
      </ErrorBoundary>
    );
  }

  // The store is outside the error boundary, so the live session and uploads outlive a render error.
  return (
    <UserStoreProvider key={user.id} userId={user.id}>
      <ErrorBoundary FallbackComponent={SignedInRecoveryScreen}>
        <SignedInNavigator />
      </ErrorBoundary>
    </UserStoreProvider>
  );
}
