import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { COLORS } from '../../constants/theme';
import { formatDueDate } from '../../utils/assignments/assignmentText';
import { formatQuantity } from '../../utils/format';
import { formatWorkoutSize } from '../../utils/workouts/workoutText';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { ListRow } from '../common/ListRow';
import { EmptyState } from '../feedback/EmptyState';
import { Screen } from '../layout/Screen';

const TITLE = 'Earlier version assigned';

function describeResult({ currentAssignments, earlierAssignments }) {
  if (currentAssignments.length === 0) {
    return 'An earlier save went through without your changes. You can keep it, or open it to delete it.';
  }
  const changedDays = formatQuantity(currentAssignments.length, 'day');
  const subject = earlierAssignments.length === 1 ? 'The day below keeps' : 'The days below keep';
  return `Your changes are assigned on ${changedDays}. ${subject} the earlier version.`;
}

function describeAssignment({ dueDate, drills, assigneeIds }, today) {
  const players = assigneeIds ? formatQuantity(assigneeIds.length, 'player') : 'All players';
  return `${formatDueDate(dueDate, today)} · ${players}\n${formatWorkoutSize(drills)}`;
}

/** Replaces the form after a save whose result (from createSaveResult) has earlierAssignments. */
export function EarlierVersionResult({ header, result, today, onOpen, onAssignChanges }) {
  const { earlierAssignments, hasUnassignedChanges } = result;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(TITLE);
  }, []);

  return (
    <Screen
      header={header}
      footer={
        <>
          <Button
            label={earlierAssignments.length === 1 ? 'Open assignment' : 'Open first assignment'}
            onPress={() => onOpen(earlierAssignments[0])}
          />
          {hasUnassignedChanges && (
            <Button label="Assign my changes too" variant="secondary" onPress={onAssignChanges} />
          )}
        </>
      }
    >
      <EmptyState
        icon="clipboard-alert-outline"
        color={COLORS.warning}
        title={TITLE}
        message={describeResult(result)}
      >
        <CardList>
          {earlierAssignments.map((assignment) => (
            <ListRow
              key={assignment.assignmentId}
              accessible
              title={assignment.name}
              subtitle={describeAssignment(assignment, today)}
            />
          ))}
        </CardList>
      </EmptyState>
    </Screen>
  );
}
