import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import {
  createDrillFormValues,
  drillFormSchema,
  suggestDrillName,
} from '../../utils/workoutBuilder/drillForm';
import { formatZoneNames } from '../../utils/workouts/workoutText';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { DiscardChangesDialog } from '../form/DiscardChangesDialog';
import { FieldError } from '../form/FieldError';
import { TextField } from '../form/TextField';
import { BottomSheet } from '../overlay/BottomSheet';
import { ZonePicker } from './ZonePicker';

const MAX_NAMED_ZONES = 3;

// With returnKeyType, iOS adds a Done button above its number pad.
const COUNT_INPUT_PROPS = { inputMode: 'numeric', returnKeyType: 'done', selectTextOnFocus: true };

function describeZones(zoneIds) {
  if (zoneIds.length === 0) return 'Tap the zones to shoot from';
  return formatZoneNames(zoneIds, MAX_NAMED_ZONES);
}

/** Edits a copy of drill. The text fields come before the court, so that the keyboard never covers them. */
export function DrillEditorSheet({ title, drill, onSave, onDismiss }) {
  const { control, formState, getValues, handleSubmit, setValue, trigger } = useForm({
    defaultValues: createDrillFormValues(drill),
    resolver: standardSchemaResolver(drillFormSchema),
    // Focus would open the keyboard over the court, where picking a zone also fills in the name.
    shouldFocusError: false,
  });
  const { isDirty, isSubmitted } = formState;
  const zones = useController({ control, name: 'zoneIds' });
  const zoneIds = zones.field.value;
  const repTarget = useWatch({ control, name: 'repTarget' });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  // The form revalidates only the changed field, but makeTarget's error depends on repTarget.
  useEffect(() => {
    if (isSubmitted) trigger('makeTarget');
  }, [isSubmitted, repTarget, trigger]);

  function changeZones(nextZoneIds) {
    Keyboard.dismiss();
    const hasCustomName = !['', suggestDrillName(zoneIds)].includes(getValues('name').trim());
    if (!hasCustomName) {
      setValue('name', suggestDrillName(nextZoneIds), { shouldValidate: isSubmitted });
    }
    zones.field.onChange(nextZoneIds);
  }

  function requestDismiss() {
    Keyboard.dismiss();
    if (isDirty) setIsConfirmingDiscard(true);
    else onDismiss();
  }

  return (
    <>
      <BottomSheet
        title={title}
        footer={<Button label="Save drill" onPress={handleSubmit(onSave)} />}
        onDismiss={requestDismiss}
      >
        <TextField control={control} name="name" label="Drill name" returnKeyType="done" />
        <View style={styles.targets}>
          <TextField
            control={control}
            name="repTarget"
            label="Shots"
            style={styles.repTarget}
            {...COUNT_INPUT_PROPS}
          />
          <TextField
            control={control}
            name="makeTarget"
            label="Makes (optional)"
            style={styles.makeTarget}
            {...COUNT_INPUT_PROPS}
          />
        </View>
        <View style={styles.zones}>
          {zones.fieldState.error ? (
            <FieldError message={zones.fieldState.error.message} />
          ) : (
            <AppText
              variant="captionStrong"
              color={zoneIds.length > 0 ? COLORS.text : COLORS.primary}
              numberOfLines={1}
            >
              {describeZones(zoneIds)}
            </AppText>
          )}
          <ZonePicker zoneIds={zoneIds} onChange={changeZones} />
        </View>
      </BottomSheet>
      {isConfirmingDiscard && (
        <DiscardChangesDialog
          message="What you entered for this drill will be lost."
          onConfirm={onDismiss}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  targets: { flexDirection: 'row', gap: SPACING.md },
  repTarget: { flex: 2 },
  makeTarget: { flex: 3 },
  zones: { gap: SPACING.sm },
});
