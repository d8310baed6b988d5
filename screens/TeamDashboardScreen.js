import { useCallback, useState } from 'react';

import { ActiveAssignmentList } from '../components/coach/ActiveAssignmentList';
import { DashboardActions } from '../components/coach/DashboardActions';
import { InvitePlayersCard } from '../components/coach/InvitePlayersCard';
import { JoinCodeCard } from '../components/coach/JoinCodeCard';
import { RosterRow } from '../components/coach/RosterRow';
import { TeamStatsLink } from '../components/coach/TeamStatsLink';
import { UnavailableState } from '../components/coach/UnavailableState';
import { RemoteFallback, StaleDataBanner } from '../components/feedback/RemoteStatus';
import { Skeleton } from '../components/feedback/Skeleton';
import { NavigationBar } from '../components/layout/NavigationBar';
import { Screen } from '../components/layout/Screen';
import { ScreenTitle } from '../components/layout/ScreenTitle';
import { SectionHeader } from '../components/layout/SectionHeader';
import { VirtualizedCardList } from '../components/layout/VirtualizedCardList';
import { ActionSheet } from '../components/overlay/ActionSheet';
import { ConfirmDialog } from '../components/overlay/ConfirmDialog';
import { useActiveAssignments } from '../hooks/assignments/useActiveAssignments';
import { useCoachedTeam } from '../hooks/coach/useCoachedTeam';
import { useInvitation } from '../hooks/coach/useInvitation';
import { useTeamTotals } from '../hooks/coach/useTeamTotals';
import { useConfirmedRequest } from '../hooks/useConfirmedRequest';
import { combineResults } from '../hooks/useSubscription';
import { useToday } from '../hooks/useToday';
import { ROUTES } from '../navigation/routes';
import {
  createDeleteTeamConfirmation,
  createRegenerateCodeConfirmation,
} from '../utils/coach/confirmations';
import { formatQuantity } from '../utils/format';
import { PERIODS } from '../utils/stats/periods';

// Each listed player costs up to two listeners, so a large roster loads as the coach scrolls.
const ROSTER_PAGE_SIZE = 25;

export function TeamDashboardScreen({ navigation, route }) {
  const { teamId } = route.params;
  const today = useToday();
  const coachedTeam = useCoachedTeam(teamId);
  const [rowCount, setRowCount] = useState(ROSTER_PAGE_SIZE);
  const teamTotals = useTeamTotals(teamId, PERIODS.last7Days, rowCount);
  const active = useActiveAssignments(teamId);
  const { status, retry } = combineResults([coachedTeam, teamTotals, active]);
  const { team, isTeamDeleted } = coachedTeam;
  const { players, sessions, totalsByPlayerId } = teamTotals;
  const { copyCode, shareCode } = useInvitation(team);
  const { askConfirmation, dialogProps } = useConfirmedRequest();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isLoaded = Boolean(team && players);

  function openRoute(routeName, params) {
    navigation.navigate(routeName, { teamId, ...params });
  }

  const openPlayer = useCallback(
    (playerId) => navigation.navigate(ROUTES.playerDetail, { teamId, playerId }),
    [navigation, teamId],
  );

  const menuActions = [
    { icon: 'chart-box-outline', label: 'Team Stats', onPress: () => openRoute(ROUTES.teamStats) },
    {
      icon: 'history',
      label: 'Past assignments',
      onPress: () => openRoute(ROUTES.pastAssignments),
    },
    {
      icon: 'trash-can-outline',
      label: 'Delete team',
      isDestructive: true,
      onPress: () => askConfirmation(createDeleteTeamConfirmation(team, navigation.popToTop)),
    },
  ];

  function renderDashboard() {
    const hasPlayers = players.length > 0;
    return (
      <VirtualizedCardList
        items={players.slice(0, rowCount)}
        getKey={(player) => player.userId}
        onEndReached={() => setRowCount(rowCount + ROSTER_PAGE_SIZE)}
        renderRow={(player) => (
          <RosterRow
            player={player}
            {...totalsByPlayerId[player.userId]}
            counts={active.countsByPlayerId.get(player.userId)}
            onPress={openPlayer}
          />
        )}
      >
        <ScreenTitle
          title={team.name}
          subtitle={`You coach · ${formatQuantity(players.length, 'player')}`}
        />
        <StaleDataBanner status={status} />
        <JoinCodeCard
          joinCode={team.joinCode}
          onCopy={copyCode}
          onShare={shareCode}
          onRegenerate={() => askConfirmation(createRegenerateCodeConfirmation(team))}
        />
        <DashboardActions
          onNewWorkout={() => openRoute(ROUTES.workoutBuilder)}
          onOpenFeed={() => openRoute(ROUTES.activityFeed)}
        />
        {!hasPlayers && <InvitePlayersCard onShare={shareCode} />}
        {(hasPlayers || active.assignments?.length > 0) && (
          <>
            <SectionHeader
              title="Active assignments"
              actionLabel="See past"
              actionAccessibilityLabel="Past assignments"
              onAction={() => openRoute(ROUTES.pastAssignments)}
            />
            <ActiveAssignmentList
              assignments={active.assignments}
              status={active.status}
              today={today}
              onOpen={(assignmentId) => openRoute(ROUTES.assignmentDetail, { assignmentId })}
            />
          </>
        )}
        {hasPlayers && (
          <>
            <SectionHeader title="Roster" caption="FG%, last 7 days" />
            <TeamStatsLink sessions={sessions} onPress={() => openRoute(ROUTES.teamStats)} />
          </>
        )}
      </VirtualizedCardList>
    );
  }

  function renderFallback() {
    if (isTeamDeleted) return <UnavailableState subject="team" onBack={navigation.popToTop} />;
    return (
      <RemoteFallback
        status={status}
        subject="your team"
        skeleton={<Skeleton blockHeights={[64, 80, 48, 89]} rowCount={3} />}
        onRetry={retry}
      />
    );
  }

  return (
    <>
      <Screen
        hasGradient
        header={
          <NavigationBar
            onBack={navigation.goBack}
            onOpenMenu={isLoaded ? () => setIsMenuOpen(true) : undefined}
          />
        }
        isScrollable={!isLoaded}
      >
        {isLoaded ? renderDashboard() : renderFallback()}
      </Screen>
      {isMenuOpen && isLoaded && (
        <ActionSheet
          title={team.name}
          actions={menuActions}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
      {dialogProps && <ConfirmDialog {...dialogProps} />}
    </>
  );
}
