import { useDispatch } from 'react-redux';

import { useToast } from '../../contexts/ToastContext';
import { sendRequest } from '../../store/requestThunks';
import { useAsyncAction } from '../useAsyncAction';

/** Returns an async action that deletes assignmentId, then calls onDeleted. */
export function useDeleteAssignment(assignmentId, onDeleted) {
  const dispatch = useDispatch();
  const showToast = useToast();

  return useAsyncAction(async () => {
    await dispatch(sendRequest('deleteAssignment', { assignmentId }));
    showToast('Assignment deleted');
    onDeleted();
  });
}
