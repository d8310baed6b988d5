/** @cloud-functions */
import { createAssignment, createTeamWithPlayer } from '../support/fixtures';
import { launchPhone } from '../support/phone';
import { addCornerDrill, openTeamFromHome } from '../support/steps/coach';
import { finishAndReturnHome, logSet } from '../support/steps/liveSession';

test('Acceptance check 8, Assigned workout completion: the coach sees it completed, and in the feed without a refresh', async () => {
  const { team, player } = await createTeamWithPlayer();
  const coachPhone = await launchPhone(team.coach);
  const playerPhone = await launchPhone(player);
  await openTeamFromHome(coachPhone, team);
  await coachPhone.press('New Workout');
  await addCornerDrill(coachPhone);
  await coachPhone.press('Save and assign');
  await coachPhone.findByLabelText('Maya Chen, Not started');
  await coachPhone.openTab('Teams');
  await coachPhone.press(team.name);
  await coachPhone.press('Activity Feed');
  await coachPhone.findByText('Maya Chen joined the team');

  await playerPhone.press(/^Start Corner threes/);
  await logSet(playerPhone, 9, { attempts: 10, makes: 4 });
  await logSet(playerPhone, 13, { attempts: 10, makes: 5 });

  expect(await coachPhone.findByText('Maya Chen finished')).toBeOnTheScreen();
  await coachPhone.openTab('Home');
  expect(await coachPhone.findByLabelText(/^Maya Chen, Completed/)).toHaveTextContent(
    /Corner threes45\.0%/,
  );
});

test('Acceptance check 9, Partial progress: 10 of 20 is in progress, and 10 more in a new session complete it', async () => {
  const { team, player } = await createTeamWithPlayer();
  await createAssignment(team);
  const coachPhone = await launchPhone(team.coach);
  const playerPhone = await launchPhone(player);
  await openTeamFromHome(coachPhone, team);
  await coachPhone.press(/^Corner work, /);

  await playerPhone.press(/^Start Corner work/);
  await logSet(playerPhone, 9, { attempts: 10, makes: 4 });
  await finishAndReturnHome(playerPhone);
  expect(
    await coachPhone.findByLabelText(/^Maya Chen, In progress, 10 of 20 shots/),
  ).toBeOnTheScreen();

  await playerPhone.press(/^Resume Corner work, .*10 of 20 shots/);
  await logSet(playerPhone, 13, { attempts: 10, makes: 7 });
  await finishAndReturnHome(playerPhone);
  expect(
    await coachPhone.findByLabelText(/^Maya Chen, Completed, .*11 of 20, 55\.0%$/),
  ).toBeOnTheScreen();
  expect(await playerPhone.findByText("You're all caught up")).toBeOnTheScreen();
});
