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
import { COLORS, SPACING } from '../constants/theme';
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

export function CreateTeamScreen({ navigation }) {
  const form = useCreateTeamForm(handleCreated);
  const guard = useDiscardGuard(form.isDirty && !form.isPending);

  function handleCreated(teamId) {
    guard.disableGuard();
    if (navigation.isFocused()) openInTeamsTab(navigation, ROUTES.teamDashboard, { teamId });
  }

  return (
    <Screen
      header={<NavigationBar onClose={navigation.goBack} />}
      footer={<FormFooter label="Create team" form={form} />}
    >
      <ScreenTitle title="Create Team" subtitle="You'll be its coach." />
      <TextField
        control={form.control}
        name="name"
        label="Team name"
        hint={`${MIN_TEAM_NAME_LENGTH}–${MAX_TEAM_NAME_LENGTH} characters. It can't be changed later.`}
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
          message="The team hasn't been created yet, so its name won't be kept."
          {...guard.dialogProps}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: SPACING.sm, marginBottom: SPACING.xs },
});
