import { UnavailableState } from '../components/coach/UnavailableState';
import { EmptyState } from '../components/feedback/EmptyState';
import { RemoteFallback, StaleDataBanner } from '../components/feedback/RemoteStatus';
import { Skeleton } from '../components/feedback/Skeleton';
import { NavigationBar } from '../components/layout/NavigationBar';
import { Screen } from '../components/layout/Screen';
import { SessionBreakdown } from '../components/session/SessionBreakdown';
import { SessionHeader } from '../components/session/SessionHeader';
import { COLORS } from '../constants/theme';
import { useCoachedPlayer } from '../hooks/coach/useCoachedPlayer';
import { useReadableSessions } from '../hooks/coach/useReadableSessions';
import { combineResults } from '../hooks/useSubscription';
import { useToday } from '../hooks/useToday';
import { listResumedSessions } from '../utils/workouts/workoutResults';

/** A coach's read-only view of one player's session. */
export function PlayerSessionScreen({ navigation, route }) {
  const { teamId, playerId, sessionId } = route.params;
  const today = useToday();
  const coachedPlayer = useCoachedPlayer(teamId, playerId);
  const { player, recentSessions, missingSubject } = coachedPlayer;
  const session = recentSessions?.find(({ id }) => id === sessionId);
  const assignmentId = session?.assignmentId;
  const linked = useReadableSessions(assignmentId ? player : null, { assignmentId });
  const { status, retry } = combineResults([coachedPlayer, linked]);

  function renderContent() {
    if (missingSubject) {
      return <UnavailableState subject={missingSubject} onBack={navigation.popToTop} />;
    }
    if (!recentSessions) {
      return (
        <RemoteFallback
          status={status}
          subject="this session"
          skeleton={<Skeleton blockHeights={[52, 69, 'court']} />}
          onRetry={retry}
        />
      );
    }
    if (!session) {
      return (
        <EmptyState
          icon="eye-off-outline"
          color={COLORS.textSecondary}
          title="This session is no longer available"
          message={`${player.displayName} deleted it or stopped sharing it.`}
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      );
    }
    return (
      <>
        <SessionHeader session={session} today={today} />
        <StaleDataBanner status={status} />
        <SessionBreakdown
          session={session}
          earlierSessions={listResumedSessions(linked.sessions ?? recentSessions, session)}
        />
      </>
    );
  }

  return (
    <Screen header={<NavigationBar title={player?.displayName} onBack={navigation.goBack} />}>
      {renderContent()}
    </Screen>
  );
}
