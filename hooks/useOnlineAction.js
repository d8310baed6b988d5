import { useSelector } from 'react-redux';

import { selectIsOnline } from '../store/deviceSlice';
import { OFFLINE_MESSAGE } from '../utils/errorMessages';
import { useAsyncAction } from './useAsyncAction';

/** A useAsyncAction whose offline message is withdrawn when the connection returns. */
export function useOnlineAction(action) {
  const isOnline = useSelector(selectIsOnline);
  const result = useAsyncAction(action);
  if (isOnline && result.errorMessage === OFFLINE_MESSAGE) result.clearError();
  return result;
}
