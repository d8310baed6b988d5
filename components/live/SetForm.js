import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { getZone } from '../../functions/domain/zones.js';
import { formatQuantity, formatTotals } from '../../utils/format';
import { ROW_GAP } from '../../utils/live/liveLayout';
import { listPickerOptions, parseCount } from '../../utils/live/setInput';
import { Button } from '../common/Button';
import { TextButton } from '../common/TextButton';
import { FieldError } from '../form/FieldError';
import { CountField } from './CountField';
import { NumberPicker } from './NumberPicker';

const FIELDS = {
  makes: { label: 'Makes', noun: 'make' },
  attempts: { label: 'Attempts', noun: 'attempt' },
};

function getSaveLabel({ counts, error }, zoneId, isSmall) {
  if (zoneId === null) return 'Tap a zone first';
  if (!counts) return error ? 'Save' : 'Pick your makes';
  const label = `Save ${formatTotals(counts)}`;
  return isSmall ? label : `${label} · ${getZone(zoneId).name}`;
}

/** The active field's options, or the error in their place. */
function PickerRow({ form, leadingInset }) {
  const { input, activeField, error, isTyping } = form;
  const options = listPickerOptions(input, activeField);
  // The picker scrolls out to the screen's edges.
  const pickerMargins = { marginLeft: -leadingInset, marginRight: isTyping ? 0 : -SPACING.lg };

  return (
    <>
      {error ? (
        <View style={styles.error}>
          <FieldError message={error.message} />
        </View>
      ) : (
        <View style={[styles.fill, pickerMargins]}>
          <NumberPicker
            key={`${activeField}-${options.length}`}
            options={options}
            value={parseCount(input[activeField])}
            getOptionLabel={(count) => formatQuantity(count, FIELDS[activeField].noun)}
            leadingInset={leadingInset}
            onPick={form.pickCount}
          />
        </View>
      )}
      {/* The iOS number pad has no key that closes it. */}
      {isTyping && (
        <TextButton label="Done" accessibilityLabel="Done typing" onPress={form.stopTyping} />
      )}
    </>
  );
}

/** Set mode's controls. form is from useSetForm, and size is 'large', 'medium' or 'small'. */
export function SetForm({ form, zoneId, size }) {
  const isSmall = size === 'small';

  function renderField(field, { hasSteps = true, style = styles.fill } = {}) {
    return (
      <CountField
        label={FIELDS[field].label}
        value={form.input[field]}
        isLarge={size === 'large'}
        isActive={form.activeField === field}
        isInvalid={form.error?.field === field}
        onChange={(text) => form.changeText(field, text)}
        onFocus={() => form.startTyping(field)}
        onStep={hasSteps ? (delta) => form.stepCount(field, delta) : undefined}
        style={style}
      />
    );
  }

  const saveButton = (
    <Button
      label={getSaveLabel(form, zoneId, isSmall)}
      accessibilityLabel="Save set"
      size={isSmall ? 'medium' : 'large'}
      isDisabled={!form.counts || zoneId === null}
      onPress={form.saveSet}
      style={styles.saveButton}
    />
  );

  if (isSmall) {
    return (
      <View style={styles.form}>
        <View style={[styles.row, styles.pickerRow]}>
          {renderField('makes', { hasSteps: false, style: styles.narrowField })}
          <PickerRow form={form} leadingInset={0} />
        </View>
        <View style={[styles.row, styles.stepperRow]}>
          {renderField('attempts')}
          <View style={styles.fill}>{saveButton}</View>
        </View>
      </View>
    );
  }

  return (
    <View style={styles.form}>
      <View style={[styles.row, styles.stepperRow]}>
        {renderField('makes')}
        {renderField('attempts')}
      </View>
      <View style={[styles.row, styles.pickerRow]}>
        <PickerRow form={form} leadingInset={SPACING.lg} />
      </View>
      {saveButton}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1, gap: ROW_GAP },
  row: { flexDirection: 'row', gap: SPACING.sm },
  stepperRow: { flexGrow: 2, flexBasis: 52, maxHeight: 88 },
  pickerRow: { flexGrow: 1, flexBasis: SIZES.touchTarget, maxHeight: 64 },
  fill: { flex: 1 },
  narrowField: { width: 64 },
  error: { flex: 1, justifyContent: 'center' },
  saveButton: { flexGrow: 1 },
});
