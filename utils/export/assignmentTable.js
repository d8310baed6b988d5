import { getDrillTotals } from '../../functions/domain/progress.js';
import { calculateFieldGoalPercentage, sumTotals } from '../../functions/domain/totals.js';
import { STATE_LABELS } from '../assignments/assignmentText';
import { formatCsvTime } from './csv';

const COLUMNS = ['Player', 'Status', 'Completed', 'Late', 'Makes', 'Attempts', 'FG%'];

function createTotalsCells(totals) {
  return [totals.makes, totals.attempts, calculateFieldGoalPercentage(totals)];
}

function createRow({ displayName, state, completedAt, isLate, drillTotals }, drills) {
  const totalsList = drills.map((drill) => getDrillTotals(drill, drillTotals));
  const completionCells =
    state === 'completed' ? [formatCsvTime(completedAt), isLate ? 'Yes' : 'No'] : [null, null];
  return [
    displayName,
    STATE_LABELS[state],
    ...completionCells,
    ...createTotalsCells(sumTotals(totalsList)),
    ...totalsList.flatMap(createTotalsCells),
  ];
}

/** Returns `{ columns, rows }` with one row for each of results, and three columns for each drill. */
export function createAssignmentTable(drills, results) {
  // Drills can share a name, so their columns are numbered.
  const drillColumns = drills.flatMap(({ name }, index) =>
    ['makes', 'attempts', 'FG%'].map((measure) => `${index + 1}. ${name} ${measure}`),
  );
  return {
    columns: [...COLUMNS, ...drillColumns],
    rows: results.map((result) => createRow(result, drills)),
  };
}
