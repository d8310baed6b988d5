import { callFunction } from '../services/callableService';
import { selectIsOnline } from './deviceSlice';

/** Throws an error shaped like a server refusal, with the reason 'offline', when there is no connection. */
export function assertOnline(state) {
  if (selectIsOnline(state)) return;
  throw Object.assign(new Error('The request needs a connection, but device.isOnline is false'), {
    details: { reason: 'offline' },
  });
}

/** Calls the Cloud Function functionName. Rejects at once when the device is offline. */
export function sendRequest(functionName, request, timeoutMs) {
  return async (dispatch, getState, { firebase }) => {
    assertOnline(getState());
    return callFunction(firebase.functions, functionName, request, timeoutMs);
  };
}
