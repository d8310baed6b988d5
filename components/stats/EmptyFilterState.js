import { COLORS } from '../../constants/theme';
import { EmptyState } from '../feedback/EmptyState';

/** Shown when the user has sessions and none of them matches filter. */
export function EmptyFilterState({ filter, onStartSession, onOpenAssignments }) {
  if (filter.teamId !== null) {
    return (
      <EmptyState
        icon="clipboard-text-outline"
        color={COLORS.assigned}
        title="No assigned shots yet"
        message="Shots from this team's workouts will show here."
        actionLabel="See assignments"
        onAction={onOpenAssignments}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={`No shots in the ${filter.description.toLowerCase()}`}
      message="Pick a longer period, or head to the court and get some shots up."
      actionLabel="Start Free Session"
      onAction={onStartSession}
    />
  );
}
