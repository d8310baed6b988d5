import { useState } from 'react';

import { createAssignmentRequests } from '../../utils/workoutBuilder/workoutForm';
import { useIdempotentRequest } from '../useIdempotentRequest';
import { useOnlineAction } from '../useOnlineAction';

/**
 * Returns an async action that creates one assignment for each due date of the parsed workout form,
 * then passes their ids to onAssigned. After a partial failure, assignedDates lists the due dates
 * that succeeded, and the next run skips them.
 */
export function useAssignWorkout(teamId, onAssigned) {
  const sendAssignmentRequest = useIdempotentRequest('createAssignment');
  const [assignmentIdsByDate, setAssignmentIdsByDate] = useState(() => new Map());

  async function createAssignment(request) {
    const { assignmentId } = await sendAssignmentRequest(request);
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
