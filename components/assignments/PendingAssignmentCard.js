import { StyleSheet } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { isDueToday, isOverdue } from '../../functions/domain/assignments.js';
import { formatDueDate } from '../../utils/assignments/assignmentText';
import { getSessionOptions } from '../../utils/assignments/playerAssignments';
import { formatWorkoutProgress, formatWorkoutSize } from '../../utils/workouts/workoutText';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CardHeading } from '../common/CardHeading';
import { WorkoutThumbnail } from '../workouts/WorkoutThumbnail';
import { DuePill } from './DuePill';
import { RepProgressBar } from './RepProgressBar';

// A longer name needs the whole row, so the due date moves from a pill to the line beneath.
const MAX_NAME_LENGTH_BESIDE_PILL = 24;

/** An assignment that the player has yet to complete. onStart receives `{ workout, assignmentId, teamId }`. */
export function PendingAssignmentCard({ assignment, today, showsTeamName, onStart }) {
  const { workout, teamName, dueDate, state, drillTotals } = assignment;
  const isStarted = state === 'inProgress';
  const action = isStarted ? 'Resume' : 'Start';
  const hasPill = workout.name.length <= MAX_NAME_LENGTH_BESIDE_PILL;
  const showsDueDate = !hasPill || isOverdue(dueDate, today);
  const details = [showsTeamName && teamName, showsDueDate && formatDueDate(dueDate, today)].filter(
    Boolean,
  );

  return (
    <Card style={styles.card}>
      <CardHeading
        leading={<WorkoutThumbnail workout={workout} />}
        title={workout.name}
        subtitle={
          isStarted
            ? formatWorkoutProgress(workout.drills, drillTotals)
            : formatWorkoutSize(workout.drills)
        }
        trailing={hasPill && <DuePill dueDate={dueDate} today={today} />}
      />
      {isStarted && <RepProgressBar drills={workout.drills} drillTotals={drillTotals} />}
      {details.length > 0 && (
        <AppText variant="caption" color={COLORS.textSecondary}>
          {details.join(' · ')}
        </AppText>
      )}
      <Button
        label={action}
        accessibilityLabel={`${action} ${workout.name}`}
        icon="play"
        variant={isStarted || isDueToday(dueDate, today) ? 'primary' : 'secondary'}
        size="medium"
        onPress={() => onStart(getSessionOptions(assignment))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md },
});
