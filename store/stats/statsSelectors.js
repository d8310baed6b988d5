import { createSelector } from '@reduxjs/toolkit';

import { EMPTY_TOTALS, sumTotals, sumZoneTotals } from '../../functions/domain/totals.js';
import { groupSessionsByMonth } from '../../utils/stats/months';
import { filterSessionsByPeriod, PERIODS } from '../../utils/stats/periods';
import {
  calculateDailyAttempts,
  calculateWeekChange,
  calculateWeeklyTotals,
} from '../../utils/stats/weeks';
import { selectToday, selectTodayStartTime } from '../deviceSlice';
import { selectAllSessions, selectFinishedSessions } from '../sessions/sessionSelectors';

const RECENT_SESSION_COUNT = 3;

// selectTodayStartTime invalidates a result when the time zone changes and the date does not.
const CALENDAR_SELECTORS = [selectToday, selectTodayStartTime];

const selectTeamSessions = createSelector(
  [selectFinishedSessions, (state, filter) => filter.teamId],
  (sessions, teamId) =>
    teamId === null ? sessions : sessions.filter((session) => session.teamId === teamId),
);

/** (state, filter): returns `{ totals, zoneTotals }`. Each filter's result is cached. */
export const selectFilteredTotals = createSelector(
  [selectTeamSessions, (state, filter) => filter.periodId, ...CALENDAR_SELECTORS],
  (teamSessions, periodId, today) => {
    const sessions = filterSessionsByPeriod(teamSessions, PERIODS[periodId], today);
    const zoneTotals = sumZoneTotals(sessions);
    return { totals: sumTotals(Object.values(zoneTotals)), zoneTotals };
  },
);

/** (state, filter, zoneId?): returns the weekly trend, whose span does not follow filter.periodId. */
export const selectWeeklyTotals = createSelector(
  [selectTeamSessions, (state, filter, zoneId) => zoneId, ...CALENDAR_SELECTORS],
  (sessions, zoneId, today) =>
    calculateWeeklyTotals(sessions, today, (session) =>
      zoneId === undefined ? session : (session.zoneTotals[zoneId] ?? EMPTY_TOTALS),
    ),
);

export const selectWeekChange = createSelector(
  [selectFinishedSessions, ...CALENDAR_SELECTORS],
  (sessions, today) => calculateWeekChange(sessions, today),
);

export const selectDailyAttempts = createSelector(
  [selectFinishedSessions, ...CALENDAR_SELECTORS],
  (sessions, today) => calculateDailyAttempts(sessions, today),
);

export const selectSessionsByMonth = createSelector(
  [selectAllSessions, ...CALENDAR_SELECTORS],
  (sessions) => groupSessionsByMonth(sessions),
);

export const selectRecentSessions = createSelector([selectAllSessions], (sessions) =>
  sessions.slice(0, RECENT_SESSION_COUNT),
);

export const selectHasFinishedSessions = (state) => selectFinishedSessions(state).length > 0;
