import { StyleSheet, View } from 'react-native';

import { COLORS, SIZES } from '../../constants/theme';
import { sortByPriority } from '../../utils/assignments/priority';
import { formatQuantity } from '../../utils/format';
import { formatWorkoutProgress } from '../../utils/workouts/workoutText';
import { DuePill } from '../assignments/DuePill';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { CardHeading } from '../common/CardHeading';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { WorkoutThumbnail } from '../workouts/WorkoutThumbnail';

const MAX_PREVIEW_COUNT = 2;

function describePendingWork(assignments) {
  if (!assignments) return 'See your assignments';
  if (assignments.length === 0) return "You're all caught up";
  return `${formatQuantity(assignments.length, 'workout')} to do`;
}

function AssignmentPreview({ assignment, today }) {
  const { workout, drillTotals, dueDate } = assignment;
  return (
    <ListRow
      style={styles.preview}
      leading={<WorkoutThumbnail workout={workout} width={SIZES.iconSquare} />}
      title={workout.name}
      subtitle={formatWorkoutProgress(workout.drills, drillTotals)}
      trailing={<DuePill dueDate={dueDate} today={today} />}
    />
  );
}

/** A team that the user plays on, with its most urgent work. pendingAssignments is undefined until known. */
export function JoinedTeamCard({ teamName, pendingAssignments, today, onPress }) {
  const subtitle = describePendingWork(pendingAssignments);
  const previews = sortByPriority(pendingAssignments ?? [], today).slice(0, MAX_PREVIEW_COUNT);

  return (
    <Card aria-label={`${teamName}, ${subtitle}`} onPress={onPress}>
      <CardHeading
        leading={<Avatar name={teamName} />}
        title={teamName}
        subtitle={subtitle}
        trailing={<Icon name="chevron-right" color={COLORS.textSecondary} />}
      />
      {previews.length > 0 && <View style={styles.divider} />}
      {previews.map((assignment) => (
        <AssignmentPreview key={assignment.id} assignment={assignment} today={today} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { paddingVertical: 0 },
  divider: { height: 1, backgroundColor: COLORS.divider },
});
