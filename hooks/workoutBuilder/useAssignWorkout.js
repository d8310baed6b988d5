import { useState } from 'react';

import { createSaveResult, findNextRequest } from '../../utils/workoutBuilder/saveProgress';
import { createAssignmentRequests } from '../../utils/workoutBuilder/workoutForm';
import { useIdempotentRequest } from '../useIdempotentRequest';
import { useOnlineAction } from '../useOnlineAction';

/**
 * Returns an async action that creates one assignment for each due date of the parsed workout form,
 * then passes the result of createSaveResult to onSaved. run(formValues, existingAssignments) skips
 * the due dates of existingAssignments, which default to those that earlier runs created.
 */
export function useAssignWorkout(teamId, onSaved) {
  const { createDocument, isOutcomeUnknown } = useIdempotentRequest('createAssignment');
  const [savedAssignments, setSavedAssignments] = useState([]);

  const action = useOnlineAction(async (formValues, existingAssignments = savedAssignments) => {
    const requests = createAssignmentRequests(teamId, formValues);
    let assignments = existingAssignments;
    setSavedAssignments(assignments);

    // Sequential, since every request's transaction locks the same workout document.
    let request = findNextRequest(requests, assignments);
    while (request) {
      assignments = [...assignments, await createDocument(request)];
      setSavedAssignments(assignments);
      request = findNextRequest(requests, assignments);
    }
    onSaved(createSaveResult(requests, assignments));
  });

  const assignedDates = savedAssignments.map((assignment) => assignment.dueDate);
  return { ...action, assignedDates, isOutcomeUnknown };
}
