import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { isDueToday, isOverdue } from '../../functions/domain/assignments.js';
import { formatDueDate } from '../../utils/assignments/assignmentText';
import { getSessionOptions } from '../../utils/assignments/playerAssignments';
import { formatWorkoutProgress, formatWorkoutSize } from '../../utils/workouts/workoutText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CardHeading } from '../common/CardHeading';
import { WorkoutThumbnail } from '../workouts/WorkoutThumbnail';
import { Subtitle } from '../common/Subtitle';
import { DuePill } from './DuePill';
import { RepProgressBar } from './RepProgressBar';

// A longer name needs the whole row, so the pill moves to the line beneath.
const MAX_NAME_LENGTH_BESIDE_PILL = 24;

/** An assignment that the player has yet to complete. onStart receives `{ workout, assignmentId, teamId }`. */
export function PendingAssignmentCard({ assignment, today, showsTeamName, onStart }) {
  const { workout, teamName, dueDate, state, drillTotals } = assignment;
  const isStarted = state === 'inProgress';
  const action = isStarted ? 'Resume' : 'Start';
  const isPillBelowName = dueDate !== null && workout.name.length > MAX_NAME_LENGTH_BESIDE_PILL;
  const pill = <DuePill dueDate={dueDate} today={today} />;
  const details = [
    showsTeamName && teamName,
    isOverdue(dueDate, today) && formatDueDate(dueDate, today),
  ].filter(Boolean);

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
        trailing={!isPillBelowName && pill}
      />
      {isStarted && <RepProgressBar drills={workout.drills} drillTotals={drillTotals} />}
      {(isPillBelowName || details.length > 0) && (
        <View style={styles.details}>
          {isPillBelowName && pill}
          <Subtitle text={details.join(' · ')} />
        </View>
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
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
