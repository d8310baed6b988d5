import { useRef } from 'react';

import { UnavailableState } from '../components/coach/UnavailableState';
import { DiscardChangesDialog } from '../components/form/DiscardChangesDialog';
import { TextField } from '../components/form/TextField';
import { NavigationBar } from '../components/layout/NavigationBar';
import { Screen } from '../components/layout/Screen';
import { SectionHeader } from '../components/layout/SectionHeader';
import { AssigneesField } from '../components/workoutBuilder/AssigneesField';
import { DrillsField } from '../components/workoutBuilder/DrillsField';
import { SaveFooter } from '../components/workoutBuilder/SaveFooter';
import { ScheduleField } from '../components/workoutBuilder/ScheduleField';
import { useDependencies } from '../contexts/DependenciesContext';
import { useToast } from '../contexts/ToastContext';
import { useCoachedTeam } from '../hooks/coach/useCoachedTeam';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useAssignWorkout } from '../hooks/workoutBuilder/useAssignWorkout';
import { useWorkoutForm } from '../hooks/workoutBuilder/useWorkoutForm';
import { ROUTES } from '../navigation/routes';
import { openInCurrentTab } from '../navigation/tabActions';

function getDiscardMessage({ isPending, assignedDates }) {
  if (isPending) return "It's still being saved. If that fails, what you entered will be lost.";
  if (assignedDates.length > 0) {
    return "The days already assigned stay. The others won't be assigned.";
  }
  return "It hasn't been assigned, so what you entered will be lost.";
}

export function WorkoutBuilderScreen({ navigation, route }) {
  const { teamId } = route.params;
  const { DatePicker } = useDependencies();
  const showToast = useToast();
  const scrollViewRef = useRef(null);
  const { isTeamDeleted } = useCoachedTeam(teamId);
  const { control, handleSubmit, isDirty, setNameIfBlank, roster, today } = useWorkoutForm(
    route.params,
  );
  const guard = useDiscardGuard(isDirty && !isTeamDeleted);

  const saveAction = useAssignWorkout(teamId, (assignmentIds) => {
    const dayCount = assignmentIds.length;
    showToast(dayCount > 1 ? `Workout assigned on ${dayCount} days` : 'Workout assigned');
    // The coach can close the builder while a slow request is pending.
    if (!navigation.isFocused()) return;
    guard.disableGuard();
    openInCurrentTab(navigation, ROUTES.assignmentDetail, {
      teamId,
      assignmentId: assignmentIds[0],
    });
  });

  function scrollToEnd() {
    requestAnimationFrame(() => scrollViewRef.current?.scrollToEnd());
  }

  function scrollToError(errors) {
    if (errors.name || errors.drills) scrollViewRef.current?.scrollTo({ y: 0 });
    else scrollToEnd();
  }

  const header = <NavigationBar title="New Workout" onClose={navigation.goBack} />;
  if (isTeamDeleted) {
    return (
      <Screen header={header}>
        <UnavailableState subject="team" onBack={navigation.goBack} />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <SaveFooter
          control={control}
          saveAction={saveAction}
          onSave={() => handleSubmit(saveAction.run, scrollToError)()}
        />
      }
      scrollViewRef={scrollViewRef}
    >
      <TextField
        control={control}
        name="name"
        label="Workout name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <DrillsField control={control} onSuggestName={setNameIfBlank} />
      <SectionHeader title="Assign to" />
      <AssigneesField control={control} roster={roster} />
      <ScheduleField
        control={control}
        DatePicker={DatePicker}
        today={today}
        assignedDates={saveAction.assignedDates}
        onExpand={scrollToEnd}
      />
      {guard.dialogProps && (
        <DiscardChangesDialog
          icon="trash-can-outline"
          title="Discard workout?"
          message={getDiscardMessage(saveAction)}
          {...guard.dialogProps}
        />
      )}
    </Screen>
  );
}
