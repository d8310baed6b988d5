import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS } from '../../constants/theme';
import { getDayStartTime, getLocalDate } from '../../utils/dates';
import { Button } from '../common/Button';
import { BottomSheet } from '../overlay/BottomSheet';

/** The iOS calendar in a sheet that is open while mounted. Dates are YYYY-MM-DD. */
export function NativeDatePicker({ value, minimumDate, onConfirm, onDismiss }) {
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <BottomSheet
      title="Pick a date"
      footer={<Button label="Done" onPress={() => onConfirm(selectedDate)} />}
      onDismiss={onDismiss}
    >
      <DateTimePicker
        testID="calendar"
        mode="date"
        display="inline"
        themeVariant="dark"
        accentColor={COLORS.primary}
        value={new Date(getDayStartTime(selectedDate))}
        minimumDate={new Date(getDayStartTime(minimumDate))}
        onValueChange={(event, date) => setSelectedDate(getLocalDate(date))}
        style={styles.calendar}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
