import { COLORS } from '../../constants/theme';
import { sumTotals } from '../../functions/domain/totals.js';
import { formatRelativeDate, getLocalDate } from '../../utils/dates';
import { describeTotals, formatTotals } from '../../utils/format';
import { PercentageFigure } from '../common/Figure';
import { IconSquare } from '../common/IconSquare';
import { ListRow } from '../common/ListRow';

/** Pressing it passes the latest linked session's id to onOpenSession, once the device has that session. */
export function CompletedAssignmentRow({ assignment, today, showsTeamName, onOpenSession }) {
  const { workout, teamName, completedAt, drillTotals, latestSessionId } = assignment;
  const totals = sumTotals(Object.values(drillTotals));
  const date = formatRelativeDate(getLocalDate(completedAt), today);
  const subtitle = `${date} · ${showsTeamName ? teamName : formatTotals(totals)}`;

  return (
    <ListRow
      accessible
      aria-label={`${workout.name}, completed, ${subtitle}, ${describeTotals(totals)}`}
      leading={<IconSquare icon="check-bold" color={COLORS.success} />}
      title={workout.name}
      subtitle={subtitle}
      trailing={<PercentageFigure totals={totals} />}
      onPress={latestSessionId ? () => onOpenSession(latestSessionId) : undefined}
    />
  );
}
