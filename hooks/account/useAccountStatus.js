import { useSelector } from 'react-redux';

import { selectAccountStatus } from '../../store/account/accountSlice';

/** Returns 'active', 'signingOut', 'deleting' or 'deletionInterrupted'. */
export function useAccountStatus() {
  return useSelector(selectAccountStatus);
}
