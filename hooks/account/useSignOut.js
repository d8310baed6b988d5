import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useToast } from '../../contexts/ToastContext';
import { signOutUser } from '../../store/account/accountThunks';
import { selectHasWriteFailure, selectQueue } from '../../store/sync/syncSlice';

/** Sign-out and its confirmation. dialogProps is for SignOutDialog, and is null while it is closed. */
export function useSignOut() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  // The queue changes with each checkpoint, which must not render a hidden Settings screen.
  const queue = useSelector((state) => (isConfirming ? selectQueue(state) : null));
  const isStorageFull = useSelector(selectHasWriteFailure);

  function signOut() {
    setIsConfirming(false);
    dispatch(signOutUser()).catch(() => showToast("Couldn't sign out. Try again.", 'error'));
  }

  return {
    signOut,
    openDialog: () => setIsConfirming(true),
    dialogProps: isConfirming
      ? {
          sessionCount: queue.filter((item) => item.type !== 'delete').length,
          deletionCount: queue.filter((item) => item.type === 'delete').length,
          isStorageFull,
          onConfirm: signOut,
          onCancel: () => setIsConfirming(false),
        }
      : null,
  };
}
