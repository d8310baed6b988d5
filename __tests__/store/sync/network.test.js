import { setTimeout as sleep } from 'node:timers/promises';

import {
  selectAllSessions,
  selectHasDownloadedSessions,
} from '../../../store/sessions/sessionSelectors';
import {
  selectHasDownloadFailed,
  selectQueue,
  selectRejectedSessionIds,
} from '../../../store/sync/syncSlice';
import { createAccount, createStoredSession } from '../../support/fixtures';
import { startEmulatorProxy } from '../../support/sync/emulatorProxy';
import { expectServerSessions } from '../../support/sync/serverSessions';
import { saveFreeSession } from '../../support/sync/sessionActions';
import { createSyncDevice, launchSyncDevice } from '../../support/sync/syncDevice';
import { waitUntil } from '../../support/waitUntil';

const TOTALS = { attempts: 3, makes: 2 };
const OUTAGE_DURATION_MS = 200;
const CONNECTED_DURATIONS_MS = [0, 5, 10, 20, 40, 80, 160];

let account;
let proxy;

async function interruptNetworkAfter(device, connectedDurationMs) {
  await sleep(connectedDurationMs);
  proxy.refuseConnections();
  device.network.setConnected(false);
  await sleep(20);
  proxy.restoreConnections();
  device.network.setConnected(true);
}

beforeEach(async () => {
  account = await createAccount({ hasProfile: false });
  proxy = await startEmulatorProxy();
});

test('the queue drains by itself after connections were refused', async () => {
  const device = await launchSyncDevice(account, proxy.hosts);
  proxy.refuseConnections();
  const sessionId = saveFreeSession(device);
  await sleep(OUTAGE_DURATION_MS);
  expect(device.select(selectRejectedSessionIds)).toEqual([]);

  proxy.restoreConnections();

  await waitUntil(() => device.select(selectQueue).length === 0);
  await expectServerSessions(account, { [sessionId]: TOTALS });
});

test('the queue drains by itself after packets were dropped silently', async () => {
  const device = await launchSyncDevice(account, proxy.hosts);
  proxy.dropPackets();
  const sessionId = saveFreeSession(device);
  await sleep(OUTAGE_DURATION_MS);
  expect(device.select(selectAllSessions)).toMatchObject([{ syncState: 'local' }]);

  proxy.restoreConnections();

  await waitUntil(() => device.select(selectQueue).length === 0);
  await expectServerSessions(account, { [sessionId]: TOTALS });
});

test('a launch on a flapping network empties no history', async () => {
  const { id } = await createStoredSession(account);
  const device = await launchSyncDevice(account, proxy.hosts);
  await device.relaunch();

  for (const connectedDurationMs of CONNECTED_DURATIONS_MS) {
    await interruptNetworkAfter(device, connectedDurationMs);
    expect(device.select(selectAllSessions)).toMatchObject([{ id }]);
  }
});

test('a flapping network uploads each session and shot once', async () => {
  const device = await launchSyncDevice(account, proxy.hosts);
  const totalsById = {};

  for (const connectedDurationMs of CONNECTED_DURATIONS_MS) {
    totalsById[saveFreeSession(device)] = TOTALS;
    await interruptNetworkAfter(device, connectedDurationMs);
  }

  await waitUntil(() => device.select(selectQueue).length === 0);
  await expectServerSessions(account, totalsById);
});

test('a failed download empties nothing', async () => {
  const { id } = await createStoredSession(account);
  const device = await launchSyncDevice(account, proxy.hosts);
  proxy.refuseConnections();
  await device.relaunch();

  await waitUntil(() => device.select(selectHasDownloadFailed));

  await device.relaunch();
  expect(device.select(selectAllSessions)).toMatchObject([{ id }]);
});

test('a first download that failed completes by itself', async () => {
  const { id } = await createStoredSession(account);
  const device = createSyncDevice(account);
  await device.setFirestoreReachable(false);
  await device.launch();
  await waitUntil(() => device.select(selectHasDownloadFailed));
  expect(device.select(selectHasDownloadedSessions)).toBe(false);

  await device.setFirestoreReachable(true);

  await waitUntil(() => device.select(selectHasDownloadedSessions));
  expect(device.select(selectAllSessions)).toMatchObject([{ id }]);
});
