import { openTeamFromHome } from './assignments';
import { launchPhone } from './phone';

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
