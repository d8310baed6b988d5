import { ProfileFields } from '../components/account/ProfileFields';
import { Button } from '../components/common/Button';
import { RequestErrorBanner } from '../components/feedback/RequestErrorBanner';
import { NavigationBar } from '../components/layout/NavigationBar';
import { Screen } from '../components/layout/Screen';
import { ScreenTitle } from '../components/layout/ScreenTitle';
import { useAuth } from '../contexts/AuthContext';
import { useProfileForm } from '../hooks/account/useProfileForm';
import { useSignOut } from '../hooks/account/useSignOut';

export function ProfileSetupScreen() {
  const { user, suggestedName } = useAuth();
  const { signOut } = useSignOut();
  const form = useProfileForm({ displayName: suggestedName, email: user.email });

  return (
    <Screen
      hasGradient
      header={<NavigationBar onBack={signOut} />}
      footer={
        <>
          <RequestErrorBanner message={form.errorMessage} />
          <Button label="Continue" isLoading={form.isPending} onPress={form.submit} />
        </>
      }
    >
      <ScreenTitle title="Who's shooting?" subtitle="Set up your profile, then hit the court." />
      <ProfileFields
        control={form.control}
        onSubmitName={form.focusEmail}
        onSubmitEmail={form.submit}
      />
    </Screen>
  );
}
