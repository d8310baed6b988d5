/** @cloud-functions */
import { waitFor } from '@testing-library/react-native';

import { readDocument, updateDocument } from '../support/admin';
import { getRelativeDate } from '../support/dates';
import {
  createAssignment,
  createPlayer,
  createTeamWithPlayer,
  recordProgress,
} from '../support/fixtures';
import { launchPhone } from '../support/phone';
import { launchOnDashboard } from '../support/steps/coach';

let team;
let player;

beforeEach(async () => {
  ({ team, player } = await createTeamWithPlayer());
});

test("Home shows a coached team's completion of today's work", async () => {
  await createPlayer(team, { displayName: 'Dev Rao' });
  await createAssignment(team, { dueDate: getRelativeDate(1) });
  await recordProgress(player, await createAssignment(team, { dueDate: getRelativeDate(0) }));

  const phone = await launchPhone(team.coach);

  expect(
    await phone.findByLabelText('Eastside Hawks, 1 workout today, 1 of 2 done'),
  ).toBeOnTheScreen();
});

test('the dashboard keeps an undated assignment that is still pending years later', async () => {
  const assignment = await createAssignment(team);
  await updateDocument(`assignments/${assignment.id}`, { createdAt: new Date('2020-01-01') });

  const phone = await launchOnDashboard(team);

  expect(await phone.findByLabelText(/^Corner work, No due date.*0 of 1 done$/)).toBeOnTheScreen();
});

test('Past Assignments lists completed and expired assignments, but no active one', async () => {
  await createPlayer(team, { displayName: 'Dev Rao' });
  await createAssignment(team, { name: 'Active' });
  await recordProgress(
    player,
    await createAssignment(team, { name: 'Finished', assigneeIds: [player.id] }),
  );
  await recordProgress(
    player,
    await createAssignment(team, { name: 'Expired', dueDate: getRelativeDate(-14) }),
  );
  const phone = await launchOnDashboard(team);

  await phone.press('Past assignments');

  expect(await phone.findByLabelText(/^Finished, .*1 of 1 done$/)).toBeOnTheScreen();
  expect(phone.getByLabelText(/^Expired, .*1 of 2 done$/)).toBeOnTheScreen();
  expect(phone.queryByLabelText(/^Active, /)).not.toBeOnTheScreen();
});

describe('Assignment Detail, due yesterday', () => {
  let assignment;
  let phone;

  beforeEach(async () => {
    assignment = await createAssignment(team, { dueDate: getRelativeDate(-1) });
    phone = await launchOnDashboard(team);
    await phone.press(/^Corner work, /);
    await phone.findByLabelText('Maya Chen, Not started');
  });

  test('shows "Shooting now" after a checkpoint', async () => {
    await recordProgress(player, assignment, { attempts: 10, makes: 6, endedAt: null });

    expect(
      await phone.findByLabelText(/^Maya Chen, Shooting now, 10 of 20 shots/),
    ).toBeOnTheScreen();
  });

  test('marks work completed today as late', async () => {
    await recordProgress(player, assignment);

    expect(await phone.findByText('Late')).toBeOnTheScreen();
  });

  test('opens Player Detail from an assignee', async () => {
    await phone.press('Maya Chen, Not started');

    expect(await phone.findByRole('heading', { name: 'Maya Chen' })).toBeOnTheScreen();
  });

  test('shares the results as a CSV file', async () => {
    await phone.press('More options');
    await phone.press('Export results');

    await waitFor(() => expect(phone.shareSheet.sharedFiles).toHaveLength(1));
    expect(phone.shareSheet.sharedFiles[0].contents).toContain('Maya Chen,Not started,,,0,0,');
  });

  test('deletes the assignment after a confirmation, and returns to the dashboard', async () => {
    await phone.press('More options');
    await phone.press('Delete assignment');
    await phone.press('Delete');

    expect(await phone.findByLabelText('New Workout')).toBeOnTheScreen();
    expect(await readDocument(`assignments/${assignment.id}`)).toBeNull();
  });

  test('says so when the assignment is deleted on another phone', async () => {
    await team.coach.callFunction('deleteAssignment', { assignmentId: assignment.id });

    expect(await phone.findByText('This assignment no longer exists')).toBeOnTheScreen();
  });
});
