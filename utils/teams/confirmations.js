/** Returns the argument of useConfirmedRequest's askConfirmation. */
export function createLeaveTeamConfirmation({ teamId, teamName }) {
  return {
    dialog: {
      icon: 'exit-run',
      title: `Leave ${teamName}?`,
      message:
        'Your assignments and activity on this team are removed, and it loses access to your stats. Your sessions stay in your History.',
      confirmLabel: 'Leave team',
      isDestructive: true,
    },
    functionName: 'leaveTeam',
    request: { teamId },
    successMessage: `You left ${teamName}`,
  };
}
