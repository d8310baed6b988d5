import { writeSession } from '../../../services/sessions/sessionUploads';
import { selectSessionById } from '../../../store/sessions/sessionSelectors';
import { deleteSession } from '../../../store/sessions/sessionThunks';
import { createAccount } from '../../support/fixtures';
import { saveFreeSession } from '../../support/sync/sessionActions';
import { launchSyncDevice } from '../../support/sync/syncDevice';

test('another user cannot take over the shots of a session deleted before any trigger ran', async () => {
  const device = await launchSyncDevice(await createAccount());
  const session = device.select(selectSessionById, saveFreeSession(device));
  await device.waitForUploads();
  device.dispatch(deleteSession(session.id));
  await device.waitForUploads();
  const { firebase, id: userId } = await createAccount();

  const upload = writeSession({ firestore: firebase.firestore, userId }, session);

  await expect(upload).rejects.toMatchObject({ code: 'permission-denied' });
});
