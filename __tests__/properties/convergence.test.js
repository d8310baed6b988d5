import fc from 'fast-check';

import { sumTotals } from '../../functions/domain/totals';
import { getReplacementId } from '../../store/sessions/replacementId';
import { selectAllSessions } from '../../store/sessions/sessionSelectors';
import { readCollection } from '../support/admin';
import { createAccount } from '../support/fixtures';
import { getPropertyParameters } from '../support/sync/arbitraries';
import { FAULT_COMMANDS } from '../support/sync/faultCommands';
import { faultSequenceArbitrary } from '../support/sync/faultSequences';
import { launchLocalStore } from '../support/sync/localStore';
import { getUnsyncedKeys } from '../support/sync/storedRecords';
import { createSyncDevice } from '../support/sync/syncDevice';
import { fileTeardown, testTeardown } from '../support/teardown';
import { WAIT_TIMEOUT_MS } from '../support/waitUntil';

const PARAMETERS = getPropertyParameters(10);

function summarizeSessions(sessions) {
  return Object.fromEntries(
    sessions.map(({ id, attempts, makes, endedAt }) => [
      id,
      { attempts, makes, isFinished: endedAt !== null },
    ]),
  );
}

/** Resolves to sessions, with the replacement id for each one whose checkpoint has a tombstone. */
async function applyReplacementIds(account, sessions) {
  const tombstones = await readCollection(`users/${account.id}/deletedSessions`);
  const deletedIds = new Set(tombstones.map(({ id }) => id));
  return new Map(
    [...sessions].map(([id, entries]) => [deletedIds.has(id) ? getReplacementId(id) : id, entries]),
  );
}

async function expectServerToMatch(account, sessions, expectedSummary) {
  const serverSessions = await readCollection('sessions', { userId: account.id });
  expect(summarizeSessions(serverSessions)).toEqual(expectedSummary);
  for (const [sessionId, entries] of sessions) {
    expect(await readCollection(`sessions/${sessionId}/shots`)).toMatchObject(entries);
  }
}

async function expectDeviceToMatch(device, expectedSummary) {
  await device.waitForSessions((listedSessions) =>
    expect(summarizeSessions(listedSessions)).toEqual(expectedSummary),
  );

  await device.kill();
  const offlineStore = await launchLocalStore(device);
  expect(summarizeSessions(offlineStore.select(selectAllSessions))).toEqual(expectedSummary);

  await device.launch();
  await device.waitForUploads();
  await device.kill();
  expect(getUnsyncedKeys(device.storage)).toEqual([]);
}

async function expectConvergence(commands) {
  const account = await createAccount({ hasProfile: false });
  const devices = [createSyncDevice(account), createSyncDevice(account)];
  const sessions = new Map();
  const endTimes = new Map();
  const models = devices.map((device, index) => ({
    sessions,
    endTimes,
    liveEntries: [],
    otherDevice: devices[1 - index],
  }));
  await Promise.all(devices.map((device) => device.launch()));

  for (const { type, deviceIndex, ...fields } of commands) {
    await FAULT_COMMANDS[type](devices[deviceIndex], models[deviceIndex], fields);
  }

  for (const [deviceIndex, device] of devices.entries()) {
    await FAULT_COMMANDS.freeStorage(device, models[deviceIndex]);
    FAULT_COMMANDS.finishSession(device, models[deviceIndex]);
    FAULT_COMMANDS.discardSession(device, models[deviceIndex]);
  }
  await Promise.all(devices.map(FAULT_COMMANDS.completeUploads));

  const expectedSessions = await applyReplacementIds(account, sessions);
  const expectedSummary = Object.fromEntries(
    [...expectedSessions].map(([id, entries]) => [id, { ...sumTotals(entries), isFinished: true }]),
  );
  await Promise.all(devices.map((device) => expectDeviceToMatch(device, expectedSummary)));
  await expectServerToMatch(account, expectedSessions, expectedSummary);
}

test(
  'two devices and Firestore converge on the model after any sequence of faults',
  async () => {
    const property = fc
      .asyncProperty(faultSequenceArbitrary, (commands) => expectConvergence(commands))
      .afterEach(async () => {
        await testTeardown.runCallbacks();
        await fileTeardown.runCallbacks();
      });

    // Network timing differs between runs of one sequence, so shrinking would mislead.
    await fc.assert(property, { ...PARAMETERS, endOnFailure: true, includeErrorInReport: true });
  },
  (PARAMETERS.numRuns + 2) * WAIT_TIMEOUT_MS,
);
