import { useWatch } from 'react-hook-form';

import { COLORS } from '../../constants/theme';
import { formatQuantity } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { RequestErrorBanner } from '../feedback/RequestErrorBanner';

/** saveAction is the result of useAssignWorkout. */
export function SaveFooter({ control, saveAction, onSave }) {
  const { dueDates } = useWatch({ control, name: 'schedule' });
  const remainingCount = dueDates.filter((date) => !saveAction.assignedDates.includes(date)).length;
  const assignedCount = saveAction.assignedDates.length;
  const partialResult =
    assignedCount > 0
      ? `Only ${assignedCount} of ${formatQuantity(dueDates.length, 'day')} assigned. `
      : '';

  return (
    <>
      {saveAction.errorMessage ? (
        <RequestErrorBanner message={partialResult + saveAction.errorMessage} />
      ) : (
        <AppText variant="caption" color={COLORS.textSecondary} align="center">
          Assigned workouts can be duplicated, not edited.
        </AppText>
      )}
      <Button
        label={remainingCount > 1 ? `Save and assign ${remainingCount} days` : 'Save and assign'}
        isLoading={saveAction.isPending}
        onPress={onSave}
      />
    </>
  );
}
