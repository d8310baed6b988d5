/** @cloud-functions */
import { readCollection } from '../support/admin';
import { createAssignment, createStoredSession, createTeamWithPlayer } from '../support/fixtures';
import { launchPhone } from '../support/phone';
import { launchOnPlayerDetail } from '../support/steps/coach';
import { finishSession, logShots } from '../support/steps/liveSession';
import { waitUntil } from '../support/waitUntil';

test("Acceptance check 12, Sharing off: the coach's Player Detail does not include a free session", async () => {
  const { team, player } = await createTeamWithPlayer();
  const coachPhone = await launchOnPlayerDetail(team, player);
  const playerPhone = await launchPhone(player);

  await playerPhone.press('Start Free Session');
  await logShots(playerPhone, 11, ['Make', 'Miss', 'Make']);
  await finishSession(playerPhone);
  await waitUntil(
    async () => (await readCollection('sessions', { userId: player.id })).length === 1,
  );

  // Once this later session is on the coach's screen, the free one would be there too.
  const zoneTotals = { 9: { attempts: 10, makes: 4 } };
  await createStoredSession(player, { assignment: await createAssignment(team), zoneTotals });
  await coachPhone.findByLabelText('Left corner 3, 4 of 10, 40.0%');

  expect(coachPhone.getByLabelText('Top 3, no shots, low sample')).toBeOnTheScreen();
  expect(coachPhone.queryByText('Free session')).not.toBeOnTheScreen();
});
