import { ConfirmDialog } from '../overlay/ConfirmDialog';

/** Asks before a form's unsaved input is dropped. It takes ConfirmDialog's props. */
export function DiscardChangesDialog(dialogProps) {
  return (
    <ConfirmDialog
      icon="pencil-off-outline"
      title="Discard changes?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      {...dialogProps}
    />
  );
}
