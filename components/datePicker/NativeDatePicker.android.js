import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { getDayStartTime, getLocalDate } from '../../utils/dates';

/** The system date dialog, open while mounted. Dates are YYYY-MM-DD. */
export function NativeDatePicker({ value, minimumDate, onConfirm, onDismiss }) {
  // Opening the dialog again resets the user's selection, so new callbacks must not rerun the effect.
  const confirmDate = useEffectEvent((date) => onConfirm(getLocalDate(date)));
  const dismissPicker = useEffectEvent(() => onDismiss());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: new Date(getDayStartTime(value)),
      minimumDate: new Date(getDayStartTime(minimumDate)),
      onValueChange: (event, date) => confirmDate(date),
      onDismiss: () => dismissPicker(),
      onError: () => dismissPicker(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [minimumDate, value]);

  return null;
}
