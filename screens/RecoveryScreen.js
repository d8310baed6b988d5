import { useEffect } from 'react';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/feedback/EmptyState';
import { Screen } from '../components/layout/Screen';
import { COLORS } from '../constants/theme';
import { useDependencies } from '../contexts/DependenciesContext';
import { useRestoredSession } from '../hooks/live/useRestoredSession';

/** The error boundary's fallback. children are further actions. */
export function RecoveryScreen({ resetErrorBoundary, children }) {
  const { splashScreen } = useDependencies();

  // An error in the first render means that no navigator has hidden the splash screen.
  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  return (
    <Screen hasGradient>
      <EmptyState
        icon="alert-circle-outline"
        color={COLORS.warning}
        title="Something went wrong"
        message="Spotup couldn't show this screen. Every shot you logged is safe."
        actionLabel="Try again"
        onAction={resetErrorBoundary}
      >
        {children}
      </EmptyState>
    </Screen>
  );
}

/** Also offers a way out of the live session, in case reopening it fails again. */
export function SignedInRecoveryScreen({ resetErrorBoundary }) {
  const { hasLiveSession, endSession } = useRestoredSession();

  function endSessionAndReset() {
    endSession();
    resetErrorBoundary();
  }

  return (
    <RecoveryScreen resetErrorBoundary={resetErrorBoundary}>
      {hasLiveSession && (
        <Button label="Save session and go Home" variant="secondary" onPress={endSessionAndReset} />
      )}
    </RecoveryScreen>
  );
}
