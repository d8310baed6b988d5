import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, getTintColor, RADII, SPACING } from '../../constants/theme';
import { addDays, DAYS_PER_WEEK, formatDate } from '../../utils/dates';
import { toggleItem } from '../../utils/workoutBuilder/lists';
import { AppText } from '../common/AppText';
import { Figure } from '../common/Figure';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';

const DAY_COUNT = 2 * DAYS_PER_WEEK;

function getDayColors({ isAssigned, isSelected }) {
  if (isAssigned) return { background: getTintColor(COLORS.success), text: COLORS.success };
  if (isSelected) return { background: COLORS.primary, text: COLORS.textOnAccent };
  return { background: COLORS.card, text: COLORS.text };
}

function DayCheckbox({ date, today, isSelected, isAssigned, onPress }) {
  const colors = getDayColors({ isAssigned, isSelected });
  const label = formatDate(date, today);
  return (
    <PressableScale
      role="checkbox"
      aria-label={isAssigned ? `${label}, already assigned` : label}
      aria-checked={isSelected}
      disabled={isAssigned}
      onPress={onPress}
      style={[styles.day, { backgroundColor: colors.background }]}
    >
      <AppText variant="microStrong" color={colors.text} numberOfLines={1}>
        {date === today ? 'Today' : dayjs(date).format('ddd')}
      </AppText>
      {isAssigned ? (
        <Icon name="check-bold" color={colors.text} />
      ) : (
        <Figure value={dayjs(date).date()} size="sm" color={colors.text} />
      )}
    </PressableScale>
  );
}

/** The grid starts today, unless that would leave out the due date that the coach had already picked. */
function listGridDates(today, pickedDate = today) {
  const isInRange = pickedDate >= today && pickedDate < addDays(today, DAY_COUNT);
  const firstDate = isInRange ? today : pickedDate;
  return Array.from({ length: DAY_COUNT }, (_, index) => addDays(firstDate, index));
}

/** Picks any of 14 consecutive days. assignedDates cannot be changed. onChange receives sorted dates. */
export function DayGrid({ selectedDates, assignedDates, today, onChange }) {
  const [dates] = useState(() => listGridDates(today, selectedDates[0]));
  const rows = [dates.slice(0, DAYS_PER_WEEK), dates.slice(DAYS_PER_WEEK)];

  return (
    <View style={styles.grid}>
      {rows.map((rowDates) => (
        <View key={rowDates[0]} style={styles.row}>
          {rowDates.map((date) => (
            <DayCheckbox
              key={date}
              date={date}
              today={today}
              isSelected={selectedDates.includes(date)}
              isAssigned={assignedDates.includes(date)}
              onPress={() => onChange(toggleItem(selectedDates, date).sort())}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // A wider gap would make a day narrower than 44 pt on a 360 pt phone.
  grid: { gap: 3 },
  row: { flexDirection: 'row', gap: 3 },
  day: { flex: 1, alignItems: 'center', paddingVertical: SPACING.sm, borderRadius: RADII.control },
});
