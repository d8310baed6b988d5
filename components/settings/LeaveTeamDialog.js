import { ConfirmDialog } from '../overlay/ConfirmDialog';

export function LeaveTeamDialog({ teamName, ...dialogProps }) {
  return (
    <ConfirmDialog
      icon="exit-run"
      title={`Leave ${teamName}?`}
      message="Your assignments and activity on this team are removed, and it loses access to your stats. Your sessions stay in your History."
      confirmLabel="Leave team"
      isDestructive
      {...dialogProps}
    />
  );
}
