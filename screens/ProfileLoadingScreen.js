import { AccountProgress } from '../components/account/AccountProgress';
import { AppMark } from '../components/account/AppMark';
import { DeleteAccountDialog } from '../components/account/DeleteAccountDialog';
import { SignOutDialog } from '../components/account/SignOutDialog';
import { Button } from '../components/common/Button';
import { TextButton } from '../components/common/TextButton';
import { EmptyState } from '../components/feedback/EmptyState';
import { RemoteFallback } from '../components/feedback/RemoteStatus';
import { RequestErrorBanner } from '../components/feedback/RequestErrorBanner';
import { Skeleton } from '../components/feedback/Skeleton';
import { Screen } from '../components/layout/Screen';
import { ScreenTitle } from '../components/layout/ScreenTitle';
import { COLORS, SIZES } from '../constants/theme';
import { useAccountDeletion } from '../hooks/account/useAccountDeletion';
import { useAccountStatus } from '../hooks/account/useAccountStatus';
import { useProfile } from '../hooks/account/useProfile';
import { useSignOut } from '../hooks/account/useSignOut';

function InterruptedDeletion() {
  const { errorMessage, resumeDeletion, postponeDeletion } = useAccountDeletion();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        color={COLORS.danger}
        title="Deletion didn't finish"
        message="We lost contact with Spotup, so some of your data may still be there."
      >
        <RequestErrorBanner message={errorMessage} />
        <Button label="Finish deleting" variant="danger" onPress={resumeDeletion} />
        <Button label="Not now" variant="secondary" onPress={postponeDeletion} />
      </EmptyState>
    </Screen>
  );
}

function ProfileFallback() {
  const { status, isDenied, retry } = useProfile();
  const signOut = useSignOut();
  const deletion = useAccountDeletion();

  return (
    <Screen
      hasGradient
      footer={
        <TextButton label="Sign out" color={COLORS.textSecondary} onPress={signOut.openDialog} />
      }
    >
      <ScreenTitle title="Spotup" trailing={<AppMark size={SIZES.iconSquare} />} />
      {isDenied ? (
        <EmptyState
          icon="account-lock-outline"
          color={COLORS.danger}
          title="Can't open this account"
          message="If you started deleting it, finish now to remove the rest of your data."
        >
          <Button label="Finish deleting" variant="danger" onPress={deletion.openDialog} />
          <Button label="Retry" variant="secondary" onPress={retry} />
        </EmptyState>
      ) : (
        <RemoteFallback
          status={status}
          subject="your profile"
          skeleton={<Skeleton blockHeights={[144, SIZES.button, 62]} rowCount={3} />}
          onRetry={retry}
        />
      )}
      {signOut.dialogProps && <SignOutDialog {...signOut.dialogProps} />}
      {deletion.dialogProps && <DeleteAccountDialog {...deletion.dialogProps} />}
    </Screen>
  );
}

/** Shown to a signed-in user without a usable profile: it is loading, or the account is closing. */
export function ProfileLoadingScreen() {
  const accountStatus = useAccountStatus();
  if (accountStatus === 'active') return <ProfileFallback />;
  if (accountStatus === 'deletionInterrupted') return <InterruptedDeletion />;
  return (
    <Screen>
      <AccountProgress status={accountStatus} />
    </Screen>
  );
}
