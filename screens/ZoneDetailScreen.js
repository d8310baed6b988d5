import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/feedback/EmptyState';
import { NavigationBar } from '../components/layout/NavigationBar';
import { Screen } from '../components/layout/Screen';
import { ScreenTitle } from '../components/layout/ScreenTitle';
import { MirrorComparison } from '../components/stats/MirrorComparison';
import { WeeklyTrendCard } from '../components/stats/WeeklyTrendCard';
import { ZoneSummary } from '../components/stats/ZoneSummary';
import { COLORS } from '../constants/theme';
import { getZone } from '../functions/domain/zones.js';
import { useStartSession } from '../hooks/live/useStartSession';
import { useFilteredStats } from '../hooks/stats/useFilteredStats';
import { PRO_AVERAGES_CREDIT } from '../utils/stats/proAverages';
import { createZoneWorkout } from '../utils/stats/weakSpot';

export function ZoneDetailScreen({ navigation, route }) {
  const { zoneId, filter } = route.params;
  const { zoneTotals, weeks } = useFilteredStats(filter, zoneId);
  const startSession = useStartSession();
  const totals = zoneTotals[zoneId];

  return (
    <Screen
      header={<NavigationBar onBack={navigation.goBack} />}
      footer={
        <Button
          label="Train this zone"
          icon="bullseye"
          onPress={() => startSession({ workout: createZoneWorkout(zoneId) })}
        />
      }
    >
      <ScreenTitle title={getZone(zoneId).name} subtitle={filter.description} />
      {totals?.attempts > 0 ? (
        <>
          <ZoneSummary zoneId={zoneId} totals={totals} />
          <MirrorComparison
            zoneId={zoneId}
            zoneTotals={zoneTotals}
            onPress={(mirroredZoneId) =>
              navigation.replace(route.name, { zoneId: mirroredZoneId, filter })
            }
          />
          <WeeklyTrendCard weeks={weeks} />
          <AppText variant="micro" color={COLORS.textSecondary}>
            {PRO_AVERAGES_CREDIT}
          </AppText>
        </>
      ) : (
        <EmptyState
          icon="basketball"
          title="No shots from here"
          message="Put some up to see your FG%, points per shot and trend."
        />
      )}
    </Screen>
  );
}
