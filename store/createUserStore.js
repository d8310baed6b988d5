import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { createSessionStorage } from '../services/sessions/createSessionStorage';
import { createUserStorage } from '../services/userStorage';
import { accountSlice } from './account/accountSlice';
import { preferencesSlice } from './account/preferencesSlice';
import { calendarRead, deviceSlice, readCalendar } from './deviceSlice';
import { liveSessionSlice } from './liveSession/liveSessionSlice';
import { sessionsSlice } from './sessions/sessionsSlice';
import { subscriptionsSlice } from './subscriptions/subscriptionsSlice';
import {
  corruptRecordFound,
  selectHasWriteFailure,
  syncSlice,
  writeStatusChanged,
} from './sync/syncSlice';

/**
 * Creates the store of one signed-in user, so that no state can pass between accounts.
 * Thunks receive dependencies, userId and the user's services as their third argument.
 */
export function createUserStore(dependencies, userId) {
  const userStorage = createUserStorage(dependencies.storage, userId);
  const sessionServices = createSessionStorage({
    userStorage,
    userId,
    createId: dependencies.createId,
    onCorruptRecord: () => store.dispatch(corruptRecordFound()),
    onWriteStatus(hasFailure) {
      if (hasFailure === selectHasWriteFailure(store.getState())) return;
      store.dispatch(writeStatusChanged(hasFailure));
    },
  });

  const extraArgument = {
    ...dependencies,
    ...sessionServices,
    userId,
    userStorage,
    openSubscriptions: new Map(),
    subscriptionActivity: { snapshotCount: 0 },
    syncTask: { controller: null },
    subscribeToStore: (listener) => store.subscribe(listener),
  };

  const store = configureStore({
    reducer: combineSlices(
      accountSlice,
      deviceSlice,
      liveSessionSlice,
      preferencesSlice,
      sessionsSlice,
      subscriptionsSlice,
      syncSlice,
    ),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks traverse the whole state on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(calendarRead(readCalendar(dependencies.clock)));
  return store;
}
