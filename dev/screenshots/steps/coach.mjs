import { openTeamFromHome, seedSmallTeam } from './assignments.mjs';

/** Launches as the named coach account and opens Team Dashboard. Resolves to the account's data. */
export async function launchOnDashboard(app, accountName = 'coach') {
  const data = await app.launch(accountName);
  await openTeamFromHome(app, data.team);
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
