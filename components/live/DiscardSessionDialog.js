import { formatQuantity } from '../../utils/format';
import { ConfirmDialog } from '../overlay/ConfirmDialog';

export function DiscardSessionDialog({ attempts, onDiscard, onCancel }) {
  return (
    <ConfirmDialog
      icon="trash-can-outline"
      title="Discard session?"
      message={`The ${formatQuantity(attempts, 'shot')} you logged will be lost. To save this session, go back and tap Finish.`}
      confirmLabel="Discard"
      cancelLabel="Keep shooting"
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
