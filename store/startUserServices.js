import { restorePendingDeletion } from './account/accountThunks';
import { restorePreferences } from './account/preferencesSlice';
import { monitorDevice } from './deviceSlice';
import { closeAllSubscriptions } from './subscriptions/subscriptionThunks';
import { startSync, stopSync } from './sync/syncThunks';

/** Starts the signed-in user's background work. The thunk returns a function that stops it. */
export function startUserServices() {
  return (dispatch) => {
    const stopDeviceMonitor = dispatch(monitorDevice());
    dispatch(restorePendingDeletion());
    dispatch(restorePreferences());
    dispatch(startSync());

    return () => {
      stopDeviceMonitor();
      dispatch(stopSync());
      dispatch(closeAllSubscriptions());
    };
  };
}
