import { COLORS } from '../../constants/theme';
import { isDueToday, isOverdue } from '../../functions/domain/assignments.js';
import { formatShortDueDate } from '../../utils/assignments/assignmentText';
import { Pill } from '../common/Pill';

/** Renders nothing when dueDate is null. */
export function DuePill({ dueDate, today }) {
  if (dueDate === null) return null;

  const label = formatShortDueDate(dueDate, today);
  if (isOverdue(dueDate, today)) {
    return <Pill label={label} icon="alert-circle-outline" color={COLORS.danger} />;
  }
  const color = isDueToday(dueDate, today) ? COLORS.assigned : COLORS.textSecondary;
  return <Pill label={label} icon="calendar" color={color} />;
}
