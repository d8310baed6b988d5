import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { ROUTES } from '../../navigation/routes';
import { startLiveSession } from '../../store/liveSession/lifecycleThunks';

/** Returns startSession({ workout?, assignmentId?, teamId? }), which opens Live Session. */
export function useStartSession() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return useCallback(
    (options) => {
      dispatch(startLiveSession(options));
      navigation.navigate(ROUTES.liveSession);
    },
    [dispatch, navigation],
  );
}
