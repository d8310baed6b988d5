// After silent packet loss, Firestore's WebChannel waits up to 10 minutes for the lost request, and
// sends no other on that stream. Reopening the streams sends it again.
import { reconnectFirestore } from '../services/sessions/syncConnection';
import { selectIsOnline } from './deviceSlice';

export const STALL_TIMEOUT_MS = 20_000;

export function reconnectIfOnline() {
  return (dispatch, getState, { firebase }) => {
    if (selectIsOnline(getState())) reconnectFirestore(firebase.firestore);
  };
}

/**
 * The thunk settles as request does. Until then, or until signal is aborted, it reconnects after
 * timeoutMs. The timeout doubles each time, so that a request on a slow network can finish.
 */
export function waitForResponse(request, signal, timeoutMs = STALL_TIMEOUT_MS) {
  return (dispatch) => {
    if (signal.aborted) return request;
    let timeoutId;

    function scheduleReconnect(delayMs) {
      timeoutId = setTimeout(() => {
        dispatch(reconnectIfOnline());
        scheduleReconnect(2 * delayMs);
      }, delayMs);
    }

    function cancelReconnect() {
      clearTimeout(timeoutId);
      signal.removeEventListener('abort', cancelReconnect);
    }

    scheduleReconnect(timeoutMs);
    signal.addEventListener('abort', cancelReconnect);
    return request.finally(cancelReconnect);
  };
}
