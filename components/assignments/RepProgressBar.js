import { COLORS } from '../../constants/theme';
import { countCompletedReps, sumRepTargets } from '../../functions/domain/progress.js';
import { ProgressBar } from '../common/ProgressBar';

/** One player's progress toward the rep targets of all drills. */
export function RepProgressBar({ drills, drillTotals, color = COLORS.assigned }) {
  return (
    <ProgressBar
      value={countCompletedReps(drills, drillTotals)}
      max={sumRepTargets(drills)}
      color={color}
    />
  );
}
