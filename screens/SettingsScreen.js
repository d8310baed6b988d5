import { DeleteAccountDialog } from '../components/account/DeleteAccountDialog';
import { SignOutDialog } from '../components/account/SignOutDialog';
import { Avatar } from '../components/common/Avatar';
import { CardList } from '../components/common/CardList';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/layout/Screen';
import { ScreenTitle } from '../components/layout/ScreenTitle';
import { SectionLabel } from '../components/layout/SectionHeader';
import { ConfirmDialog } from '../components/overlay/ConfirmDialog';
import { AccountActionList } from '../components/settings/AccountActionList';
import { MembershipList } from '../components/settings/MembershipList';
import { PreferenceList } from '../components/settings/PreferenceList';
import { useAccountDeletion } from '../hooks/account/useAccountDeletion';
import { usePreferences } from '../hooks/account/usePreferences';
import { useProfile } from '../hooks/account/useProfile';
import { useSignOut } from '../hooks/account/useSignOut';
import { useSessionExport } from '../hooks/export/useSessionExport';
import { useMemberships } from '../hooks/teams/useMemberships';
import { useConfirmedRequest } from '../hooks/useConfirmedRequest';
import { ROUTES } from '../navigation/routes';
import { createLeaveTeamConfirmation } from '../utils/teams/confirmations';

export function SettingsScreen({ navigation }) {
  const { profile } = useProfile();
  const { memberships, status, retry } = useMemberships();
  const preferences = usePreferences();
  const sessionExport = useSessionExport();
  const leaveRequest = useConfirmedRequest();
  const signOut = useSignOut();
  const deletion = useAccountDeletion();
  const coachedTeamNames = memberships
    ?.filter((membership) => membership.role === 'coach')
    .map((membership) => membership.teamName);

  return (
    <Screen>
      <ScreenTitle title="Settings" />
      <CardList>
        <ListRow
          aria-label={`Edit profile, ${profile.displayName}`}
          leading={<Avatar name={profile.displayName} />}
          title={profile.displayName}
          subtitle={profile.email ?? 'Edit profile'}
          hasChevron
          onPress={() => navigation.navigate(ROUTES.editProfile)}
        />
      </CardList>

      <SectionLabel title="Preferences" />
      <PreferenceList {...preferences} />

      <SectionLabel title="Teams" />
      <MembershipList
        memberships={memberships}
        status={status}
        onRetry={retry}
        onJoin={() => navigation.navigate(ROUTES.joinTeam)}
        onLeave={(membership) =>
          leaveRequest.askConfirmation(createLeaveTeamConfirmation(membership))
        }
        onManage={(teamId) => navigation.navigate(ROUTES.teamDashboard, { teamId })}
      />

      <SectionLabel title="Account" />
      <AccountActionList
        isExporting={sessionExport.isPending}
        onOpenPrivacy={() => navigation.navigate(ROUTES.privacy)}
        onExport={sessionExport.exportSessions}
        onSignOut={signOut.openDialog}
        onDelete={deletion.openDialog}
      />

      {leaveRequest.dialogProps && <ConfirmDialog {...leaveRequest.dialogProps} />}
      {signOut.dialogProps && <SignOutDialog {...signOut.dialogProps} />}
      {deletion.dialogProps && (
        <DeleteAccountDialog coachedTeamNames={coachedTeamNames} {...deletion.dialogProps} />
      )}
    </Screen>
  );
}
