import { formatQuantity } from '../../utils/format';
import { ConfirmDialog } from '../overlay/ConfirmDialog';

export function SignOutDialog({ unsyncedSessionCount, ...dialogProps }) {
  if (unsyncedSessionCount > 0) {
    return (
      <ConfirmDialog
        icon="cloud-alert-outline"
        title={`${formatQuantity(unsyncedSessionCount, 'session')} not synced yet`}
        message="Unsynced work stays on this phone, hidden from other accounts, and uploads the next time you sign in here."
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        isDestructive
        {...dialogProps}
      />
    );
  }
  return (
    <ConfirmDialog
      icon="logout"
      title="Sign out?"
      message="Your sessions are safe in your account. They leave this phone until you sign in again, which needs a connection."
      confirmLabel="Sign out now"
      cancelLabel="Stay signed in"
      {...dialogProps}
    />
  );
}
