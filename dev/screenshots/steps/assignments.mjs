/** Opens the dashboard of team from the coach's Home. */
export async function openTeamFromHome(app, team) {
  await app.tap(team.name);
  await app.waitForText('New Workout');
}

/** Creates a coach with a team of one player. */
export async function seedSmallTeam(seeder) {
  const coach = await seeder.createUser({ displayName: 'Coach Rivera' });
  const team = await seeder.createTeam(coach);
  return { coach, team, player: await seeder.createPlayer(team) };
}
