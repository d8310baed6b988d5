import { AssignmentSections } from '../components/assignments/AssignmentSections';
import { EmptyState } from '../components/feedback/EmptyState';
import { RemoteFallback, StaleDataBanner } from '../components/feedback/RemoteStatus';
import { Skeleton } from '../components/feedback/Skeleton';
import { NavigationBar } from '../components/layout/NavigationBar';
import { Screen } from '../components/layout/Screen';
import { COLORS } from '../constants/theme';
import { useAssignmentGroups } from '../hooks/assignments/useAssignmentGroups';
import { useStartSession } from '../hooks/live/useStartSession';
import { useMemberships } from '../hooks/teams/useMemberships';
import { useToday } from '../hooks/useToday';
import { ROUTES } from '../navigation/routes';

export function AssignmentsScreen({ navigation, route }) {
  const teamId = route.params?.teamId;
  const today = useToday();
  const startSession = useStartSession();
  const { memberships } = useMemberships();
  const { groups, pages, isPlayer, status, retry } = useAssignmentGroups(teamId);

  const membership = memberships?.find((candidate) => candidate.teamId === teamId);
  const header = (
    <NavigationBar title={membership?.teamName ?? 'Assignments'} onBack={navigation.goBack} />
  );

  if (teamId && memberships && !membership) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="account-multiple-remove-outline"
          color={COLORS.textSecondary}
          title="You're no longer on this team"
          message="Its assignments are gone, but your sessions are still in History."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      </Screen>
    );
  }

  if (!groups) {
    return (
      <Screen header={header}>
        <RemoteFallback
          status={status}
          subject="your assignments"
          skeleton={<Skeleton blockHeights={[168, 168]} rowCount={2} />}
          onRetry={retry}
        />
      </Screen>
    );
  }

  if (Object.values(groups).every((group) => group.length === 0)) {
    return (
      <Screen header={header}>
        <StaleDataBanner status={status} />
        <EmptyState
          icon="clipboard-text-outline"
          color={COLORS.assigned}
          title="No assignments yet"
          message={
            isPlayer
              ? 'Workouts from your coach land here. Until then, pick one of your own.'
              : "Join a team to get your coach's workouts here."
          }
          actionLabel={isPlayer ? 'Browse workouts' : 'Join Team'}
          onAction={() => navigation.navigate(isPlayer ? ROUTES.workouts : ROUTES.joinTeam)}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <AssignmentSections
        groups={groups}
        pages={pages}
        today={today}
        status={status}
        onStart={startSession}
        onOpenSession={(sessionId) => navigation.navigate(ROUTES.sessionDetail, { sessionId })}
      />
    </Screen>
  );
}
