/** @cloud-functions */
import { getDayStartTime } from '../../utils/dates';
import { readCollection, readDocument, updateDocument } from '../support/admin';
import { getRelativeDate } from '../support/dates';
import {
  createAccount,
  createAssignment,
  createPlayer,
  createStoredSession,
  createTeam,
  createTeamWithPlayer,
  joinTeam,
} from '../support/fixtures';
import { launchOnPlayerDetail } from '../support/steps/coach';

const SHARED_ZONE_LABEL = 'Right wing 3, 8 of 32, 25.0%';

let team;
let player;

beforeEach(async () => {
  ({ team, player } = await createTeamWithPlayer({ shareFreeSessions: true }));
  await createStoredSession(player, { zoneTotals: { 12: { attempts: 32, makes: 8 } } });
});

test("a sharing player's map leaves out another team's assigned work", async () => {
  const otherTeam = await createTeam(await createAccount());
  await joinTeam(player, otherTeam);
  const zoneTotals = { 12: { attempts: 10, makes: 10 } };
  await createStoredSession(player, { assignment: await createAssignment(otherTeam), zoneTotals });
  const phone = await launchOnPlayerDetail(team, player);

  expect(await phone.findByLabelText(SHARED_ZONE_LABEL)).toBeOnTheScreen();
});

describe('a session from before the last 30 days', () => {
  let phone;

  beforeEach(async () => {
    await createStoredSession(player, {
      startedAt: getDayStartTime(getRelativeDate(-30)),
      zoneTotals: { 12: { attempts: 8, makes: 8 } },
    });
    phone = await launchOnPlayerDetail(team, player);
  });

  test('is not on the map at first', async () => {
    expect(await phone.findByLabelText(SHARED_ZONE_LABEL)).toBeOnTheScreen();
  });

  test('is on the map for all time', async () => {
    await phone.press('All time');

    expect(await phone.findByLabelText('Right wing 3, 16 of 40, 40.0%')).toBeOnTheScreen();
  });

  test('is among the recent sessions', async () => {
    expect(await phone.findByLabelText(/^Free session, .*, 8 of 8, /)).toBeOnTheScreen();
  });
});

test('a resumed session counts earlier sessions that are no longer recent', async () => {
  const assignment = await createAssignment(team);
  for (let dayOffset = -19; dayOffset <= 0; dayOffset += 1) {
    const startedAt = getDayStartTime(getRelativeDate(dayOffset));
    const zoneTotals = { 9: { attempts: 1, makes: 1 } };
    await createStoredSession(player, { assignment, startedAt, zoneTotals });
  }
  const phone = await launchOnPlayerDetail(team, player);
  await phone.press(/^Corner work, Today/);

  expect(await phone.findByLabelText(/^Corner threes, rep target met/)).toBeOnTheScreen();
});

test('opens a recent session read-only', async () => {
  const phone = await launchOnPlayerDetail(team, player);
  await phone.press(/^Free session, /);
  await phone.findByLabelText('Misses: 24');

  expect(phone.queryByText('Delete session')).not.toBeOnTheScreen();
});

test('opens a session whose drills are malformed', async () => {
  const workout = { id: 'workout-1', name: 'Malformed', drills: [null, 7] };
  await createStoredSession(player, { workout, drillTotals: { 'drill-1': null } });
  const phone = await launchOnPlayerDetail(team, player);
  await phone.press(/^Malformed, /);

  expect(await phone.findByLabelText('Makes: 5')).toBeOnTheScreen();
});

test('withdraws an open free session when the player stops sharing', async () => {
  const phone = await launchOnPlayerDetail(team, player);
  await phone.press(/^Free session, /);
  await updateDocument(`users/${player.id}`, { shareFreeSessions: false });

  expect(await phone.findByText('This session is no longer available')).toBeOnTheScreen();
});

test('withdraws the map when the player leaves', async () => {
  const phone = await launchOnPlayerDetail(team, player);
  await phone.findByLabelText(SHARED_ZONE_LABEL);
  await player.callFunction('leaveTeam', { teamId: team.id });
  await phone.findByText('This player is no longer on the team');

  expect(phone.queryByLabelText(SHARED_ZONE_LABEL)).not.toBeOnTheScreen();
});

test('removes the player after confirmation', async () => {
  const phone = await launchOnPlayerDetail(team, player);
  await phone.press('More options');
  await phone.press('Remove from team');
  await phone.press('Remove');
  await phone.findByText('Share your code to add players');

  expect(await readDocument(`memberships/${team.id}_${player.id}`)).toMatchObject({
    status: 'removed',
  });
});

test("assigns the player's weak spot to them alone in two taps", async () => {
  await createPlayer(team, { displayName: 'Lena Kim' });
  const phone = await launchOnPlayerDetail(team, player);
  await phone.press('Assign');
  await phone.press('Save and assign');
  await phone.findByLabelText('Maya Chen, Not started');

  expect(await readCollection('assignments', { teamId: team.id })).toMatchObject([
    { assigneeIds: [player.id], workout: { drills: [{ zoneIds: [12], repTarget: 50 }] } },
  ]);
});
