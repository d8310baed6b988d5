/** @cloud-functions */
import { retainSubscription } from '../../../store/subscriptions/subscriptionThunks';
import { MEMBERSHIPS_SUBSCRIPTION } from '../../../store/teams/membershipSubscriptions';
import { createAccount, createTeam } from '../../support/fixtures';
import { launchSyncDevice } from '../../support/sync/syncDevice';
import { waitUntil } from '../../support/waitUntil';

let team;

beforeAll(async () => {
  team = await createTeam(await createAccount());
});

/** Resolves to the memberships once their subscription has status. */
async function waitForStatus(device, status) {
  const selectEntry = (state) => state.subscriptions[MEMBERSHIPS_SUBSCRIPTION.key];
  await waitUntil(() => device.select(selectEntry)?.status === status);
  return device.select(selectEntry).data;
}

async function launchSubscribedDevice() {
  const device = await launchSyncDevice(team.coach);
  device.dispatch(retainSubscription(MEMBERSHIPS_SUBSCRIPTION));
  await waitForStatus(device, 'live');
  return device;
}

test("keeps cached data when Firestore's offline snapshot is empty", async () => {
  const device = await launchSubscribedDevice();
  await device.setFirestoreReachable(false);

  await device.relaunch();
  device.dispatch(retainSubscription(MEMBERSHIPS_SUBSCRIPTION));

  expect(await waitForStatus(device, 'offline')).toMatchObject([{ teamId: team.id }]);
});

test('is live again after a silent loss of connection ends', async () => {
  const device = await launchSubscribedDevice();
  await device.setFirestoreReachable(false);
  await waitForStatus(device, 'offline');

  await device.setFirestoreReachable(true);

  expect(await waitForStatus(device, 'live')).toMatchObject([{ teamId: team.id }]);
});
