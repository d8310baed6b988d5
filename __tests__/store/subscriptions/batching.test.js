import { createSubscriptionStore } from '../../support/subscriptionStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Resolves to a store listener that was subscribed during three updates. */
async function sendThreeUpdates(options) {
  const store = createSubscriptionStore(options);
  await store.retain();
  const listener = jest.fn();
  store.subscribeToStore(listener);
  ['first', 'second', 'third'].forEach(store.getObserver().onData);
  return listener;
}

test('a batched subscription notifies once for the updates of one frame', async () => {
  const listener = await sendThreeUpdates({ isBatched: true });

  jest.runOnlyPendingTimers();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('any other subscription notifies of each update at once', async () => {
  const listener = await sendThreeUpdates();

  expect(listener).toHaveBeenCalledTimes(3);
});
