import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';

import { ROUTES } from '../../navigation/routes';
import { selectRejectedSessionIds } from '../../store/sync/syncSlice';
import { useToday } from '../useToday';

/** Returns getRowProps(session), the SessionRow props for one of the user's own sessions. */
export function useSessionRowProps() {
  const navigation = useNavigation();
  const today = useToday();
  const rejectedSessionIds = useSelector(selectRejectedSessionIds);
  const openSession = useCallback(
    (sessionId) => navigation.navigate(ROUTES.sessionDetail, { sessionId }),
    [navigation],
  );

  return function getRowProps(session) {
    const isUploadRejected = rejectedSessionIds.includes(session.id);
    return { session, today, isUploadRejected, onPress: openSession };
  };
}
