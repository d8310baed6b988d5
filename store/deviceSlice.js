import { createSlice } from '@reduxjs/toolkit';

import { getDayStartTime, getLocalDate, MINUTE_MS } from '../utils/dates';

/** todayStartTime also changes with the time zone, so selectors that group by local day depend on it. */
export function readCalendar(clock) {
  const today = getLocalDate(clock.now());
  return { today, todayStartTime: getDayStartTime(today) };
}

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOnline: true, today: null, todayStartTime: null },
  reducers: {
    connectionChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    calendarRead(state, { payload: calendar }) {
      Object.assign(state, calendar);
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectToday: (state) => state.today,
    selectTodayStartTime: (state) => state.todayStartTime,
  },
});

export const { connectionChanged, calendarRead } = deviceSlice.actions;
export const { selectIsOnline, selectToday, selectTodayStartTime } = deviceSlice.selectors;

/** Keeps the connection state and the local date current. The thunk returns a function that stops it. */
export function monitorDevice() {
  return (dispatch, getState, { network, appState, clock }) => {
    const refreshCalendar = () => dispatch(calendarRead(readCalendar(clock)));

    const unsubscribeFromNetwork = network.subscribe((isOnline) =>
      dispatch(connectionChanged(isOnline)),
    );
    const appStateSubscription = appState.addEventListener('change', refreshCalendar);
    const intervalId = setInterval(refreshCalendar, MINUTE_MS);

    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      clearInterval(intervalId);
    };
  };
}
