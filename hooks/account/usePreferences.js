import { useDispatch, useSelector } from 'react-redux';

import { useDependencies } from '../../contexts/DependenciesContext';
import { selectIsHapticsEnabled, updatePreferences } from '../../store/account/preferencesSlice';
import { saveProfile } from '../../store/account/profile';
import { useOnlineAction } from '../useOnlineAction';
import { useProfile } from './useProfile';

/** Returns the props of PreferenceList. isSharing changes only once the server has confirmed. */
export function usePreferences() {
  const dispatch = useDispatch();
  const { haptics } = useDependencies();
  const { profile } = useProfile();
  const isHapticsEnabled = useSelector(selectIsHapticsEnabled);
  const sharing = useOnlineAction((shareFreeSessions) =>
    dispatch(saveProfile({ shareFreeSessions })),
  );

  function changeHaptics(isEnabled) {
    dispatch(updatePreferences({ isHapticsEnabled: isEnabled }));
    if (isEnabled) haptics.play('selection');
  }

  return {
    isSharing: profile.shareFreeSessions,
    isSharingPending: sharing.isPending,
    sharingErrorMessage: sharing.errorMessage,
    onChangeSharing: sharing.run,
    isHapticsEnabled,
    onChangeHaptics: changeHaptics,
  };
}
