import { PERIODS } from './periods';

// A filter is `{ periodId, teamId, description }`. It is serializable, for use as a route param.

export function createPeriodFilter(period) {
  const description = period.dayCount === null ? period.label : `Last ${period.label}`;
  return { periodId: period.id, teamId: null, description };
}

/** Returns the filter for all the work that a membership's team assigned. */
export function createTeamFilter({ teamId, teamName }) {
  return { periodId: PERIODS.allTime.id, teamId, description: `Assigned by ${teamName}` };
}

export const ALL_TIME_FILTER = createPeriodFilter(PERIODS.allTime);
