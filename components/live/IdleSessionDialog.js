import { formatRelativeDate, formatTimeOfDay, getLocalDate } from '../../utils/dates';
import { ConfirmDialog } from '../overlay/ConfirmDialog';

/** Offers to finish a session whose last entry, at lastLoggedAt, is long past. */
export function IdleSessionDialog({ lastLoggedAt, today, onFinish, onContinue }) {
  const date = formatRelativeDate(getLocalDate(lastLoggedAt), today);
  return (
    <ConfirmDialog
      icon="timer-sand"
      title="Still shooting?"
      message={`Last shot: ${date}, ${formatTimeOfDay(lastLoggedAt)}.\nIf that was the end, finish this session so new shots get one of their own.`}
      confirmLabel="Finish this session"
      cancelLabel="Keep going"
      onConfirm={onFinish}
      onCancel={onContinue}
    />
  );
}
