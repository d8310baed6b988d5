import { createUserStore } from '../../store/createUserStore';
import {
  monitorDevice,
  selectIsOnline,
  selectToday,
  selectTodayStartTime,
} from '../../store/deviceSlice';
import { createDevice } from '../support/device';
import { setTimeZone } from '../support/timeZone';

let device;
let store;
let stopMonitor;

beforeEach(() => {
  jest.useFakeTimers();
  device = createDevice();
  device.clock.set('2027-01-08T23:59:30Z');
  store = createUserStore(device, 'user-1');
  stopMonitor = store.dispatch(monitorDevice());
});

afterEach(() => {
  stopMonitor();
  jest.useRealTimers();
});

test('follows the connection state', () => {
  device.network.setConnected(false);

  expect(selectIsOnline(store.getState())).toBe(false);
});

test('advances the date within a minute of midnight', () => {
  device.clock.advance(60_000);
  jest.advanceTimersByTime(60_000);

  expect(selectToday(store.getState())).toBe('2027-01-09');
});

test('reads the date on a return to the foreground', () => {
  device.clock.set('2027-01-11T09:00Z');
  device.appState.setState('active');

  expect(selectToday(store.getState())).toBe('2027-01-11');
});

test('moves the start of the day when the time zone changes and the date does not', () => {
  setTimeZone('America/Los_Angeles');
  device.appState.setState('active');

  expect(selectTodayStartTime(store.getState())).toBe(Date.parse('2027-01-08T08:00Z'));
});

test('keeps the same state object while the date is unchanged', () => {
  const state = store.getState();

  jest.advanceTimersByTime(60_000);

  expect(store.getState()).toBe(state);
});

test('ignores every source once stopped', () => {
  const state = store.getState();
  stopMonitor();

  device.clock.advance(60_000);
  device.network.setConnected(false);
  device.appState.setState('active');
  jest.advanceTimersByTime(60_000);

  expect(store.getState()).toBe(state);
});
