import fc from 'fast-check';

import { MAX_WORKOUT_DRILLS } from '../../functions/domain/limits';
import { ZONE_IDS } from '../../functions/domain/zones';
import { finishLiveSession, startLiveSession } from '../../store/liveSession/lifecycleThunks';
import { chooseZone, logShot } from '../../store/liveSession/loggingThunks';
import { selectSessionById } from '../../store/sessions/sessionSelectors';
import { selectNextQueueItem } from '../../store/sync/syncSlice';
import { readDocument } from '../support/admin';
import { createAccount } from '../support/fixtures';
import {
  getPropertyParameters,
  liveCommandsArbitrary,
  runLiveCommand,
  startOptionsArbitrary,
} from '../support/sync/arbitraries';
import { createLocalAssignment } from '../support/sync/sessionActions';
import { launchSyncDevice } from '../support/sync/syncDevice';
import { waitUntil } from '../support/waitUntil';

/** Returns the inputs that cost the rules the most expressions: every zone and 20 drills. */
function createLargestExample() {
  const drillFields = Array(MAX_WORKOUT_DRILLS).fill({ zoneIds: ZONE_IDS, repTarget: 100 });
  const { id: assignmentId, teamId, workout } = createLocalAssignment(drillFields);
  const commands = workout.drills.flatMap((drill, index) => [
    { type: 'zone', zoneId: drill.zoneIds[index % ZONE_IDS.length] },
    { type: 'set', counts: { attempts: 100, makes: 100 } },
  ]);
  return [{ assignmentId, teamId, workout }, commands];
}

async function expectQueuedSessionToUpload(device) {
  const { session } = device.select(selectNextQueueItem);
  await waitUntil(() => device.select(selectNextQueueItem) === undefined);
  expect(await readDocument(`sessions/${session.id}`)).toMatchObject(session);
}

test('the rules accept any checkpoint, session and shots that the app produces', async () => {
  const device = await launchSyncDevice(await createAccount({ hasProfile: false }));

  const property = fc.asyncProperty(
    startOptionsArbitrary,
    liveCommandsArbitrary,
    async (options, commands) => {
      device.dispatch(startLiveSession(options));
      for (const command of commands) runLiveCommand(device, command);
      device.dispatch(chooseZone(1));
      device.dispatch(logShot(true));
      if (options.assignmentId) await expectQueuedSessionToUpload(device);

      const sessionId = device.dispatch(finishLiveSession());

      await expectQueuedSessionToUpload(device);
      expect(device.select(selectSessionById, sessionId).syncState).toBe('synced');
    },
  );

  await fc.assert(property, { ...getPropertyParameters(12), examples: [createLargestExample()] });
});
