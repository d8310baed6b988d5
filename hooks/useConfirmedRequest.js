import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useToast } from '../contexts/ToastContext';
import { sendRequest } from '../store/requestThunks';
import { useOnlineAction } from './useOnlineAction';

/**
 * Calls a Cloud Function after the user confirms. Returns `{ askConfirmation, dialogProps }`.
 * askConfirmation takes `{ dialog, functionName, request, successMessage, onSuccess? }`, where dialog
 * holds ConfirmDialog's icon and text. dialogProps is for ConfirmDialog, or null while it is closed.
 */
export function useConfirmedRequest() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [confirmation, setConfirmation] = useState(null);

  const { run, isPending, errorMessage, clearError } = useOnlineAction(async () => {
    await dispatch(sendRequest(confirmation.functionName, confirmation.request));
    setConfirmation(null);
    showToast(confirmation.successMessage);
    confirmation.onSuccess?.();
  });

  function closeDialog() {
    setConfirmation(null);
    clearError();
  }

  return {
    askConfirmation: setConfirmation,
    dialogProps: confirmation && {
      ...confirmation.dialog,
      isPending,
      errorMessage,
      onConfirm: run,
      onCancel: closeDialog,
    },
  };
}
