import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useToast } from '../../contexts/ToastContext';
import { deleteAccount, postponeDeletion } from '../../store/account/accountThunks';
import { useOnlineAction } from '../useOnlineAction';

/** Account deletion and its confirmation. dialogProps is for DeleteAccountDialog, or null while closed. */
export function useAccountDeletion() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { run, errorMessage, clearError } = useOnlineAction(async () => {
    const isDeleted = await dispatch(deleteAccount());
    if (isDeleted) showToast('Your account has been deleted');
  });

  function closeDialog() {
    setIsConfirming(false);
    clearError();
  }

  return {
    errorMessage,
    resumeDeletion: run,
    postponeDeletion: () => dispatch(postponeDeletion()),
    openDialog: () => setIsConfirming(true),
    dialogProps: isConfirming ? { errorMessage, onConfirm: run, onCancel: closeDialog } : null,
  };
}
