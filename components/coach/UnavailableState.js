import { COLORS } from '../../constants/theme';
import { EmptyState } from '../feedback/EmptyState';

const CONTENT_BY_SUBJECT = {
  team: {
    icon: 'account-multiple-remove-outline',
    title: 'This team no longer exists',
    message: 'It was deleted. Its players keep their own sessions.',
  },
  player: {
    icon: 'account-off-outline',
    title: 'This player is no longer on the team',
    message: 'They left or were removed, so their sessions are private again.',
  },
  assignment: {
    icon: 'clipboard-remove-outline',
    title: 'This assignment no longer exists',
    message: 'It was deleted. Players keep the shots they logged.',
  },
};

/** Replaces a screen's content when its subject ('team', 'player' or 'assignment') has disappeared. */
export function UnavailableState({ subject, onBack }) {
  return (
    <EmptyState
      {...CONTENT_BY_SUBJECT[subject]}
      color={COLORS.textSecondary}
      actionLabel="Go back"
      onAction={onBack}
    />
  );
}
