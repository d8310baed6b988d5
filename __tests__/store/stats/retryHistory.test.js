import { selectAllSessions } from '../../../store/sessions/sessionSelectors';
import { retryHistory, selectHistoryStatus } from '../../../store/stats/historyStatus';
import { deleteDocument, writeDocument } from '../../support/admin';
import { createAccount, createStoredSession } from '../../support/fixtures';
import { createSyncDevice } from '../../support/sync/syncDevice';
import { waitUntil } from '../../support/waitUntil';

test('completes a first download that the server denied earlier', async () => {
  const account = await createAccount();
  await createStoredSession(account);
  // The rules deny every read of a user who has this marker.
  const markerPath = `deletedAccounts/${account.id}`;
  await writeDocument(markerPath, { deletedAt: new Date() });
  const device = createSyncDevice(account);
  await device.launch();
  await waitUntil(() => device.select(selectHistoryStatus) === 'downloadError');
  await deleteDocument(markerPath);

  await device.dispatch(retryHistory());

  await waitUntil(() => device.select(selectHistoryStatus) === 'complete');
  expect(device.select(selectAllSessions)).toHaveLength(1);
});
