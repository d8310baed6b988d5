import { FlatList, StyleSheet, View } from 'react-native';

import { PageFooter } from '../components/assignments/PageFooter';
import { TeamAssignmentCard } from '../components/assignments/TeamAssignmentCard';
import { UnavailableState } from '../components/coach/UnavailableState';
import { EmptyState } from '../components/feedback/EmptyState';
import { RemoteFallback, StaleDataBanner } from '../components/feedback/RemoteStatus';
import { Skeleton } from '../components/feedback/Skeleton';
import { NavigationBar } from '../components/layout/NavigationBar';
import { Screen, SCREEN_PADDING } from '../components/layout/Screen';
import { COLORS, SPACING } from '../constants/theme';
import { usePastAssignments } from '../hooks/assignments/usePastAssignments';
import { useCoachedTeam } from '../hooks/coach/useCoachedTeam';
import { useToday } from '../hooks/useToday';
import { ROUTES } from '../navigation/routes';

export function PastAssignmentsScreen({ navigation, route }) {
  const { teamId } = route.params;
  const today = useToday();
  const { isTeamDeleted } = useCoachedTeam(teamId);
  const { assignments, page, status, retry } = usePastAssignments(teamId);
  const header = <NavigationBar title="Past Assignments" onBack={navigation.goBack} />;

  if (isTeamDeleted) {
    return (
      <Screen header={header}>
        <UnavailableState subject="team" onBack={navigation.popToTop} />
      </Screen>
    );
  }

  if (!assignments) {
    return (
      <Screen header={header}>
        <RemoteFallback
          status={status}
          subject="past assignments"
          skeleton={<Skeleton blockHeights={[89, 89, 89, 89]} />}
          onRetry={retry}
        />
      </Screen>
    );
  }

  function openAssignment(assignmentId) {
    navigation.navigate(ROUTES.assignmentDetail, { teamId, assignmentId });
  }

  return (
    <Screen header={header} isScrollable={false}>
      <FlatList
        data={assignments}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <TeamAssignmentCard assignment={item} today={today} onPress={openAssignment} />
          </View>
        )}
        ListHeaderComponent={<StaleDataBanner status={status} />}
        ListEmptyComponent={
          <EmptyState
            icon="clipboard-check-outline"
            color={COLORS.success}
            title="No past assignments"
            message="A workout moves here once everyone has completed it, or it is 14 days overdue."
            actionLabel="New Workout"
            onAction={() => navigation.navigate(ROUTES.workoutBuilder, { teamId })}
          />
        }
        ListFooterComponent={<PageFooter page={page} />}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={SCREEN_PADDING}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { marginTop: SPACING.md },
});
