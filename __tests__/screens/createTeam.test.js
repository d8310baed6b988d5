/** @cloud-functions */
import { waitFor } from '@testing-library/react-native';

import { readCollection } from '../support/admin';
import {
  delayNextRequest,
  delayNextResponse,
  dropNextRequest,
  dropNextResponse,
} from '../support/callableFaults';
import { createAccount } from '../support/fixtures';
import { launchPhone } from '../support/phone';
import { submitTeamName, waitForEmptyDashboard } from '../support/steps/teams';

let coach;
let phone;

beforeEach(async () => {
  coach = await createAccount();
  phone = await launchPhone(coach);
  await phone.press('Create Team');
});

async function readTeamNames() {
  const teams = await readCollection('teams', { coachId: coach.id });
  return teams.map((team) => team.name);
}

async function submitAndWaitForFailure(name) {
  await submitTeamName(phone, name);
  await phone.findByText(/^Couldn't reach Spotup/);
}

test('keeps a 40-character name with accents, CJK, emoji and an apostrophe', async () => {
  const name = `L'Étoile 篮球 ${'🏀'.repeat(28)}`;

  await submitTeamName(phone, name);

  await waitForEmptyDashboard(phone);
  expect(await readTeamNames()).toEqual([name]);
});

test('refuses a name of only spaces', async () => {
  await submitTeamName(phone, '     ');

  expect(await phone.findByText('Enter a team name')).toBeOnTheScreen();
});

test('keeps the name when it is refused offline', async () => {
  await phone.goOffline();

  await submitTeamName(phone, 'Hawks');

  await phone.findByText("You're offline");
  expect(phone.getByLabelText('Team name')).toHaveDisplayValue('Hawks');
});

test('disables the name while the request is pending', async () => {
  const response = delayNextResponse('createTeam');

  await submitTeamName(phone, 'Hawks');
  await response;

  await waitFor(() => expect(phone.getByLabelText('Team name')).toBeDisabled());
});

test('uses the edited name when the first request never reached the server', async () => {
  dropNextRequest('createTeam');
  await submitAndWaitForFailure('Hawks');

  await submitTeamName(phone, 'Eagles');

  await waitForEmptyDashboard(phone);
  expect(await readTeamNames()).toEqual(['Eagles']);
});

test('creates no second team when the first request arrives after the edited one', async () => {
  const deliverFirstRequest = delayNextRequest('createTeam');
  await submitAndWaitForFailure('Hawks');
  await submitTeamName(phone, 'Eagles');
  await waitForEmptyDashboard(phone);

  await deliverFirstRequest();

  expect(await readTeamNames()).toEqual(['Eagles']);
});

describe('after a lost response', () => {
  beforeEach(async () => {
    dropNextResponse('createTeam');
    await submitAndWaitForFailure('Hawks');
  });

  test('an unchanged retry creates no second team', async () => {
    await phone.press('Create team');

    await waitForEmptyDashboard(phone);
    expect(await readTeamNames()).toEqual(['Hawks']);
  });

  test('an edited retry creates no second team', async () => {
    await submitTeamName(phone, 'Eagles');

    await phone.findByText('Team already created');
    expect(await readTeamNames()).toEqual(['Hawks']);
  });

  test('an edited retry shows the stored name', async () => {
    await submitTeamName(phone, 'Eagles');

    expect(await phone.findByText(/went through as “Hawks”/)).toBeOnTheScreen();
  });

  test('an edited retry leads to the stored team', async () => {
    await submitTeamName(phone, 'Eagles');

    await phone.press('Open team');

    expect(await phone.findByText('Share your code to add players')).toBeOnTheScreen();
  });

  test('a toast gives the stored name if the form is closed during an edited retry', async () => {
    const response = delayNextResponse('createTeam');
    await submitTeamName(phone, 'Eagles');
    const deliverResponse = await response;
    await phone.press('Close');
    await phone.findByLabelText('Start Free Session');

    deliverResponse();

    expect(await phone.findByText('Your team was already created as “Hawks”')).toBeOnTheScreen();
  });

  test('closing the form warns that the team may exist', async () => {
    await phone.press('Close');

    expect(await phone.findByText(/^The team may already have been created/)).toBeOnTheScreen();
  });
});
