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

/** Launches as the named coach account and opens Team Dashboard. Resolves to the account's data. */
export async function launchOnDashboard(app, accountName = 'coach') {
  const data = await app.launch(accountName);
  await openTeamFromHome(app, data.team);
  return data;
}

/** Like launchOnDashboard, but resolves only once the active assignments are listed. */
export async function launchOnLoadedDashboard(app, accountName) {
  const data = await launchOnDashboard(app, accountName);
  await app.waitForText(/Due today/);
  return data;
}

/** Opens the dashboard of a new team with one player. Resolves to `{ coach, team, player }`. */
export async function launchOnSmallTeam(app, seeder) {
  const data = await seedSmallTeam(seeder);
  await app.launch(data.coach);
  await openTeamFromHome(app, data.team);
  return data;
}

/** Captures the error, loading and offline states of the screen that openScreen(app) opens. */
export async function captureFallbackStates(app, requestTarget, openScreen) {
  await app.failRequests(requestTarget);
  await openScreen(app);
  await app.waitForText("Couldn't load");
  await app.capture('error');
  await app.hangRequests(requestTarget);
  await app.tap('Retry');
  await app.capture('loading');
  await app.goOffline();
  await app.capture('offline-uncached');
}
