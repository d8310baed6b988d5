import { reconnectFirestore } from '../../services/sessions/syncConnection';
import { connectionChanged } from '../../store/deviceSlice';
import { waitForResponse } from '../../store/stalledRequests';
import { createSubscriptionStore } from '../support/subscriptionStore';

// Only WebChannel stalls, so the Chromium smoke test covers the reconnect itself.
jest.mock('../../services/sessions/syncConnection');

const UNANSWERED_REQUEST = new Promise(() => {});

let store;
let controller;

beforeEach(() => {
  jest.useFakeTimers();
  store = createSubscriptionStore();
  controller = new AbortController();
});

afterEach(() => jest.useRealTimers());

describe('an unanswered request', () => {
  beforeEach(() => {
    store.dispatch(waitForResponse(UNANSWERED_REQUEST, controller.signal));
  });

  test.each([
    [19_999, 0],
    [20_000, 1],
    [59_999, 1],
    [60_000, 2],
    [140_000, 3],
  ])('after %i ms has caused %i reconnects', (durationMs, expectedCount) => {
    jest.advanceTimersByTime(durationMs);

    expect(reconnectFirestore).toHaveBeenCalledTimes(expectedCount);
  });

  test('does not reconnect while the device is offline', () => {
    store.dispatch(connectionChanged(false));

    jest.advanceTimersByTime(60_000);

    expect(reconnectFirestore).not.toHaveBeenCalled();
  });

  test('does not reconnect after sync has stopped', () => {
    controller.abort();

    jest.advanceTimersByTime(60_000);

    expect(reconnectFirestore).not.toHaveBeenCalled();
  });
});

test('an answered request does not reconnect', async () => {
  await store.dispatch(waitForResponse(Promise.resolve(), controller.signal));

  jest.advanceTimersByTime(60_000);

  expect(reconnectFirestore).not.toHaveBeenCalled();
});

test('a listener that gets no first snapshot reconnects', async () => {
  await store.retain();

  jest.advanceTimersByTime(32_000);

  expect(reconnectFirestore).toHaveBeenCalledTimes(1);
});

test('a listener whose first snapshot is late does not reconnect', async () => {
  await store.retain();
  jest.advanceTimersByTime(31_000);

  store.getObserver().onData([]);
  jest.advanceTimersByTime(60_000);

  expect(reconnectFirestore).not.toHaveBeenCalled();
});
