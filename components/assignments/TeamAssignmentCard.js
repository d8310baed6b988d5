import { COLORS } from '../../constants/theme';
import { formatDueDate } from '../../utils/assignments/assignmentText';
import { formatQuantity } from '../../utils/format';
import { Card } from '../common/Card';
import { CardHeading } from '../common/CardHeading';
import { Pill } from '../common/Pill';
import { ProgressBar } from '../common/ProgressBar';
import { CompletionCount } from './CompletionCount';

/** An assignment and how many of its assignees have completed it. onPress receives its id. */
export function TeamAssignmentCard({ assignment, today, onPress, style }) {
  const { id, workout, dueDate, assigneeCount, completedCount } = assignment;
  const subtitle = `${formatDueDate(dueDate, today)} · ${formatQuantity(workout.drills.length, 'drill')}`;

  return (
    <Card
      aria-label={`${workout.name}, ${subtitle}, ${completedCount} of ${assigneeCount} done`}
      onPress={() => onPress(id)}
      style={style}
    >
      <CardHeading
        title={workout.name}
        subtitle={subtitle}
        trailing={
          assigneeCount > 0 ? (
            <CompletionCount completedCount={completedCount} totalCount={assigneeCount} />
          ) : (
            <Pill label="No players" />
          )
        }
      />
      <ProgressBar value={completedCount} max={assigneeCount} color={COLORS.success} />
    </Card>
  );
}
