import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { PressableScale } from '../../components/common/PressableScale';
import { BottomSheet } from '../../components/overlay/BottomSheet';
import { COLORS, RADII, SIZES } from '../../constants/theme';
import { addDays, DAYS_PER_WEEK, getLocalDate, getWeekStartDate } from '../../utils/dates';

const GRID_WEEK_COUNT = 6;

function listGridDates(month) {
  const firstDate = getWeekStartDate(getLocalDate(month.valueOf()));
  return Array.from({ length: GRID_WEEK_COUNT * DAYS_PER_WEEK }, (_, index) =>
    addDays(firstDate, index),
  );
}

function DayButton({ date, isSelected, isDisabled, onPress }) {
  const unselectedColor = isDisabled ? COLORS.outline : COLORS.text;
  return (
    <PressableScale
      aria-label={dayjs(date).format('MMMM D, YYYY')}
      aria-pressed={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <AppText variant="bodyStrong" color={isSelected ? COLORS.textOnAccent : unselectedColor}>
        {dayjs(date).date()}
      </AppText>
    </PressableScale>
  );
}

/** Stands in for the native date picker, which renders nothing in a browser. */
export function DatePicker({ value, minimumDate, onConfirm, onDismiss }) {
  const [selectedDate, setSelectedDate] = useState(value);
  const [month, setMonth] = useState(() => dayjs(value).startOf('month'));
  const dates = listGridDates(month);

  return (
    <BottomSheet
      title="Pick a date"
      footer={<Button label="Done" onPress={() => onConfirm(selectedDate)} />}
      onDismiss={onDismiss}
    >
      <View style={styles.monthRow}>
        <IconButton
          icon="chevron-left"
          accessibilityLabel="Previous month"
          isDisabled={month.isSame(minimumDate, 'month')}
          onPress={() => setMonth(month.subtract(1, 'month'))}
        />
        <AppText variant="bodyStrong">{month.format('MMMM YYYY')}</AppText>
        <IconButton
          icon="chevron-right"
          accessibilityLabel="Next month"
          onPress={() => setMonth(month.add(1, 'month'))}
        />
      </View>
      <View style={styles.grid}>
        {dates.slice(0, DAYS_PER_WEEK).map((date) => (
          <View key={`weekday-${date}`} style={styles.cell}>
            <AppText variant="overline" color={COLORS.textSecondary}>
              {dayjs(date).format('ddd')}
            </AppText>
          </View>
        ))}
        {dates.map((date) => (
          <View key={date} style={styles.cell}>
            {month.isSame(date, 'month') && (
              <DayButton
                date={date}
                isSelected={date === selectedDate}
                isDisabled={date < minimumDate}
                onPress={() => setSelectedDate(date)}
              />
            )}
          </View>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  monthRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: `${100 / DAYS_PER_WEEK}%`,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  selectedDay: { backgroundColor: COLORS.primary },
});
