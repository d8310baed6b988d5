import { addDays, getLocalDate } from '../../utils/dates';
import { readDocument } from './admin';
import { createAccount, createPlayer, createStoredSession, createTeam } from './fixtures';
import { waitUntil } from './waitUntil';

/** Returns the local date dayOffset days from today. */
export function getRelativeDate(dayOffset) {
  return addDays(getLocalDate(Date.now()), dayOffset);
}

/** Resolves to `{ team, player }`. The player is Maya Chen, and team.coach is the coach's account. */
export async function createTeamWithPlayer() {
  const team = await createTeam(await createAccount({ displayName: 'Coach Rivera' }));
  return { team, player: await createPlayer(team) };
}

/** Stores a session on assignment's first drill, and resolves when the trigger has counted it. */
export async function recordProgress(
  player,
  assignment,
  { attempts = 20, makes = 9, ...fields } = {},
) {
  const zoneTotals = { 9: { attempts, makes } };
  const session = await createStoredSession(player, { assignment, zoneTotals, ...fields });
  await waitUntil(async () => {
    const progress = await readDocument(`progress/${assignment.id}_${player.id}`);
    return progress.sessionId === session.id;
  });
}

/** Call it on the coach's Home. */
export async function openTeamFromHome(phone, team) {
  await phone.press(new RegExp(`^${team.name}, `));
  await phone.findByLabelText('New Workout');
}

/** Call it in the Workout Builder. The drill is "Corner threes": zones 9 and 13, 20 shots. */
export async function addCornerDrill(phone) {
  await phone.press('Add drill');
  await phone.press(/^Left corner 3, not in/);
  await phone.press(/^Right corner 3, not in/);
  await phone.press('Save drill');
  await phone.findByLabelText('Edit Corner threes, 20 shots');
}
