/** @cloud-functions */
import { waitFor } from '@testing-library/react-native';

import { readCollection } from '../support/admin';
import { getRelativeDate } from '../support/dates';
import {
  createAssignment,
  createDrill,
  createPlayer,
  createTeamWithPlayer,
} from '../support/fixtures';
import { launchPhone } from '../support/phone';
import {
  addCornerDrill,
  launchOnDashboard,
  launchOnWorkoutBuilder,
  pickRepeatDays,
} from '../support/steps/coach';
import { pressRapidly } from '../support/steps/liveSession';

let team;
let player;
let phone;

beforeEach(async () => {
  ({ team, player } = await createTeamWithPlayer());
});

async function openBuilder() {
  phone = await launchOnWorkoutBuilder(team);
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

test('assigns once for two rapid taps on Save', async () => {
  await openBuilder();
  await addCornerDrill(phone);

  pressRapidly(phone, 'Save and assign', 2);

  expect(await readSavedAssignments()).toHaveLength(1);
});

test('opens the saved assignment in the tab that the coach came from', async () => {
  phone = await launchPhone(team.coach);
  await phone.openTab('Teams');

  await pressAll([team.name, 'New Workout', 'Use a built-in workout', 'Free Throws']);
  await phone.findByLabelText(/^Edit Tired legs/);
  await phone.press('Save and assign');

  await phone.findByLabelText('Maya Chen, Not started');
  expect(phone.getByRole('tab', { name: 'Teams' })).toBeSelected();
});

test('saves the chosen players', async () => {
  await createPlayer(team, { displayName: 'Dev Rao' });
  await openBuilder();
  await addCornerDrill(phone);

  await pressAll(['Choose players', 'Maya Chen', 'Done', 'Save and assign']);

  expect(await readSavedAssignments()).toMatchObject([{ assigneeIds: [player.id] }]);
});

test('saves the due date', async () => {
  const dueDate = getRelativeDate(3);
  await openBuilder();
  await addCornerDrill(phone);

  await phone.press(/^Due date/);
  await phone.pickDate(dueDate);
  await phone.press('Save and assign');

  expect(await readSavedAssignments()).toMatchObject([{ dueDate }]);
});

describe('a copy of a built-in workout', () => {
  beforeEach(async () => {
    await openBuilder();
    await pressAll(['Use a built-in workout', 'Free Throws']);
  });

  async function saveAndReadDrills() {
    await phone.press('Save and assign');
    const [{ workout }] = await readSavedAssignments();
    return workout.drills;
  }

  test('is saved with an edited drill', async () => {
    await phone.press(/^Edit Tired legs/);
    await phone.typeText('Shots', '15');
    await phone.press('Save drill');
    await phone.findByLabelText(/^Edit Tired legs, 15 shots/);

    const drills = await saveAndReadDrills();

    expect(drills.at(-1)).toMatchObject({ name: 'Tired legs', repTarget: 15 });
  });

  test('is saved with its drills reordered', async () => {
    await pressAll(['Options for Tired legs', 'Move up']);

    expect(await saveAndReadDrills()).toMatchObject([
      { id: 'drill-1', name: 'Find your rhythm' },
      { id: 'drill-2', name: 'Tired legs' },
      { id: 'drill-3', name: 'Two at a time' },
    ]);
  });

  test('is saved without a removed drill', async () => {
    await pressAll(['Options for Find your rhythm', 'Remove drill', 'Remove']);

    expect(await saveAndReadDrills()).toMatchObject([
      { id: 'drill-1', name: 'Two at a time' },
      { id: 'drill-2', name: 'Tired legs' },
    ]);
  });
});

test('keeps a typed drill name when the zones change', async () => {
  await openBuilder();
  await phone.press('Add drill');
  await phone.typeText('Drill name', 'Flare screens');

  await phone.press(/^Top 3, /);

  await phone.findByLabelText('Top 3, in this drill');
  expect(phone.getByLabelText('Drill name')).toHaveDisplayValue('Flare screens');
});

describe('a duplicate of a 20-drill workout', () => {
  beforeEach(async () => {
    await createAssignment(team, { drills: Array.from({ length: 20 }, () => createDrill()) });
    phone = await launchOnDashboard(team);
    await phone.press(/^Corner work, /);
    await phone.findByLabelText('Maya Chen, Not started');
    await pressAll(['More options', 'Duplicate']);
    await phone.findByLabelText('Workout name');
  });

  test('names the drill limit', () => {
    expect(phone.getByText('A workout can have up to 20 drills')).toBeOnTheScreen();
  });

  test('cannot take another drill', () => {
    expect(phone.queryByLabelText('Add drill')).not.toBeOnTheScreen();
  });
});

test('keeps the form on "Keep editing"', async () => {
  await openBuilder();
  await phone.typeText('Workout name', 'Friday shooting');

  await pressAll(['Close', 'Keep editing']);

  expect(await phone.findByLabelText('Workout name')).toHaveDisplayValue('Friday shooting');
});

test('Repeat creates one assignment per day', async () => {
  const dueDates = [1, 2, 4].map(getRelativeDate);
  await openBuilder();
  await addCornerDrill(phone);
  await pickRepeatDays(phone, dueDates);

  await phone.press('Save and assign 3 days');

  const assignments = await readSavedAssignments();
  expect(assignments.map((assignment) => assignment.dueDate).sort()).toEqual(dueDates);
});

describe('a drill saved with no name, no zones and more makes than shots', () => {
  const MAKES_ERROR = "Makes can't be more than shots";

  beforeEach(async () => {
    await openBuilder();
    await phone.press('Add drill');
    await phone.typeText('Makes (optional)', '25');
    await phone.press('Save drill');
  });

  test('shows all its errors at once', async () => {
    expect(await phone.findByText('Enter a drill name')).toBeOnTheScreen();
    expect(await phone.findByText('Pick at least one zone')).toBeOnTheScreen();
    expect(await phone.findByText(MAKES_ERROR)).toBeOnTheScreen();
  });

  test('loses the makes error when the shots are raised', async () => {
    await phone.findByText(MAKES_ERROR);

    await phone.typeText('Shots', '40');

    await waitFor(() => expect(phone.queryByText(MAKES_ERROR)).not.toBeOnTheScreen());
  });
});
