/** Call it on Home or on Teams. */
export async function openJoinTeam(phone) {
  await phone.press('Join Team');
  await phone.findByLabelText('Join code');
}

export async function enterJoinCode(phone, code) {
  await openJoinTeam(phone);
  await phone.typeText('Join code', code);
}

export async function submitTeamName(phone, name) {
  await phone.typeText('Team name', name);
  await phone.press('Create team');
}

export async function waitForEmptyDashboard(phone) {
  await phone.findByText('Share your code to add players');
}
