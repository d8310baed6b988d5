import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { COLORS, MAX_FONT_SCALE, RADII, SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { FieldError } from './FieldError';

/** A labeled text input for the field `name` of a react-hook-form control, with its error beneath. */
export function TextField({ control, name, label, hint, style, ...inputProps }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, style]}>
      <View style={[styles.frame, isFocused && styles.focused, error && styles.invalid]}>
        <TextInput
          ref={ref}
          label={label}
          aria-label={label}
          value={value}
          error={Boolean(error)}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          underlineStyle={styles.underline}
          style={styles.input}
          {...inputProps}
        />
      </View>
      <FieldError message={error?.message} />
      {hint && !error && (
        <AppText variant="caption" color={COLORS.textSecondary}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: COLORS.outline,
    borderRadius: RADII.control,
  },
  focused: { borderColor: COLORS.primary },
  invalid: { borderColor: COLORS.danger },
  input: { backgroundColor: COLORS.card },
  underline: { display: 'none' },
});
