import { COLORS } from '../../constants/theme';
import { EmptyState } from '../feedback/EmptyState';

/** Replaces a screen's content when another device has deleted its session. */
export function DeletedSessionState({ actionLabel, onAction }) {
  return (
    <EmptyState
      icon="trash-can-outline"
      color={COLORS.textSecondary}
      title="This session was deleted"
      message="It was deleted on another phone, so its shots no longer count."
      actionLabel={actionLabel}
      onAction={onAction}
    />
  );
}
