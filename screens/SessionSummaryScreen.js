import { Button } from '../components/common/Button';
import { Screen } from '../components/layout/Screen';
import { DeletedSessionState } from '../components/session/DeletedSessionState';
import { PersonalBestCard } from '../components/session/PersonalBestCard';
import { SessionBreakdown } from '../components/session/SessionBreakdown';
import { SummaryHero } from '../components/session/SummaryHero';
import { UploadStatusBanner } from '../components/session/UploadStatus';
import { useSession } from '../hooks/session/useSession';
import { useMemberships } from '../hooks/teams/useMemberships';
import { useWorkoutOutcome } from '../hooks/workouts/useWorkoutOutcome';
import { ROUTES } from '../navigation/routes';

export function SessionSummaryScreen({ navigation, route }) {
  const { session, earlierSessions, uploadStatus, retryUpload } = useSession(
    route.params.sessionId,
  );
  const { result, previousBest } = useWorkoutOutcome(session);
  const { memberships } = useMemberships();

  function openHome() {
    navigation.popTo(ROUTES.tabs, {
      screen: ROUTES.homeTab,
      params: { screen: ROUTES.home, pop: true },
    });
  }

  if (!session) {
    return (
      <Screen>
        <DeletedSessionState actionLabel="Go to Home" onAction={openHome} />
      </Screen>
    );
  }

  return (
    <Screen hasGradient footer={<Button label="Done" onPress={openHome} />}>
      <SummaryHero
        session={session}
        teamName={memberships?.find(({ teamId }) => teamId === session.teamId)?.teamName}
        isWorkoutComplete={result?.isComplete}
      />
      {previousBest && <PersonalBestCard result={result} previousBest={previousBest} />}
      <UploadStatusBanner status={uploadStatus} onRetry={retryUpload} />
      <SessionBreakdown session={session} earlierSessions={earlierSessions} />
    </Screen>
  );
}
