import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { createUserStore } from '../../../store/createUserStore';
import { restoreLiveSession } from '../../../store/liveSession/lifecycleThunks';
import { loadSessions } from '../../../store/sessions/sessionThunks';
import { createMemoryStorage } from '../fakes/storage';
import { createFakeClock } from '../fakes/system';

export const LOCAL_USER_ID = 'Xq3vK9mTzR2bN7cL5dF8hJ4sW6yA';

/** Resolves when the memory storage has applied every write that the app has requested. */
export function waitForStorage() {
  return setImmediate();
}

/** Creates the real store without Firebase. Nothing is read from storage yet. */
export function createLocalStore({
  storage = createMemoryStorage(),
  clock = createFakeClock(),
  userId = LOCAL_USER_ID,
} = {}) {
  const store = createUserStore({ storage, clock, createId: () => randomUUID() }, userId);
  return {
    storage,
    clock,
    userId,
    dispatch: store.dispatch,
    select: (selector, ...values) => selector(store.getState(), ...values),
  };
}

/** Runs the offline part of a launch. Pass an earlier local store to relaunch on its storage. */
export async function launchLocalStore(options) {
  await waitForStorage();
  const store = createLocalStore(options);
  await store.dispatch(restoreLiveSession());
  await store.dispatch(loadSessions());
  await waitForStorage();
  return store;
}
