import { useSelector } from 'react-redux';

import { selectToday } from '../store/deviceSlice';

/** Returns the local date as YYYY-MM-DD, and renders again when it changes. */
export function useToday() {
  return useSelector(selectToday);
}
