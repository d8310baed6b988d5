import { useState } from 'react';

import { PlayerHeader } from '../components/coach/PlayerHeader';
import { UnavailableState } from '../components/coach/UnavailableState';
import { CardList } from '../components/common/CardList';
import { HeatLegend } from '../components/court/HeatLegend';
import { HeatMap } from '../components/court/HeatMap';
import { EmptyState } from '../components/feedback/EmptyState';
import { RemoteFallback, StaleDataBanner } from '../components/feedback/RemoteStatus';
import { Skeleton } from '../components/feedback/Skeleton';
import { NavigationBar } from '../components/layout/NavigationBar';
import { Screen } from '../components/layout/Screen';
import { SectionHeader } from '../components/layout/SectionHeader';
import { ActionSheet } from '../components/overlay/ActionSheet';
import { ConfirmDialog } from '../components/overlay/ConfirmDialog';
import { SessionRow } from '../components/session/SessionRow';
import { PeriodChips } from '../components/stats/PeriodChips';
import { WeakSpotCard } from '../components/stats/WeakSpotCard';
import { sumTotals } from '../functions/domain/totals.js';
import { useCoachedPlayer } from '../hooks/coach/useCoachedPlayer';
import { usePlayerZoneTotals } from '../hooks/coach/usePlayerZoneTotals';
import { useConfirmedRequest } from '../hooks/useConfirmedRequest';
import { combineResults } from '../hooks/useSubscription';
import { useToday } from '../hooks/useToday';
import { ROUTES } from '../navigation/routes';
import { createRemovePlayerConfirmation } from '../utils/coach/confirmations';
import { PERIODS } from '../utils/stats/periods';
import { createWeakSpotWorkout } from '../utils/stats/weakSpot';

const RECENT_SESSION_COUNT = 10;

export function PlayerDetailScreen({ navigation, route }) {
  const { teamId, playerId } = route.params;
  const today = useToday();
  // "All time" reads every session of the player, so it waits until the coach asks for it.
  const [period, setPeriod] = useState(PERIODS.last30Days);
  const coachedPlayer = useCoachedPlayer(teamId, playerId);
  const { player, recentSessions, missingSubject } = coachedPlayer;
  const { zoneTotals, ...zoneTotalsResult } = usePlayerZoneTotals(player, period);
  const { status, retry } = combineResults([coachedPlayer, zoneTotalsResult]);
  const { askConfirmation, dialogProps } = useConfirmedRequest();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasMenu = Boolean(player) && !missingSubject;

  function openBuilder(workout) {
    navigation.navigate(ROUTES.workoutBuilder, { teamId, workout, assigneeIds: [playerId] });
  }

  function openSession(sessionId) {
    navigation.navigate(ROUTES.playerSession, { teamId, playerId, sessionId });
  }

  const menuActions = [
    { icon: 'clipboard-plus-outline', label: 'Assign a workout', onPress: () => openBuilder() },
    {
      icon: 'account-remove-outline',
      label: 'Remove from team',
      isDestructive: true,
      onPress: () => askConfirmation(createRemovePlayerConfirmation(player, navigation.goBack)),
    },
  ];

  function renderFallback(skeleton) {
    return (
      <RemoteFallback
        status={status}
        subject="this player's shots"
        skeleton={skeleton}
        onRetry={retry}
      />
    );
  }

  function renderMap() {
    if (!zoneTotals) return renderFallback(<Skeleton blockHeights={['court', 110]} />);
    return (
      <>
        <HeatMap zoneTotals={zoneTotals} />
        <HeatLegend />
        <WeakSpotCard
          zoneTotals={zoneTotals}
          actionLabel="Assign"
          onAction={(zoneId) => openBuilder(createWeakSpotWorkout(zoneId))}
        />
      </>
    );
  }

  function renderSessions() {
    if (!recentSessions) {
      return renderFallback(<Skeleton blockHeights={[44, 'court']} rowCount={2} />);
    }
    if (recentSessions.length === 0) {
      return (
        <EmptyState
          icon="basketball"
          title="No sessions to show yet"
          message="The map fills in from the workouts you assign, and from free sessions if this player shares them."
          actionLabel="New Workout"
          onAction={() => openBuilder()}
        />
      );
    }
    return (
      <>
        <StaleDataBanner status={status} />
        <PeriodChips value={period} onChange={setPeriod} />
        {renderMap()}
        <SectionHeader title="Recent sessions" />
        <CardList>
          {recentSessions.slice(0, RECENT_SESSION_COUNT).map((session) => (
            <SessionRow key={session.id} session={session} today={today} onPress={openSession} />
          ))}
        </CardList>
      </>
    );
  }

  return (
    <Screen
      header={
        <NavigationBar
          onBack={navigation.goBack}
          onOpenMenu={hasMenu ? () => setIsMenuOpen(true) : undefined}
        />
      }
    >
      {missingSubject ? (
        <UnavailableState
          subject={missingSubject}
          onBack={missingSubject === 'team' ? navigation.popToTop : navigation.goBack}
        />
      ) : (
        <>
          {player && (
            <PlayerHeader
              player={player}
              totals={zoneTotals && sumTotals(Object.values(zoneTotals))}
            />
          )}
          {renderSessions()}
        </>
      )}
      {isMenuOpen && hasMenu && (
        <ActionSheet
          title={player.displayName}
          actions={menuActions}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
      {dialogProps && <ConfirmDialog {...dialogProps} />}
    </Screen>
  );
}
