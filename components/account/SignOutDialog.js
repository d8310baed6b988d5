import { formatQuantity } from '../../utils/format';
import { ConfirmDialog } from '../overlay/ConfirmDialog';

function getContent(sessionCount, deletionCount, isStorageFull) {
  if (sessionCount === 0 && deletionCount === 0) {
    return {
      icon: 'logout',
      title: 'Sign out?',
      message:
        'Your sessions are safe in your account. They leave this phone until you sign in again, which needs a connection.',
      confirmLabel: 'Sign out now',
    };
  }
  const unsyncedWork =
    sessionCount > 0
      ? formatQuantity(sessionCount, 'session')
      : formatQuantity(deletionCount, 'deletion');
  return {
    icon: 'cloud-alert-outline',
    title: `${unsyncedWork} not synced yet`,
    message: isStorageFull
      ? 'This phone is out of storage, so signing out now would lose unsynced work. Reconnect first to upload it.'
      : 'Unsynced work stays on this phone, hidden from other accounts, and uploads the next time you sign in here.',
    confirmLabel: 'Sign out anyway',
    isDestructive: true,
  };
}

export function SignOutDialog({ sessionCount, deletionCount, isStorageFull, onConfirm, onCancel }) {
  return (
    <ConfirmDialog
      {...getContent(sessionCount, deletionCount, isStorageFull)}
      cancelLabel="Stay signed in"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
