import { useRef } from 'react';
import { useDispatch } from 'react-redux';

import { useDependencies } from '../contexts/DependenciesContext';
import { sendRequest } from '../store/requestThunks';

/**
 * Returns a function that calls the Cloud Function functionName with a request and its requestId.
 * An unchanged request keeps its requestId, so a retry after a lost response creates nothing new.
 * A changed one gets a new requestId, because the server answers a known one with its first result.
 */
export function useIdempotentRequest(functionName) {
  const dispatch = useDispatch();
  const { createId } = useDependencies();
  const requestIdsRef = useRef(new Map());

  return function sendIdempotentRequest(request) {
    const requestIds = requestIdsRef.current;
    const key = JSON.stringify(request);
    if (!requestIds.has(key)) requestIds.set(key, createId());
    return dispatch(sendRequest(functionName, { ...request, requestId: requestIds.get(key) }));
  };
}
