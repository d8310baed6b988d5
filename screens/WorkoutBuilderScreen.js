import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { UnavailableState } from '../components/coach/UnavailableState';
import { DiscardChangesDialog } from '../components/form/DiscardChangesDialog';
import { TextField } from '../components/form/TextField';
import { NavigationBar } from '../components/layout/NavigationBar';
import { Screen } from '../components/layout/Screen';
import { SectionHeader } from '../components/layout/SectionHeader';
import { AssigneesField } from '../components/workoutBuilder/AssigneesField';
import { DrillsField } from '../components/workoutBuilder/DrillsField';
import { EarlierVersionResult } from '../components/workoutBuilder/EarlierVersionResult';
import { SaveFooter } from '../components/workoutBuilder/SaveFooter';
import { ScheduleField } from '../components/workoutBuilder/ScheduleField';
import { SPACING } from '../constants/theme';
import { useDependencies } from '../contexts/DependenciesContext';
import { useToast } from '../contexts/ToastContext';
import { useCoachedTeam } from '../hooks/coach/useCoachedTeam';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useAssignWorkout } from '../hooks/workoutBuilder/useAssignWorkout';
import { useWorkoutForm } from '../hooks/workoutBuilder/useWorkoutForm';
import { ROUTES } from '../navigation/routes';
import { openInCurrentTab } from '../navigation/tabActions';

function getDiscardMessage({ isPending, isOutcomeUnknown, assignedDates }) {
  if (isPending) return "It's still being saved. If that fails, what you entered will be lost.";
  if (assignedDates.length > 0) {
    return isOutcomeUnknown
      ? "The days already assigned stay, and one more may have gone through. Check your team's assignments."
      : "The days already assigned stay. The others won't be assigned.";
  }
  if (isOutcomeUnknown) {
    return "It may already be assigned. Check your team's assignments before you build it again.";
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
  const [earlierVersionResult, setEarlierVersionResult] = useState(null);
  const saveAction = useAssignWorkout(teamId, handleSaved);
  const isFormShown = !isTeamDeleted && !earlierVersionResult;
  const guard = useDiscardGuard(isFormShown && (isDirty || saveAction.isOutcomeUnknown));

  function openAssignment({ assignmentId }) {
    guard.disableGuard();
    openInCurrentTab(navigation, ROUTES.assignmentDetail, { teamId, assignmentId });
  }

  // The coach can close the builder while a slow request is pending.
  function handleSaved(result) {
    const isOpen = navigation.isFocused();
    if (result.earlierAssignments.length === 0) {
      const dayCount = result.currentAssignments.length;
      showToast(dayCount > 1 ? `Workout assigned on ${dayCount} days` : 'Workout assigned');
      if (isOpen) openAssignment(result.currentAssignments[0]);
    } else if (isOpen) {
      setEarlierVersionResult(result);
    } else {
      showToast('An earlier version was already assigned, without your changes', 'error');
    }
  }

  function saveWorkout(existingAssignments) {
    handleSubmit((formValues) => saveAction.run(formValues, existingAssignments), scrollToError)();
  }

  function assignChanges() {
    // The result can have replaced an open discard dialog.
    guard.dialogProps?.onCancel();
    setEarlierVersionResult(null);
    saveWorkout(earlierVersionResult.currentAssignments);
  }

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
  if (earlierVersionResult) {
    return (
      <EarlierVersionResult
        header={header}
        result={earlierVersionResult}
        today={today}
        onOpen={openAssignment}
        onAssignChanges={assignChanges}
      />
    );
  }

  return (
    <Screen
      header={header}
      footer={<SaveFooter control={control} saveAction={saveAction} onSave={() => saveWorkout()} />}
      scrollViewRef={scrollViewRef}
    >
      <View style={[styles.fields, saveAction.isPending && styles.disabled]}>
        <TextField
          control={control}
          name="name"
          label="Workout name"
          editable={!saveAction.isPending}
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
      </View>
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

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
  disabled: { pointerEvents: 'none' },
});
