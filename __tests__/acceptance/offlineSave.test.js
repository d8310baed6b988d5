/** @cloud-functions */
import { act } from '@testing-library/react-native';

import { createAssignment, createTeamWithPlayer } from '../support/fixtures';
import { launchPhone } from '../support/phone';
import { openTeamFromHome } from '../support/steps/coach';
import { finishAndReturnHome, logShots } from '../support/steps/liveSession';

test('Acceptance check 10, Offline save: a session is local in History, then syncs, and the coach sees it', async () => {
  const { team, player } = await createTeamWithPlayer();
  await createAssignment(team);
  const playerPhone = await launchPhone(player);
  await playerPhone.findByLabelText(/^Start Corner work/);
  const coachPhone = await launchPhone(team.coach);
  await openTeamFromHome(coachPhone, team);
  await coachPhone.press(player.displayName);

  await act(playerPhone.goOffline);
  await playerPhone.press(/^Start Corner work/);
  await logShots(playerPhone, 9, ['Make', 'Miss', 'Make']);
  await finishAndReturnHome(playerPhone);
  await playerPhone.openTab('History');

  expect(
    await playerPhone.findByLabelText(/^Corner work, .*2 of 3, 66.7%, Local$/),
  ).toBeOnTheScreen();
  expect(coachPhone.queryByLabelText(/^Corner work, .*2 of 3/)).not.toBeOnTheScreen();

  await act(playerPhone.goOnline);

  expect(await playerPhone.findByLabelText(/^Corner work, .*2 of 3, 66.7%$/)).toBeOnTheScreen();
  expect(await coachPhone.findByLabelText(/^Corner work, .*2 of 3, 66.7%$/)).toBeOnTheScreen();
});
