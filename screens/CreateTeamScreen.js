import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { FactList } from '../components/common/FactList';
import { DiscardChangesDialog } from '../components/form/DiscardChangesDialog';
import { FormFooter } from '../components/form/FormFooter';
import { NamePreview } from '../components/form/NamePreview';
import { TextField } from '../components/form/TextField';
import { NavigationBar } from '../components/layout/NavigationBar';
import { Screen } from '../components/layout/Screen';
import { ScreenTitle } from '../components/layout/ScreenTitle';
import { SectionLabel } from '../components/layout/SectionHeader';
import { EarlierNameResult } from '../components/teams/EarlierNameResult';
import { COLORS, SPACING } from '../constants/theme';
import { useToast } from '../contexts/ToastContext';
import {
  MAX_TEAM_NAME_LENGTH,
  MAX_TEAM_PLAYERS,
  MIN_TEAM_NAME_LENGTH,
} from '../functions/domain/limits.js';
import { useCreateTeamForm } from '../hooks/teams/useCreateTeamForm';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { ROUTES } from '../navigation/routes';
import { openInTeamsTab } from '../navigation/tabActions';

const NEXT_STEPS = [
  {
    icon: 'share-variant-outline',
    color: COLORS.primary,
    title: 'Share your join code',
    description: `Up to ${MAX_TEAM_PLAYERS} players can join`,
  },
  {
    icon: 'bullseye',
    color: COLORS.assigned,
    title: 'Assign workouts',
    description: 'Pick the drills, zones and reps',
  },
  {
    icon: 'pulse',
    color: COLORS.success,
    title: 'Follow along live',
    description: 'See who finished and how they shot',
  },
];

function getDiscardMessage({ isOutcomeUnknown }) {
  return isOutcomeUnknown
    ? 'The team may already have been created. Check Teams before you create it again.'
    : "The team hasn't been created yet, so its name won't be kept.";
}

export function CreateTeamScreen({ navigation }) {
  const showToast = useToast();
  const [earlierNameResult, setEarlierNameResult] = useState(null);
  const form = useCreateTeamForm(handleCreated);
  const guard = useDiscardGuard(form.isDirty && !form.isPending && !earlierNameResult);

  function openTeam(teamId) {
    guard.disableGuard();
    openInTeamsTab(navigation, ROUTES.teamDashboard, { teamId });
  }

  // The coach can close the form while a slow request is pending.
  function handleCreated(result) {
    const isOpen = navigation.isFocused();
    if (result.storedName === result.submittedName) {
      if (isOpen) openTeam(result.teamId);
    } else if (isOpen) {
      setEarlierNameResult(result);
    } else {
      showToast(`Your team was already created as “${result.storedName}”`, 'error');
    }
  }

  const header = <NavigationBar onClose={navigation.goBack} />;
  if (earlierNameResult) {
    const { teamId, ...names } = earlierNameResult;
    return <EarlierNameResult header={header} {...names} onOpen={() => openTeam(teamId)} />;
  }

  return (
    <Screen header={header} footer={<FormFooter label="Create team" form={form} />}>
      <ScreenTitle title="Create Team" subtitle="You'll be its coach." />
      <TextField
        control={form.control}
        name="name"
        label="Team name"
        hint={`${MIN_TEAM_NAME_LENGTH}–${MAX_TEAM_NAME_LENGTH} characters. It can't be changed later.`}
        editable={!form.isPending}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={form.submit}
        style={styles.field}
      />
      <NamePreview
        name={form.validName}
        icon="account-group-outline"
        placeholder="Your team"
        caption="What players see when they join"
      />
      <SectionLabel title="What's next" />
      <FactList facts={NEXT_STEPS} />
      {guard.dialogProps && (
        <DiscardChangesDialog
          title="Discard team?"
          message={getDiscardMessage(form)}
          {...guard.dialogProps}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: SPACING.sm, marginBottom: SPACING.xs },
});
