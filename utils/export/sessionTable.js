import { getDrillTotals } from '../../functions/domain/progress.js';
import { calculateFieldGoalPercentage, EMPTY_TOTALS } from '../../functions/domain/totals.js';
import { ZONES } from '../../functions/domain/zones.js';
import { MINUTE_MS } from '../dates';
import { formatTotals, getSessionTitle } from '../format';
import { formatCsvTime } from './csv';

const COLUMNS = [
  'Started',
  'Minutes',
  'Workout',
  'Assigned',
  'Status',
  'Makes',
  'Attempts',
  'FG%',
  'Drills',
  ...ZONES.flatMap(({ name }) => [`${name} makes`, `${name} attempts`]),
];

function formatDrills({ workout, drillTotals }) {
  if (!workout) return null;
  return workout.drills
    .map((drill) => `${drill.name} (${formatTotals(getDrillTotals(drill, drillTotals))})`)
    .join('; ');
}

function createRow(session) {
  const isFinished = session.endedAt !== null;
  const zoneCells = ZONES.flatMap((zone) => {
    const { makes, attempts } = session.zoneTotals[zone.id] ?? EMPTY_TOTALS;
    return [makes, attempts];
  });

  return [
    formatCsvTime(session.startedAt),
    isFinished ? Math.floor((session.endedAt - session.startedAt) / MINUTE_MS) : null,
    getSessionTitle(session),
    session.assignmentId === null ? 'No' : 'Yes',
    isFinished ? 'Finished' : 'Unfinished',
    session.makes,
    session.attempts,
    calculateFieldGoalPercentage(session),
    formatDrills(session),
    ...zoneCells,
  ];
}

/** Returns `{ columns, rows }` with one row for each of sessions. */
export function createSessionTable(sessions) {
  return { columns: COLUMNS, rows: sessions.map(createRow) };
}
