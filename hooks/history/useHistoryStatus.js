import { useDispatch, useSelector } from 'react-redux';

import { retryHistory, selectHistoryStatus } from '../../store/stats/historyStatus';

/** Returns `{ status, retry }`. selectHistoryStatus describes status. */
export function useHistoryStatus() {
  const dispatch = useDispatch();
  return { status: useSelector(selectHistoryStatus), retry: () => dispatch(retryHistory()) };
}
