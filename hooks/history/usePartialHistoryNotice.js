import { useSelector } from 'react-redux';

import { selectAllSessions } from '../../store/sessions/sessionSelectors';
import { useHistoryStatus } from './useHistoryStatus';

/** Returns the Banner props that explain a history with only some of its sessions, or undefined. */
export function usePartialHistoryNotice() {
  const { status, retry } = useHistoryStatus();
  const hasSessions = useSelector((state) => selectAllSessions(state).length > 0);
  if (!hasSessions) return undefined;

  const failure = { variant: 'error', actionLabel: 'Retry', onAction: retry };
  const noticesByStatus = {
    downloading: { variant: 'info', message: 'Loading your earlier sessions…' },
    offline: { variant: 'offline', message: 'Offline. Earlier sessions load when you reconnect.' },
    downloadError: { ...failure, message: "Couldn't download your earlier sessions." },
    readError: { ...failure, message: "Couldn't read your earlier sessions from this phone." },
  };
  return noticesByStatus[status];
}
