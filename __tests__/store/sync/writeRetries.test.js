import { selectAllSessions } from '../../../store/sessions/sessionSelectors';
import { selectHasWriteFailure } from '../../../store/sync/syncSlice';
import { createAccount } from '../../support/fixtures';
import { waitForStorage } from '../../support/sync/localStore';
import { saveFreeSession } from '../../support/sync/sessionActions';
import { fillStorage, rejectWritesAndRemovals } from '../../support/sync/storageFaults';
import { getUnsyncedKeys } from '../../support/sync/storedRecords';
import { launchSyncDevice } from '../../support/sync/syncDevice';

let device;
let freeStorage;
let sessionId;

async function returnToForeground() {
  device.appState.setState('active');
  await waitForStorage();
}

beforeEach(async () => {
  device = await launchSyncDevice(await createAccount({ hasProfile: false }));
  await device.goOffline();
  freeStorage = fillStorage(device.storage);
  sessionId = saveFreeSession(device);
  device.appState.setState('background');
  await waitForStorage();
});

test('stores the session when the user returns from freeing space', async () => {
  freeStorage();
  await returnToForeground();

  await device.relaunch();

  expect(device.select(selectAllSessions)).toMatchObject([{ id: sessionId, attempts: 3 }]);
});

test('stops reporting full storage when the user returns from freeing space', async () => {
  freeStorage();

  await returnToForeground();

  expect(device.select(selectHasWriteFailure)).toBe(false);
});

test('keeps reporting storage that is still full', async () => {
  await returnToForeground();

  expect(device.select(selectHasWriteFailure)).toBe(true);
});

describe('after an upload while removals fail too, and a return from freeing space', () => {
  beforeEach(async () => {
    freeStorage();
    await returnToForeground();
    freeStorage = rejectWritesAndRemovals(device.storage);
    await device.goOnline();
    await device.waitForUploads();
    await device.goOffline();
    freeStorage();
    await returnToForeground();
  });

  test('the history has the session at an offline launch', async () => {
    await device.relaunch();

    expect(device.select(selectAllSessions)).toMatchObject([
      { id: sessionId, syncState: 'synced' },
    ]);
  });

  test('its unsynced records are gone', () => {
    expect(getUnsyncedKeys(device.storage)).toEqual([]);
  });
});
