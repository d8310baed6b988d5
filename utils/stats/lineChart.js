const TICK_STEPS = [5, 10, 20, 25];
const MAX_INTERVAL_COUNT = 4;
// Keeps the axis from collapsing to one tick when all percentages are equal.
const AXIS_MARGIN = 0.5;

/** Returns 2 to 5 round, evenly spaced ticks from 0 to 100, ascending, that span percentages. */
export function calculateAxisTicks(percentages) {
  const minimum = Math.max(0, Math.min(...percentages) - AXIS_MARGIN);
  const maximum = Math.min(100, Math.max(...percentages) + AXIS_MARGIN);
  const countIntervals = (step) => Math.ceil(maximum / step) - Math.floor(minimum / step);

  const step = TICK_STEPS.find((candidate) => countIntervals(candidate) <= MAX_INTERVAL_COUNT);
  const firstTick = Math.floor(minimum / step) * step;
  return Array.from({ length: countIntervals(step) + 1 }, (_, index) => firstTick + index * step);
}

/** Returns an SVG path through points, each `{ x, y }`. A null point leaves a gap in the line. */
export function createLinePath(points) {
  return points
    .map((point, index) => (point ? `${points[index - 1] ? 'L' : 'M'}${point.x} ${point.y}` : ''))
    .join('');
}
