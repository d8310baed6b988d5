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

/** The thunk settles as request does. Until then, or until signal is aborted, it reconnects every timeoutMs. */
export function waitForResponse(request, signal, timeoutMs = STALL_TIMEOUT_MS) {
  return (dispatch) => {
    if (signal.aborted) return request;

    const intervalId = setInterval(() => dispatch(reconnectIfOnline()), timeoutMs);
    function stopReconnecting() {
      clearInterval(intervalId);
      signal.removeEventListener('abort', stopReconnecting);
    }
    signal.addEventListener('abort', stopReconnecting);
    return request.finally(stopReconnecting);
  };
}
