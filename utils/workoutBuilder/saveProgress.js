// requests come from createAssignmentRequests. assignments are the versions that the server has
// stored for the same form: each has a request's fields and an assignmentId.

/** Returns a key that ignores the order of assigneeIds and of each drill's properties. */
function getVersionKey({ name, drills, assigneeIds, dueDate }) {
  return JSON.stringify([
    name,
    drills.map((drill) => [drill.name, drill.zoneIds, drill.repTarget, drill.makeTarget]),
    assigneeIds && [...assigneeIds].sort(),
    dueDate,
  ]);
}

/**
 * Returns the first of requests whose dueDate has no assignment, or undefined when the save is
 * complete. A single request is complete with any assignment, since its dueDate may be an edit.
 */
export function findNextRequest(requests, assignments) {
  if (requests.length === 1 && assignments.length > 0) return undefined;
  const assignedDates = assignments.map((assignment) => assignment.dueDate);
  return requests.find((request) => !assignedDates.includes(request.dueDate));
}

/** Splits assignments into those that equal one of requests, and earlier versions of the form. */
export function createSaveResult(requests, assignments) {
  const requestKeys = requests.map(getVersionKey);
  const isCurrent = (assignment) => requestKeys.includes(getVersionKey(assignment));
  const currentAssignments = assignments.filter(isCurrent);
  return {
    currentAssignments,
    earlierAssignments: assignments.filter((assignment) => !isCurrent(assignment)),
    hasUnassignedChanges: currentAssignments.length < requests.length,
  };
}
