/** Returns the argument of askConfirmation (see useConfirmedRequest) that deletes assignment. */
export function createDeleteAssignmentConfirmation({ id, workout }, onSuccess) {
  return {
    dialog: {
      icon: 'trash-can-outline',
      title: 'Delete assignment?',
      message: `“${workout.name}” and everyone's progress on it will be removed. Players keep the shots they logged.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    functionName: 'deleteAssignment',
    request: { assignmentId: id },
    successMessage: 'Assignment deleted',
    onSuccess,
  };
}
