import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { createUserStorage } from '../services/userStorage';
import { preferencesSlice } from './account/preferencesSlice';
import { calendarRead, deviceSlice, readCalendar } from './deviceSlice';
import { subscriptionsSlice } from './subscriptions/subscriptionsSlice';

/**
 * Creates the store of one signed-in user, so that no state can pass between accounts.
 * Thunks receive dependencies, userId and the user's services as their third argument.
 */
export function createUserStore(dependencies, userId) {
  const extraArgument = {
    ...dependencies,
    userId,
    userStorage: createUserStorage(dependencies.storage, userId),
    openSubscriptions: new Map(),
  };

  const store = configureStore({
    reducer: combineSlices(deviceSlice, preferencesSlice, subscriptionsSlice),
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
