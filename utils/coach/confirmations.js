// Each function returns the argument of useConfirmedRequest's askConfirmation.

export function createRegenerateCodeConfirmation(team) {
  return {
    dialog: {
      icon: 'refresh',
      title: 'Regenerate the code?',
      message: `${team.joinCode} stops working at once. Players who have already joined stay on the team.`,
      confirmLabel: 'Regenerate',
    },
    functionName: 'regenerateCode',
    request: { teamId: team.id },
    successMessage: 'New code ready',
  };
}

export function createDeleteTeamConfirmation(team, onSuccess) {
  return {
    dialog: {
      icon: 'trash-can-outline',
      title: `Delete ${team.name}?`,
      message:
        "This removes the roster, the join code, every assignment and the activity feed. Players keep their own sessions. It can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    functionName: 'deleteTeam',
    request: { teamId: team.id },
    successMessage: 'Team deleted',
    onSuccess,
  };
}

export function createRemovePlayerConfirmation({ teamId, userId, displayName }, onSuccess) {
  return {
    dialog: {
      icon: 'account-remove-outline',
      title: `Remove ${displayName}?`,
      message:
        'They lose their assignments, and you no longer see their sessions or activity. They need a new code to rejoin.',
      confirmLabel: 'Remove',
      isDestructive: true,
    },
    functionName: 'removePlayer',
    request: { teamId, userId },
    successMessage: 'Player removed',
    onSuccess,
  };
}
