import { StyleSheet } from 'react-native';

import { FeedList } from '../components/coach/FeedList';
import { UnavailableState } from '../components/coach/UnavailableState';
import { EmptyState } from '../components/feedback/EmptyState';
import { RemoteFallback, StaleDataBanner } from '../components/feedback/RemoteStatus';
import { Skeleton } from '../components/feedback/Skeleton';
import { NavigationBar } from '../components/layout/NavigationBar';
import { Screen } from '../components/layout/Screen';
import { SPACING } from '../constants/theme';
import { useActivityFeed } from '../hooks/coach/useActivityFeed';
import { useCoachedTeam } from '../hooks/coach/useCoachedTeam';
import { useNow } from '../hooks/useNow';
import { useToday } from '../hooks/useToday';
import { ROUTES } from '../navigation/routes';
import { MINUTE_MS } from '../utils/dates';

export function ActivityFeedScreen({ navigation, route }) {
  const { teamId } = route.params;
  const today = useToday();
  const now = useNow(MINUTE_MS);
  const { isTeamDeleted } = useCoachedTeam(teamId);
  const { sections, status, retry } = useActivityFeed(teamId);
  const hasRows = !isTeamDeleted && sections?.length > 0;

  function openRow({ assignmentId, playerId }) {
    if (assignmentId) navigation.navigate(ROUTES.assignmentDetail, { teamId, assignmentId });
    else navigation.navigate(ROUTES.playerDetail, { teamId, playerId });
  }

  function renderFallback() {
    if (isTeamDeleted) return <UnavailableState subject="team" onBack={navigation.popToTop} />;
    if (!sections) {
      return (
        <RemoteFallback
          status={status}
          subject="your team's activity"
          skeleton={<Skeleton rowCount={6} />}
          onRetry={retry}
        />
      );
    }
    return (
      <EmptyState
        icon="pulse"
        title="No activity yet"
        message="When players join, start or finish a workout, you'll see it here as it happens."
        actionLabel="Assign a workout"
        onAction={() => navigation.navigate(ROUTES.workoutBuilder, { teamId })}
      />
    );
  }

  const header = (
    <>
      <NavigationBar title="Activity" onBack={navigation.goBack} />
      {!isTeamDeleted && <StaleDataBanner status={status} style={styles.banner} />}
    </>
  );

  return (
    <Screen header={header} isScrollable={!hasRows}>
      {hasRows ? (
        <FeedList sections={sections} today={today} now={now} onRowPress={openRow} />
      ) : (
        renderFallback()
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg },
});
