import { finishLiveSession } from '../../../store/liveSession/lifecycleThunks';
import { selectIsLiveSessionIdle } from '../../../store/liveSession/liveSessionSelectors';
import { selectSessionById } from '../../../store/sessions/sessionSelectors';
import { launchLocalStore } from '../../support/sync/localStore';
import { logShots, startFreeSession } from '../../support/sync/sessionActions';

let store;

function parseTime(timeOfDay) {
  return Date.parse(`2027-01-08T${timeOfDay}Z`);
}

function logShotAt(timeOfDay) {
  store.clock.set(parseTime(timeOfDay));
  logShots(store, [true]);
}

function finishAt(timeOfDay) {
  store.clock.set(parseTime(timeOfDay));
  return store.select(selectSessionById, store.dispatch(finishLiveSession()));
}

beforeEach(async () => {
  store = await launchLocalStore();
  store.clock.set(parseTime('10:00'));
  startFreeSession(store);
});

test('ends at Finish when it comes 30 minutes after the last entry', () => {
  logShotAt('10:05');

  expect(finishAt('10:35').endedAt).toBe(parseTime('10:35'));
});

test('ends at the last entry when Finish comes over 30 minutes later', () => {
  logShotAt('10:05');

  expect(finishAt('10:35:01').endedAt).toBe(parseTime('10:05'));
});

test('starts when it was opened if the first entry follows within 30 minutes', () => {
  logShotAt('10:30');

  expect(finishAt('10:40').startedAt).toBe(parseTime('10:00'));
});

test('starts at the first entry if it stayed empty for over 30 minutes', () => {
  logShotAt('18:00');

  expect(finishAt('18:10').startedAt).toBe(parseTime('18:00'));
});

test('starts at the first entry when the clock is set back before it', () => {
  logShotAt('09:00');

  expect(finishAt('09:10').startedAt).toBe(parseTime('09:00'));
});

test('keeps the elapsed time when the clock is set back in mid-session', () => {
  logShotAt('10:20');
  logShotAt('08:00');

  expect(finishAt('08:05')).toMatchObject({
    startedAt: parseTime('10:00'),
    endedAt: parseTime('10:20'),
  });
});

test.each([
  ['10:35', false],
  ['10:35:01', true],
])('after an entry at 10:05, being idle at %s is %s', (timeOfDay, expected) => {
  logShotAt('10:05');

  expect(store.select(selectIsLiveSessionIdle, parseTime(timeOfDay))).toBe(expected);
});

test('a session without entries is never idle', () => {
  expect(store.select(selectIsLiveSessionIdle, parseTime('23:00'))).toBe(false);
});
