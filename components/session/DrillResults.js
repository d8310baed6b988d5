import { COLORS } from '../../constants/theme';
import { getDrillTotals, isDrillComplete } from '../../functions/domain/progress.js';
import { subtractTotals, sumDrillTotals, sumTotals } from '../../functions/domain/totals.js';
import { formatPercentage, formatQuantity, formatTotals } from '../../utils/format';
import { formatDrillMakes, formatDrillReps } from '../../utils/workouts/workoutText';
import { CardList } from '../common/CardList';
import { PercentageFigure } from '../common/Figure';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';

const COMPLETE_ICON = { name: 'check-circle', color: COLORS.success };
const INCOMPLETE_ICON = { name: 'circle-half-full', color: COLORS.warning };
const NOT_STARTED_ICON = { name: 'circle-outline', color: COLORS.outline };
const OTHER_SHOTS_ICON = { name: 'basketball', color: COLORS.textSecondary };

function ResultRow({ icon, title, status, lines, totals }) {
  return (
    <ListRow
      accessible
      aria-label={[title, status, ...lines, formatPercentage(totals)].filter(Boolean).join(', ')}
      leading={<Icon {...icon} />}
      title={title}
      subtitle={lines.join('\n')}
      trailing={<PercentageFigure totals={totals} />}
    />
  );
}

/** The result of each drill of session's workout against its targets, then the shots outside the drills. */
export function DrillResults({ session, earlierSessions }) {
  const { drills } = session.workout;
  const drillTotals = sumDrillTotals([...earlierSessions, session]);
  const otherTotals = subtractTotals(
    session,
    sumTotals(drills.map((drill) => getDrillTotals(drill, session.drillTotals))),
  );

  function renderDrill(drill) {
    const totals = getDrillTotals(drill, drillTotals);
    const sessionTotals = getDrillTotals(drill, session.drillTotals);
    const isComplete = isDrillComplete(drill, drillTotals);
    const incompleteIcon = totals.attempts > 0 ? INCOMPLETE_ICON : NOT_STARTED_ICON;
    const lines = [`${formatDrillReps(drill, totals)} · ${formatDrillMakes(drill, totals)}`];
    if (earlierSessions.length > 0 && sessionTotals.attempts > 0) {
      lines.push(`${formatTotals(sessionTotals)} in this session`);
    }

    return (
      <ResultRow
        key={drill.id}
        icon={isComplete ? COMPLETE_ICON : incompleteIcon}
        title={drill.name}
        status={isComplete ? 'rep target met' : 'rep target not met'}
        lines={lines}
        totals={totals}
      />
    );
  }

  return (
    <CardList>
      {drills.map(renderDrill)}
      {otherTotals.attempts > 0 && (
        <ResultRow
          icon={OTHER_SHOTS_ICON}
          title="Other shots"
          lines={[
            `${formatQuantity(otherTotals.attempts, 'shot')} · ${formatQuantity(otherTotals.makes, 'make')}`,
          ]}
          totals={otherTotals}
        />
      )}
    </CardList>
  );
}
