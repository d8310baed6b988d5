import { fireEvent } from '@testing-library/react-native';

import { formatDate } from '../../../utils/dates';
import { getRelativeDate } from '../dates';
import { launchPhone } from '../phone';

/** Call it on the coach's Home. */
export async function openTeamFromHome(phone, team) {
  await phone.press(new RegExp(`^${team.name}, `));
  await phone.findByLabelText('New Workout');
}

/** Launches the phone of team's coach, and opens Team Dashboard. */
export async function launchOnDashboard(team) {
  const phone = await launchPhone(team.coach);
  await openTeamFromHome(phone, team);
  return phone;
}

export async function launchOnPlayerDetail(team, player) {
  const phone = await launchOnDashboard(team);
  await phone.press(player.displayName);
  await phone.findByText(/^Assigned (sessions only|and shared sessions)$/);
  return phone;
}

/** Resolves when the Workout Builder has loaded the roster. */
export async function launchOnWorkoutBuilder(team) {
  const phone = await launchOnDashboard(team);
  await phone.press('New Workout');
  await phone.findByText(/^All players \(\d+\)$/);
  return phone;
}

/** Call it in the Workout Builder. The drill is "Corner threes": zones 9 and 13, 20 shots. */
export async function addCornerDrill(phone) {
  await phone.press('Add drill');
  await phone.press(/^Left corner 3, not in/);
  await phone.press(/^Right corner 3, not in/);
  await phone.press('Save drill');
  await phone.findByLabelText('Edit Corner threes, 20 shots');
}

/** Call it in the Workout Builder, with Repeat on. dates are YYYY-MM-DD strings. */
export async function toggleRepeatDays(phone, dates) {
  for (const date of dates) await phone.press(formatDate(date, getRelativeDate(0)));
}

/** Turns on the Workout Builder's Repeat, and selects dates. */
export async function pickRepeatDays(phone, dates) {
  fireEvent(await phone.findByLabelText('Repeat'), 'valueChange', true);
  await toggleRepeatDays(phone, dates);
}
