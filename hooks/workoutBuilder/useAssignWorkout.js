import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useDependencies } from '../../contexts/DependenciesContext';
import { sendRequest } from '../../store/requestThunks';
import { createAssignmentRequests } from '../../utils/workoutBuilder/workoutForm';
import { useOnlineAction } from '../useOnlineAction';

/**
 * Returns an async action that creates one assignment for each due date of the parsed workout form,
 * then passes their ids to onAssigned. After a partial failure, assignedDates lists the due dates
 * that succeeded, and the next run skips them.
 */
export function useAssignWorkout(teamId, onAssigned) {
  const dispatch = useDispatch();
  const { createId } = useDependencies();
  const requestIdsRef = useRef(new Map());
  const [assignmentIdsByDate, setAssignmentIdsByDate] = useState(() => new Map());

  // An unchanged request keeps its requestId, so a retry after a lost response creates nothing new.
  function getRequestId(request) {
    const key = JSON.stringify(request);
    if (!requestIdsRef.current.has(key)) requestIdsRef.current.set(key, createId());
    return requestIdsRef.current.get(key);
  }

  async function createAssignment(request) {
    const { assignmentId } = await dispatch(
      sendRequest('createAssignment', { ...request, requestId: getRequestId(request) }),
    );
    setAssignmentIdsByDate((ids) => new Map(ids).set(request.dueDate, assignmentId));
    return assignmentId;
  }

  const action = useOnlineAction(async (formValues) => {
    const assignmentIds = [];
    // Sequential, since every request's transaction locks the same workout document.
    for (const request of createAssignmentRequests(teamId, formValues)) {
      assignmentIds.push(
        assignmentIdsByDate.get(request.dueDate) ?? (await createAssignment(request)),
      );
    }
    onAssigned(assignmentIds);
  });

  return { ...action, assignedDates: [...assignmentIdsByDate.keys()] };
}
