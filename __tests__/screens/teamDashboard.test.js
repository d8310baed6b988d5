/** @cloud-functions */
import { fireEvent } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { getDayStartTime } from '../../utils/dates';
import { readDocument, writeDocument } from '../support/admin';
import { getRelativeDate } from '../support/dates';
import {
  createAssignment,
  createPlayer,
  createStoredSession,
  createTeamWithPlayer,
  recordProgress,
} from '../support/fixtures';
import { launchOnDashboard } from '../support/steps/coach';
import { waitUntil } from '../support/waitUntil';

function createFreeSession(player, dayOffset, totals) {
  const startedAt = getDayStartTime(getRelativeDate(dayOffset));
  return createStoredSession(player, { startedAt, zoneTotals: { 9: totals } });
}

/** Puts a player who has no account on team's roster. */
function writeMembership(team, fields) {
  const userId = randomUUID();
  const membership = { teamId: team.id, userId, role: 'player', status: 'active', ...fields };
  return writeDocument(`memberships/${team.id}_${userId}`, membership);
}

describe('a team with sessions', () => {
  let team;

  // In 7 days, the coach may read 9/20 from Maya Chen and 30/40 from Lena Kim. In 30, Lena has 40/100.
  beforeAll(async () => {
    const fixture = await createTeamWithPlayer();
    team = fixture.team;
    const sharingPlayer = await createPlayer(team, {
      displayName: 'Lena Kim',
      shareFreeSessions: true,
    });
    await recordProgress(fixture.player, await createAssignment(team), { attempts: 20, makes: 9 });
    await createFreeSession(fixture.player, 0, { attempts: 500, makes: 500 });
    await createFreeSession(sharingPlayer, -6, { attempts: 40, makes: 30 });
    await createFreeSession(sharingPlayer, -7, { attempts: 60, makes: 10 });
    await createStoredSession(sharingPlayer, { endedAt: null });
  });

  test("a roster row counts only a private player's assigned shots", async () => {
    const phone = await launchOnDashboard(team);

    expect(await phone.findByLabelText('Maya Chen, 20 shots · 1/1 done, 45.0%')).toBeOnTheScreen();
  });

  test('a roster row counts the finished shared sessions of the last 7 local days', async () => {
    const phone = await launchOnDashboard(team);

    expect(await phone.findByLabelText('Lena Kim, 40 shots · 0/1 done, 75.0%')).toBeOnTheScreen();
  });

  test('copies the join code', async () => {
    const phone = await launchOnDashboard(team);
    await phone.press('Copy code');

    expect(phone.clipboard.text).toBe(team.joinCode);
  });

  test('shares an invitation with the join code', async () => {
    const phone = await launchOnDashboard(team);
    await phone.press('Share code');

    expect(phone.shareSheet.sharedTexts).toEqual([
      expect.stringContaining(`code: ${team.joinCode}`),
    ]);
  });

  test('refuses to regenerate the code offline', async () => {
    const phone = await launchOnDashboard(team);
    await phone.goOffline();
    await phone.press('Regenerate code');
    await phone.press('Regenerate');

    expect(await phone.findByText("You're offline")).toBeOnTheScreen();
  });

  test("Team Stats adds the players' readable shots on one map", async () => {
    const phone = await launchOnDashboard(team);
    await phone.press('Team Stats');

    expect(await phone.findByLabelText('Left corner 3, 39 of 60, 65.0%')).toBeOnTheScreen();
  });

  test('Team Stats ranks by shots over 30 days', async () => {
    const phone = await launchOnDashboard(team);
    await phone.press('Team Stats');
    await phone.press('30 days');

    expect(await phone.findByLabelText('Rank 1, Lena Kim, 40 of 100, 40.0%')).toBeOnTheScreen();
  });

  test('Team Stats ranks by FG%', async () => {
    const phone = await launchOnDashboard(team);
    await phone.press('Team Stats');
    await phone.press('30 days');
    fireEvent.press(await phone.findByRole('radio', { name: 'FG%' }));

    expect(await phone.findByLabelText('Rank 1, Maya Chen, 9 of 20, 45.0%')).toBeOnTheScreen();
  });
});

test("a roster row keeps its figures while a new player's sessions are unknown", async () => {
  const { team, player } = await createTeamWithPlayer();
  await recordProgress(player, await createAssignment(team), { attempts: 20, makes: 9 });
  const rowLabel = 'Maya Chen, 20 shots · 1/1 done, 45.0%';
  const phone = await launchOnDashboard(team);
  await phone.findByLabelText(rowLabel);

  // Without a profile, the rules deny this player's free sessions.
  await writeMembership(team, { displayName: 'Lena Kim', shareFreeSessions: true });
  await phone.findByLabelText('Lena Kim');

  expect(phone.getByLabelText(rowLabel)).toBeOnTheScreen();
});

describe('a team whose only shooter is 26th on the roster', () => {
  let team;

  beforeAll(async () => {
    const fixture = await createTeamWithPlayer();
    team = fixture.team;
    await recordProgress(fixture.player, await createAssignment(team), { attempts: 20, makes: 9 });
    for (let number = 1; number <= 25; number += 1) {
      await writeMembership(team, { displayName: `Alex ${number}` });
    }
  });

  test('has no team total until the roster is scrolled', async () => {
    const phone = await launchOnDashboard(team);
    const row = await phone.findByLabelText('Alex 1, No assigned shots');
    expect(phone.getByText('Heat map and ranking')).toBeOnTheScreen();

    fireEvent(row, 'endReached');

    expect(await phone.findByText('45.0% on 20 shots in 7 days')).toBeOnTheScreen();
  });

  test('has that player in its Team Stats', async () => {
    const phone = await launchOnDashboard(team);
    await phone.press('Team Stats');

    expect(await phone.findByLabelText('Rank 1, Maya Chen, 9 of 20, 45.0%')).toBeOnTheScreen();
  });
});

describe('deleting a team', () => {
  let team;
  let phone;

  beforeEach(async () => {
    ({ team } = await createTeamWithPlayer());
    phone = await launchOnDashboard(team);
  });

  test('deletes it after confirmation', async () => {
    await phone.press('More options');
    await phone.press('Delete team');
    await phone.press('Delete');
    await phone.findByText('Team deleted');

    expect(await readDocument(`teams/${team.id}`)).toBeNull();
  });

  test('leads back when it was deleted on another phone', async () => {
    await team.coach.callFunction('deleteTeam', { teamId: team.id });
    await phone.findByText('This team no longer exists');
    await phone.press('Go back');

    expect(await phone.findByText('Start Free Session')).toBeOnTheScreen();
  });

  test("removes its players' names from the device", async () => {
    const readStoredText = () => [...phone.storage.items.values()].join();
    await waitUntil(() => readStoredText().includes('Maya Chen'));
    await phone.kill();
    await team.coach.callFunction('deleteTeam', { teamId: team.id });
    await phone.launch();

    await waitUntil(() => expect(readStoredText()).not.toContain('Maya Chen'));
  });
});
