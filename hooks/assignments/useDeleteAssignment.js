import { useDispatch } from 'react-redux';

import { useToast } from '../../contexts/ToastContext';
import { sendRequest } from '../../store/requestThunks';
import { useOnlineAction } from '../useOnlineAction';

/** Returns an async action that deletes assignmentId, then calls onDeleted. */
export function useDeleteAssignment(assignmentId, onDeleted) {
  const dispatch = useDispatch();
  const showToast = useToast();

  return useOnlineAction(async () => {
    await dispatch(sendRequest('deleteAssignment', { assignmentId }));
    showToast('Assignment deleted');
    onDeleted();
  });
}
