import { StyleSheet, View } from 'react-native';

import { Button } from '../components/common/Button';
import { RequestErrorBanner } from '../components/feedback/RequestErrorBanner';
import { Skeleton } from '../components/feedback/Skeleton';
import { FieldError } from '../components/form/FieldError';
import { NavigationBar } from '../components/layout/NavigationBar';
import { Screen } from '../components/layout/Screen';
import { ScreenTitle } from '../components/layout/ScreenTitle';
import { Footnote } from '../components/teams/Footnote';
import { FoundTeamCard } from '../components/teams/FoundTeamCard';
import { JoinCodeInput } from '../components/teams/JoinCodeInput';
import { SPACING } from '../constants/theme';
import { useToast } from '../contexts/ToastContext';
import { JOIN_CODE_LENGTH } from '../functions/domain/joinCode.js';
import { useProfile } from '../hooks/account/useProfile';
import { useJoinTeam } from '../hooks/teams/useJoinTeam';
import { ROUTES } from '../navigation/routes';
import { openInTeamsTab } from '../navigation/tabActions';

const PRIVATE_FOOTNOTE = {
  icon: 'lock-outline',
  text: 'Your coach sees the workouts they assign. Free sessions stay private unless you share them in Settings.',
};
const SHARED_FOOTNOTE = {
  icon: 'eye-outline',
  text: 'Sharing is on, so this coach will see all your free sessions, past ones too. You can turn it off in Settings.',
};

const MAX_BUTTON_NAME_LENGTH = 28;

function getJoinLabel(teamName) {
  if (!teamName) return 'Join';
  return teamName.length > MAX_BUTTON_NAME_LENGTH ? 'Join this team' : `Join ${teamName}`;
}

function LookupResult({ form }) {
  if (form.isLookingUp) return <Skeleton rowCount={1} />;
  if (form.teamName) {
    return <FoundTeamCard teamName={form.teamName} isRefused={Boolean(form.errorMessage)} />;
  }

  const action = form.canRetryLookup
    ? { label: 'Retry', icon: 'refresh', onPress: form.retryLookup }
    : { label: 'Paste code', icon: 'content-paste', onPress: form.pasteClipboard };
  return <Button variant="secondary" size="medium" {...action} />;
}

export function JoinTeamScreen({ navigation }) {
  const showToast = useToast();
  const { profile } = useProfile();
  const form = useJoinTeam((teamName) => {
    showToast(`You joined ${teamName}`);
    if (navigation.isFocused()) openInTeamsTab(navigation, ROUTES.teams);
  });

  return (
    <Screen
      header={<NavigationBar onClose={navigation.goBack} />}
      footer={
        <Button
          label={getJoinLabel(form.teamName)}
          isDisabled={!form.canJoin}
          isLoading={form.isJoining}
          onPress={form.joinTeam}
        />
      }
    >
      <ScreenTitle
        title="Join Team"
        subtitle={`Enter your coach's ${JOIN_CODE_LENGTH}-character code.`}
      />
      <View style={styles.field}>
        <JoinCodeInput
          value={form.text}
          isInvalid={Boolean(form.errorMessage)}
          isEditable={!form.isJoining}
          onChange={form.changeText}
          onPaste={form.pasteText}
        />
        <FieldError message={form.errorMessage} />
        {form.hasExcludedCharacter && (
          <Footnote icon="information-outline" text="Codes never contain O, 0, I or 1." />
        )}
      </View>
      <RequestErrorBanner message={form.offlineMessage} />
      <LookupResult form={form} />
      <Footnote {...(profile.shareFreeSessions ? SHARED_FOOTNOTE : PRIVATE_FOOTNOTE)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, marginVertical: SPACING.sm },
});
