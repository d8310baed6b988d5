import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH } from '../../functions/domain/limits.js';
import { displayNameSchema } from '../../functions/domain/schemas.js';
import { NamePreview } from '../form/NamePreview';
import { TextField } from '../form/TextField';

export function ProfileFields({ control, onSubmitName, onSubmitEmail }) {
  const displayName = useWatch({ control, name: 'displayName' });
  return (
    <View style={styles.fields}>
      <TextField
        control={control}
        name="displayName"
        label="Display name"
        hint={`${MIN_DISPLAY_NAME_LENGTH}–${MAX_DISPLAY_NAME_LENGTH} characters. A first name and initial is enough.`}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={onSubmitName}
      />
      <TextField
        control={control}
        name="email"
        label="Contact e-mail (optional)"
        hint="Never shown to coaches or teammates."
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={onSubmitEmail}
      />
      <NamePreview
        name={displayNameSchema.safeParse(displayName).data}
        icon="account-outline"
        placeholder="Your name"
        caption="How a coach sees you on the roster"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg, marginTop: SPACING.sm },
});
