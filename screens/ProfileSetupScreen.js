import { ProfileFields } from '../components/account/ProfileFields';
import { FactList } from '../components/common/FactList';
import { CourtBackdrop } from '../components/court/CourtBackdrop';
import { FormFooter } from '../components/form/FormFooter';
import { NavigationBar } from '../components/layout/NavigationBar';
import { Screen } from '../components/layout/Screen';
import { ScreenTitle } from '../components/layout/ScreenTitle';
import { SectionLabel } from '../components/layout/SectionHeader';
import { COLORS } from '../constants/theme';
import { useAuth } from '../contexts/AuthContext';
import { useProfileForm } from '../hooks/account/useProfileForm';
import { useSignOut } from '../hooks/account/useSignOut';

const NEXT_STEPS = [
  {
    icon: 'basketball',
    color: COLORS.primary,
    title: 'Log your shots',
    description: 'Tap a zone, then Make or Miss',
  },
  {
    icon: 'chart-box-outline',
    color: COLORS.assigned,
    title: 'Find your spots',
    description: 'Your heat map fills in as you shoot',
  },
];

export function ProfileSetupScreen() {
  const { user, suggestedName } = useAuth();
  const { signOut } = useSignOut();
  const form = useProfileForm({ displayName: suggestedName, email: user.email });

  return (
    <Screen
      hasGradient
      backdrop={<CourtBackdrop />}
      header={<NavigationBar onBack={signOut} />}
      footer={<FormFooter label="Continue" form={form} />}
    >
      <ScreenTitle title="Who's shooting?" subtitle="Set up your profile, then hit the court." />
      <ProfileFields
        control={form.control}
        onSubmitName={form.focusEmail}
        onSubmitEmail={form.submit}
      />
      <SectionLabel title="What's next" />
      <FactList facts={NEXT_STEPS} />
    </Screen>
  );
}
