import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useDependencies } from '../contexts/DependenciesContext';
import { sendRequest } from '../store/requestThunks';

/**
 * Creates documents, one at a time, with the Cloud Function functionName. Requests share a
 * requestId until one succeeds, so the server stores only one of them, even if their fields differ.
 *
 * createDocument(request) resolves to the stored version, which can be that of a failed request.
 * isOutcomeUnknown is true from a failure without a response until the next success.
 */
export function useIdempotentRequest(functionName) {
  const dispatch = useDispatch();
  const { createId } = useDependencies();
  const requestIdRef = useRef(null);
  const [isOutcomeUnknown, setIsOutcomeUnknown] = useState(false);

  async function createDocument(request) {
    requestIdRef.current ??= createId();
    const requestId = requestIdRef.current;
    try {
      const response = await dispatch(sendRequest(functionName, { ...request, requestId }));
      requestIdRef.current = null;
      setIsOutcomeUnknown(false);
      return { ...request, ...response };
    } catch (error) {
      const isRefusal = Boolean(error.details?.reason);
      if (!isRefusal) setIsOutcomeUnknown(true);
      throw error;
    }
  }

  return { createDocument, isOutcomeUnknown };
}
