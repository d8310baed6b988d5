import { formatQuantity } from '../../utils/format';
import { ConfirmDialog } from '../overlay/ConfirmDialog';

function getContent(unsyncedSessionCount, isStorageFull) {
  if (unsyncedSessionCount === 0) {
    return {
      icon: 'logout',
      title: 'Sign out?',
      message:
        'Your sessions are safe in your account. They leave this phone until you sign in again, which needs a connection.',
      confirmLabel: 'Sign out now',
    };
  }
  return {
    icon: 'cloud-alert-outline',
    title: `${formatQuantity(unsyncedSessionCount, 'session')} not synced yet`,
    message: isStorageFull
      ? 'This phone is out of storage, so signing out now would lose unsynced work. Reconnect first to upload it.'
      : 'Unsynced work stays on this phone, hidden from other accounts, and uploads the next time you sign in here.',
    confirmLabel: 'Sign out anyway',
    isDestructive: true,
  };
}

export function SignOutDialog({ unsyncedSessionCount, isStorageFull, onConfirm, onCancel }) {
  return (
    <ConfirmDialog
      {...getContent(unsyncedSessionCount, isStorageFull)}
      cancelLabel="Stay signed in"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
