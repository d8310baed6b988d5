import { createUserStore } from '../../../store/createUserStore';
import { calendarRead, readCalendar } from '../../../store/deviceSlice';
import { sessionsLoaded } from '../../../store/sessions/sessionsSlice';
import {
  selectDailyAttempts,
  selectFilteredTotals,
  selectWeeklyTotals,
} from '../../../store/stats/statsSelectors';
import {
  ALL_TIME_FILTER,
  createPeriodFilter,
  createTeamFilter,
} from '../../../utils/stats/filters';
import { PERIODS } from '../../../utils/stats/periods';
import { createDevice } from '../../support/device';
import { createSessionRecord } from '../../support/sessionRecords';
import { setTimeZone } from '../../support/timeZone';

const WEEK_FILTER = createPeriodFilter(PERIODS.last7Days);

function createStore(sessions) {
  const device = createDevice();
  device.clock.set('2027-01-08T18:00Z');
  const store = createUserStore(device, 'user-1');
  store.dispatch(sessionsLoaded({ sessions, hasDownloaded: true }));
  return { store, clock: device.clock };
}

test('leaves an unfinished session out of the totals', () => {
  const { store } = createStore([
    createSessionRecord('2027-01-07T10:00Z', { makes: 2, attempts: 3 }),
    createSessionRecord('2027-01-08T10:00Z', { endedAt: null }),
  ]);

  expect(selectFilteredTotals(store.getState(), ALL_TIME_FILTER).totals).toEqual({
    makes: 2,
    attempts: 3,
  });
});

test("a team filter counts only that team's assigned work", () => {
  const { store } = createStore([
    createSessionRecord('2025-01-05T10:00Z', { makes: 7, attempts: 20, teamId: 'hawks' }),
    createSessionRecord('2027-01-06T10:00Z', { teamId: 'eagles' }),
    createSessionRecord('2027-01-07T10:00Z'),
  ]);
  const filter = createTeamFilter({ teamId: 'hawks', teamName: 'Hawks' });

  expect(selectFilteredTotals(store.getState(), filter).totals).toEqual({ makes: 7, attempts: 20 });
});

test("a zone's trend counts only that zone", () => {
  const zoneTotals = { 9: { makes: 1, attempts: 4 }, 11: { makes: 5, attempts: 10 } };
  const { store } = createStore([
    createSessionRecord('2027-01-06T10:00Z', { zoneTotals }),
    createSessionRecord('2027-01-07T10:00Z'),
  ]);

  const weeks = selectWeeklyTotals(store.getState(), ALL_TIME_FILTER, 9);

  expect(weeks.at(-1).totals).toEqual({ makes: 1, attempts: 4 });
});

test("reuses a filter's totals after another filter was selected", () => {
  const { store } = createStore([createSessionRecord('2027-01-07T10:00Z')]);
  const firstResult = selectFilteredTotals(store.getState(), ALL_TIME_FILTER);

  selectFilteredTotals(store.getState(), WEEK_FILTER);

  expect(selectFilteredTotals(store.getState(), createPeriodFilter(PERIODS.allTime))).toBe(
    firstResult,
  );
});

test('drops a session from the last 7 days when the date advances', () => {
  const { store, clock } = createStore([createSessionRecord('2027-01-02T10:00Z')]);
  expect(selectFilteredTotals(store.getState(), WEEK_FILTER).totals.attempts).toBe(10);

  clock.set('2027-01-09T00:00Z');
  store.dispatch(calendarRead(readCalendar(clock)));

  expect(selectFilteredTotals(store.getState(), WEEK_FILTER).totals.attempts).toBe(0);
});

test('regroups days when the time zone changes and the date does not', () => {
  const { store, clock } = createStore([createSessionRecord('2027-01-06T03:00Z')]);
  const findPracticeDate = () =>
    selectDailyAttempts(store.getState()).find((day) => day.attempts > 0).date;
  expect(findPracticeDate()).toBe('2027-01-06');

  setTimeZone('America/Los_Angeles');
  store.dispatch(calendarRead(readCalendar(clock)));

  expect(findPracticeDate()).toBe('2027-01-05');
});
