/** @cloud-functions */
import { act, fireEvent } from '@testing-library/react-native';

import { formatDate } from '../../utils/dates';
import { readCollection } from '../support/admin';
import { delayNextResponse, dropNextRequest, dropNextResponse } from '../support/callableFaults';
import { getRelativeDate } from '../support/dates';
import {
  createAssignment,
  createDrill,
  createPlayer,
  createTeamWithPlayer,
} from '../support/fixtures';
import { launchPhone } from '../support/phone';
import { addCornerDrill, launchOnDashboard } from '../support/steps/coach';

let team;
let player;
let phone;

beforeEach(async () => {
  ({ team, player } = await createTeamWithPlayer());
});

async function openBuilder() {
  phone = await launchOnDashboard(team);
  await phone.press('New Workout');
}

/** Waits for Assignment Detail, and resolves to the team's stored assignments. */
async function readSavedAssignments() {
  await phone.findByLabelText('Maya Chen, Not started');
  return readCollection('assignments', { teamId: team.id });
}

async function pressAll(names) {
  for (const name of names) await phone.press(name);
}

test('assigns a one-drill workout to the whole team in 5 taps, without typing', async () => {
  phone = await launchOnDashboard(team);

  await pressAll(['New Workout', 'Add drill', /^Top 3, /, 'Save drill']);
  await phone.findByLabelText('Edit Top 3, 20 shots');
  await phone.press('Save and assign');

  const drill = { name: 'Top 3', zoneIds: [11], repTarget: 20, makeTarget: null };
  expect(await readSavedAssignments()).toMatchObject([
    { workout: { name: 'Top 3', drills: [drill] }, includesAllPlayers: true, dueDate: null },
  ]);
});

test('opens the saved assignment in the tab that the coach came from', async () => {
  phone = await launchPhone(team.coach);
  await phone.openTab('Teams');

  await pressAll([
    team.name,
    'New Workout',
    'Use a built-in workout',
    'Free Throws',
    'Save and assign',
  ]);

  await phone.findByLabelText('Maya Chen, Not started');
  expect(phone.getByRole('tab', { name: 'Teams' })).toBeSelected();
});

test('saves the chosen players and the due date', async () => {
  await createPlayer(team, { displayName: 'Dev Rao' });
  await openBuilder();
  await addCornerDrill(phone);

  await pressAll(['Choose players', 'Maya Chen', 'Done', /^Due date/]);
  await phone.pickDate(getRelativeDate(3));
  await phone.press('Save and assign');

  expect(await readSavedAssignments()).toMatchObject([
    { assigneeIds: [player.id], dueDate: getRelativeDate(3) },
  ]);
});

test('saves the drills of a built-in workout as edited, reordered and removed', async () => {
  await openBuilder();
  await pressAll(['Use a built-in workout', 'Free Throws']);

  await pressAll(['Options for Tired legs', 'Move up']);
  await pressAll(['Options for Find your rhythm', 'Remove drill', 'Remove']);
  await phone.press(/^Edit Tired legs/);
  await phone.typeText('Shots', '15');
  await phone.press('Save drill');
  await phone.findByText('2 of 20 · 35 shots');
  await phone.press('Save and assign');

  const [{ workout }] = await readSavedAssignments();
  expect(workout.drills).toMatchObject([
    { id: 'drill-1', name: 'Tired legs', repTarget: 15 },
    { id: 'drill-2', name: 'Two at a time', repTarget: 20 },
  ]);
});

test('keeps a typed drill name when the zones change', async () => {
  await openBuilder();
  await phone.press('Add drill');
  await phone.typeText('Drill name', 'Flare screens');

  await phone.press(/^Top 3, /);

  await phone.findByLabelText('Top 3, in this drill');
  expect(phone.getByLabelText('Drill name')).toHaveDisplayValue('Flare screens');
});

test('names the drill limit in a duplicate of a 20-drill workout', async () => {
  await createAssignment(team, { drills: Array.from({ length: 20 }, () => createDrill()) });
  phone = await launchOnDashboard(team);
  await phone.press(/^Corner work, /);
  await phone.findByLabelText('Maya Chen, Not started');

  await pressAll(['More options', 'Duplicate']);

  expect(await phone.findByText('A workout can have up to 20 drills')).toBeOnTheScreen();
  expect(phone.queryByLabelText('Add drill')).not.toBeOnTheScreen();
});

test('asks before leaving, and keeps the form on "Keep editing"', async () => {
  await openBuilder();
  await phone.typeText('Workout name', 'Friday shooting');

  await pressAll(['Close', 'Keep editing']);

  expect(await phone.findByLabelText('Workout name')).toHaveDisplayValue('Friday shooting');
});

test('keeps the form after a failed save', async () => {
  await openBuilder();
  await addCornerDrill(phone);
  dropNextRequest('createAssignment');

  await phone.press('Save and assign');

  expect(await phone.findByText(/^Couldn't reach Spotup/)).toBeOnTheScreen();
  expect(phone.getByLabelText('Edit Corner threes, 20 shots')).toBeOnTheScreen();
});

test('Repeat creates one assignment per day, also when a lost response is retried', async () => {
  const dueDates = [1, 2, 4].map(getRelativeDate);
  await openBuilder();
  await addCornerDrill(phone);
  fireEvent(phone.getByLabelText('Repeat'), 'valueChange', true);
  await pressAll(dueDates.map((date) => formatDate(date, getRelativeDate(0))));

  const firstResponse = delayNextResponse('createAssignment');
  await phone.press('Save and assign 3 days');
  const deliverFirstResponse = await act(() => firstResponse);
  dropNextResponse('createAssignment');
  deliverFirstResponse();
  await phone.findByText(/^Only 1 of 3 days assigned/);
  await phone.press('Save and assign 2 days');

  const assignments = await readSavedAssignments();
  expect(assignments.map((assignment) => assignment.dueDate).sort()).toEqual(dueDates);
});
