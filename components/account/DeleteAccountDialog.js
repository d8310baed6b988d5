import { ConfirmDialog } from '../overlay/ConfirmDialog';

function describeCoachedTeams(teamNames) {
  if (!teamNames) return 'Any teams you coach are deleted too, with their assignments.';
  if (teamNames.length === 0) return null;
  const subject = teamNames.length === 1 ? 'The team you coach goes' : 'The teams you coach go';
  return `${subject} too, with every assignment: ${teamNames.join(', ')}. Your players keep their own sessions.`;
}

/** Leave coachedTeamNames undefined when the user's teams are not known. */
export function DeleteAccountDialog({ coachedTeamNames, ...dialogProps }) {
  const paragraphs = [
    "Your profile, sessions, shots, team memberships and progress are deleted from Spotup and from this phone. This can't be undone.",
    describeCoachedTeams(coachedTeamNames),
  ];
  return (
    <ConfirmDialog
      icon="trash-can-outline"
      title="Delete your account?"
      message={paragraphs.filter(Boolean).join('\n\n')}
      confirmLabel="Delete everything"
      isDestructive
      {...dialogProps}
    />
  );
}
