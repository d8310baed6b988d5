import { useState } from 'react';

import { RankingRow } from '../components/coach/RankingRow';
import { UnavailableState } from '../components/coach/UnavailableState';
import { PercentageFigure } from '../components/common/Figure';
import { HeatLegend } from '../components/court/HeatLegend';
import { HeatMap } from '../components/court/HeatMap';
import { EmptyState } from '../components/feedback/EmptyState';
import { RemoteFallback, StaleDataBanner } from '../components/feedback/RemoteStatus';
import { Skeleton } from '../components/feedback/Skeleton';
import { SegmentedControl } from '../components/form/SegmentedControl';
import { NavigationBar } from '../components/layout/NavigationBar';
import { Screen } from '../components/layout/Screen';
import { ScreenTitle } from '../components/layout/ScreenTitle';
import { SectionHeader } from '../components/layout/SectionHeader';
import { VirtualizedCardList } from '../components/layout/VirtualizedCardList';
import { PeriodChips } from '../components/stats/PeriodChips';
import { ShootingSplits } from '../components/stats/ShootingSplits';
import { COLORS } from '../constants/theme';
import { sumTotals, sumZoneTotals } from '../functions/domain/totals.js';
import { useCoachedTeam } from '../hooks/coach/useCoachedTeam';
import { useTeamTotals } from '../hooks/coach/useTeamTotals';
import { ROUTES } from '../navigation/routes';
import { RANKING_METRICS, rankPlayers } from '../utils/coach/ranking';
import { PERIODS } from '../utils/stats/periods';

const TEAM_PERIODS = [PERIODS.last7Days, PERIODS.last30Days];
const METRIC_OPTIONS = Object.values(RANKING_METRICS).map((metric) => ({
  value: metric,
  label: metric.label,
}));

export function TeamStatsScreen({ navigation, route }) {
  const { teamId } = route.params;
  const [period, setPeriod] = useState(PERIODS.last7Days);
  const [metric, setMetric] = useState(RANKING_METRICS.attempts);
  const { teamName, isTeamDeleted } = useCoachedTeam(teamId);
  const { players, sessions, totalsByPlayerId, status, retry } = useTeamTotals(teamId, period);
  const zoneTotals = sumZoneTotals(sessions ?? []);
  const hasShots = sessions?.length > 0;
  const header = <NavigationBar title={teamName} onBack={navigation.goBack} />;

  function renderTotals() {
    if (!sessions) {
      return (
        <RemoteFallback
          status={status}
          subject="your team's shots"
          skeleton={<Skeleton blockHeights={['court', 86]} rowCount={2} />}
          onRetry={retry}
        />
      );
    }
    if (!hasShots) {
      return (
        <EmptyState
          icon="chart-box-outline"
          title={`No shots in the last ${period.label}`}
          message="Team Stats adds up the workouts you assign and the free sessions that players share."
          actionLabel="Assign a workout"
          onAction={() => navigation.navigate(ROUTES.workoutBuilder, { teamId })}
        />
      );
    }
    return (
      <>
        <StaleDataBanner status={status} />
        <HeatMap zoneTotals={zoneTotals} />
        <HeatLegend />
        <ShootingSplits zoneTotals={zoneTotals} />
        <SectionHeader title="Ranking" caption="Assigned and shared sessions" />
        <SegmentedControl options={METRIC_OPTIONS} value={metric} onChange={setMetric} />
      </>
    );
  }

  if (isTeamDeleted) {
    return (
      <Screen header={header}>
        <UnavailableState subject="team" onBack={navigation.popToTop} />
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <VirtualizedCardList
        items={hasShots ? rankPlayers(players, totalsByPlayerId, metric) : []}
        getKey={({ player }) => player.userId}
        renderRow={(entry) => (
          <RankingRow
            entry={entry}
            metric={metric}
            onPress={(playerId) => navigation.navigate(ROUTES.playerDetail, { teamId, playerId })}
          />
        )}
      >
        <ScreenTitle
          title="Team Stats"
          trailing={
            hasShots && (
              <PercentageFigure
                totals={sumTotals(Object.values(zoneTotals))}
                size="lg"
                color={COLORS.primary}
              />
            )
          }
        />
        <PeriodChips periods={TEAM_PERIODS} value={period} onChange={setPeriod} />
        {renderTotals()}
      </VirtualizedCardList>
    </Screen>
  );
}
