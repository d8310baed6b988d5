import { useRef, useState } from 'react';

import { getErrorMessage } from '../utils/errorMessages';

/**
 * Tracks an action that a button waits for. run never rejects, and does nothing while an earlier
 * run is pending, so a double tap acts once.
 */
export function useAsyncAction(action, describeError = getErrorMessage) {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function run(...args) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setErrorMessage(null);
    try {
      await action(...args);
    } catch (error) {
      setErrorMessage(describeError(error));
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, errorMessage, clearError: () => setErrorMessage(null) };
}
