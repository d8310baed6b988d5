import { PROFILE_SUBSCRIPTION } from '../store/account/profile';
import { useSubscription } from './useSubscription';

/** profile is undefined until known, and null when the server confirms that none exists. */
export function useProfile() {
  const { data, status, retry } = useSubscription(PROFILE_SUBSCRIPTION);
  return { profile: data, status, retry };
}
