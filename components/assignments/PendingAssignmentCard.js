import { StyleSheet } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { isDueToday } from '../../functions/domain/assignments.js';
import {
  formatDueDate,
  formatWorkoutProgress,
  formatWorkoutSize,
} from '../../utils/assignments/labels';
import { getSessionOptions } from '../../utils/assignments/playerAssignments';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CardHeading } from './CardHeading';
import { DuePill } from './DuePill';
import { RepProgressBar } from './RepProgressBar';
import { WorkoutThumbnail } from './WorkoutThumbnail';

/** An assignment that the player has yet to complete. onStart receives `{ workout, assignmentId, teamId }`. */
export function PendingAssignmentCard({ assignment, today, onStart }) {
  const { workout, teamName, dueDate, state, drillTotals } = assignment;
  const isStarted = state === 'inProgress';
  const isForToday = isDueToday(dueDate, today);
  const action = isStarted ? 'Resume' : 'Start';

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
        trailing={<DuePill dueDate={dueDate} today={today} />}
      />
      {isStarted && <RepProgressBar drills={workout.drills} drillTotals={drillTotals} />}
      <AppText variant="caption" color={COLORS.textSecondary}>
        {isForToday ? teamName : `${teamName} · ${formatDueDate(dueDate, today)}`}
      </AppText>
      <Button
        label={action}
        accessibilityLabel={`${action} ${workout.name}`}
        icon="play"
        variant={isStarted || isForToday ? 'primary' : 'secondary'}
        size="medium"
        onPress={() => onStart(getSessionOptions(assignment))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md },
});
