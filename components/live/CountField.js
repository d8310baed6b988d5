import { StyleSheet, TextInput, View } from 'react-native';

import { COLORS, FIGURE_SIZES, FONTS, RADII, SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

// One digit more than the largest count, so that "1000" is refused rather than cut to "100".
const MAX_TEXT_LENGTH = 4;

/** A count that is typed, and with onStep also stepped. The input covers its label, as one target. */
export function CountField({
  label,
  value,
  isLarge,
  isActive,
  isInvalid,
  onChange,
  onFocus,
  onStep,
  style,
}) {
  function renderStepButton(icon, accessibilityLabel, delta) {
    return (
      <IconButton
        icon={icon}
        isFilled
        accessibilityLabel={`${accessibilityLabel} ${label.toLowerCase()}`}
        onPress={() => onStep(delta)}
        style={styles.stepButton}
      />
    );
  }

  return (
    <View style={[styles.field, isActive && styles.active, isInvalid && styles.invalid, style]}>
      {onStep && renderStepButton('minus', 'Fewer', -1)}
      <View style={styles.body}>
        <AppText
          aria-hidden
          variant={isLarge ? 'microStrong' : 'micro'}
          color={COLORS.textSecondary}
          align="center"
          allowFontScaling={false}
          style={[styles.label, isLarge && styles.largeLabel]}
        >
          {label.toLowerCase()}
        </AppText>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={onFocus}
          placeholder="–"
          placeholderTextColor={COLORS.textSecondary}
          keyboardType="number-pad"
          keyboardAppearance="dark"
          maxLength={MAX_TEXT_LENGTH}
          selectTextOnFocus
          selectionColor={COLORS.primary}
          allowFontScaling={false}
          style={[styles.input, isLarge && styles.largeInput, isInvalid && styles.invalidInput]}
        />
      </View>
      {onStep && renderStepButton('plus', 'More', 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    padding: 3,
    borderWidth: 1,
    borderColor: COLORS.card,
    borderRadius: RADII.card,
    backgroundColor: COLORS.card,
  },
  active: { borderColor: COLORS.outline },
  invalid: { borderColor: COLORS.danger },
  stepButton: { height: 'auto' },
  body: { flex: 1, marginVertical: -SPACING.xs },
  label: { position: 'absolute', top: '50%', left: 0, right: 0, marginTop: 6 },
  largeLabel: { marginTop: SPACING.md },
  input: {
    flex: 1,
    width: '100%',
    paddingTop: 0,
    paddingHorizontal: 0,
    paddingBottom: 14,
    color: COLORS.text,
    fontFamily: FONTS.figure,
    fontSize: FIGURE_SIZES.md,
    textAlign: 'center',
    includeFontPadding: false,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  largeInput: { paddingBottom: 18, fontSize: FIGURE_SIZES.lg },
  invalidInput: { color: COLORS.danger },
});
