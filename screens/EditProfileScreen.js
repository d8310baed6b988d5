import { ProfileFields } from '../components/account/ProfileFields';
import { DiscardChangesDialog } from '../components/form/DiscardChangesDialog';
import { FormFooter } from '../components/form/FormFooter';
import { NavigationBar } from '../components/layout/NavigationBar';
import { Screen } from '../components/layout/Screen';
import { ScreenTitle } from '../components/layout/ScreenTitle';
import { useToast } from '../contexts/ToastContext';
import { useProfile } from '../hooks/account/useProfile';
import { useProfileForm } from '../hooks/account/useProfileForm';
import { useDiscardGuard } from '../hooks/useDiscardGuard';

export function EditProfileScreen({ navigation }) {
  const showToast = useToast();
  const { profile } = useProfile();
  const form = useProfileForm(profile, handleSaved);
  const guard = useDiscardGuard(form.isDirty && !form.isPending);

  function handleSaved() {
    showToast('Profile saved');
    guard.disableGuard();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      header={<NavigationBar onBack={navigation.goBack} />}
      footer={<FormFooter label="Save" form={form} />}
    >
      <ScreenTitle title="Edit Profile" subtitle="A new name shows on all your teams." />
      <ProfileFields
        control={form.control}
        onSubmitName={form.focusEmail}
        onSubmitEmail={form.submit}
      />
      {guard.dialogProps && (
        <DiscardChangesDialog
          message="The changes to your profile haven't been saved."
          {...guard.dialogProps}
        />
      )}
    </Screen>
  );
}
