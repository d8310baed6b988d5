/** @cloud-functions */
import {
  createLatestAssignmentsSubscription,
  createPendingPlayerSubscriptions,
  createRecentAssignmentSubscriptions,
} from '../../../store/assignments/coachSubscriptions';
import {
  createOwnActiveSubscriptions,
  createOwnCompletedSubscription,
  createOwnExpiredSubscription,
} from '../../../store/assignments/playerSubscriptions';
import { updateDocument } from '../../support/admin';
import { getRelativeDate } from '../../support/dates';
import { createDevice } from '../../support/device';
import { createAssignment, createTeamWithPlayer, recordProgress } from '../../support/fixtures';
import { testTeardown } from '../../support/teardown';

const TODAY = getRelativeDate(0);

let team;
let player;
let pendingAssignments;

beforeAll(async () => {
  ({ team, player } = await createTeamWithPlayer());
  pendingAssignments = [
    await createAssignment(team, { name: '13 days overdue', dueDate: getRelativeDate(-13) }),
    await createAssignment(team, { name: 'Undated' }),
  ];
  await createAssignment(team, { name: '14 days overdue', dueDate: getRelativeDate(-14) });
  await createAssignment(team, { name: '90 days overdue', dueDate: getRelativeDate(-90) });

  const oldAssignment = await createAssignment(team, { name: 'Completed long ago' });
  await updateDocument(`assignments/${oldAssignment.id}`, { createdAt: new Date('2020-01-01') });
  await recordProgress(player, oldAssignment, { startedAt: Date.parse('2020-01-02') });
  await recordProgress(
    player,
    await createAssignment(team, { name: 'Completed today', dueDate: TODAY }),
  );
});

async function readFirstData(account, subscription) {
  const { firebase } = await createDevice(account).start();
  const context = { firestore: firebase.firestore, userId: account.id };
  return new Promise((resolve, reject) => {
    const observer = { onData: resolve, onError: reject, onStale() {} };
    testTeardown.addCallback(subscription.subscribe(context, observer));
  });
}

async function readWorkoutNames(account, subscriptions) {
  const recordLists = await Promise.all(
    subscriptions.map((subscription) => readFirstData(account, subscription)),
  );
  return recordLists.flat().map((record) => record.workout.name);
}

test("a player's launch reads no completed or expired assignment", async () => {
  expect(await readWorkoutNames(player, createOwnActiveSubscriptions(TODAY))).toEqual([
    '13 days overdue',
    'Undated',
  ]);
});

test('a page of expired assignments starts with the most recently due', async () => {
  const subscription = createOwnExpiredSubscription(TODAY, { teamId: team.id, maxCount: 1 });

  expect(await readWorkoutNames(player, [subscription])).toEqual(['14 days overdue']);
});

test('a page of completed assignments starts with the most recently completed', async () => {
  const subscription = createOwnCompletedSubscription({ maxCount: 1 });

  expect(await readWorkoutNames(player, [subscription])).toEqual(['Completed today']);
});

test('the dashboard reads no expired or old completed assignment', async () => {
  const subscriptions = createRecentAssignmentSubscriptions(team.id, TODAY);

  expect(await readWorkoutNames(team.coach, subscriptions)).toEqual([
    '13 days overdue',
    'Completed today',
    'Undated',
  ]);
});

test('the dashboard reads each pending progress document in one listener only', async () => {
  const subscriptions = createPendingPlayerSubscriptions(team.id, TODAY);

  const dataList = await Promise.all(
    subscriptions.map((subscription) => readFirstData(team.coach, subscription)),
  );

  expect(dataList).toEqual(pendingAssignments.map(({ id }) => ({ [id]: [player.id] })));
});

test("a page of a team's assignments has the newest, with their completion counts", async () => {
  const subscription = createLatestAssignmentsSubscription(team.id, { maxCount: 2 });

  expect(await readFirstData(team.coach, subscription)).toMatchObject([
    { workout: { name: 'Completed today' }, completedCount: 1 },
    { workout: { name: '90 days overdue' }, completedCount: 0 },
  ]);
});
