/** @cloud-functions */
import { discardLiveSession, finishLiveSession } from '../../../store/liveSession/lifecycleThunks';
import { selectWorkoutDrillTotals } from '../../../store/liveSession/liveSessionSelectors';
import { logSet, undoLastEntry } from '../../../store/liveSession/loggingThunks';
import { deleteSession } from '../../../store/sessions/sessionThunks';
import { readDocument } from '../../support/admin';
import {
  createAccount,
  createAssignment,
  createPlayer,
  createTeam,
  waitForProgress,
} from '../../support/fixtures';
import { waitForStorage } from '../../support/sync/localStore';
import { readServerTotals } from '../../support/sync/serverSessions';
import { startAssignment } from '../../support/sync/sessionActions';
import { launchSyncDevice } from '../../support/sync/syncDevice';

let team;
let player;
let assignment;
let device;
let sessionId;

function logAttempts(attempts) {
  return device.dispatch(logSet({ attempts, makes: 0 })).outcome;
}

function createDrillTotals(attempts) {
  return { [assignment.workout.drills[0].id]: { attempts, makes: 0 } };
}

function expectProgress(expected) {
  return waitForProgress(player, assignment, expected);
}

beforeAll(async () => {
  team = await createTeam(await createAccount());
  player = await createPlayer(team);
});

beforeEach(async () => {
  [assignment, device] = await Promise.all([createAssignment(team), launchSyncDevice(player)]);
  sessionId = startAssignment(device, assignment);
});

test('discarding after the first shot returns progress to not started', async () => {
  logAttempts(1);
  await expectProgress({ state: 'inProgress' });

  device.dispatch(discardLiveSession());

  await expectProgress({ state: 'notStarted' });
});

test('leaving after undoing every entry deletes the checkpoint, also across a relaunch', async () => {
  logAttempts(1);
  await device.waitForUploads();
  device.dispatch(undoLastEntry());
  await device.relaunch();

  device.dispatch(discardLiveSession());

  await device.waitForUploads();
  expect(await readDocument(`sessions/${sessionId}`)).toBeNull();
});

test('undoing the completing entry takes the completion back', async () => {
  logAttempts(19);
  logAttempts(1);
  await expectProgress({ state: 'completed' });

  device.dispatch(undoLastEntry());

  await expectProgress({ state: 'inProgress', completedAt: null });
});

test('a checkpoint still pending at Finish does not reopen the session', async () => {
  await device.setFirestoreReachable(false);
  logAttempts(10);
  await waitForStorage();
  logAttempts(3);
  device.dispatch(finishLiveSession());

  await device.setFirestoreReachable(true);

  await device.waitForUploads();
  expect(await readDocument(`sessions/${sessionId}`)).toMatchObject({
    attempts: 13,
    endedAt: expect.any(Number),
  });
});

test('resuming after a checkpoint counts each shot once', async () => {
  logAttempts(10);
  await expectProgress({ drillTotals: createDrillTotals(10) });
  await device.relaunch();
  logAttempts(2);
  device.dispatch(finishLiveSession());

  startAssignment(device, assignment);
  logAttempts(7);

  expect(device.select(selectWorkoutDrillTotals)).toEqual(createDrillTotals(19));
  await expectProgress({ state: 'inProgress', drillTotals: createDrillTotals(19) });
});

test('a new device resumes from the checkpoint of a lost one', async () => {
  logAttempts(10);
  await device.waitForUploads();
  await device.kill();
  device = await launchSyncDevice(player);

  startAssignment(device, assignment);

  expect(logAttempts(10)).toBe('workoutCompleted');
});

test('deleting the completing session reverts completion', async () => {
  logAttempts(20);
  device.dispatch(finishLiveSession());
  await expectProgress({ state: 'completed' });

  device.dispatch(deleteSession(sessionId));

  await expectProgress({ state: 'notStarted', completedAt: null });
});

test('the shots are saved when the assignment is deleted in mid-session', async () => {
  logAttempts(10);
  await expectProgress({ state: 'inProgress' });

  await team.coach.callFunction('deleteAssignment', { assignmentId: assignment.id });

  logAttempts(5);
  device.dispatch(finishLiveSession());

  await device.waitForUploads();
  const totals = { attempts: 15, makes: 0 };
  expect((await readServerTotals(player))[sessionId]).toEqual({ session: totals, shots: totals });
});
