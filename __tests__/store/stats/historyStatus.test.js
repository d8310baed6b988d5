import { createUserStore } from '../../../store/createUserStore';
import { connectionChanged } from '../../../store/deviceSlice';
import {
  downloadCompleted,
  sessionsLoaded,
  sessionsLoadFailed,
} from '../../../store/sessions/sessionsSlice';
import { selectHistoryStatus } from '../../../store/stats/historyStatus';
import { downloadFailed } from '../../../store/sync/syncSlice';
import { createDevice } from '../../support/device';

const FIRST_READ = sessionsLoaded({ sessions: [], hasDownloaded: false });
const DISCONNECTION = connectionChanged(false);

test.each([
  ['reading', 'at launch', []],
  ['readError', 'when storage cannot be read', [sessionsLoadFailed()]],
  ['downloading', 'on a new phone', [FIRST_READ]],
  ['offline', 'on a new phone with no connection', [FIRST_READ, downloadFailed(), DISCONNECTION]],
  ['downloadError', 'when the first download fails', [FIRST_READ, downloadFailed()]],
  ['complete', 'after the first download', [FIRST_READ, downloadCompleted()]],
  [
    'complete',
    'offline after the first download',
    [FIRST_READ, downloadCompleted(), DISCONNECTION],
  ],
])('the status is %s %s', (expectedStatus, _, actions) => {
  const store = createUserStore(createDevice(), 'user-1');

  for (const action of actions) store.dispatch(action);

  expect(selectHistoryStatus(store.getState())).toBe(expectedStatus);
});
