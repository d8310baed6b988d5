import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { PercentageFigure } from '../components/common/Figure';
import { Banner } from '../components/feedback/Banner';
import { EmptyState } from '../components/feedback/EmptyState';
import { Skeleton } from '../components/feedback/Skeleton';
import { HistoryFallback } from '../components/history/HistoryFallback';
import { Screen } from '../components/layout/Screen';
import { ScreenTitle } from '../components/layout/ScreenTitle';
import { ComparableHeatMap } from '../components/stats/ComparableHeatMap';
import { EmptyFilterState } from '../components/stats/EmptyFilterState';
import { ShootingSplits } from '../components/stats/ShootingSplits';
import { StatsFilterBar } from '../components/stats/StatsFilterBar';
import { WeakSpotCard } from '../components/stats/WeakSpotCard';
import { WeeklyTrendCard } from '../components/stats/WeeklyTrendCard';
import { COLORS } from '../constants/theme';
import { useHistoryStatus } from '../hooks/history/useHistoryStatus';
import { usePartialHistoryNotice } from '../hooks/history/usePartialHistoryNotice';
import { useStartSession } from '../hooks/live/useStartSession';
import { useFilteredStats } from '../hooks/stats/useFilteredStats';
import { useStatsFilter } from '../hooks/stats/useStatsFilter';
import { ROUTES } from '../navigation/routes';
import { describeTotals } from '../utils/format';
import { createWeakSpotWorkout } from '../utils/stats/weakSpot';

export function CourtStatsScreen({ navigation }) {
  const { filter, setFilter, teams } = useStatsFilter();
  const { totals, zoneTotals, weeks, hasFinishedSessions } = useFilteredStats(filter);
  const { status, retry } = useHistoryStatus();
  const partialHistoryNotice = usePartialHistoryNotice();
  const startSession = useStartSession();
  const [isComparedWithPros, setIsComparedWithPros] = useState(false);
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);

  if (!hasFinishedSessions) {
    return (
      <Screen>
        <ScreenTitle title="Court Stats" />
        <HistoryFallback
          status={status}
          skeleton={<Skeleton blockHeights={[44, 'court', 70, 130]} />}
          onRetry={retry}
        >
          <EmptyState
            icon="chart-box-outline"
            title="Your court is empty"
            message="Finish a session to see where you run hot and cold."
            actionLabel="Start Free Session"
            onAction={startSession}
          />
        </HistoryFallback>
      </Screen>
    );
  }

  return (
    <Screen scrollViewRef={scrollViewRef}>
      <ScreenTitle
        title="Court Stats"
        trailing={
          <PercentageFigure
            aria-label={`${filter.description}, ${describeTotals(totals)}`}
            totals={totals}
            size="lg"
            color={totals.attempts > 0 ? COLORS.primary : COLORS.textSecondary}
          />
        }
      />
      {partialHistoryNotice && <Banner {...partialHistoryNotice} />}
      <StatsFilterBar filter={filter} teams={teams} onChange={setFilter} />
      {totals.attempts > 0 ? (
        <>
          <ComparableHeatMap
            zoneTotals={zoneTotals}
            isComparedWithPros={isComparedWithPros}
            onComparisonChange={setIsComparedWithPros}
            onZonePress={(zoneId) => navigation.navigate(ROUTES.zoneDetail, { zoneId, filter })}
          />
          <WeakSpotCard
            zoneTotals={zoneTotals}
            actionLabel="Train"
            onAction={(zoneId) => startSession({ workout: createWeakSpotWorkout(zoneId) })}
          />
          <WeeklyTrendCard weeks={weeks} />
          <ShootingSplits zoneTotals={zoneTotals} />
        </>
      ) : (
        <EmptyFilterState
          filter={filter}
          onStartSession={startSession}
          onOpenAssignments={() =>
            navigation.navigate(ROUTES.assignments, { teamId: filter.teamId })
          }
        />
      )}
    </Screen>
  );
}
