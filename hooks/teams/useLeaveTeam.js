import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useToast } from '../../contexts/ToastContext';
import { sendRequest } from '../../store/requestThunks';
import { useOnlineAction } from '../useOnlineAction';

/** Leaving a team and its confirmation. dialogProps is for LeaveTeamDialog, or null while closed. */
export function useLeaveTeam() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [membership, setMembership] = useState(null);
  const { run, isPending, errorMessage, clearError } = useOnlineAction(async () => {
    await dispatch(sendRequest('leaveTeam', { teamId: membership.teamId }));
    setMembership(null);
    showToast(`You left ${membership.teamName}`);
  });

  function closeDialog() {
    setMembership(null);
    clearError();
  }

  return {
    openDialog: setMembership,
    dialogProps: membership && {
      teamName: membership.teamName,
      isPending,
      errorMessage,
      onConfirm: run,
      onCancel: closeDialog,
    },
  };
}
