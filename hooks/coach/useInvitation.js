import { useDependencies } from '../../contexts/DependenciesContext';
import { useToast } from '../../contexts/ToastContext';
import { createInvitationMessage } from '../../functions/domain/joinCode.js';

/** Returns the two ways to pass on team's join code. */
export function useInvitation(team) {
  const { clipboard, shareSheet } = useDependencies();
  const showToast = useToast();

  return {
    copyCode() {
      clipboard.setString(team.joinCode);
      showToast('Code copied');
    },
    async shareCode() {
      try {
        await shareSheet.shareText(createInvitationMessage(team.name, team.joinCode));
      } catch {
        showToast("Couldn't open sharing. Copy the code instead.", 'error');
      }
    },
  };
}
