import { getZone } from '../../../functions/domain/zones.js';

/** Launches as a new user and opens Live Session. */
export async function startFreeSession(app, seeder) {
  await app.launch(await seeder.createUser());
  await app.tap('Start Free Session');
}

/** Launches as a new player and opens Live Session on the Corner Threes assignment. */
export async function startAssignedSession(app, seeder) {
  const team = await seeder.createTeam(await seeder.createUser());
  const player = await seeder.createPlayer(team);
  await seeder.createAssignment(team);
  await app.launch(player);
  await app.tap('Start Corner Threes');
}

export async function selectZone(app, zoneId) {
  await app.tap(`${getZone(zoneId).name},`);
}

/** results are button labels, such as ['Make', 'Miss']. */
export async function logShots(app, zoneId, results) {
  await selectZone(app, zoneId);
  await app.tap('Single');
  for (const result of results) await app.tap(result);
}

export async function logSet(app, zoneId, { attempts, makes }) {
  await selectZone(app, zoneId);
  await app.tap('Set');
  await app.fill('Attempts', String(attempts));
  await app.fill('Makes', String(makes));
  await app.tap('Save set');
}

/** Keeps toasts and the completion overlay on screen, by ignoring timeouts of their length. */
export function disableDismissalTimeouts(app) {
  return app.page.evaluate(() => {
    const startTimeout = window.setTimeout;
    window.setTimeout = (callback, delayMs, ...callbackArguments) =>
      [2500, 3000].includes(delayMs) ? 0 : startTimeout(callback, delayMs, ...callbackArguments);
  });
}
