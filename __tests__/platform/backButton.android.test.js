import { createAccount } from '../support/fixtures';
import { launchPhone, pressAndroidBack } from '../support/phone';
import { getSessionTotal, logShots } from '../support/steps/liveSession';

let phone;

beforeEach(async () => {
  phone = await launchPhone(await createAccount());
});

test('Back leaves an empty session without asking', async () => {
  await phone.press('Start Free Session');

  pressAndroidBack();

  expect(await phone.findByLabelText('Start Free Session')).toBeOnTheScreen();
});

test('Back asks before it discards shots, and a second Back keeps them', async () => {
  await phone.press('Start Free Session');
  await logShots(phone, 11, ['Make']);

  pressAndroidBack();
  await phone.findByText('Discard session?');
  pressAndroidBack();

  expect(phone.queryByText('Discard session?')).not.toBeOnTheScreen();
  expect(getSessionTotal(phone)).toBe('1 of 1, 100.0%');
});

test("Back asks before it discards a form's input, and a second Back keeps it", async () => {
  await phone.press('Create Team');
  await phone.typeText('Team name', 'Eastside Hawks');

  pressAndroidBack();
  await phone.findByText('Discard team?');
  pressAndroidBack();

  expect(phone.getByLabelText('Team name')).toHaveDisplayValue('Eastside Hawks');
});

test('Back closes a sheet, and stays on its screen', async () => {
  await phone.press('Workouts');
  await phone.press(/^Elbow to Elbow, /);
  await phone.findByLabelText('Start workout');

  pressAndroidBack();

  expect(phone.queryByLabelText('Start workout')).not.toBeOnTheScreen();
  expect(phone.getByLabelText('Start Elbow to Elbow')).toBeOnTheScreen();
});
