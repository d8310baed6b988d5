import { useWatch } from 'react-hook-form';

import { COLORS } from '../../constants/theme';
import { formatQuantity } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Banner } from '../feedback/Banner';
import { RequestErrorBanner } from '../feedback/RequestErrorBanner';

function Hint({ text }) {
  return (
    <AppText variant="caption" color={COLORS.textSecondary} align="center">
      {text}
    </AppText>
  );
}

function getSaveLabel(assignedCount, remainingCount) {
  if (assignedCount > 0 && remainingCount === 0) return 'Done';
  return remainingCount > 1 ? `Save and assign ${remainingCount} days` : 'Save and assign';
}

/** saveAction is the result of useAssignWorkout. */
export function SaveFooter({ control, saveAction, onSave }) {
  const { assignedDates, errorMessage, isOutcomeUnknown, isPending } = saveAction;
  const { dueDates } = useWatch({ control, name: 'schedule' });
  const assignedCount = dueDates.filter((date) => assignedDates.includes(date)).length;
  const remainingCount = dueDates.length - assignedCount;

  function renderStatus() {
    if (assignedCount === 0 || isPending) {
      if (errorMessage) return <RequestErrorBanner message={errorMessage} />;
      return <Hint text="Assigned workouts can be duplicated, not edited." />;
    }
    // Only another request would reveal the failed one's outcome, and none remains to be sent.
    if (remainingCount === 0 && isOutcomeUnknown) {
      return (
        <Banner
          variant="warning"
          message="A day you removed may already be assigned. Check your team's assignments."
        />
      );
    }
    const progress = `Only ${assignedCount} of ${formatQuantity(dueDates.length, 'day')} assigned.`;
    return (
      <>
        {errorMessage && remainingCount > 0 && (
          <RequestErrorBanner message={`${progress} ${errorMessage}`} />
        )}
        <Hint text="Edits won't change the days already assigned." />
      </>
    );
  }

  return (
    <>
      {renderStatus()}
      <Button
        label={getSaveLabel(assignedCount, remainingCount)}
        isLoading={isPending}
        onPress={onSave}
      />
    </>
  );
}
