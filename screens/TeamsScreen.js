import { ActionRow } from '../components/common/ActionRow';
import { Button } from '../components/common/Button';
import { CardList } from '../components/common/CardList';
import { EmptyState } from '../components/feedback/EmptyState';
import { RemoteFallback, StaleDataBanner } from '../components/feedback/RemoteStatus';
import { Skeleton } from '../components/feedback/Skeleton';
import { Screen } from '../components/layout/Screen';
import { ScreenTitle } from '../components/layout/ScreenTitle';
import { SectionLabel } from '../components/layout/SectionHeader';
import { CoachedTeamCard } from '../components/teams/CoachedTeamCard';
import { JoinedTeamCard } from '../components/teams/JoinedTeamCard';
import { COLORS } from '../constants/theme';
import { useCoachedTeamSummaries } from '../hooks/assignments/useCoachedTeamSummaries';
import { usePendingAssignments } from '../hooks/assignments/usePendingAssignments';
import { useMemberships } from '../hooks/teams/useMemberships';
import { ROUTES } from '../navigation/routes';

function CoachedTeams({ onOpen }) {
  const summaries = useCoachedTeamSummaries();
  if (summaries.length === 0) return null;

  return (
    <>
      <SectionLabel title="You coach" />
      {summaries.map((summary) => (
        <CoachedTeamCard key={summary.teamId} summary={summary} onPress={onOpen} />
      ))}
    </>
  );
}

function JoinedTeams({ memberships, onOpen }) {
  const { assignments, today } = usePendingAssignments();
  const playerMemberships = memberships.filter((membership) => membership.role === 'player');
  if (playerMemberships.length === 0) return null;

  return (
    <>
      <SectionLabel title="You play on" />
      {playerMemberships.map(({ teamId, teamName }) => (
        <JoinedTeamCard
          key={teamId}
          teamName={teamName}
          pendingAssignments={assignments?.filter((assignment) => assignment.teamId === teamId)}
          today={today}
          onPress={() => onOpen(teamId)}
        />
      ))}
    </>
  );
}

function TeamsContent({ navigation }) {
  const { memberships, status, retry } = useMemberships();
  const openJoinTeam = () => navigation.navigate(ROUTES.joinTeam);
  const openCreateTeam = () => navigation.navigate(ROUTES.createTeam);

  if (!memberships) {
    return (
      <RemoteFallback
        status={status}
        subject="your teams"
        skeleton={<Skeleton blockHeights={[90, 190]} rowCount={2} />}
        onRetry={retry}
      />
    );
  }

  if (memberships.length === 0) {
    return (
      <EmptyState
        icon="account-group-outline"
        title="Train with your team"
        message="Join with a code to get workouts, or create a team to coach."
      >
        <Button label="Join Team" icon="account-plus-outline" onPress={openJoinTeam} />
        <Button
          label="Create Team"
          icon="whistle-outline"
          variant="secondary"
          onPress={openCreateTeam}
        />
      </EmptyState>
    );
  }

  return (
    <>
      <StaleDataBanner status={status} />
      <CoachedTeams onOpen={(teamId) => navigation.navigate(ROUTES.teamDashboard, { teamId })} />
      <JoinedTeams
        memberships={memberships}
        onOpen={(teamId) => navigation.navigate(ROUTES.assignments, { teamId })}
      />
      <SectionLabel title="Add a team" />
      <CardList>
        <ActionRow
          icon="account-plus-outline"
          color={COLORS.assigned}
          title="Join Team"
          subtitle="Enter a code from a coach"
          hasChevron
          onPress={openJoinTeam}
        />
        <ActionRow
          icon="whistle-outline"
          color={COLORS.success}
          title="Create Team"
          subtitle="Coach your own players"
          hasChevron
          onPress={openCreateTeam}
        />
      </CardList>
    </>
  );
}

export function TeamsScreen({ navigation }) {
  return (
    <Screen>
      <ScreenTitle title="Teams" />
      <TeamsContent navigation={navigation} />
    </Screen>
  );
}
