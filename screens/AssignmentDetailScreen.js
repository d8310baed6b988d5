import { useState } from 'react';

import { AssignmentResults } from '../components/assignments/AssignmentResults';
import { UnavailableState } from '../components/coach/UnavailableState';
import { RemoteFallback } from '../components/feedback/RemoteStatus';
import { Skeleton } from '../components/feedback/Skeleton';
import { NavigationBar } from '../components/layout/NavigationBar';
import { Screen } from '../components/layout/Screen';
import { ActionSheet } from '../components/overlay/ActionSheet';
import { ConfirmDialog } from '../components/overlay/ConfirmDialog';
import { useAssignmentResults } from '../hooks/assignments/useAssignmentResults';
import { useCoachedTeam } from '../hooks/coach/useCoachedTeam';
import { useCsvShare } from '../hooks/export/useCsvShare';
import { useConfirmedRequest } from '../hooks/useConfirmedRequest';
import { useToday } from '../hooks/useToday';
import { ROUTES } from '../navigation/routes';
import { createDeleteAssignmentConfirmation } from '../utils/assignments/confirmations';
import { createAssignmentTable } from '../utils/export/assignmentTable';

export function AssignmentDetailScreen({ navigation, route }) {
  const { teamId, assignmentId } = route.params;
  const today = useToday();
  const { isTeamDeleted } = useCoachedTeam(teamId);
  const { assignment, results, status, retry } = useAssignmentResults(teamId, assignmentId);
  const { askConfirmation, dialogProps } = useConfirmedRequest();
  const { shareCsv } = useCsvShare();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isLoaded = Boolean(assignment && results) && !isTeamDeleted;

  function createMenuActions() {
    const { workout, includesAllPlayers, assigneeIds } = assignment;
    const builderParams = { teamId, workout, assigneeIds: includesAllPlayers ? null : assigneeIds };
    return [
      {
        icon: 'content-copy',
        label: 'Duplicate',
        description: 'Change it or assign it again',
        onPress: () => navigation.navigate(ROUTES.workoutBuilder, builderParams),
      },
      {
        icon: 'export-variant',
        label: 'Export results',
        description: 'A CSV file for your spreadsheet',
        onPress: () =>
          shareCsv({ title: workout.name, ...createAssignmentTable(workout.drills, results) }),
      },
      {
        icon: 'trash-can-outline',
        label: 'Delete assignment',
        isDestructive: true,
        onPress: () =>
          askConfirmation(createDeleteAssignmentConfirmation(assignment, navigation.goBack)),
      },
    ];
  }

  function renderFallback() {
    if (isTeamDeleted) return <UnavailableState subject="team" onBack={navigation.popToTop} />;
    // The listener can report this screen's own deletion before its request returns.
    if (assignment === null && !dialogProps?.isPending) {
      return <UnavailableState subject="assignment" onBack={navigation.goBack} />;
    }
    return (
      <RemoteFallback
        status={status}
        subject="this assignment"
        skeleton={<Skeleton blockHeights={[72, 69, 112, 112]} rowCount={2} />}
        onRetry={retry}
      />
    );
  }

  return (
    <>
      <Screen
        header={
          <NavigationBar
            onBack={navigation.goBack}
            onOpenMenu={isLoaded ? () => setIsMenuOpen(true) : undefined}
          />
        }
        isScrollable={!isLoaded}
      >
        {isLoaded ? (
          <AssignmentResults
            assignment={assignment}
            results={results}
            today={today}
            status={status}
            onOpenPlayer={(playerId) =>
              navigation.navigate(ROUTES.playerDetail, { teamId, playerId })
            }
          />
        ) : (
          renderFallback()
        )}
      </Screen>
      {isMenuOpen && isLoaded && (
        <ActionSheet
          title={assignment.workout.name}
          actions={createMenuActions()}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
      {dialogProps && <ConfirmDialog {...dialogProps} />}
    </>
  );
}
