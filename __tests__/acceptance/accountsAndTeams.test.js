/** @cloud-functions */
import { waitFor } from '@testing-library/react-native';

import { createAccount, createTeam } from '../support/fixtures';
import { launchPhone } from '../support/phone';
import { enterJoinCode, submitTeamName, waitForEmptyDashboard } from '../support/steps/teams';

const JOIN_CODE_PATTERN = /^[A-HJ-NP-Z2-9]{6}$/;

async function readJoinCode(coachPhone) {
  const { children } = await coachPhone.findByText(JOIN_CODE_PATTERN);
  return children.join('');
}

test('Acceptance check 1, New account start: Home shows the empty-state prompt, and History is empty', async () => {
  const phone = await launchPhone();

  await phone.press('Sign in');
  await phone.typeText('Display name', 'Maya O.');
  await phone.press('Continue');

  expect(await phone.findByText('No shots yet — start your first session')).toBeOnTheScreen();
  await phone.openTab('History');
  expect(await phone.findByText('No sessions yet')).toBeOnTheScreen();
});

test("Acceptance check 6, Create and join: a player joins by code and appears on the coach's roster", async () => {
  const coachPhone = await launchPhone(await createAccount({ displayName: 'Coach Reyes' }));
  const playerPhone = await launchPhone(await createAccount({ displayName: 'Maya O.' }));
  await coachPhone.press('Create Team');
  await submitTeamName(coachPhone, 'Northside Varsity');
  await waitForEmptyDashboard(coachPhone);

  await enterJoinCode(playerPhone, await readJoinCode(coachPhone));
  expect(await playerPhone.findByText('Northside Varsity')).toBeOnTheScreen();
  await playerPhone.press('Join Northside Varsity');

  expect(await playerPhone.findByText('You play on')).toBeOnTheScreen();
  expect(await coachPhone.findByText('Maya O.')).toBeOnTheScreen();
});

test('Acceptance check 7, Bad code: an unknown code shows "Code not found"', async () => {
  const phone = await launchPhone(await createAccount());

  await enterJoinCode(phone, 'ZZZZZZ');

  expect(await phone.findByText('Code not found')).toBeOnTheScreen();
});

test('Acceptance check 11, Regenerated code: the old code shows "Code not found", and the new one finds the team', async () => {
  const team = await createTeam(await createAccount());
  const coachPhone = await launchPhone(team.coach);
  const playerPhone = await launchPhone(await createAccount());
  await coachPhone.openTab('Teams');
  await coachPhone.press(team.name);
  await coachPhone.press('Regenerate code');
  await coachPhone.press('Regenerate');
  await waitFor(() =>
    expect(
      coachPhone.queryByText(team.joinCode, { includeHiddenElements: true }),
    ).not.toBeOnTheScreen(),
  );

  await enterJoinCode(playerPhone, team.joinCode);
  expect(await playerPhone.findByText('Code not found')).toBeOnTheScreen();

  await playerPhone.typeText('Join code', await readJoinCode(coachPhone));
  expect(await playerPhone.findByText(team.name)).toBeOnTheScreen();
});
