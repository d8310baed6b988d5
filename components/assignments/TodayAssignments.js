import { View } from 'react-native';

import { COLORS } from '../../constants/theme';
import { formatDueDate } from '../../utils/assignments/assignmentText';
import { getSessionOptions } from '../../utils/assignments/playerAssignments';
import { formatWorkoutProgress } from '../../utils/workouts/workoutText';
import { Card } from '../common/Card';
import { CardHeading } from '../common/CardHeading';
import { IconSquare } from '../common/IconSquare';
import { Pill } from '../common/Pill';
import { Subtitle } from '../common/Subtitle';
import { SectionFallback } from '../feedback/RemoteStatus';
import { Skeleton } from '../feedback/Skeleton';
import { SectionHeader } from '../layout/SectionHeader';
import { DuePill } from './DuePill';
import { RepProgressBar } from './RepProgressBar';

function TodayAssignmentCard({ assignment, today, onStart }) {
  const { workout, teamName, dueDate, state, drillTotals } = assignment;
  const subtitle = `${teamName} · ${formatWorkoutProgress(workout.drills, drillTotals)}`;
  const action = state === 'notStarted' ? 'Start' : 'Resume';

  return (
    <Card
      aria-label={`${action} ${workout.name}, ${subtitle}, ${formatDueDate(dueDate, today)}`}
      onPress={() => onStart(getSessionOptions(assignment))}
    >
      <View>
        <CardHeading
          title={workout.name}
          trailing={
            dueDate ? (
              <DuePill dueDate={dueDate} today={today} />
            ) : (
              <Pill label={action} icon="play" />
            )
          }
        />
        <Subtitle text={subtitle} />
      </View>
      <RepProgressBar drills={workout.drills} drillTotals={drillTotals} />
    </Card>
  );
}

/**
 * Home's "Today" section, which only a team's player has. onStart receives
 * `{ workout, assignmentId, teamId }`.
 */
export function TodayAssignments({
  assignments,
  isPlayer,
  today,
  status,
  onRetry,
  onStart,
  onOpenAll,
}) {
  if (!isPlayer) return null;

  return (
    <>
      <SectionHeader title="Today" actionLabel="All assignments" onAction={onOpenAll} />
      {!assignments && (
        <SectionFallback
          status={status}
          offlineMessage="Assignments will load when you reconnect"
          errorMessage="Couldn't load your assignments"
          onRetry={onRetry}
        >
          <Skeleton blockHeights={[89]} />
        </SectionFallback>
      )}
      {assignments?.length === 0 && (
        <Card>
          <CardHeading
            leading={<IconSquare icon="check-bold" color={COLORS.success} />}
            title="You're all caught up"
            subtitle="New workouts from your coach land here"
          />
        </Card>
      )}
      {assignments?.map((assignment) => (
        <TodayAssignmentCard
          key={assignment.id}
          assignment={assignment}
          today={today}
          onStart={onStart}
        />
      ))}
    </>
  );
}
