import { useSelector } from 'react-redux';

import { useToast } from '../../contexts/ToastContext';
import { selectAllSessions } from '../../store/sessions/sessionSelectors';
import { selectHistoryStatus } from '../../store/stats/historyStatus';
import { createSessionTable } from '../../utils/export/sessionTable';
import { useCsvShare } from './useCsvShare';

/**
 * Returns `{ exportSessions, isPending }`. exportSessions shares every session as CSV. It refuses,
 * with a toast, while the history is incomplete or empty.
 */
export function useSessionExport() {
  const sessions = useSelector(selectAllSessions);
  const historyStatus = useSelector(selectHistoryStatus);
  const showToast = useToast();
  const { shareCsv, isPending } = useCsvShare();

  function exportSessions() {
    if (historyStatus !== 'complete') {
      showToast("Your history isn't all on this phone yet. Try again once it has loaded.", 'error');
    } else if (sessions.length === 0) {
      showToast('Nothing to export yet. Finish a session first.', 'error');
    } else {
      shareCsv({ title: 'sessions', ...createSessionTable(sessions) });
    }
  }

  return { exportSessions, isPending };
}
