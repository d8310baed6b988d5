import { PROFILE_SUBSCRIPTION } from '../../store/account/profile';
import { useSubscription } from '../useSubscription';
import { useAccountStatus } from './useAccountStatus';

/**
 * profile is null when the server confirms that none exists. It is undefined until known, and
 * during a sign-out or deletion. The rules deny it (isDenied) once its deletion has started.
 */
export function useProfile() {
  const isActive = useAccountStatus() === 'active';
  const { data, status, errorCode, retry } = useSubscription(
    isActive ? PROFILE_SUBSCRIPTION : null,
  );
  return { profile: data, status, isDenied: errorCode === 'permission-denied', retry };
}
