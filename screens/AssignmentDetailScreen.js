import { useState } from 'react';

import { AssignmentResults } from '../components/assignments/AssignmentResults';
import { RemoteFallback } from '../components/feedback/RemoteStatus';
import { Skeleton } from '../components/feedback/Skeleton';
import { NavigationBar } from '../components/layout/NavigationBar';
import { Screen } from '../components/layout/Screen';
import { ActionSheet } from '../components/overlay/ActionSheet';
import { ConfirmDialog } from '../components/overlay/ConfirmDialog';
import { UnavailableState } from '../components/team/UnavailableState';
import { useAssignmentResults } from '../hooks/assignments/useAssignmentResults';
import { useDeleteAssignment } from '../hooks/assignments/useDeleteAssignment';
import { useCoachedTeam } from '../hooks/coach/useCoachedTeam';
import { useCsvShare } from '../hooks/export/useCsvShare';
import { useToday } from '../hooks/useToday';
import { ROUTES } from '../navigation/routes';
import { createAssignmentTable } from '../utils/export/assignmentTable';

export function AssignmentDetailScreen({ navigation, route }) {
  const { teamId, assignmentId } = route.params;
  const today = useToday();
  const { isTeamGone } = useCoachedTeam(teamId);
  const { assignment, results, status, retry } = useAssignmentResults(teamId, assignmentId);
  const deletion = useDeleteAssignment(assignmentId, navigation.goBack);
  const { shareCsv } = useCsvShare();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // The dialog keeps the name, since the listener can report the deletion before the request returns.
  const [nameToDelete, setNameToDelete] = useState(null);
  const isLoaded = Boolean(assignment && results) && !isTeamGone;

  function createMenuActions({ workout, includesAllPlayers, assigneeIds }) {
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
        onPress: () => setNameToDelete(workout.name),
      },
    ];
  }

  function cancelDeletion() {
    deletion.clearError();
    setNameToDelete(null);
  }

  function renderFallback() {
    if (isTeamGone) return <UnavailableState subject="team" onBack={navigation.popToTop} />;
    if (assignment === null && !deletion.isPending) {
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
          actions={createMenuActions(assignment)}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
      {nameToDelete && (
        <ConfirmDialog
          icon="trash-can-outline"
          title="Delete assignment?"
          message={`“${nameToDelete}” and everyone's progress on it will be removed. Players keep the shots they logged.`}
          confirmLabel="Delete"
          isDestructive
          isPending={deletion.isPending}
          errorMessage={deletion.errorMessage}
          onConfirm={deletion.run}
          onCancel={cancelDeletion}
        />
      )}
    </>
  );
}
