import { useState } from 'react';
import { useController } from 'react-hook-form';

import { COLORS } from '../../constants/theme';
import { formatDate } from '../../utils/dates';
import { CardList } from '../common/CardList';
import { IconSquare } from '../common/IconSquare';
import { ListRow } from '../common/ListRow';
import { FieldError } from '../form/FieldError';
import { Toggle } from '../form/Toggle';
import { DayGrid } from './DayGrid';
import { PickerField } from './PickerField';

/**
 * The `schedule` field of the workout form: an optional due date, or several with Repeat.
 * assignedDates are the days that a partly failed save has already assigned.
 */
export function ScheduleField({ control, DatePicker, today, assignedDates, onExpand }) {
  const { field, fieldState } = useController({ control, name: 'schedule' });
  const { isRepeating, dueDates } = field.value;
  const [dueDate] = dueDates;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function setDueDates(nextDueDates) {
    field.onChange({ isRepeating, dueDates: nextDueDates });
  }

  function setRepeating(isOn) {
    field.onChange({ isRepeating: isOn, dueDates: dueDates.slice(0, 1) });
    if (isOn) onExpand();
  }

  function confirmDate(date) {
    setDueDates([date]);
    setIsPickerOpen(false);
  }

  return (
    <>
      {!isRepeating && (
        <>
          <PickerField
            label="Due date (optional)"
            value={dueDate ? formatDate(dueDate, today) : 'No due date'}
            icon="calendar"
            isInvalid={fieldState.invalid}
            clearLabel="Clear due date"
            onPress={() => setIsPickerOpen(true)}
            onClear={dueDate ? () => setDueDates([]) : undefined}
          />
          <FieldError message={fieldState.error?.message} />
        </>
      )}
      <CardList>
        <ListRow
          leading={<IconSquare icon="repeat" color={COLORS.assigned} />}
          title="Repeat"
          subtitle="One assignment per day"
          trailing={
            <Toggle
              accessibilityLabel="Repeat"
              value={isRepeating}
              isDisabled={assignedDates.length > 0}
              onChange={setRepeating}
            />
          }
        />
      </CardList>
      {isRepeating && (
        <>
          <DayGrid
            selectedDates={dueDates}
            assignedDates={assignedDates}
            today={today}
            onChange={setDueDates}
          />
          <FieldError message={fieldState.error?.message} />
        </>
      )}
      {isPickerOpen && (
        <DatePicker
          value={dueDate > today ? dueDate : today}
          minimumDate={today}
          onConfirm={confirmDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
