/** @cloud-functions */
import { formatDueDate } from '../../utils/assignments/assignmentText';
import { readCollection } from '../support/admin';
import {
  delayNextRequest,
  delayNextResponse,
  dropNextRequest,
  dropNextResponse,
} from '../support/callableFaults';
import { getRelativeDate } from '../support/dates';
import { createTeamWithPlayer } from '../support/fixtures';
import {
  addCornerDrill,
  launchOnWorkoutBuilder,
  pickRepeatDays,
  toggleRepeatDays,
} from '../support/steps/coach';

const ORIGINAL_NAME = 'Corner threes';
const EDITED_NAME = 'Friday shooting';
const SAVE_LABEL = /^Save and assign/;

// Today and the next four days.
let dates;
let team;
let phone;

beforeEach(async () => {
  dates = [0, 1, 2, 3, 4].map(getRelativeDate);
  ({ team } = await createTeamWithPlayer());
  phone = await launchOnWorkoutBuilder(team);
  await addCornerDrill(phone);
});

async function saveAndWaitForFailure() {
  await phone.press(SAVE_LABEL);
  await phone.findByText(/Couldn't reach Spotup/);
}

async function renameAndSave() {
  await phone.typeText('Workout name', EDITED_NAME);
  await phone.press(SAVE_LABEL);
}

async function setDueDateAndSave(dueDate) {
  await phone.press(/^Due date/);
  await phone.pickDate(dueDate);
  await phone.press(SAVE_LABEL);
}

function waitForAssignmentDetail() {
  return phone.findByLabelText('Maya Chen, Not started');
}

function waitForEarlierVersionResult() {
  return phone.findByText('Earlier version assigned');
}

/** Resolves to `[dueDate, workoutName]` for each of the team's assignments, sorted. */
async function readStoredVersions() {
  const assignments = await readCollection('assignments', { teamId: team.id });
  return assignments.map(({ dueDate, workout }) => [dueDate, workout.name]).sort();
}

describe('while a save is pending', () => {
  beforeEach(async () => {
    const response = delayNextResponse('createAssignment');
    await phone.press(SAVE_LABEL);
    await response;
    await phone.findByRole('button', { name: SAVE_LABEL, busy: true });
  });

  test('the name is disabled', () => {
    expect(phone.getByLabelText('Workout name')).toBeDisabled();
  });

  test('the other fields ignore presses', async () => {
    await phone.press('Add drill');

    expect(phone.queryByLabelText('Save drill')).not.toBeOnTheScreen();
  });
});

describe('after a request that never reached the server', () => {
  beforeEach(async () => {
    dropNextRequest('createAssignment');
    await saveAndWaitForFailure();
  });

  test('the form keeps its input', () => {
    expect(phone.getByLabelText('Edit Corner threes, 20 shots')).toBeOnTheScreen();
  });

  test('an edited retry assigns the edited version', async () => {
    await renameAndSave();

    await waitForAssignmentDetail();
    expect(await readStoredVersions()).toEqual([[null, EDITED_NAME]]);
  });
});

test('a first request that arrives after a retry with another due date adds nothing', async () => {
  const deliverFirstRequest = delayNextRequest('createAssignment');
  await saveAndWaitForFailure();
  await setDueDateAndSave(dates[3]);
  await waitForAssignmentDetail();

  await deliverFirstRequest();

  expect(await readStoredVersions()).toEqual([[dates[3], ORIGINAL_NAME]]);
});

test('closing the form after an offline save says that nothing is assigned', async () => {
  await phone.goOffline();
  await phone.press(SAVE_LABEL);
  await phone.findByText("You're offline");

  await phone.press('Close');

  expect(await phone.findByText(/^It hasn't been assigned/)).toBeOnTheScreen();
});

describe('after a lost response', () => {
  beforeEach(async () => {
    dropNextResponse('createAssignment');
    await saveAndWaitForFailure();
  });

  test('an unchanged retry creates no second assignment', async () => {
    await phone.press(SAVE_LABEL);

    await waitForAssignmentDetail();
    expect(await readStoredVersions()).toEqual([[null, ORIGINAL_NAME]]);
  });

  test('a retry with another name creates no second assignment', async () => {
    await renameAndSave();

    await waitForEarlierVersionResult();
    expect(await readStoredVersions()).toEqual([[null, ORIGINAL_NAME]]);
  });

  test('a retry with another due date creates no second assignment', async () => {
    await setDueDateAndSave(dates[3]);

    await waitForEarlierVersionResult();
    expect(await readStoredVersions()).toEqual([[null, ORIGINAL_NAME]]);
  });

  test('an edited retry leads to the stored assignment', async () => {
    await renameAndSave();

    await phone.press('Open assignment');

    expect(await waitForAssignmentDetail()).toBeOnTheScreen();
  });

  test('the coach can choose to assign the edited version too', async () => {
    await renameAndSave();

    await phone.press('Assign my changes too');

    await waitForAssignmentDetail();
    expect(await readStoredVersions()).toEqual([
      [null, ORIGINAL_NAME],
      [null, EDITED_NAME],
    ]);
  });

  test('a toast reports the earlier version if the form is closed during an edited retry', async () => {
    const response = delayNextResponse('createAssignment');
    await renameAndSave();
    const deliverResponse = await response;
    await phone.press('Close');
    await phone.press('Discard');
    await phone.findByLabelText('New Workout');

    deliverResponse();

    expect(await phone.findByText(/^An earlier version was already assigned/)).toBeOnTheScreen();
  });

  test('closing the form warns that the workout may be assigned', async () => {
    await phone.press('Close');

    expect(await phone.findByText(/^It may already be assigned/)).toBeOnTheScreen();
  });
});

describe('after the second of three days never reached the server', () => {
  beforeEach(async () => {
    await pickRepeatDays(phone, [dates[1], dates[3], dates[4]]);
    dropNextRequest('createAssignment', { skipCount: 1 });
    await saveAndWaitForFailure();
  });

  test('the error counts the assigned days', () => {
    expect(phone.getByText(/^Only 1 of 3 days assigned/)).toBeOnTheScreen();
  });

  test('the form says that edits do not reach the assigned days', () => {
    expect(phone.getByText("Edits won't change the days already assigned.")).toBeOnTheScreen();
  });

  test('an edited retry assigns the edited version on the remaining days', async () => {
    await renameAndSave();

    await waitForEarlierVersionResult();
    expect(await readStoredVersions()).toEqual([
      [dates[1], ORIGINAL_NAME],
      [dates[3], EDITED_NAME],
      [dates[4], EDITED_NAME],
    ]);
  });

  test('an edited retry lists the day that keeps the earlier version', async () => {
    await renameAndSave();

    await waitForEarlierVersionResult();
    expect(phone.getByText(/^Due /)).toHaveTextContent(/^Due tomorrow/);
  });

  test('assigning the changes too adds only the day that lacked them', async () => {
    await renameAndSave();

    await phone.press('Assign my changes too');

    await waitForAssignmentDetail();
    expect(await readStoredVersions()).toEqual([
      [dates[1], ORIGINAL_NAME],
      [dates[1], EDITED_NAME],
      [dates[3], EDITED_NAME],
      [dates[4], EDITED_NAME],
    ]);
  });
});

describe('after the response for the second of three days is lost', () => {
  beforeEach(async () => {
    await pickRepeatDays(phone, [dates[1], dates[3], dates[4]]);
    dropNextResponse('createAssignment', { skipCount: 1 });
    await saveAndWaitForFailure();
  });

  async function readStoredDates() {
    return (await readStoredVersions()).map(([dueDate]) => dueDate);
  }

  test('an unchanged retry assigns each day once', async () => {
    await phone.press('Save and assign 2 days');

    await waitForAssignmentDetail();
    expect(await readStoredDates()).toEqual([dates[1], dates[3], dates[4]]);
  });

  test('a retry with a day added before that one assigns each day once', async () => {
    await toggleRepeatDays(phone, [dates[2]]);

    await phone.press('Save and assign 3 days');

    await waitForAssignmentDetail();
    expect(await readStoredDates()).toEqual([dates[1], dates[2], dates[3], dates[4]]);
  });

  test('an edited retry assigns the edited version on the last day only', async () => {
    await renameAndSave();

    await waitForEarlierVersionResult();
    expect(await readStoredVersions()).toEqual([
      [dates[1], ORIGINAL_NAME],
      [dates[3], ORIGINAL_NAME],
      [dates[4], EDITED_NAME],
    ]);
  });

  test('a retry without that day reports that it is assigned', async () => {
    await toggleRepeatDays(phone, [dates[3]]);

    await phone.press('Save and assign');

    await waitForEarlierVersionResult();
    expect(phone.getByText(formatDueDate(dates[3], dates[0]), { exact: false })).toBeOnTheScreen();
  });

  test('removing every remaining day warns that one may be assigned', async () => {
    await toggleRepeatDays(phone, [dates[3], dates[4]]);

    expect(await phone.findByText(/^A day you removed may already be assigned/)).toBeOnTheScreen();
  });
});
